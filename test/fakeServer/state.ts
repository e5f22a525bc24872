import type { Schemas } from '@/lib/api/types';

import { createAccountFixture } from '../fixtures';

/** One account's data, stored in the shapes that the API returns. */
export function createFakeState() {
  return {
    account: createAccountFixture(),
    password: 'correct horse battery',
    notificationSettings: {
      newBookings: true,
      expiringRequests: true,
      cancellations: true,
      messages: true,
      settlements: true,
    },
    offerings: [] as Schemas['Offering'][],
    sessions: [] as Schemas['Session'][],
    bookings: [] as Schemas['Booking'][],
    /** Booking ids by qrToken. */
    tickets: {} as Record<string, string>,
    threads: [] as Schemas['ChatThread'][],
    messages: [] as Schemas['Message'][],
    savedReplies: [] as Schemas['SavedReply'][],
    settlements: [] as Schemas['Settlement'][],
    calendarFeedUrl: null as string | null,
  };
}

export type FakeState = ReturnType<typeof createFakeState>;
