import type { Schemas } from '@/lib/api/types';
import { formatDay, formatTime, isToday } from '@/lib/dateTime';

/** The time of a message from today, and otherwise its day. */
export function formatLastMessageTime({ lastMessageAt, timezone }: Schemas['ChatThread'], now: number): string {
  return isToday(lastMessageAt, timezone, now)
    ? formatTime(lastMessageAt, timezone)
    : formatDay(lastMessageAt, timezone, now);
}

/** Adds a saved reply after the typed text, which is never replaced. */
export function appendReply(typedText: string, replyText: string): string {
  return typedText.trim() === '' ? replyText : `${typedText.trimEnd()} ${replyText}`;
}
