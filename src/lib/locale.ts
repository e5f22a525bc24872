import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();
const [calendar] = getCalendars();

/** The phone's regional settings at start-up. */
export const deviceLocale = {
  languageTag: locale.languageTag,
  /** ISO 3166-1 alpha-2. Undefined for a region that is no country, such as 419 (Latin America). */
  countryCode: locale.regionCode?.match(/^[A-Z]{2}$/i)?.[0],
  currencyCode: locale.currencyCode,
  decimalSeparator: locale.decimalSeparator ?? '.',
  uses24HourClock: calendar.uses24hourClock,
  /** 1 is Sunday, 2 is Monday. */
  firstWeekday: calendar.firstWeekday ?? 2,
  timezone: calendar.timeZone ?? 'UTC',
};

const numberFormat = new Intl.NumberFormat(deviceLocale.languageTag);

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}
