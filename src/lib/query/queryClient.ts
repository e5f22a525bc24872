import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/ApiError';

/** The first element of every query key. Writes and socket events invalidate by it. */
export type QueryRoot =
  | 'account'
  | 'geo'
  | 'home'
  | 'offerings'
  | 'sessions'
  | 'bookings'
  | 'threads'
  | 'messages'
  | 'savedReplies'
  | 'earnings'
  | 'prefetch'
  | 'deviceToken';

/** What a change to a booking makes stale. */
export const BOOKING_ROOTS: QueryRoot[] = ['home', 'bookings', 'sessions', 'threads', 'earnings'];
/** What a change to an offering or to its sessions makes stale. */
export const OFFERING_ROOTS: QueryRoot[] = ['home', 'offerings', 'sessions', 'bookings'];

/** What cancelling sessions makes stale: their bookings change, and each chat gets the message. */
export const SESSION_CANCELLATION_ROOTS: QueryRoot[] = [...BOOKING_ROOTS, 'offerings', 'messages'];

const STALE_TIME_MS = 30_000;
const MAX_NETWORK_RETRY_COUNT = 5;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        // A network error marks the app offline, so the retry waits until it is online again.
        retry: (failureCount, error) => hasErrorCode(error, 'network') && failureCount < MAX_NETWORK_RETRY_COUNT,
      },
      // A write fails at once when offline; it is never queued.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateRoots(queryClient: QueryClient, roots: QueryRoot[]): Promise<void> {
  const isUnderRoots = (queryKey: QueryKey): boolean => roots.some((root) => root === queryKey[0]);
  return queryClient.invalidateQueries({ predicate: (query) => isUnderRoots(query.queryKey) });
}
