import { t } from 'i18next';

import type { Schemas } from '@/lib/api/types';
import { matchesBookingSearch } from '@/lib/bookingSearch';
import { addDaysToLocalDate, addMonths, formatDateRange, formatShortDate, getMonthRange } from '@/lib/dateTime';
import type { BookingFilter } from '@/navigation/types';

/** Inclusive local dates. An empty string leaves that end open. */
interface DateRange {
  from: string;
  to: string;
}

/** The filter sheet's values. An empty offeringId means every offering. */
export interface ListFilter extends DateRange {
  offeringId: string;
}

export const EMPTY_FILTER: ListFilter = { offeringId: '', from: '', to: '' };

export function hasActiveFilter({ offeringId, from, to }: ListFilter): boolean {
  return !!(offeringId || from || to);
}

/** A search spans all tabs. Unset parameters are undefined, so that equal filters share a query key. */
export function buildBookingFilter(
  tab: Schemas['BookingTab'],
  searchText: string,
  { offeringId, from, to }: ListFilter,
): BookingFilter {
  return {
    ...(searchText ? { q: searchText } : { tab }),
    offeringId: offeringId || undefined,
    from: from || undefined,
    to: to || undefined,
  };
}

export function listQuickRanges(today: string): (DateRange & { label: string })[] {
  const tomorrow = addDaysToLocalDate(today, 1);
  const month = today.slice(0, 7);
  return [
    { label: t('common.time.today'), from: today, to: today },
    { label: t('common.time.tomorrow'), from: tomorrow, to: tomorrow },
    { label: t('bookings.filter.ranges.nextSevenDays'), from: today, to: addDaysToLocalDate(today, 6) },
    { label: t('bookings.filter.ranges.thisMonth'), ...getMonthRange(month) },
    { label: t('bookings.filter.ranges.lastMonth'), ...getMonthRange(addMonths(month, -1)) },
  ];
}

/** Null if both ends are open. */
export function describeDateRange({ from, to }: DateRange, today: string): string | null {
  if (from && to) return formatDateRange(from, to, today);
  if (from) return t('bookings.filter.fromDate', { date: formatShortDate(from, today) });
  return to ? t('bookings.filter.untilDate', { date: formatShortDate(to, today) }) : null;
}

/** Approximates the server's search over bookings that are on the phone, latest session first. */
export function searchBookings(
  bookings: Schemas['Booking'][],
  { q = '', offeringId, from, to }: BookingFilter,
): Schemas['Booking'][] {
  return bookings
    .filter((booking) => !offeringId || booking.offeringId === offeringId)
    .filter(({ localDate }) => (!from || localDate >= from) && (!to || localDate <= to))
    .filter((booking) => matchesBookingSearch(booking, q))
    .sort((first, second) => Date.parse(second.startsAt) - Date.parse(first.startsAt));
}
