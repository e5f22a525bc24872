import { useQueryClient } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { storeBooking } from '@/screens/bookings/bookingCache';
import { CHECK_IN_ROOTS } from '@/screens/guests/queries';

import { sendCheckInAttempt } from './checkInAttempts';

/** Folds a code as the server does, so that typing it counts as a retry of its scan. */
function normalizeCode(code: string): string {
  return code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

export function useTicketCheckIn(): ApiMutation<Schemas['CheckInResponse'], string> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (qrToken: string) =>
      sendCheckInAttempt(normalizeCode(qrToken), (attemptId) =>
        callApi('post', '/checkin', { body: { qrToken, attemptId } }),
      ),
    invalidates: CHECK_IN_ROOTS,
    errorDisplay: 'caller',
    onSuccess: ({ booking }) => booking && storeBooking(queryClient, booking),
  });
}
