import { t } from 'i18next';

import type { Schemas } from '@/lib/api/types';
import { matchesBookingSearch } from '@/lib/bookingSearch';
import { foldText } from '@/lib/text';

type Booking = Schemas['Booking'];

const SECTIONS = ['requests', 'expected', 'arrived', 'cancelled'] as const;

export type GuestSection = (typeof SECTIONS)[number];

export type GuestListItem =
  | { type: 'heading'; key: string; section: GuestSection; bookings: Booking[] }
  | { type: GuestSection; key: string; booking: Booking; isLast: boolean };

export function getGuestSection({ status, checkedInAt }: Booking): GuestSection {
  if (status === 'pending') return 'requests';
  if (status !== 'confirmed' && status !== 'completed' && status !== 'no_show') return 'cancelled';
  return checkedInAt ? 'arrived' : 'expected';
}

/** Compares folded names, since localeCompare is slow enough on Hermes to delay a list of hundreds. */
export function sortByName(bookings: Booking[]): Booking[] {
  return bookings
    .map((booking) => ({ booking, sortKey: `${foldText(booking.travelerFirstName)} ${booking.id}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ booking }) => booking);
}

/** The headings and rows of the bookings that match searchText. A check-in does not move the rows of pinnedIds. */
export function buildGuestList(bookings: Booking[], searchText: string, pinnedIds: string[] = []): GuestListItem[] {
  const getListedSection = (booking: Booking): GuestSection => {
    const section = getGuestSection(booking);
    return section === 'arrived' && pinnedIds.includes(booking.id) ? 'expected' : section;
  };
  const matches = sortByName(bookings).filter((booking) => matchesBookingSearch(booking, searchText));
  return SECTIONS.flatMap((section): GuestListItem[] => {
    const members = matches.filter((booking) => getListedSection(booking) === section);
    if (members.length === 0) return [];
    return [
      { type: 'heading', key: section, section, bookings: members },
      ...members.map((booking) => ({ type: section, key: booking.id, booking, isLast: booking === members.at(-1) })),
    ];
  });
}

/** Counts as the server does, from the bookings on the phone, so that a check-in shows before any refetch. */
export function countAttendance(bookings: Booking[]): Schemas['Attendance'] {
  const counted = bookings.filter((booking) => ['expected', 'arrived'].includes(getGuestSection(booking)));
  return {
    expectedGuestCount: counted.reduce((sum, booking) => sum + booking.participants, 0),
    arrivedGuestCount: counted.reduce((sum, booking) => sum + (booking.arrivedCount ?? 0), 0),
  };
}

export function filterByAction(bookings: Booking[], action: Schemas['BookingAction']): Booking[] {
  return bookings.filter((booking) => booking.allowedActions.includes(action));
}

/** The bookings without a check-in that can be marked completed. */
export function listReviewableBookings(bookings: Booking[]): Booking[] {
  return filterByAction(bookings, 'complete').filter((booking) => !booking.checkedInAt);
}

/** "3 guests · Amara, Tunde, Ife", or "3 of 5 arrived · …" for a part of a group. */
export function describeGroup({ participants, arrivedCount, participantNames, travelerFirstName }: Booking): string {
  const isPartial = arrivedCount !== null && arrivedCount < participants;
  const size = isPartial
    ? t('guests.partialArrival', { arrived: arrivedCount, count: participants })
    : t('common.guestCount', { count: participants });
  const names = participantNames.join(', ');
  return names === '' || names === travelerFirstName ? size : `${size} · ${names}`;
}

export type FooterAction = 'scan' | 'review' | 'manage';

/** The session's main action at this point of its life. */
export function selectFooterAction(session: Schemas['Session'], bookings: Booking[]): FooterAction | null {
  if (session.status !== 'completed' && filterByAction(bookings, 'check_in').length > 0) return 'scan';
  if (listReviewableBookings(bookings).length > 0) return 'review';
  if (filterByAction(bookings, 'undo_check_in').length > 0) return 'scan';
  return session.allowedActions.includes('edit_capacity') ? 'manage' : null;
}
