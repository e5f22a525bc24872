import { createCheckInState } from '@test/checkInFixtures';
import { createBookingFixture, createSessionFixture } from '@test/fixtures';

import { buildGuestList, countAttendance, selectFooterAction } from './guestList';

const CHECKED_IN_AT = '2027-06-15T07:32:00Z';

function listLabels(items: ReturnType<typeof buildGuestList>) {
  return items.map((item) => (item.type === 'heading' ? item.section : item.booking.travelerFirstName));
}

test.each(['élo', 'ÉLO', 'elo', 'marc', 'r4w9'])('the search "%s" finds Élodie', (searchText) => {
  const { amara, elodie } = createCheckInState();

  expect(listLabels(buildGuestList([amara, elodie], searchText))).toEqual(['expected', 'Élodie']);
});

test('bookings are grouped by section, and sorted by name without regard to accents', () => {
  const bookings = [
    createBookingFixture({ travelerFirstName: 'Maya', status: 'cancelled_by_partner', checkedInAt: CHECKED_IN_AT }),
    createBookingFixture({ travelerFirstName: 'Lukas', status: 'confirmed', checkedInAt: CHECKED_IN_AT }),
    createBookingFixture({ travelerFirstName: 'Zoë', status: 'confirmed' }),
    createBookingFixture({ travelerFirstName: 'Élodie', status: 'confirmed' }),
    createBookingFixture({ travelerFirstName: 'Hannah', status: 'pending' }),
  ];

  expect(listLabels(buildGuestList(bookings, '')).join(' ')).toBe(
    'requests Hannah expected Élodie Zoë arrived Lukas cancelled Maya',
  );
});

test('attendance counts the part of a group that arrived, and no request or cancellation', () => {
  const bookings = [
    createBookingFixture({ status: 'confirmed', participants: 5, arrivedCount: 3, checkedInAt: CHECKED_IN_AT }),
    createBookingFixture({ status: 'no_show', participants: 2 }),
    createBookingFixture({ status: 'pending' }),
    createBookingFixture({ status: 'cancelled_by_partner', arrivedCount: 4, checkedInAt: CHECKED_IN_AT }),
  ];

  expect(countAttendance(bookings)).toEqual({ arrivedGuestCount: 3, expectedGuestCount: 7 });
});

test.each([
  ['open', ['cancel'], 'manage'],
  ['open', ['check_in', 'complete'], 'scan'],
  ['completed', ['check_in', 'complete'], 'review'],
] as const)('the footer of a %s session whose booking allows %j is %s', (status, actions, expectedAction) => {
  const booking = createBookingFixture({ status: 'confirmed', allowedActions: [...actions] });

  expect(selectFooterAction(createSessionFixture({ status }), [booking])).toBe(expectedAction);
});
