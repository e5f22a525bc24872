import { Router } from 'express';

import type { Schemas } from '@/lib/api/types';
import { matchesBookingSearch } from '@/lib/bookingSearch';

import { createPage } from '../pagination';
import { findById, ProblemError } from '../problem';
import type { FakeState } from '../state';

const TAB_STATUSES: Record<string, Schemas['BookingStatus'][]> = {
  pending: ['pending'],
  confirmed: ['confirmed'],
  past: ['completed', 'no_show'],
  cancelled: ['declined', 'cancelled_by_traveler', 'cancelled_by_partner'],
};

const EQUALITY_FILTERS = ['status', 'offeringId', 'sessionId', 'settlementId', 'currency'] as const;

/** The form in which every route but lists and check-ins returns a booking. The fake records no later events. */
export function addActivity(booking: Schemas['Booking']): Schemas['Booking'] {
  return {
    activity: [{ type: 'created', actor: 'traveler', checkInMethod: null, createdAt: booking.createdAt }],
    ...booking,
  };
}

export function createBookingRoutes(state: FakeState) {
  const applyAction = (id: string, action: Schemas['BookingAction'], changes: Partial<Schemas['Booking']>) => {
    const booking = findById(state.bookings, id);
    if (booking.status === changes.status) return addActivity(booking);
    if (!booking.allowedActions.includes(action)) throw new ProblemError(409, 'invalid_transition');
    return addActivity(Object.assign(booking, { allowedActions: [] }, changes));
  };

  return Router()
    .get('/bookings', (request, response) => {
      const query = request.query as Record<string, string | undefined>;
      const bookings = state.bookings.filter(
        (booking) =>
          (!query.tab || TAB_STATUSES[query.tab]?.includes(booking.status)) &&
          EQUALITY_FILTERS.every((name) => !query[name] || booking[name] === query[name]) &&
          matchesBookingSearch(booking, query.q ?? '') &&
          (!query.from || booking.localDate >= query.from) &&
          (!query.to || booking.localDate <= query.to),
      );
      response.json(createPage(bookings, request));
    })
    .get('/bookings/:id', ({ params }, response) => response.json(addActivity(findById(state.bookings, params.id))))
    .patch('/bookings/:id', ({ params, body }, response) => {
      const booking = findById(state.bookings, params.id);
      const previousArrivedCount = booking.arrivedCount ?? 0;
      Object.assign(booking, body);
      const session = state.sessions.find(({ id }) => id === booking.sessionId);
      if (session) session.arrivedGuestCount += (booking.arrivedCount ?? 0) - previousArrivedCount;
      response.json(addActivity(booking));
    })
    .post('/bookings/:id/cancel', ({ params }, response) =>
      response.json(applyAction(params.id, 'cancel', { status: 'cancelled_by_partner' })),
    )
    .post('/bookings/:id/complete', ({ params }, response) =>
      response.json(applyAction(params.id, 'complete', { status: 'completed' })),
    )
    .post('/bookings/:id/accept', ({ params }, response) =>
      response.json(applyAction(params.id, 'accept', { status: 'confirmed', allowedActions: ['cancel'] })),
    )
    .post('/bookings/:id/decline', ({ params, body }, response) =>
      response.json(applyAction(params.id, 'decline', { status: 'declined', declineReason: body.reason })),
    );
}
