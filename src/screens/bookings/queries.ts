import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { usePagedQuery, type PagedQuery } from '@/lib/query/pagination';
import { BOOKING_ROOTS } from '@/lib/query/queryClient';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import type { BookingFilter } from '@/navigation/types';
import { showSnackbar } from '@/stores/snackbarStore';

type Booking = Schemas['Booking'];

export function useBookings(filter: BookingFilter): PagedQuery<Schemas['BookingPage']> {
  return usePagedQuery(['bookings', 'list', filter], (cursor) =>
    callApi('get', '/bookings', { query: { ...filter, cursor } }),
  );
}

/** Writes a response's booking into the cache, so that the change shows before any refetch returns. */
export function storeBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData(['bookings', 'detail', booking.id], booking);
  queryClient.setQueriesData<InfiniteData<Schemas['BookingPage']>>({ queryKey: ['bookings', 'list'] }, (data) => {
    if (!data?.pages.some((page) => page.items.some((item) => item.id === booking.id))) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === booking.id ? booking : item)),
    }));
    return { ...data, pages };
  });
}

export function useAcceptBooking(bookingId: string): ApiMutation<Booking> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => callApi('post', '/bookings/{id}/accept', { path: { id: bookingId } }),
    invalidates: BOOKING_ROOTS,
    onSuccess: (booking) => {
      storeBooking(queryClient, booking);
      showSnackbar(t('bookings.accept.done', { name: booking.travelerFirstName }));
    },
  });
}

export function useDeclineBooking(bookingId: string): ApiMutation<Booking, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (reason: string) =>
      callApi('post', '/bookings/{id}/decline', { path: { id: bookingId }, body: { reason } }),
    invalidates: BOOKING_ROOTS,
    errorDisplay: 'caller',
    onSuccess: (booking) => {
      storeBooking(queryClient, booking);
      showSnackbar(t('bookings.decline.done', { name: booking.travelerFirstName }));
    },
  });
}
