import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';

import { getLocalDate } from '@/lib/dateTime';
import { showNotification } from '@/lib/notifications/showNotification';
import { usePushGateway } from '@/lib/notifications/usePushGateway';
import { BOOKING_ROOTS, invalidateRoots } from '@/lib/query/queryClient';
import { useGuestListPrefetch } from '@/lib/query/useGuestListPrefetch';
import { useNow } from '@/lib/useNow';
import { useAccount } from '@/screens/account/queries';
import { useServices } from '@/services/ServicesContext';

import { syncCacheWithSocket } from './cacheSync';
import { openSocket } from './socket';

function useSocket(): void {
  const queryClient = useQueryClient();
  const { push } = useServices();
  useEffect(() => {
    const { socket, close } = openSocket();
    const cancelRefetches = syncCacheWithSocket(socket, queryClient);
    socket.on('notification:new', (notification) => void showNotification(push, notification));
    return () => {
      close();
      cancelRefetches();
    };
  }, [push, queryClient]);
}

function useRefetchAtMidnight(today: string): void {
  const queryClient = useQueryClient();
  const previousToday = useRef(today);
  useEffect(() => {
    if (previousToday.current !== today) void invalidateRoots(queryClient, BOOKING_ROOTS);
    previousToday.current = today;
  }, [queryClient, today]);
}

function PartnerUpdates({ timezone }: { timezone: string }): null {
  const today = getLocalDate(useNow(), timezone);
  useSocket();
  usePushGateway();
  useGuestListPrefetch(today);
  useRefetchAtMidnight(today);
  return null;
}

/** Runs the socket, notifications and the prefetch while an active partner is signed in. */
export function LiveUpdates(): ReactElement | null {
  const profile = useAccount().data?.profile;
  if (!profile || profile.deletionRequestedAt) return null;
  return <PartnerUpdates timezone={profile.timezone} />;
}
