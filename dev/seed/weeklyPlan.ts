import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import type { OfferingKey } from './catalog';
import { type BookingOutcome, getLocalInstant, getLocalWeekday, type SessionPlan } from './plan';

export const HISTORY_DAY_COUNT = 182;
export const BOOKED_AHEAD_DAY_COUNT = 9;
export const ARCHIVED_DAYS_AGO = 112;
export const PAUSED_DAYS_AGO = 12;

interface WeeklySlot {
  offeringKey: OfferingKey;
  weekday: number;
  startTime: string;
  /** Days from today, inclusive. Later starts make the income rise. */
  firstDay: number;
  lastDay?: number;
}

export const WEEKLY_SLOTS: WeeklySlot[] = [
  { offeringKey: 'ridge', weekday: 6, startTime: '10:00', firstDay: -HISTORY_DAY_COUNT },
  { offeringKey: 'meadow', weekday: 7, startTime: '11:00', firstDay: -140, lastDay: -ARCHIVED_DAYS_AGO - 1 },
  { offeringKey: 'sunset', weekday: 5, startTime: '20:30', firstDay: -115 },
  { offeringKey: 'forest', weekday: 3, startTime: '09:30', firstDay: -95 },
  { offeringKey: 'painting', weekday: 7, startTime: '11:00', firstDay: -70, lastDay: -PAUSED_DAYS_AGO - 1 },
  { offeringKey: 'ridge', weekday: 2, startTime: '10:00', firstDay: -45 },
  { offeringKey: 'tasting', weekday: 4, startTime: '18:00', firstDay: -30 },
];

// The number of groups is prime, so that every offering meets every group. None exceeds four people.
const TRAVELER_GROUPS = [
  'Sofia, Luca', 'Noah, Emma, Finn', 'Priya, Arjun', 'Zoë, Daan, Lotte, Sem', '민준, 서연', 'Olivia',
  'Łukasz, Agnieszka, Ola', 'Fatima, Youssef', 'João, Inês, Tiago, Rita', 'Ingrid, Søren', 'Mei, Jun, Lian',
  'Siobhán, Cian', 'Thabo', 'Camille, Théo, Margaux', 'Ayşe, Emre', 'Diego, Lucía, Pablo, Nuria', 'Oksana, Taras',
  'Liam, Ava, Jack', 'Noor, Samir', 'Eleni, Nikos, Dora', 'Aroha, Tane', 'Valentina, Andrés, Isa', 'Linh, Minh',
].map((names) => names.split(', ')); // prettier-ignore

const EXCEPTION_INTERVAL = 7;
const EXCEPTIONAL_OUTCOMES: BookingOutcome[] = [
  'confirmed',
  'cancelled_by_traveler',
  'declined',
  'cancelled_by_partner',
  'pending',
];

function selectCyclic<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Plans the weekly sessions and their bookings, except today's. It uses no randomness. */
export function planWeeklySessions(now: Date): SessionPlan[] {
  const plans: SessionPlan[] = [];
  let bookingCount = 0;
  for (let day = -HISTORY_DAY_COUNT; day <= BOOKED_AHEAD_DAY_COUNT; day += 1) {
    const weekday = getLocalWeekday(getLocalInstant(now, day, '12:00'));
    const slot = WEEKLY_SLOTS.find(
      (candidate) => candidate.weekday === weekday && candidate.firstDay <= day && day <= (candidate.lastDay ?? day),
    );
    if (!slot || day === 0) continue;

    const createdAt = min([getLocalInstant(now, day - 4, '17:55'), subDays(now, 2)]);
    const bookings = Array.from({ length: day > -60 && day < 0 ? 3 : 2 }, (_, index) => {
      bookingCount += 1;
      // A session's first booking is always attended, so that every week has a settlement.
      const isException = day < 0 && index > 0 && bookingCount % EXCEPTION_INTERVAL === 0;
      return {
        participantNames: selectCyclic(TRAVELER_GROUPS, bookingCount),
        outcome: isException ? selectCyclic(EXCEPTIONAL_OUTCOMES, bookingCount / EXCEPTION_INTERVAL) : 'checked_in',
        createdAt,
      };
    });
    plans.push({ offeringKey: slot.offeringKey, startsAt: getLocalInstant(now, day, slot.startTime), bookings });
  }
  return plans;
}
