import { createSessionFixture } from '@test/fixtures';

import { describeSessionState } from './sessionState';

test.each([
  ['07:41', { status: 'full' as const }, 'In 19 min'],
  ['08:00', {}, 'Under way'],
  ['12:00', {}, 'Ended'],
  ['07:41', { status: 'cancelled' as const }, 'Cancelled'],
  ['05:00', { status: 'full' as const, salesStopped: true }, 'Sales stopped'],
  ['05:00', { status: 'full' as const }, 'Full'],
  ['05:00', {}, undefined],
])('at %s, a session from 08:00 to 12:00 with %j reads %s', (time, overrides, expectedLabel) => {
  const session = createSessionFixture({ startsAt: '2027-06-12T08:00:00Z', ...overrides });

  expect(describeSessionState(session, Date.parse(`2027-06-12T${time}Z`))?.label).toBe(expectedLabel);
});
