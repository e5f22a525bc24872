import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = { mode: 'time', title: 'Start', value: '10:00', onConfirm: jest.fn(), onDismiss: jest.fn() } as const;
const openPicker = DateTimePickerAndroid.open as jest.Mock;

beforeEach(() => jest.clearAllMocks());

test('opens a time in UTC with the phone’s clock style', () => {
  render(<AndroidDateTimePicker {...PROPS} />);
  expect(openPicker).toHaveBeenCalledWith(
    expect.objectContaining({ value: new Date('2000-01-01T10:00Z'), timeZoneName: 'UTC', is24Hour: true }),
  );
});

test('keeps the dialog open across renders and confirms to the latest callback', () => {
  const onConfirm = jest.fn();
  render(<AndroidDateTimePicker {...PROPS} />);
  screen.rerender(<AndroidDateTimePicker {...PROPS} onConfirm={onConfirm} />);
  openPicker.mock.calls[0][0].onValueChange({}, new Date('2000-01-01T02:30Z'));
  expect(openPicker).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith('02:30');
});

test.each(['onDismiss', 'onError'])('reports %s as a dismissal', (callbackName) => {
  render(<AndroidDateTimePicker {...PROPS} />);
  openPicker.mock.calls[0][0][callbackName]();
  expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  render(<AndroidDateTimePicker {...PROPS} />).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
