import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import MapView, { Marker } from 'react-native-maps';

import { PinMap } from './PinMap';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateCamera = mockAnimateCamera;
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: () => null };
});

const PROPS = { pin: { lat: 43.15, lng: -4.62 }, accessibilityLabel: 'Meeting point', style: { height: 200 } };

test.each([
  ['press', MapView],
  ['poiClick', MapView],
  ['dragEnd', Marker],
])('reports the coordinate of %s', (eventName, component) => {
  const onPinChange = jest.fn();
  render(<PinMap {...PROPS} onPinChange={onPinChange} />);
  fireEvent(screen.UNSAFE_getByType(component as ComponentType), eventName, {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });
  expect(onPinChange).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('follows a pin that changed before the map was ready', () => {
  render(<PinMap {...PROPS} onPinChange={jest.fn()} />);
  screen.rerender(<PinMap {...PROPS} pin={{ lat: 1, lng: 2 }} onPinChange={jest.fn()} />);
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  expect(mockAnimateCamera.mock.calls).toEqual([[{ center: { latitude: 1, longitude: 2 } }]]);
});

test('receives no touches without onPinChange', () => {
  render(<PinMap {...PROPS} />);
  expect(screen.getByRole('img', { name: 'Meeting point' })).toHaveStyle({ pointerEvents: 'none' });
});
