import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/components/states/QueryContent';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { usePagedQuery, type PagedQuery } from '@/lib/query/pagination';
import { BOOKING_ROOTS } from '@/lib/query/queryClient';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import type { BookingFilter } from '@/navigation/types';
import { showSnackbar } from '@/stores/snackbarStore';

import { indexListedBookings, listCachedBookings, storeBooking, updateBookingInLists } from './bookingCache';
import { searchBookings } from './listFilter';

type Booking = Schemas['Booking'];

/** The matches on the phone for a search, or for a whole day, whose bookings may have been prefetched. */
function listCachedMatches(queryClient: QueryClient, filter: BookingFilter): Booking[] {
  const isWholeDay = filter.from !== undefined && filter.from === filter.to && !filter.tab;
  if (!filter.q && !isWholeDay) return [];
  const latestFirst = searchBookings(listCachedBookings(queryClient), filter);
  return filter.q ? latestFirst : latestFirst.reverse();
}

/** Shows the matches that are already on the phone until the server answers. */
export function useBookings(filter: BookingFilter): PagedQuery<Schemas['BookingPage']> {
  const cachedMatches = listCachedMatches(useQueryClient(), filter);
  return usePagedQuery(
    ['bookings', 'list', filter],
    (cursor) => callApi('get', '/bookings', { query: { ...filter, cursor } }),
    {
      isTransient: !!filter.q,
      placeholderPage: cachedMatches.length > 0 ? { items: cachedMatches, nextCursor: null } : undefined,
    },
  );
}

/** The newest known state of a booking: its own response, or the copy in a list that was fetched later. */
export function useBooking(bookingId: string): QueryState<Booking> {
  const queryClient = useQueryClient();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['bookings', 'detail', bookingId],
    queryFn: async () => {
      const booking = await callApi('get', '/bookings/{id}', { path: { id: bookingId } });
      updateBookingInLists(queryClient, booking);
      return booking;
    },
    // allowedActions changes with the time alone.
    staleTime: 0,
  });
  const listed = indexListedBookings(queryClient).get(bookingId);
  if (!listed || listed.updatedAt <= dataUpdatedAt) return { data, error, dataUpdatedAt, refetch };
  return { data: { ...data, ...listed.booking }, error, dataUpdatedAt: listed.updatedAt, refetch };
}

function useBookingAction<Variables = void>(
  action: 'accept' | 'decline' | 'cancel' | 'complete',
  errorDisplay: 'snackbar' | 'caller',
  mutationFn: (variables: Variables) => Promise<Booking>,
): ApiMutation<Booking, Variables> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidates: BOOKING_ROOTS,
    errorDisplay,
    onSuccess: (booking) => {
      storeBooking(queryClient, booking);
      showSnackbar(t(`bookings.${action}.done`, { name: booking.travelerFirstName }));
    },
  });
}

export function useAcceptBooking(id: string): ApiMutation<Booking> {
  return useBookingAction('accept', 'snackbar', () => callApi('post', '/bookings/{id}/accept', { path: { id } }));
}

export function useDeclineBooking(id: string): ApiMutation<Booking, string> {
  return useBookingAction('decline', 'caller', (reason: string) =>
    callApi('post', '/bookings/{id}/decline', { path: { id }, body: { reason } }),
  );
}

export function useCancelBooking(id: string): ApiMutation<Booking, string> {
  return useBookingAction('cancel', 'caller', (message: string) =>
    callApi('post', '/bookings/{id}/cancel', { path: { id }, body: { message } }),
  );
}

export function useCompleteBooking(id: string): ApiMutation<Booking> {
  return useBookingAction('complete', 'snackbar', () => callApi('post', '/bookings/{id}/complete', { path: { id } }));
}

/** Sets the private note or the arrived count. */
export function useUpdateBooking(
  id: string,
  errorDisplay: 'snackbar' | 'caller' = 'snackbar',
): ApiMutation<Booking, Schemas['BookingPatch']> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body: Schemas['BookingPatch']) => callApi('patch', '/bookings/{id}', { path: { id }, body }),
    invalidates: ['home', 'bookings', 'sessions'],
    errorDisplay,
    onSuccess: (booking) => storeBooking(queryClient, booking),
  });
}
