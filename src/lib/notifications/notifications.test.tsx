import { setAppState } from '@test/appState';
import { createThreadFixture } from '@test/chatFixtures';
import { createOfferingFixture } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { PermissionStatus } from '@/services/types';

function renderWithPermission(status: PermissionStatus, offerings = [createOfferingFixture()]) {
  return renderApp({
    state: { offerings },
    prepare: ({ services }) => {
      services.push.getPermission.mockResolvedValue(status);
      services.push.requestPermission.mockResolvedValue(status);
    },
  });
}

test('a booking request is shown as a notification', async () => {
  const { server, services } = await renderApp({ prepare: ({ server }) => void server.getSocketServer() });
  await waitFor(() => expect(server.getSocketServer().countSockets()).toBe(1));
  const data = { type: 'booking_requested', travelerFirstName: 'Kenji', participants: 2, offeringTitle: 'Forest Walk' };

  server.getSocketServer().emit('notification:new', data);

  const expectedNotification = { title: 'New request from Kenji', body: '2 guests · Forest Walk', data };
  await waitFor(() => expect(services.push.showNotification).toHaveBeenCalledWith(expectedNotification));
});

test('a tapped notification opens its booking', async () => {
  const { booking } = createThreadFixture();
  const { device } = await renderApp({ state: { bookings: [booking] } });
  await screen.findByRole('tab', { name: 'Home' });

  act(() => device.tapNotification({ type: 'booking_confirmed', bookingId: booking.id }));

  expect(await screen.findByText(new RegExp(booking.reference))).toBeVisible();
});

test('the notification that started the app opens its thread', async () => {
  const { thread, message } = createThreadFixture();

  await renderApp({
    state: { threads: [thread], messages: [message] },
    prepare: ({ services }) => {
      services.push.onNotification = (handler) => {
        handler({ type: 'message_received', threadId: thread.id, bookingId: thread.bookingId });
        return () => undefined;
      };
    },
  });

  expect(await screen.findByLabelText('Message Hannah')).toBeVisible();
});

test('the device token is registered', async () => {
  const deviceToken = { token: 'device-token', platform: 'ios' } as const;

  const { server } = await renderApp({
    prepare: ({ services }) => void services.push.getDeviceToken.mockResolvedValue(deviceToken),
  });

  await waitFor(() => expect(server.listRequests('POST /devices').map(({ body }) => body)).toEqual([deviceToken]));
});

test('a partner without offerings is not prompted', async () => {
  const { services } = await renderWithPermission('undetermined', []);

  await screen.findByText('Notifications are off');

  expect(services.push.requestPermission).not.toHaveBeenCalled();
});

test('a partner with an offering is prompted once, also across a restart', async () => {
  const { services, restartApp } = await renderWithPermission('undetermined');
  await screen.findByText('Notifications are off');

  restartApp();

  await screen.findByText('Notifications are off');
  expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
});

test('the hint opens Settings, and goes once the permission was granted there', async () => {
  const { services } = await renderWithPermission('denied');
  await pressButton(/Notifications are off/);
  expect(services.openSettings).toHaveBeenCalled();

  setAppState('background');
  services.push.getPermission.mockResolvedValue('granted');
  setAppState('active');

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

test('the hint can be dismissed', async () => {
  await renderWithPermission('denied');

  await pressButton('Dismiss notification hint');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});
