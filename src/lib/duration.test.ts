import { formatDuration, parseDuration } from './duration';

test.each([
  ['2', '', 120],
  ['', '90', 90],
  [' 2 ', '30', 150],
  ['1.5', '', 90],
  ['1,5', '', 90],
  ['1:30', '', 90],
  ['', '', 0],
  ['two', '', null],
  ['-1', '', null],
  ['1', '7.5', null],
])('"%s" hours and "%s" minutes parse to %p', (hoursText, minutesText, expectedMinuteCount) => {
  expect(parseDuration(hoursText, minutesText)).toBe(expectedMinuteCount);
});

test.each([
  [45, '45 min'],
  [150, '2 h 30 min'],
  [1440, '1 day'],
  [4380, '3 days 1 h'],
])('%d minutes are formatted as "%s"', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount)).toBe(expectedText);
});
