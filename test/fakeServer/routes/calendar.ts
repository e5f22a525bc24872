import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import type { Schemas } from '@/lib/api/types';

import { ProblemError } from '../problem';
import type { FakeState } from '../state';
import { cancelSession, patchSession } from './sessions';

type Session = Schemas['Session'];
type ChangeInput = Schemas['SessionChangeInput'];

function isEditable({ status }: Session) {
  return status === 'open' || status === 'full';
}

function isAffected(session: Session, { action, offeringIds, from, to, capacity }: ChangeInput) {
  const wouldChange = {
    stop_sales: !session.salesStopped,
    resume_sales: session.salesStopped,
    set_capacity: session.capacity !== capacity,
    cancel: true,
  }[action];
  const isInRange = session.localDate >= from && session.localDate <= to;
  return wouldChange && isInRange && isEditable(session) && offeringIds.includes(session.offeringId);
}

function summarizeChange(sessions: Session[], { action, capacity = 0 }: ChangeInput): Schemas['SessionChangeSummary'] {
  return {
    sessionCount: sessions.length,
    bookingCount: sessions.reduce((sum, session) => sum + session.activeBookingCount, 0),
    guestCount: sessions.reduce((sum, session) => sum + session.bookedCount, 0),
    sessions: sessions.map((session) => ({ ...session })),
    blockingSessions: sessions.filter((session) => action === 'set_capacity' && session.bookedCount > capacity),
  };
}

function summarizeDay(date: string, sessions: Session[]): Schemas['CalendarDay'] {
  const states = sessions.map((session) => (isEditable(session) && session.salesStopped ? 'stopped' : session.status));
  const countState = (state: (typeof states)[number]) => states.filter((candidate) => candidate === state).length;
  return {
    date,
    openCount: countState('open'),
    fullCount: countState('full'),
    stoppedCount: countState('stopped'),
    cancelledCount: countState('cancelled'),
    completedCount: countState('completed'),
    bookedCount: sessions.reduce((sum, session) => sum + session.bookedCount, 0),
  };
}

export function createCalendarRoutes(state: FakeState) {
  const listAffectedSessions = (input: ChangeInput) => state.sessions.filter((session) => isAffected(session, input));
  const listDaySessions = (date: string) => state.sessions.filter(({ localDate }) => localDate === date);

  return Router()
    .get('/calendar', ({ query }, response) => {
      const dates = [...new Set(state.sessions.map(({ localDate }) => localDate))].sort();
      const monthDates = dates.filter((date) => date.slice(0, 7) === query.month);
      response.json({ days: monthDates.map((date) => summarizeDay(date, listDaySessions(date))) });
    })
    .post('/session-changes/preview', ({ body }, response) =>
      response.json(summarizeChange(listAffectedSessions(body), body)),
    )
    .post('/session-changes', ({ body }, response) => {
      const sessions = listAffectedSessions(body);
      const summary = summarizeChange(sessions, body);
      if (summary.blockingSessions.length > 0) {
        const limit = Math.max(...sessions.map(({ bookedCount }) => bookedCount));
        throw new ProblemError(422, 'validation_failed', [{ field: 'capacity', code: 'below_booked_count', limit }]);
      }
      for (const session of sessions) {
        if (body.action === 'cancel') cancelSession(state, session);
        else if (body.action === 'set_capacity') patchSession(session, { capacity: body.capacity });
        else patchSession(session, { salesStopped: body.action === 'stop_sales' });
      }
      response.json(summary);
    })
    .get('/calendar-feed', (_request, response) => response.json({ url: state.calendarFeedUrl }))
    .post('/calendar-feed', (_request, response) => {
      state.calendarFeedUrl = `https://daymark.test/calendar-feeds/${randomUUID()}`;
      response.json({ url: state.calendarFeedUrl });
    })
    .delete('/calendar-feed', (_request, response) => {
      state.calendarFeedUrl = null;
      response.sendStatus(204);
    });
}
