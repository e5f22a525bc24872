import { createSessionFixture } from '@test/fixtures';

import type { Schemas } from '@/lib/api/types';

import { summarizeToday } from './todaySummary';

const TIMEZONE = 'Europe/Madrid';
const morningSession = createSessionFixture({ startsAt: '2027-06-12T06:00:00Z' });
const eveningSession = createSessionFixture({ startsAt: '2027-06-12T17:00:00Z' });
const monthEarnings = [{ currency: 'EUR', grossMinor: 100, feeMinor: 15, netMinor: 85, bookingCount: 1 }];

function summarizeHome(
  now: string,
  overrides: Partial<Schemas['Home']> = {},
  prefetchedSessions: Schemas['Session'][] = [],
) {
  const home: Schemas['Home'] = {
    today: '2027-06-12',
    hasOfferings: true,
    todaySessions: [morningSession, eveningSession],
    todayGuestCount: 31,
    nextSession: null,
    pendingBookingCount: 0,
    pendingBookings: [],
    unreadMessageCount: 0,
    unreadThreads: [],
    monthEarnings,
    uncheckedSessions: [],
    unbookableOfferings: [],
    ...overrides,
  };
  return summarizeToday(home, TIMEZONE, Date.parse(now), prefetchedSessions);
}

test('an ended session is listed after those still to come', () => {
  expect(summarizeHome('2027-06-12T12:00:00Z').sessions).toEqual([eveningSession, morningSession]);
});

test('Home is current until midnight in the timezone of the profile', () => {
  expect(summarizeHome('2027-06-12T21:59:00Z')).toMatchObject({ isOutdated: false, guestCount: 31 });
});

test('after midnight the sessions and guests of yesterday are withheld', () => {
  expect(summarizeHome('2027-06-12T22:00:00Z')).toMatchObject({
    date: '2027-06-13',
    isOutdated: true,
    sessions: [],
    guestCount: null,
    monthEarnings,
  });
});

test('after midnight the prefetched sessions of the new day are listed', () => {
  const startsAt = '2027-06-13T08:00:00Z';
  const session = createSessionFixture({ startsAt });
  const prefetchedSessions = [eveningSession, session, createSessionFixture({ startsAt, status: 'cancelled' })];

  const summary = summarizeHome('2027-06-13T06:00:00Z', { nextSession: session }, prefetchedSessions);

  expect(summary).toMatchObject({ sessions: [session], nextSession: null });
});

test('in a new month the earnings of the previous one are withheld', () => {
  expect(summarizeHome('2027-07-01T08:00:00Z').monthEarnings).toBeNull();
});

test('a session expires at midnight in its own timezone', () => {
  const tokyoSession = createSessionFixture({ startsAt: '2027-06-12T01:00:00Z', timezone: 'Asia/Tokyo' });

  const summary = summarizeHome('2027-06-12T15:00:00Z', { todaySessions: [tokyoSession, eveningSession] });

  expect(summary).toMatchObject({ isOutdated: true, sessions: [eveningSession] });
});

test('a next session that has ended since is withheld', () => {
  expect(summarizeHome('2027-06-14T08:00:00Z', { nextSession: eveningSession }).nextSession).toBeNull();
});
