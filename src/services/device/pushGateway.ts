import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { PermissionStatus, PushGateway } from '@/services/types';

import { convertToPermissionStatus } from './permissions';
import { applyTimeout } from './timeout';

/** Equals `defaultChannel` in app.json. */
const CHANNEL_ID = 'activity';
/** APNs does not answer while it is unreachable. */
const TOKEN_TIMEOUT_MS = 10_000;

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('device.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertNotificationPermission(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  // Provisional authorization delivers notifications, although the library reports it as undetermined.
  const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return isProvisional ? 'granted' : convertToPermissionStatus(response);
}

async function getDeviceToken(): Promise<Schemas['DeviceInput'] | null> {
  // A token from Expo Go would address Expo Go, not this app.
  if (isRunningInExpoGo()) return null;
  try {
    const { data } = await applyTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  } catch {
    // The build has no Firebase configuration or push entitlement, or the push service is unreachable.
    return null;
  }
}

function isPartnerNotification(data: Record<string, unknown> | undefined): data is Schemas['PartnerNotification'] {
  return typeof data?.type === 'string';
}

export function createPushGateway(): PushGateway {
  let lastTappedId: string | undefined;

  // Without a handler, a notification is not displayed while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertNotificationPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android 13 shows its prompt only once the app has a channel.
      await createAndroidChannel();
      return convertNotificationPermission(await Notifications.requestPermissionsAsync());
    },
    getDeviceToken,
    register: async (token) => void (await callApi('post', '/devices', { body: token })),
    showNotification: async (notification) => {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        content: { ...notification, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissNotifications: async () => {
      // A tap that no handler has received must not open a screen of the next account.
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },
    onNotification: (handler) => {
      const deliverTap = ({ notification: { request } }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        // The tap that started the app can arrive both as the last response and as an event.
        if (request.identifier === lastTappedId) return;
        lastTappedId = request.identifier;
        if (isPartnerNotification(request.content.data)) handler(request.content.data);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      const pendingResponse = Notifications.getLastNotificationResponse();
      if (pendingResponse) deliverTap(pendingResponse);
      return () => subscription.remove();
    },
  };
}
