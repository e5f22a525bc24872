import { createBookingFixture, createSessionFixture } from '@test/fixtures';

import { renderGuestListHtml } from './guestListDocument';

const NOW = Date.parse('2027-06-15T08:00:00Z');

test('users’ text stays text', () => {
  const markup = '<img src=x>';
  const session = createSessionFixture({ offeringTitle: markup });
  const booking = createBookingFixture({
    travelerFirstName: markup,
    participantNames: [markup, markup],
    note: markup,
    meetingPointLabel: markup,
  });

  const html = renderGuestListHtml(session, [booking], NOW);

  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=x&#62;');
});

test('the document lists only the bookings that hold seats', () => {
  const bookings = [
    createBookingFixture({ travelerFirstName: 'Zoë', status: 'confirmed' }),
    createBookingFixture({ travelerFirstName: 'Maya', status: 'cancelled_by_traveler' }),
  ];

  const html = renderGuestListHtml(createSessionFixture(), bookings, NOW);

  expect(html).toContain('Zoë');
  expect(html).not.toContain('Maya');
});
