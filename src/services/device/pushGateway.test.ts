import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from './pushGateway';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const DATA = { type: 'booking_requested', bookingId: 'booking-1' } as const;

function createTap(identifier: string, data: object = DATA): object {
  return { notification: { request: { identifier, content: { data } } } };
}

function emitTap(tap: object): void {
  library.addNotificationResponseReceivedListener.mock.lastCall[0](tap);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
});
afterEach(() => jest.useRealTimers());

test('treats provisional authorization as granted', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false, ios: { status: 3 } });
  expect(await createPushGateway().getPermission()).toBe('granted');
});

test('creates the Android channel before the permission prompt', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => {
    expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    return { status: 'granted', granted: true, canAskAgain: true };
  });
  expect(await createPushGateway().requestPermission()).toBe('granted');
});

test('displays notifications in the foreground', async () => {
  createPushGateway();
  const { handleNotification } = library.setNotificationHandler.mock.lastCall[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('shows a notification at once on its channel', async () => {
  const notification = { title: 'New request', body: 'Ana, 2 guests', data: DATA };
  await createPushGateway().showNotification(notification);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining(notification),
    trigger: { channelId: 'activity' },
  });
});

test('returns the device token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });
  expect(await createPushGateway().getDeviceToken()).toEqual({ token: 'token', platform: Platform.OS });
});

test('returns no token in a build without Firebase', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));
  expect(await createPushGateway().getDeviceToken()).toBeNull();
});

test('returns no token after a timeout', async () => {
  jest.useFakeTimers();
  library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));
  const token = createPushGateway().getDeviceToken();
  await jest.runOnlyPendingTimersAsync();
  expect(await token).toBeNull();
});

test('requests no token in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  expect(await createPushGateway().getDeviceToken()).toBeNull();
  expect(library.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('delivers a cold-start tap once, across its event and a second subscription', () => {
  library.getLastNotificationResponse.mockReturnValue(createTap('first'));
  const gateway = createPushGateway();
  const handler = jest.fn();
  const unsubscribe = gateway.onNotification(handler);
  emitTap(createTap('first'));
  unsubscribe();
  gateway.onNotification(handler);
  expect(handler.mock.calls).toEqual([[DATA]]);
});

test('delivers each tap that has a notification type', () => {
  const handler = jest.fn();
  createPushGateway().onNotification(handler);
  [createTap('first'), createTap('second', {}), createTap('third')].forEach(emitTap);
  expect(handler.mock.calls).toEqual([[DATA], [DATA]]);
});

test('discards an undelivered tap when notifications are dismissed', async () => {
  library.getLastNotificationResponse.mockReturnValue(createTap('first'));
  const gateway = createPushGateway();
  const handler = jest.fn();
  await gateway.dismissNotifications();
  gateway.onNotification(handler);
  expect(handler).not.toHaveBeenCalled();
});
