import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { Schemas } from '@/lib/api/types';
import { type OfferingKey, TIMEZONE } from './catalog';

/** The last action that a person takes on a booking. Jobs then make it declined, completed or no_show. */
export type BookingOutcome =
  'pending' | 'confirmed' | 'checked_in' | 'declined' | 'cancelled_by_traveler' | 'cancelled_by_partner';

export interface MessagePlan {
  sentAt: Date;
  senderRole: Schemas['SenderRole'];
  text: string;
  isUnread?: boolean;
}

export interface BookingPlan {
  participantNames: string[];
  outcome: BookingOutcome;
  createdAt: Date;
  /** Defaults to ten minutes before the session. */
  checkedInAt?: Date;
  note?: string;
  messages?: MessagePlan[];
}

export interface SessionPlan {
  offeringKey: OfferingKey;
  startsAt: Date;
  bookings: BookingPlan[];
  cancellation?: { cancelledAt: Date; message: string };
}

/** One action of the seed, and the time that the server's clock shows for it. */
export interface Step {
  time: Date;
  run: () => Promise<unknown>;
}

/** The business's calendar date `dayOffset` days after that of `instant`. */
export function getLocalDate(instant: Date, dayOffset = 0): string {
  return format(addDays(parseISO(formatInTimeZone(instant, TIMEZONE, 'yyyy-MM-dd')), dayOffset), 'yyyy-MM-dd');
}

export function getLocalInstant(instant: Date, dayOffset: number, localTime: string): Date {
  return fromZonedTime(`${getLocalDate(instant, dayOffset)}T${localTime}`, TIMEZONE);
}

/** 1 is Monday, 7 is Sunday. */
export function getLocalWeekday(instant: Date): number {
  return Number(formatInTimeZone(instant, TIMEZONE, 'i'));
}
