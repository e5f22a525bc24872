import { setAppState } from '@test/appState';
import { createBookingFixture } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/lib/dateTime';

async function connectApp() {
  const context = await renderApp({ prepare: ({ server }) => void server.getSocketServer() });
  // The second request is the refetch that follows the connection.
  await waitFor(() => expect(context.server.listRequests('GET /account')).toHaveLength(2));
  return { ...context, socketServer: context.server.getSocketServer() };
}

test('a new request raises the tab’s badge', async () => {
  const { server, socketServer } = await connectApp();
  const booking = createBookingFixture();
  server.state.bookings.push(booking);

  socketServer.emit('booking:updated', { bookingId: booking.id, sessionId: booking.sessionId });

  expect(await screen.findByRole('tab', { name: 'Bookings, 1 new' })).toBeVisible();
});

test('a change that was missed while disconnected shows after the reconnection', async () => {
  const { server, socketServer } = await connectApp();

  socketServer.closeTransports();
  server.state.bookings.push(createBookingFixture());

  expect(await screen.findByRole('tab', { name: 'Bookings, 1 new' })).toBeVisible();
});

test('resuming the app refetches', async () => {
  const { server } = await connectApp();
  setAppState('background');
  server.state.bookings.push(createBookingFixture());

  setAppState('active');

  expect(await screen.findByRole('tab', { name: 'Bookings, 1 new' })).toBeVisible();
});

test('a handshake with an expired token reconnects, also after a failed refresh', async () => {
  const { server, socketServer } = await connectApp();
  server.failNextRequest('POST /auth/refresh');
  server.accessTokens.clear();

  socketServer.closeTransports();

  await waitFor(() => expect(server.listRequests('POST /auth/refresh')).toHaveLength(2));
  await waitFor(() => expect(socketServer.countSockets()).toBe(1));
});

test('revoked tokens lead to Sign in', async () => {
  const { server, socketServer } = await connectApp();
  server.accessTokens.clear();
  server.refreshTokens.clear();

  socketServer.closeTransports();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(socketServer.countSockets()).toBe(0);
});

test('Home is refetched when the date changes', async () => {
  const { server } = await renderApp();
  await screen.findByRole('button', { name: 'Create your first offering' });
  server.state.bookings.push(createBookingFixture());

  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + DAY_MS);
  setAppState('active');

  await expect(
    screen.findByRole('tab', { name: 'Bookings, 1 new' }).finally(() => clock.mockRestore()),
  ).resolves.toBeVisible();
});
