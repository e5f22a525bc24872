import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

const PROPS = { mode: 'date', title: 'From', value: '2027-06-15', onConfirm: jest.fn(), onDismiss: jest.fn() } as const;

beforeEach(() => jest.clearAllMocks());

test('confirms the selection only on Done', () => {
  render(<IosDateTimePicker {...PROPS} />);
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, new Date(2027, 6, 1, 12));
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(PROPS.onConfirm).toHaveBeenCalledWith('2027-07-01');
});

test('confirms minimumDate in place of an earlier value', () => {
  render(<IosDateTimePicker {...PROPS} minimumDate="2027-06-20" />);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(PROPS.onConfirm).toHaveBeenCalledWith('2027-06-20');
});

test('confirms nothing on Cancel', () => {
  render(<IosDateTimePicker {...PROPS} />);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});
