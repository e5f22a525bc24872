import { fromZonedTime } from 'date-fns-tz';
import { Router, type Request } from 'express';

import type { Schemas } from '@/lib/api/types';

import { createSessionFixture } from '../../fixtures';
import { createPage } from '../pagination';
import { findById, ProblemError } from '../problem';
import type { FakeState } from '../state';

function expandSchedule({ startDate, endDate, weekdays, startTimes }: Schemas['ScheduleInput'], timezone: string) {
  const instants: string[] = [];
  const lastDate = new Date(endDate ?? startDate);
  for (const date = new Date(startDate); date <= lastDate; date.setUTCDate(date.getUTCDate() + 1)) {
    if (weekdays && !weekdays.includes(date.getUTCDay() || 7)) continue;
    const localDate = date.toISOString().slice(0, 10);
    instants.push(...startTimes.map((time) => fromZonedTime(`${localDate}T${time}`, timezone).toISOString()));
  }
  return instants.sort();
}

export function createSessionRoutes(state: FakeState) {
  const listSessions = (request: Request, offeringId?: string) => {
    const { from, to, descending } = request.query as Record<string, string | undefined>;
    const sessions = state.sessions
      .filter((session) => !offeringId || session.offeringId === offeringId)
      .filter(({ localDate }) => (!from || localDate >= from) && (!to || localDate <= to))
      .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
    return createPage(descending === 'true' ? sessions.reverse() : sessions, request);
  };

  const planSessions = (offering: Schemas['Offering'], input: Schemas['ScheduleInput']) => {
    const instants = expandSchedule(input, offering.timezone);
    const futureInstants = instants.filter((instant) => Date.parse(instant) > Date.now());
    if (!input.endDate && futureInstants.length === 0) {
      const today = new Date().toLocaleDateString('en-CA', { timeZone: offering.timezone });
      const field = input.startDate < today ? 'startDate' : 'startTimes';
      throw new ProblemError(422, 'validation_failed', [{ field, code: 'in_past' }]);
    }
    const storedTimes = state.sessions
      .filter(({ offeringId, status }) => offeringId === offering.id && status !== 'cancelled')
      .map(({ startsAt }) => Date.parse(startsAt));
    const startInstants = futureInstants.filter((instant) => !storedTimes.includes(Date.parse(instant)));
    return { startInstants, skippedCount: instants.length - startInstants.length };
  };

  return Router()
    .get('/sessions', (request, response) => response.json(listSessions(request)))
    .get('/sessions/:id', ({ params }, response) => response.json(findById(state.sessions, params.id)))
    .get('/offerings/:id/sessions', (request, response) =>
      response.json(listSessions(request, findById(state.offerings, request.params.id).id)),
    )
    .post('/offerings/:id/sessions/preview', ({ params, body }, response) =>
      response.json(planSessions(findById(state.offerings, params.id), body)),
    )
    .post('/offerings/:id/sessions', ({ params, body }, response) => {
      const offering = findById(state.offerings, params.id);
      const { id: offeringId, title: offeringTitle, timezone } = offering;
      const thumbnailUrl = offering.photoDetails[0]?.thumbnailUrl ?? null;
      const items = planSessions(offering, body).startInstants.map((startsAt) =>
        createSessionFixture({ offeringId, offeringTitle, thumbnailUrl, timezone, startsAt, capacity: body.capacity }),
      );
      state.sessions.push(...items);
      offering.nextSessionStartsAt ??= items[0]?.startsAt ?? null;
      response.json({ items });
    })
    .patch('/sessions/:id', ({ params, body }, response) => {
      const session = findById(state.sessions, params.id);
      if (!session.allowedActions.includes('edit_capacity')) throw new ProblemError(409, 'invalid_transition');
      if (body.capacity < session.bookedCount) {
        const error = { field: 'capacity', code: 'below_booked_count', limit: session.bookedCount } as const;
        throw new ProblemError(422, 'validation_failed', [error]);
      }
      response.json(patchSession(session, body));
    })
    .post('/sessions/:id/cancel', ({ params }, response) =>
      response.json(cancelSession(state, findById(state.sessions, params.id))),
    )
    .delete('/sessions/:id', ({ params }, response) => {
      const session = findById(state.sessions, params.id);
      if (state.bookings.some(({ sessionId }) => sessionId === session.id)) {
        throw new ProblemError(409, 'session_has_bookings');
      }
      state.sessions.splice(state.sessions.indexOf(session), 1);
      response.sendStatus(204);
    });
}

export function patchSession(session: Schemas['Session'], patch: Schemas['SessionPatch']) {
  Object.assign(session, patch);
  const salesAction = session.salesStopped ? 'resume_sales' : 'stop_sales';
  session.allowedActions = session.allowedActions.map((action) => (action.endsWith('_sales') ? salesAction : action));
  session.status = session.bookedCount === session.capacity ? 'full' : 'open';
  return session;
}

export function cancelSession(state: FakeState, session: Schemas['Session']) {
  const bookings = state.bookings.filter(({ sessionId }) => sessionId === session.id);
  for (const booking of bookings.filter(({ status }) => status === 'pending' || status === 'confirmed')) {
    Object.assign(booking, { status: 'cancelled_by_partner', allowedActions: [] });
  }
  return Object.assign(session, {
    status: 'cancelled',
    bookedCount: 0,
    activeBookingCount: 0,
    pendingBookingCount: 0,
    uncheckedBookingCount: 0,
    expectedGuestCount: 0,
    allowedActions: bookings.length === 0 ? ['delete'] : [],
  });
}
