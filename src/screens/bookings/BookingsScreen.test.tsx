import { FlashList } from '@shopify/flash-list';
import { createBookingFixture } from '@test/fixtures';
import { pickDate, pressButton, pressTab, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openPendingBooking() {
  const booking = createBookingFixture();
  const context = await renderApp({ state: { bookings: [booking] } });
  await pressTab(/^Bookings/);
  await screen.findByText('Hannah · 4 guests');
  return { ...context, booking };
}

test('an accepted request leaves the Pending tab', async () => {
  await openPendingBooking();

  await pressButton('Accept Hannah');

  expect(await screen.findByText('No requests waiting')).toBeVisible();
});

test('a decline without a reason is blocked', async () => {
  const { booking } = await openPendingBooking();

  await pressButton('Decline Hannah');
  await pressButton('Decline request');

  expect(await screen.findByText('Fill this in to continue.')).toBeVisible();
  expect(booking.status).toBe('pending');
});

test('a failed decline keeps the typed reason for the retry', async () => {
  const { server, booking } = await openPendingBooking();
  server.failNextRequest(`POST /bookings/${booking.id}/decline`);

  await pressButton('Decline Hannah');
  await typeText('Reason', 'The boat is being repaired');
  await pressButton('Decline request');
  await pressButton('Try again');

  expect(await screen.findByText('No requests waiting')).toBeVisible();
  expect(booking.declineReason).toBe('The boat is being repaired');
});

test('offline, the list stays and Accept is disabled', async () => {
  const { setOnline } = await openPendingBooking();

  setOnline(false);

  expect(await screen.findByText('You’re offline.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Accept Hannah' })).toBeDisabled();
});

test('offline, a search finds the bookings that are on the phone', async () => {
  const { setOnline } = await openPendingBooking();
  setOnline(false);

  await typeText('Name or reference', 'MÍA');

  await screen.findByText('Results from all tabs');
  expect(screen.getByText('Hannah · 4 guests')).toBeVisible();
});

test('a date filter is shown while it is active, and removing it restores the list', async () => {
  await openPendingBooking();

  await pressButton('Filter bookings');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Last month' }));
  await pressButton('Show bookings');
  await screen.findByText('No bookings match');
  await pressButton(/^Remove filter/);

  expect(await screen.findByText('Hannah · 4 guests')).toBeVisible();
});

test('a date range that ends before it starts is not applied', async () => {
  await openPendingBooking();
  await pressButton('Filter bookings');

  await pickDate(/^Until/, '2020-06-01');
  await pickDate(/^From/, '2020-06-02');
  await pressButton('Show bookings');

  expect(await screen.findByText('Choose a date on or after the first one.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Remove filter/ })).toBeNull();
});

test('a list loads its next page only while it is in view', async () => {
  const { server } = await renderApp({ state: { bookings: Array.from({ length: 31 }, () => createBookingFixture()) } });
  const listNextPageRequests = () => server.listRequests('GET /bookings').filter(({ query }) => query.cursor);
  await pressTab(/^Bookings/);
  await screen.findAllByText('Hannah · 4 guests');
  const list = screen.UNSAFE_getByType(FlashList);
  await pressTab(/^Chats/);

  fireEvent(list, 'endReached');
  await screen.findByText('No messages yet');
  expect(listNextPageRequests()).toHaveLength(0);
  await pressTab(/^Bookings/);
  fireEvent(list, 'endReached');

  await waitFor(() => expect(listNextPageRequests()).toHaveLength(1));
});
