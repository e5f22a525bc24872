import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';

import { createBookingFixture, getInstantFromNow } from './fixtures';

/** A traveler's unread message. */
export function createMessageFixture(overrides: Partial<Schemas['Message']> = {}): Schemas['Message'] {
  return {
    id: randomUUID(),
    threadId: randomUUID(),
    senderRole: 'traveler',
    text: 'Do we need boots?',
    sentAt: getInstantFromNow(0),
    readAt: null,
    ...overrides,
  };
}

/** The open thread of booking, and its one unread message. */
export function createThreadFixture(booking = createBookingFixture({ status: 'confirmed' })) {
  const message = createMessageFixture({ threadId: booking.threadId });
  const thread: Schemas['ChatThread'] = {
    id: booking.threadId,
    bookingId: booking.id,
    partnerId: booking.partnerId,
    travelerId: booking.travelerId,
    lastMessageAt: message.sentAt,
    unreadForPartner: 1,
    closedAt: null,
    closeReason: null,
    lastMessage: message,
    travelerFirstName: booking.travelerFirstName,
    participants: booking.participants,
    bookingStatus: booking.status,
    offeringTitle: booking.offeringTitle,
    thumbnailUrl: null,
    startsAt: booking.startsAt,
    timezone: booking.timezone,
  };
  return { booking, thread, message };
}
