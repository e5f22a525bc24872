import { formatPickerValue, parsePickerValue } from './pickerValues';

test.each([
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
  ['date', '2027-01-01'],
  ['date', '2027-03-28'],
  ['date', '2027-09-05'],
  ['date', '2028-02-29'],
] as const)('round-trips the %s %s', (mode, text) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, text))).toBe(text);
});

test.each([0, 23])('reads a date at hour %i in the phone’s zone', (hour) => {
  expect(formatPickerValue('date', new Date(2027, 5, 15, hour, 30))).toBe('2027-06-15');
});
