import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createDeviceServices } from './createDeviceServices';
import { IosDateTimePicker } from './IosDateTimePicker';
import { PinMap } from './PinMap';

const API_URL = 'https://api.daymark.example';
const mockExtra = { hasAndroidMapsKey: false };

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { version: '1.0.0', extra: mockExtra };
  },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-linking', () => ({}));
jest.mock('react-native-maps', () => ({}));

test('has a map without a maps key only on iOS', () => {
  mockExtra.hasAndroidMapsKey = false;
  expect(createDeviceServices(API_URL).PinMap).toBe(Platform.OS === 'ios' ? PinMap : null);
});

test('has a map with a maps key', () => {
  mockExtra.hasAndroidMapsKey = true;
  expect(createDeviceServices(API_URL).PinMap).toBe(PinMap);
});

test('uses the platform’s picker', () => {
  const expected = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
  expect(createDeviceServices(API_URL).DateTimePicker).toBe(expected);
});

test('names the missing variable', () => {
  expect(() => createDeviceServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
