import { t } from 'i18next';

import type { Schemas } from '@/lib/api/types';
import { addDaysToLocalDate, formatLocalDate } from '@/lib/dateTime';
import { DAYS_PER_WEEK, getWeekday } from '@/lib/weekdays';

export const SESSION_STATES = ['open', 'full', 'stopped', 'cancelled', 'completed'] as const;

export type SessionState = (typeof SESSION_STATES)[number];

/** The weeks that overlap month (`2027-06`), each as seven local dates in the order of weekdays. */
export function listWeeks(month: string, weekdays: number[]): string[][] {
  const firstDate = `${month}-01`;
  const weeks: string[][] = [];
  let weekStart = addDaysToLocalDate(firstDate, -weekdays.indexOf(getWeekday(firstDate)));
  while (weekStart.slice(0, 7) <= month) {
    weeks.push(weekdays.map((_, index) => addDaysToLocalDate(weekStart, index)));
    weekStart = addDaysToLocalDate(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}

export function listDayStates(day: Schemas['CalendarDay'] | undefined): SessionState[] {
  return SESSION_STATES.filter((state) => day?.[`${state}Count`]);
}

/** What a screen reader says for a day: "Saturday 12 June, 2 open, 1 full, 31 guests". */
export function describeDay(date: string, day: Schemas['CalendarDay'] | undefined): string {
  const dateText = formatLocalDate(date, 'longDay');
  if (!day) return dateText;
  const counts = listDayStates(day).map((state) => t(`calendar.stateCounts.${state}`, { count: day[`${state}Count`] }));
  return [dateText, ...counts, t('common.guestCount', { count: day.bookedCount })].join(', ');
}
