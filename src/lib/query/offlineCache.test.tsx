import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBookingFixture, createSessionFixture, getInstantFromNow, USER_ID } from '@test/fixtures';
import { pressButton, pressTab, renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { createAccountStorage } from '@/lib/accountStorage';

const storage = createAccountStorage(USER_ID);

function waitUntilStored(text: string) {
  return waitFor(async () => expect(await storage.getItem('query-cache')).toContain(text));
}

async function openBookings() {
  const booking = createBookingFixture();
  const context = await renderApp({ state: { bookings: [booking] } });
  await pressTab(/^Bookings/);
  await screen.findByText('Hannah · 4 guests');
  await waitUntilStored('"list"');
  return { ...context, booking };
}

test('a list whose last refetch failed opens after a cold start offline', async () => {
  const { server, restartApp } = await openBookings();
  server.failNextRequest('GET /bookings');
  restartApp();
  await pressTab(/^Bookings/);
  await screen.findByText(/^Couldn’t refresh/);
  await waitUntilStored('"errorUpdateCount":1');

  server.setReachable(false);
  restartApp();
  await pressTab(/^Bookings/);

  expect(await screen.findByText('Hannah · 4 guests')).toBeVisible();
  expect(await screen.findByText(/^Last updated/)).toBeVisible();
});

test('a cache of another format version is discarded', async () => {
  const { server, restartApp } = await openBookings();
  const storedCache = JSON.parse((await storage.getItem('query-cache')) ?? '');
  await storage.setItem('query-cache', JSON.stringify({ ...storedCache, buster: '0' }));

  server.setReachable(false);
  restartApp();

  expect(await screen.findByText('Not on this phone yet')).toBeVisible();
});

test('a stored cache that crashes a screen is discarded, so that the app can start again', async () => {
  const { restartApp } = await openBookings();
  const storedCache = (await storage.getItem('query-cache')) ?? '';
  await storage.setItem('query-cache', storedCache.replace('"todaySessions"', '"renamedField"'));
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  restartApp();
  await pressButton('Back to start').finally(() => consoleError.mockRestore());
  await pressTab(/^Bookings/);

  expect(await screen.findByText('Hannah · 4 guests')).toBeVisible();
});

test('a forced sign-out removes the stored cache', async () => {
  const { server } = await openBookings();
  server.accessTokens.clear();
  server.refreshTokens.clear();

  await pressButton('Accept Hannah');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain('query-cache'));
});

test('after an accept whose response was lost, the list shows the true state', async () => {
  const { server, booking } = await openBookings();
  server.failNextRequest(`POST /bookings/${booking.id}/accept`, 'loseResponse');

  await pressButton('Accept Hannah');

  expect(await screen.findByText('No requests waiting')).toBeVisible();
});

test('today’s and tomorrow’s guest lists are stored without being opened, in two requests', async () => {
  const sessions = [0, 24, 72].map((hourCount) => createSessionFixture({ startsAt: getInstantFromNow(hourCount) }));
  const bookings = sessions.map((session, index) =>
    createBookingFixture({ status: 'confirmed', note: `day ${index}` }, session),
  );
  const { server } = await renderApp({ state: { sessions, bookings } });

  await waitUntilStored('day 0');

  expect(await storage.getItem('query-cache')).toContain('day 1');
  expect(await storage.getItem('query-cache')).not.toContain('day 2');
  expect([...server.listRequests('GET /sessions'), ...server.listRequests('GET /bookings')]).toHaveLength(2);
});
