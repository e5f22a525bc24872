import type { Schemas } from './api/types';
import { matchesSearch } from './text';

/** Searches the same fields as the server: the names and the reference. */
export function matchesBookingSearch(booking: Schemas['Booking'], searchText: string): boolean {
  const fields = [booking.travelerFirstName, ...booking.participantNames, booking.reference];
  return searchText === '' || matchesSearch(fields.join(' '), searchText);
}
