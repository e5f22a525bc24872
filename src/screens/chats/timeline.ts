import type { Schemas } from '@/lib/api/types';
import { getLocalDate } from '@/lib/dateTime';
import { memoize } from '@/lib/memoize';
import type { OutgoingMessage } from '@/stores/chatStore';

export interface TimelineEntry {
  id: string;
  instant: string;
  message: Schemas['Message'] | OutgoingMessage;
  /** Whether a day separator stands above the entry. */
  isFirstOfDay: boolean;
}

const getCachedLocalDate = memoize((instant: string, timezone: string) => getLocalDate(instant, timezone));

/** Newest first, as messages is; outbox is oldest first. An outbox message that the server has stored appears once. */
export function buildTimeline(
  messages: Schemas['Message'][],
  outbox: OutgoingMessage[],
  timezone: string,
): TimelineEntry[] {
  const unstoredMessages = outbox.filter((outgoing) => !messages.some(({ id }) => id === outgoing.id)).reverse();
  const entries = [
    ...unstoredMessages.map((message) => ({ id: message.id, instant: message.createdAt, message })),
    ...messages.map((message) => ({ id: message.id, instant: message.sentAt, message })),
  ];
  const dates = entries.map(({ instant }) => getCachedLocalDate(instant, timezone));
  return entries.map((entry, index) => {
    // A failed message can be older than the one above it, and then starts no day.
    const [date = '', previousDate = ''] = dates.slice(index, index + 2);
    return { ...entry, isFirstOfDay: date > previousDate };
  });
}
