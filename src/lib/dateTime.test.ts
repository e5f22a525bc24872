import {
  addDaysToLocalDate,
  addMonths,
  formatDateRange,
  formatDay,
  formatDayAndTime,
  formatLocalTime,
  formatTime,
  formatTimeRange,
  formatTimeSpan,
  getLocalDate,
  getMonthRange,
  MINUTE_MS,
} from './dateTime';

// The test phone is in Europe/Madrid, with the locale en-GB and a 24-hour clock.
const NOW = Date.parse('2027-06-12T08:00:00Z');

test.each([
  ['2027-06-30T23:00:00Z', 'Asia/Tokyo', '2027-07-01'],
  ['2027-06-26T02:00:00Z', 'America/Los_Angeles', '2027-06-25'],
])('%s in %s is on %s', (instant, timezone, expected) => {
  expect(getLocalDate(instant, timezone)).toBe(expected);
});

test.each([
  ['2027-03-07T21:00:00Z', 'America/Chicago', '15:00'],
  ['2027-03-14T20:00:00Z', 'America/Chicago', '15:00'],
  ['2027-03-28T01:30:00Z', 'Europe/Berlin', '03:30'],
  ['2027-06-11T22:00:00Z', 'Europe/Madrid', '00:00'],
])('%s in %s reads %s', (instant, timezone, expected) => {
  expect(formatTime(instant, timezone)).toBe(expected);
});

test('a wall-clock time is not shifted by the zone of the phone', () => {
  expect(formatLocalTime('09:30')).toBe('09:30');
});

test.each([
  ['2027-06-12T21:59:00Z', /^Today$/],
  ['2027-06-12T22:00:00Z', /^Tomorrow$/],
  ['2027-06-11T21:59:00Z', /^Yesterday$/],
  ['2027-06-15T08:00:00Z', /^Tue,? 15 Jun$/],
  ['2028-01-03T08:00:00Z', /^Mon,? 3 Jan 2028$/],
])('the day of %s in Madrid matches %s', (instant, expected) => {
  expect(formatDay(instant, 'Europe/Madrid', NOW)).toMatch(expected);
});

test.each([
  ['Asia/Singapore', 'Today, 09:00 · Singapore time'],
  ['Europe/Berlin', 'Today, 03:00'],
])('a time in %s names its zone only if the phone reads differently: %s', (timezone, expected) => {
  expect(formatDayAndTime('2027-06-12T01:00:00Z', timezone, NOW)).toBe(expected);
});

test.each([
  ['2027-06-12T21:00:00Z', '20:30 – 23:00'],
  ['2027-06-12T23:00:00Z', '20:30 – 13 Jun 01:00'],
])('a range that ends at %s reads %s', (endsAt, expected) => {
  expect(formatTimeRange('2027-06-12T18:30:00Z', endsAt, 'Europe/Madrid')).toBe(expected);
});

test('adding days crosses a clock change and the end of a month', () => {
  expect(addDaysToLocalDate('2027-10-30', 2)).toBe('2027-11-01');
});

test('subtracting months crosses the start of a year', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test.each([
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('the month %s ends on %s', (month, to) => {
  expect(getMonthRange(month)).toEqual({ from: `${month}-01`, to });
});

test.each([
  ['2027-05-31', '2027-06-06', '31 May – 6 Jun'],
  ['2027-06-06', '2027-06-06', '6 Jun'],
  ['2026-11-02', '2026-11-08', '2 Nov – 8 Nov 2026'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('the dates %s to %s read %s', (from, to, expected) => {
  expect(formatDateRange(from, to, '2027-06-12')).toBe(expected);
});

test.each([
  [0.1, '1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [47 * 60 + 59, '47 h'],
  [48 * 60, '2 days'],
])('a span of %d minutes reads %s', (minuteCount, expected) => {
  expect(formatTimeSpan(minuteCount * MINUTE_MS)).toBe(expected);
});
