import { t } from 'i18next';

import { memoize } from './memoize';

/** Older phones know these zones only by their former names. */
const FORMER_ZONE_NAMES: Record<string, string> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function isSupportedTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The name under which this phone knows timezone, or UTC, in which case labels say UTC too. */
export const resolveTimezone = memoize(
  (timezone: string): string => [timezone, FORMER_ZONE_NAMES[timezone] ?? timezone].find(isSupportedTimezone) ?? 'UTC',
);

/** "Madrid" for Europe/Madrid. */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "Madrid time". */
export function formatTimezone(timezone: string): string {
  return t('common.time.zone', { city: resolveTimezone(timezone) === 'UTC' ? 'UTC' : getTimezoneCity(timezone) });
}
