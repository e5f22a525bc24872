import { hashKey, useQuery, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { addDaysToLocalDate, getLocalDate } from '@/lib/dateTime';

import { fetchAllPages } from './pagination';

/** Today's and tomorrow's sessions, each by its offering's date, which can differ from the profile's by a day. */
async function fetchUpcomingSessions(profileToday: string, now: number): Promise<Schemas['Session'][]> {
  const range = { from: addDaysToLocalDate(profileToday, -1), to: addDaysToLocalDate(profileToday, 2) };
  const sessions = await fetchAllPages((page) => callApi('get', '/sessions', { query: { ...range, ...page } }));
  return sessions.filter(({ localDate, timezone }) => {
    const today = getLocalDate(now, timezone);
    return localDate === today || localDate === addDaysToLocalDate(today, 1);
  });
}

async function fetchBookingsOnDates(sessions: Schemas['Session'][]): Promise<Schemas['Booking'][]> {
  if (sessions.length === 0) return [];
  const dates = sessions.map((session) => session.localDate).sort();
  const range = { from: dates[0], to: dates.at(-1) };
  return fetchAllPages((page) => callApi('get', '/bookings', { query: { ...range, ...page } }));
}

/** Never replaces newer data. The entry stays stale, since an event may have arrived during the requests. */
function storePrefetchedData(queryClient: QueryClient, queryKey: QueryKey, data: unknown, requestedAt: number): void {
  if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) >= requestedAt) return;
  queryClient.setQueryData(queryKey, data, { updatedAt: requestedAt });
  queryClient.getQueryCache().get(hashKey(queryKey))?.invalidate();
}

async function prefetchGuestLists(queryClient: QueryClient, today: string): Promise<null> {
  const requestedAt = Date.now();
  const sessions = await fetchUpcomingSessions(today, requestedAt);
  const bookings = await fetchBookingsOnDates(sessions);
  for (const session of sessions) {
    const sessionBookings = bookings.filter((booking) => booking.sessionId === session.id);
    storePrefetchedData(queryClient, ['sessions', 'detail', session.id], session, requestedAt);
    storePrefetchedData(queryClient, ['bookings', 'session', session.id], sessionBookings, requestedAt);
  }
  return null;
}

/** Keeps today's and tomorrow's guest lists in the cache, so that they open offline without having been seen. */
export function useGuestListPrefetch(today: string): void {
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['prefetch', today],
    queryFn: () => prefetchGuestLists(queryClient, today),
    meta: { isTransient: true },
    gcTime: 0,
  });
}
