import { t } from 'i18next';

import { normalizeNumberText, parseWholeNumber } from './numberText';

export const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** The total in minutes, or null if a text is not a number. hoursText may be `2`, `1.5`, `1,5` or `1:30`. */
export function parseDuration(hoursText: string, minutesText: string): number | null {
  const match = /^(\d*)(?:[.,](\d{0,2})|:([0-5]\d))?$/.exec(normalizeNumberText(hoursText));
  const minuteCount = parseWholeNumber(minutesText);
  if (!match || minuteCount === null) return null;
  const [, wholeHours, fraction = '', clockMinutes = ''] = match;
  const hourCount = Number(`0${wholeHours}.${fraction}`);
  return Math.round(hourCount * MINUTES_PER_HOUR) + Number(clockMinutes) + minuteCount;
}

/** "45 min", "2 h 30 min" or "3 days". */
export function formatDuration(minuteCount: number): string {
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  const hourCount = Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const remainder = minuteCount % MINUTES_PER_HOUR;
  return [
    dayCount > 0 && t('common.time.days', { count: dayCount }),
    hourCount > 0 && t('common.time.hours', { count: hourCount }),
    (remainder > 0 || minuteCount === 0) && t('common.time.minutes', { count: remainder }),
  ]
    .filter(Boolean)
    .join(' ');
}
