import type { QueryClient } from '@tanstack/react-query';

import { BOOKING_ROOTS, OFFERING_ROOTS, type QueryRoot } from '@/lib/query/queryClient';
import { createRefetchQueue } from '@/lib/query/refetchQueue';
import { storeMessage } from '@/screens/chats/queries';

import type { PartnerSocket } from './socket';

/** Cancelling a full session emits an event for each of its bookings. */
const REFETCH_DELAY_MS = 200;
/** The prefetch reads every booking of two days, which is too much for each check-in. */
const PREFETCH_DELAY_MS = 15_000;

const CHAT_ROOTS: QueryRoot[] = ['home', 'threads', 'messages'];
const ALL_ROOTS: QueryRoot[] = [...BOOKING_ROOTS, ...OFFERING_ROOTS, ...CHAT_ROOTS, 'account', 'savedReplies'];

/** Refetches what the socket's events make stale. Returns the function that cancels the queued refetches. */
export function syncCacheWithSocket(socket: PartnerSocket, queryClient: QueryClient): () => void {
  const refetchQueue = createRefetchQueue(queryClient, REFETCH_DELAY_MS);
  const prefetchQueue = createRefetchQueue(queryClient, PREFETCH_DELAY_MS);
  const refetchWithGuestLists = (roots: QueryRoot[]): void => {
    refetchQueue.add(roots);
    prefetchQueue.add(['prefetch']);
  };

  // The server replays nothing, so anything read before a connection, also the first, may have missed an event.
  socket.on('connect', () => refetchWithGuestLists(ALL_ROOTS));
  socket.on('connect_error', ({ message: code }) => {
    if (code === 'profile_required' || code === 'deletion_pending') refetchQueue.add(['account']);
  });
  socket.on('booking:updated', () => refetchWithGuestLists([...BOOKING_ROOTS, 'offerings']));
  socket.on('offering:updated', () => refetchWithGuestLists([...OFFERING_ROOTS, 'threads']));
  socket.on('settlement:updated', () => refetchQueue.add(['earnings', 'bookings']));
  socket.on('thread:closed', () => refetchQueue.add(['home', 'threads']));
  socket.on('message:read', () => refetchQueue.add(CHAT_ROOTS));
  socket.on('message:new', (message) => {
    storeMessage(queryClient, message);
    refetchQueue.add(CHAT_ROOTS);
  });

  return () => {
    refetchQueue.cancel();
    prefetchQueue.cancel();
  };
}
