import { addDaysToLocalDate, formatLocalDate } from './dateTime';
import { deviceLocale } from './locale';

export const DAYS_PER_WEEK = 7;
const REFERENCE_MONDAY = '2024-01-01';

/** The API's weekday numbers (1 is Monday, 7 is Sunday), starting at firstWeekday (1 is Sunday, as on the phone). */
export function listWeekdays(firstWeekday: number = deviceLocale.firstWeekday): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => ((firstWeekday + index + 5) % DAYS_PER_WEEK) + 1);
}

export function getWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay() || DAYS_PER_WEEK;
}

export function formatWeekday(weekday: number, formatName: 'weekday' | 'narrowWeekday'): string {
  return formatLocalDate(addDaysToLocalDate(REFERENCE_MONDAY, weekday - 1), formatName);
}
