import { Router } from 'express';

import type { Schemas } from '@/lib/api/types';

import type { FakeState } from '../state';

export function createHomeRoutes(state: FakeState) {
  return Router().get('/home', (_request, response) => {
    const today = new Date().toLocaleDateString('en-CA', { timeZone: state.account.profile?.timezone });
    const todaySessions = state.sessions.filter((session) => session.localDate === today);
    const pendingBookings = state.bookings.filter((booking) => booking.status === 'pending');
    const unreadThreads = state.threads.filter((thread) => thread.unreadForPartner > 0);
    response.json({
      today,
      hasOfferings: state.offerings.length > 0,
      todaySessions,
      todayGuestCount: todaySessions.reduce((sum, session) => sum + session.expectedGuestCount, 0),
      nextSession: null,
      pendingBookingCount: pendingBookings.length,
      pendingBookings: pendingBookings.slice(0, 5),
      unreadMessageCount: unreadThreads.reduce((sum, thread) => sum + thread.unreadForPartner, 0),
      unreadThreads: unreadThreads.slice(0, 5),
      monthEarnings: [],
      uncheckedSessions: [],
      unbookableOfferings: [],
    } satisfies Schemas['Home']);
  });
}
