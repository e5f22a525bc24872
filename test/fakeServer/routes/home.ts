import { Router } from 'express';

import type { Schemas } from '@/lib/api/types';

import type { FakeState } from '../state';
import { sumBookings } from './earnings';

const UNCHECKED_WINDOW_MS = 48 * 3_600_000;

export function createHomeRoutes(state: FakeState) {
  return Router().get('/home', (_request, response) => {
    const today = new Date().toLocaleDateString('en-CA', { timeZone: state.account.profile?.timezone });
    const todaySessions = state.sessions.filter((session) => session.localDate === today);
    const getMsSince = (instant: string) => Date.now() - Date.parse(instant);
    const hasSessionLeft = todaySessions.some(({ endsAt }) => getMsSince(endsAt) < 0);
    const pendingBookings = state.bookings.filter((booking) => booking.status === 'pending');
    const unreadThreads = state.threads.filter((thread) => thread.unreadForPartner > 0);
    response.json({
      today,
      hasOfferings: state.offerings.length > 0,
      todaySessions,
      todayGuestCount: todaySessions.reduce((sum, session) => sum + session.expectedGuestCount, 0),
      nextSession: hasSessionLeft ? null : (state.sessions.find(({ startsAt }) => getMsSince(startsAt) < 0) ?? null),
      pendingBookingCount: pendingBookings.length,
      pendingBookings: pendingBookings.slice(0, 5),
      unreadMessageCount: unreadThreads.reduce((sum, thread) => sum + thread.unreadForPartner, 0),
      unreadThreads: unreadThreads.slice(0, 5),
      monthEarnings: sumBookings(state.bookings, today.slice(0, 7), 'completed'),
      uncheckedSessions: state.sessions.filter(
        ({ endsAt, uncheckedBookingCount }) =>
          uncheckedBookingCount > 0 && getMsSince(endsAt) >= 0 && getMsSince(endsAt) <= UNCHECKED_WINDOW_MS,
      ),
      unbookableOfferings: state.offerings
        .filter(({ status, hasBookableSession }) => status === 'published' && !hasBookableSession)
        .map(({ id, title }) => ({ id, title, thumbnailUrl: null })),
    } satisfies Schemas['Home']);
  });
}
