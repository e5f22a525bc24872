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

/** What still holds of home at now. timezone is the profile's; each session is judged in its own. */
export function summarizeToday(home: Schemas['Home'], timezone: string, now: number): TodaySummary {
  const date = getLocalDate(now, timezone);
  const hasEnded = (session: Session): boolean => Date.parse(session.endsAt) <= now;
  const sessions = home.todaySessions.filter((session) => session.localDate >= getLocalDate(now, session.timezone));
  const isOutdated = home.today < date || sessions.length < home.todaySessions.length;
  return {
    date,
    isOutdated,
    sessions: [...sessions.filter((session) => !hasEnded(session)), ...sessions.filter(hasEnded)],
    nextSession: home.nextSession && !hasEnded(home.nextSession) ? home.nextSession : null,
    guestCount: isOutdated ? null : home.todayGuestCount,
    monthEarnings: home.today.slice(0, 7) < date.slice(0, 7) ? null : home.monthEarnings,
  };
}
