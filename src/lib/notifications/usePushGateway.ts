import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { PushGateway } from '@/services/types';

async function registerDeviceToken(push: PushGateway): Promise<null> {
  const deviceToken = await push.getDeviceToken();
  if (deviceToken) await push.register(deviceToken);
  return null;
}

/** Registers the device, opens what a tapped notification is about, and clears the shown ones at sign-out. */
export function usePushGateway(): void {
  const { push } = useServices();
  const navigation = useNavigation();

  // As a query it waits for a connection, and a failed attempt is repeated when the app resumes.
  useQuery({
    queryKey: ['deviceToken'],
    queryFn: () => registerDeviceToken(push),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });

  useEffect(
    () =>
      push.onNotification(({ type, threadId, bookingId, settlementId }) => {
        if (type === 'message_received' && threadId) navigation.navigate('ChatThread', { threadId });
        else if (settlementId) navigation.navigate('SettlementDetail', { settlementId });
        else if (bookingId) navigation.navigate('BookingDetail', { bookingId });
      }),
    [navigation, push],
  );

  useEffect(() => () => void push.dismissNotifications(), [push]);
}
