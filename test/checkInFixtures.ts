import type { Schemas } from '@/lib/api/types';

import { createBookingFixture, createOfferingFixture, createSessionFixture, getInstantFromNow } from './fixtures';

export const TICKET_CODES = { amara: 'AAAABBBBCCCC', elodie: 'DDDDEEEEFFFF' };

/** A session that starts now, with the confirmed bookings of Amara (3 guests) and Élodie (2 guests). */
export function createCheckInState(sessionOverrides: Partial<Schemas['Session']> = {}) {
  const offering = createOfferingFixture();
  const session = createSessionFixture({
    offeringId: offering.id,
    startsAt: getInstantFromNow(0),
    bookedCount: 5,
    expectedGuestCount: 5,
    activeBookingCount: 2,
    allowedActions: ['edit_capacity', 'stop_sales', 'cancel', 'message'],
    ...sessionOverrides,
  });
  const createGuestBooking = (name: string, companions: string[], reference: string) =>
    createBookingFixture(
      {
        status: 'confirmed',
        reference,
        travelerFirstName: name,
        participantNames: [name, ...companions],
        participants: companions.length + 1,
        allowedActions: ['cancel', 'check_in'],
      },
      session,
    );
  const amara = createGuestBooking('Amara', ['Tunde', 'Ife'], 'K7M2QX');
  const elodie = createGuestBooking('Élodie', ['Marc'], 'R4W9ZB');
  const tickets = { [TICKET_CODES.amara]: amara.id, [TICKET_CODES.elodie]: elodie.id };
  const state = { offerings: [offering], sessions: [session], bookings: [amara, elodie], tickets };
  return { session, amara, elodie, state };
}
