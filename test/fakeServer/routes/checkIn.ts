import { Router } from 'express';

import type { Schemas } from '@/lib/api/types';

import { findById, ProblemError } from '../problem';
import type { FakeState } from '../state';
import { addActivity } from './bookings';

type Booking = Schemas['Booking'];

const CHECK_IN_WINDOW_MS = 2 * 3_600_000;

export function createCheckInRoutes(state: FakeState) {
  const attemptIds = new Map<string, string | undefined>();

  const evaluateCheckIn = (booking: Booking, attemptId?: string): Schemas['CheckInResponse'] => {
    const remainingMs = Date.parse(booking.startsAt) - Date.now();
    if (booking.checkedInAt && ['confirmed', 'completed'].includes(booking.status)) {
      return { result: attemptId && attemptIds.get(booking.id) === attemptId ? 'checked_in' : 'already_checked_in' };
    }
    if (booking.status !== 'confirmed') return { result: 'rejected', reason: 'invalid_status' };
    if (Math.abs(remainingMs) <= CHECK_IN_WINDOW_MS) return { result: 'checked_in' };
    return { result: 'rejected', reason: remainingMs > 0 ? 'too_early' : 'too_late' };
  };

  const checkIn = (booking: Booking, attemptId?: string): Schemas['CheckInResponse'] => {
    const decision = evaluateCheckIn(booking, attemptId);
    if (decision.result === 'checked_in' && !booking.checkedInAt) {
      attemptIds.set(booking.id, attemptId);
      booking.checkedInAt = new Date().toISOString();
      booking.arrivedCount = booking.participants;
      booking.allowedActions = ['cancel', 'undo_check_in', 'set_arrived_count'];
    }
    const guests = state.bookings.filter(
      ({ sessionId, status }) =>
        sessionId === booking.sessionId && ['confirmed', 'completed', 'no_show'].includes(status),
    );
    const attendance = {
      expectedGuestCount: guests.reduce((sum, { participants }) => sum + participants, 0),
      arrivedGuestCount: guests.reduce((sum, { arrivedCount }) => sum + (arrivedCount ?? 0), 0),
    };
    return { ...decision, booking, attendance };
  };

  const updateBookings = (bookingIds: string[], action: Schemas['BookingAction'], changes: Partial<Booking>) => {
    const bookings = state.bookings.filter(
      ({ id, allowedActions }) => bookingIds.includes(id) && allowedActions.includes(action),
    );
    bookings.forEach((booking) => Object.assign(booking, changes));
    return { bookingCount: bookings.length };
  };

  return Router()
    .post('/checkin', ({ body }, response) => {
      const bookingId = state.tickets[body.qrToken.toUpperCase().replace(/[\s-]/g, '')];
      if (!bookingId) return response.json({ result: 'rejected', reason: 'not_found' });
      return response.json(checkIn(findById(state.bookings, bookingId), body.attemptId));
    })
    .post('/bookings/:id/check-in', ({ params, body }, response) =>
      response.json(checkIn(findById(state.bookings, params.id), body?.attemptId)),
    )
    .post('/bookings/:id/undo-check-in', ({ params }, response) => {
      const booking = findById(state.bookings, params.id);
      if (booking.checkedInAt) {
        if (booking.status !== 'confirmed') throw new ProblemError(409, 'invalid_transition');
        Object.assign(booking, { checkedInAt: null, arrivedCount: null, allowedActions: ['cancel', 'check_in'] });
      }
      response.json(addActivity(booking));
    })
    .post('/sessions/:id/accept-bookings', ({ body }, response) =>
      response.json(updateBookings(body.bookingIds, 'accept', { status: 'confirmed', allowedActions: ['cancel'] })),
    )
    .post('/sessions/:id/complete-bookings', ({ body }, response) =>
      response.json(updateBookings(body.bookingIds, 'complete', { status: 'completed', allowedActions: [] })),
    );
}
