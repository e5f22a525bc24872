import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { t } from 'i18next';

import { deviceLocale } from './locale';
import { memoize } from './memoize';
import { formatTimezone, resolveTimezone } from './timezone';

/** An RFC 3339 string or epoch milliseconds. A local date (`2027-06-15`) is always a separate, zoneless string. */
type Instant = string | number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Hermes cannot combine timeStyle with hourCycle: iOS ignores the cycle, and Android formats 00:30 as 24:30.
const CLOCK_FORMAT: Intl.DateTimeFormatOptions = deviceLocale.uses24HourClock
  ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
  : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

const FORMATS = {
  time: deviceLocale.uses24HourClock === null ? { timeStyle: 'short' } : CLOCK_FORMAT,
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  narrowWeekday: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMATS;

const getFormatter = memoize(
  (formatName: FormatName, timezone: string) =>
    new Intl.DateTimeFormat(deviceLocale.languageTag, { ...FORMATS[formatName], timeZone: resolveTimezone(timezone) }),
);

/** The calendar date of instant in timezone: `2027-06-15`. */
export function getLocalDate(instant: Instant, timezone: string): string {
  return formatInTimeZone(instant, resolveTimezone(timezone), 'yyyy-MM-dd');
}

export function isToday(instant: Instant, timezone: string, now: number): boolean {
  return getLocalDate(instant, timezone) === getLocalDate(now, timezone);
}

export function addDaysToLocalDate(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Moves a month such as `2027-06`. */
export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** Formats a local date (`2027-06-15`) or a month (`2027-06`) in the phone's locale. */
export function formatLocalDate(localDate: string, formatName: Exclude<FormatName, 'time'>): string {
  return getFormatter(formatName, 'UTC').format(new Date(localDate));
}

/** Formats a wall-clock time (`15:30`) in the phone's 12- or 24-hour style. */
export function formatLocalTime(localTime: string): string {
  return formatTime(`2000-01-01T${localTime}:00Z`, 'UTC');
}

export function formatTime(instant: Instant, timezone: string): string {
  return getFormatter('time', timezone).format(new Date(instant));
}

/** "Today", "Tomorrow", "Yesterday" or "Tue 15 Jun", with the year if it is not the current one. */
export function formatDay(instant: Instant, timezone: string, now: number): string {
  const localDate = getLocalDate(instant, timezone);
  const today = getLocalDate(now, timezone);
  if (localDate === today) return t('common.time.today');
  if (localDate === addDaysToLocalDate(today, 1)) return t('common.time.tomorrow');
  if (localDate === addDaysToLocalDate(today, -1)) return t('common.time.yesterday');
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isCurrentYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
}

/** "Tue 15 Jun, 10:00", followed by the zone where the phone's clock reads differently. */
export function formatDayAndTime(instant: Instant, timezone: string, now: number): string {
  const text = t('common.time.dayAndTime', {
    day: formatDay(instant, timezone, now),
    time: formatTime(instant, timezone),
  });
  return appendTimezone(text, instant, timezone);
}

/** "10:00" for today, and otherwise "Tue 15 Jun, 10:00". */
export function formatRecentTime(instant: Instant, timezone: string, now: number): string {
  return isToday(instant, timezone, now) ? formatTime(instant, timezone) : formatDayAndTime(instant, timezone, now);
}

/** "10:00 – 14:00"; an end on another day names that day. */
export function formatTimeRange(startsAt: Instant, endsAt: Instant, timezone: string): string {
  const endDate = getLocalDate(endsAt, timezone);
  const endDay = endDate === getLocalDate(startsAt, timezone) ? '' : `${formatLocalDate(endDate, 'dayMonth')} `;
  return `${formatTime(startsAt, timezone)} – ${endDay}${formatTime(endsAt, timezone)}`;
}

/** Adds " · Madrid time" to text if the phone's clock reads differently at instant. */
export function appendTimezone(text: string, instant: Instant, timezone: string): string {
  const matchesPhone = formatTime(instant, timezone) === formatTime(instant, deviceLocale.timezone);
  return matchesPhone ? text : `${text} · ${formatTimezone(timezone)}`;
}

/** The largest whole unit of a span: "19 min", "3 h" or "2 days". */
export function formatTimeSpan(milliseconds: number): string {
  const minuteCount = Math.max(1, Math.ceil(milliseconds / MINUTE_MS));
  if (minuteCount < 60) return t('common.time.minutes', { count: minuteCount });
  if (minuteCount < 48 * 60) return t('common.time.hours', { count: Math.floor(minuteCount / 60) });
  return t('common.time.days', { count: Math.floor(minuteCount / (24 * 60)) });
}

/** The first and last local date of a month such as `2027-06`. */
export function getMonthRange(month: string): { from: string; to: string } {
  return { from: `${month}-01`, to: addDaysToLocalDate(`${addMonths(month, 1)}-01`, -1) };
}

/** "15 Jun", with the year if it is not that of today. */
export function formatShortDate(localDate: string, today: string): string {
  return formatLocalDate(localDate, localDate.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}

/** "31 May – 6 Jun", or one date if from equals to. A range across a new year names both years. */
export function formatDateRange(from: string, to: string, today: string): string {
  const end = formatShortDate(to, today);
  if (from === to) return end;
  return from.slice(0, 4) === to.slice(0, 4)
    ? `${formatLocalDate(from, 'dayMonth')} – ${end}`
    : `${formatLocalDate(from, 'dayMonthYear')} – ${formatLocalDate(to, 'dayMonthYear')}`;
}
