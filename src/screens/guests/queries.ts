import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { MINUTE_MS } from '@/lib/dateTime';
import { fetchAllPages } from '@/lib/query/pagination';
import { BOOKING_ROOTS, type QueryRoot } from '@/lib/query/queryClient';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { storeBooking } from '@/screens/bookings/bookingCache';
import { sendCheckInAttempt } from '@/screens/scan/checkInAttempts';
import { describeCheckIn, HAPTICS_BY_TONE } from '@/screens/scan/describeCheckIn';
import { useServices } from '@/services/ServicesContext';
import { showSnackbar } from '@/stores/snackbarStore';

type Booking = Schemas['Booking'];

export const CHECK_IN_ROOTS: QueryRoot[] = ['home', 'bookings', 'sessions'];

const POLLING_LEAD_TIME_MS = 6 * 60 * MINUTE_MS;

/** No event announces that check-in has opened, so a list that is waiting for it has to poll. */
function isAwaitingCheckIn({ status, checkedInAt, allowedActions, startsAt }: Booking): boolean {
  const remainingMs = Date.parse(startsAt) - Date.now();
  const isStartNear = remainingMs > 0 && remainingMs < POLLING_LEAD_TIME_MS;
  return isStartNear && status === 'confirmed' && !checkedInAt && !allowedActions.includes('check_in');
}

function fetchSessionBookings(sessionId: string): Promise<Booking[]> {
  return fetchAllPages((page) => callApi('get', '/bookings', { query: { ...page, sessionId } }));
}

/** Every booking of a session, in any status. */
export function useSessionBookings(sessionId: string): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: ['bookings', 'session', sessionId],
    queryFn: () => fetchSessionBookings(sessionId),
    // Behind the scanner, each check-in would download the whole list again.
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => state.data?.some(isAwaitingCheckIn) === true && MINUTE_MS,
  });
}

export function useUndoCheckIn(bookingId: string): ApiMutation<Booking> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => callApi('post', '/bookings/{id}/undo-check-in', { path: { id: bookingId } }),
    invalidates: CHECK_IN_ROOTS,
    onSuccess: (booking) => {
      storeBooking(queryClient, booking);
      showSnackbar(t('guests.checkIn.undone', { name: booking.travelerFirstName }));
    },
  });
}

/** Reports the server's decision in a snackbar; a refusal is a successful response. */
export function useManualCheckIn(bookingId: string): ApiMutation<Schemas['CheckInResponse']> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { playHaptic } = useServices();
  const undoCheckIn = useUndoCheckIn(bookingId);
  return useApiMutation({
    mutationFn: () =>
      sendCheckInAttempt(bookingId, (attemptId) =>
        callApi('post', '/bookings/{id}/check-in', { path: { id: bookingId }, body: { attemptId } }),
      ),
    invalidates: CHECK_IN_ROOTS,
    onSuccess: (response) => {
      const { tone, title, detail } = describeCheckIn(response, Date.now());
      if (response.booking) storeBooking(queryClient, response.booking);
      playHaptic(HAPTICS_BY_TONE[tone]);
      if (tone !== 'success') return showSnackbar(t('guests.checkIn.refused', { title, detail }));
      showSnackbar(t('guests.checkIn.done', { name: response.booking?.travelerFirstName }), {
        onUndo: () => undoCheckIn.mutate(),
      });
    },
  });
}

const BULK_ACTIONS = {
  accept: { route: '/sessions/{id}/accept-bookings', messageKey: 'acceptAll' },
  complete: { route: '/sessions/{id}/complete-bookings', messageKey: 'review' },
} as const;

/** Applies action to the bookings whose ids it is given, and resolves to the number that changed. */
export function useBulkBookingAction(
  sessionId: string,
  action: keyof typeof BULK_ACTIONS,
): ApiMutation<number, string[]> {
  const { t } = useTranslation();
  const { route, messageKey } = BULK_ACTIONS[action];
  const batchSize = limits.BookingIdsInput.bookingIds.maxItems;
  return useApiMutation({
    mutationFn: async (bookingIds: string[]) => {
      let changedCount = 0;
      for (let offset = 0; offset < bookingIds.length; offset += batchSize) {
        const body = { bookingIds: bookingIds.slice(offset, offset + batchSize) };
        changedCount += (await callApi('post', route, { path: { id: sessionId }, body })).bookingCount;
      }
      return changedCount;
    },
    invalidates: BOOKING_ROOTS,
    onSuccess: (count, { length: total }) =>
      showSnackbar(t(`guests.${messageKey}.${count === total ? 'done' : 'partlyDone'}`, { count, total })),
  });
}
