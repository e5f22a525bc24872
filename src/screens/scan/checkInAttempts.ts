import { createId } from '@/lib/createId';

const unansweredAttemptIds = new Map<string, string>();

/**
 * Sends a check-in with an attemptId that is reused for the same key until a response arrives. The server answers a
 * repeated attemptId with `checked_in`, so a retry after a lost response is not reported as a second use of the ticket.
 */
export async function sendCheckInAttempt<Response>(
  key: string,
  sendRequest: (attemptId: string) => Promise<Response>,
): Promise<Response> {
  const attemptId = unansweredAttemptIds.get(key) ?? createId();
  unansweredAttemptIds.set(key, attemptId);
  const response = await sendRequest(attemptId);
  unansweredAttemptIds.delete(key);
  return response;
}
