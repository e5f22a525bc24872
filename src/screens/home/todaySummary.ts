import type { Schemas } from '@/lib/api/types';
import { getLocalDate } from '@/lib/dateTime';

type Session = Schemas['Session'];

/** The part of Home that expires at midnight. A null figure is unknown until Home is fetched again. */
export interface TodaySummary {
  date: string;
  isOutdated: boolean;
  /** Unfinished sessions first. */
  sessions: Session[];
  nextSession: Session | null;
  guestCount: number | null;
  monthEarnings: Schemas['MoneyTotal'][] | null;
}

/**
 * What still holds of home at now. timezone is the profile's; each session is judged in its own. Once home is
 * outdated, prefetchedSessions supply the new day, so that its guest lists open offline.
 */
export function summarizeToday(
  home: Schemas['Home'],
  timezone: string,
  now: number,
  prefetchedSessions: Session[],
): TodaySummary {
  const date = getLocalDate(now, timezone);
  const hasEnded = (session: Session): boolean => Date.parse(session.endsAt) <= now;
  const remainingSessions = home.todaySessions.filter(
    (session) => session.localDate >= getLocalDate(now, session.timezone),
  );
  const isOutdated = home.today < date || remainingSessions.length < home.todaySessions.length;
  const isNewToday = (session: Session): boolean =>
    session.status !== 'cancelled' &&
    session.localDate === getLocalDate(now, session.timezone) &&
    !remainingSessions.some(({ id }) => id === session.id);
  const sessions = [...remainingSessions, ...(isOutdated ? prefetchedSessions.filter(isNewToday) : [])].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
  const { nextSession } = home;
  const isNextSessionShown = nextSession && !hasEnded(nextSession) && !sessions.some(({ id }) => id === nextSession.id);
  return {
    date,
    isOutdated,
    sessions: [...sessions.filter((session) => !hasEnded(session)), ...sessions.filter(hasEnded)],
    nextSession: isNextSessionShown ? nextSession : null,
    guestCount: isOutdated ? null : home.todayGuestCount,
    monthEarnings: home.today.slice(0, 7) < date.slice(0, 7) ? null : home.monthEarnings,
  };
}
