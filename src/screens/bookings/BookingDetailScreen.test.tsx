import { createBookingFixture } from '@test/fixtures';
import { pressButton, pressTab, renderApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/types';

async function openTab(tab: string, overrides: Partial<Schemas['Booking']>) {
  const booking = createBookingFixture(overrides);
  const context = await renderApp({ state: { bookings: [booking] } });
  await pressTab(/^Bookings/);
  await pressTab(new RegExp(`^${tab}`));
  await screen.findByRole('button', { name: /^Hannah · / });
  return { ...context, booking };
}

async function openBooking(tab: string, overrides: Partial<Schemas['Booking']>) {
  const context = await openTab(tab, overrides);
  await pressButton(/^Hannah · /);
  return context;
}

test('offline, a booking opens from the list with its writes disabled', async () => {
  const { setOnline } = await openTab('Confirmed', { status: 'confirmed' });
  setOnline(false);

  await pressButton(/^Hannah · /);

  expect(await screen.findByText('€153.00')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});

test('a booking shows the state of a list that was fetched after it', async () => {
  const { booking, setOnline } = await openBooking('Confirmed', { status: 'confirmed' });
  await screen.findByText('Hannah booked');
  await pressButton('Back');
  Object.assign(booking, { status: 'cancelled_by_traveler', allowedActions: [] });
  await pressTab('Cancelled');
  await screen.findByText('Guest cancelled');
  setOnline(false);

  await pressButton(/^Hannah · /);

  expect(await screen.findByText('€0.00')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
});

test('cancelling sends the message to the traveler', async () => {
  const { server, booking } = await openBooking('Confirmed', { status: 'confirmed' });

  await pressButton('Cancel booking');
  await typeText('Message to Hannah (optional)', ' The road is closed. ');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('You cancelled')).toBeVisible();
  expect(server.listRequests(`POST /bookings/${booking.id}/cancel`)).toMatchObject([
    { body: { message: 'The road is closed.' } },
  ]);
});

test('a decline by the system is explained without its code', async () => {
  await openBooking('Cancelled', {
    status: 'declined',
    declineCode: 'deadline_passed',
    declineReason: 'deadline_passed',
  });

  expect(await screen.findByText('Declined automatically, because it wasn’t answered in time.')).toBeVisible();
});

test('a cleared note is saved', async () => {
  const { booking } = await openBooking('Confirmed', { status: 'confirmed', note: 'Vegetarian' });

  await pressButton(/^Private note/);
  await typeText('Note', '');
  await pressButton('Save');

  expect(await screen.findByText('Add a private note')).toBeVisible();
  expect(booking.note).toBe('');
});

test('all 40 participants can be shown', async () => {
  const participantNames = Array.from({ length: 40 }, (_, index) => `Guest ${index + 1}`);
  await openBooking('Pending', { participants: 40, participantNames });

  await pressButton('Show all 40 names');

  expect(await screen.findByText(participantNames.join(', '))).toBeVisible();
});

test('the reference can be copied', async () => {
  const { services } = await openBooking('Pending', {});

  await pressButton('More actions');
  await pressButton(/^Copy reference/);

  expect(await screen.findByText('Reference copied')).toBeOnTheScreen();
  expect(services.sharing.copyText).toHaveBeenCalledWith('K7M2QX');
});

test('a booking that no longer exists offers no action', async () => {
  const { server } = await openTab('Pending', {});
  server.state.bookings.pop();

  await pressButton(/^Hannah · /);

  expect(await screen.findByText('This no longer exists')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Accept Hannah' })).toBeNull();
});
