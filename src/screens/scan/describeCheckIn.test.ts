import { createBookingFixture } from '@test/fixtures';

import { describeCheckIn } from './describeCheckIn';

const NOW = Date.parse('2027-06-15T08:00:00Z');

test.each([
  ['2027-06-15T07:32:00Z', 'First checked in: 09:32'],
  ['2027-06-14T07:32:00Z', 'First checked in: Yesterday, 09:32'],
])('amber shows the earlier check-in at %s', (checkedInAt, expectedDetail) => {
  const booking = createBookingFixture({ status: 'confirmed', checkedInAt });

  const description = describeCheckIn({ result: 'already_checked_in', booking }, NOW);

  expect(description).toEqual({ tone: 'warning', title: 'Already checked in', detail: expectedDetail });
});

test.each([
  ['too_early', '2027-06-16T08:00:00Z', 'Tomorrow, 10:00'],
  ['too_late', '2027-06-14T13:30:00Z', 'Yesterday, 15:30'],
] as const)('%s shows the session’s time', (reason, startsAt, expectedTime) => {
  const booking = createBookingFixture({ status: 'confirmed', startsAt });

  const description = describeCheckIn({ result: 'rejected', reason, booking }, NOW);

  expect(description).toMatchObject({ tone: 'danger', detail: expect.stringContaining(expectedTime) });
});

test.each([
  ['pending', 'Not accepted yet'],
  ['declined', 'Request declined'],
  ['cancelled_by_traveler', 'Booking cancelled'],
  ['no_show', 'Marked as no-show'],
] as const)('a rejection names the status %s', (status, expectedTitle) => {
  const booking = createBookingFixture({ status });

  const description = describeCheckIn({ result: 'rejected', reason: 'invalid_status', booking }, NOW);

  expect(description).toMatchObject({ tone: 'danger', title: expectedTitle });
});
