import { listWeekdays } from '@/lib/weekdays';

import { describeDay, listWeeks } from './monthGrid';

test.each([
  { month: '2027-08', firstWeekday: 2, expectedStart: '2027-07-26', expectedWeekCount: 6 },
  { month: '2027-08', firstWeekday: 1, expectedStart: '2027-08-01', expectedWeekCount: 5 },
  { month: '2027-08', firstWeekday: 7, expectedStart: '2027-07-31', expectedWeekCount: 5 },
  { month: '2027-02', firstWeekday: 2, expectedStart: '2027-02-01', expectedWeekCount: 4 },
  { month: '2027-01', firstWeekday: 2, expectedStart: '2026-12-28', expectedWeekCount: 5 },
])('$month with firstWeekday $firstWeekday starts on $expectedStart', (testCase) => {
  const weeks = listWeeks(testCase.month, listWeekdays(testCase.firstWeekday));

  expect(weeks[0]?.[0]).toBe(testCase.expectedStart);
  expect(weeks).toHaveLength(testCase.expectedWeekCount);
});

test('a day’s spoken label names each state that it has', () => {
  const counts = { openCount: 2, fullCount: 0, stoppedCount: 1, cancelledCount: 0, completedCount: 0, bookedCount: 31 };

  const actual = describeDay('2027-06-12', { date: '2027-06-12', ...counts });

  expect(actual).toMatch(/^Saturday,? 12 June, 2 open, 1 with sales stopped, 31 guests$/);
});
