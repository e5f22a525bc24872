import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { isRetryable } from '@/lib/api/ApiError';
import { createId } from '@/lib/createId';
import { invalidateRoots } from '@/lib/query/queryClient';
import { emitEvent } from '@/lib/realtime/socket';
import { addOutgoingMessage, removeOutgoingMessage, setIsSending, type OutgoingMessage } from '@/stores/chatStore';

import { storeMessage } from './queries';

/** Enough to bridge the reconnection after an access token expires. */
const MAX_RETRY_COUNT = 2;

interface MessageSender {
  sendText(text: string): void;
  resendMessage(message: OutgoingMessage): void;
}

/** A message stays in the outbox until the server has it. The server stores each id once, so a resend is safe. */
export function useSendMessage(threadId: string): MessageSender {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    // Mutations of one scope run in order.
    scope: { id: threadId },
    mutationFn: ({ id, text }: OutgoingMessage) => emitEvent('message:send', { threadId, id, text }),
    retry: (failureCount, error) => isRetryable(error) && failureCount < MAX_RETRY_COUNT,
    onSuccess: ({ message }, { id }) => {
      if (message) storeMessage(queryClient, message);
      removeOutgoingMessage(id);
    },
    // After `thread_closed`, the refetched thread locks the composer.
    onSettled: (_ack, _error, { id }) => {
      setIsSending(id, false);
      void invalidateRoots(queryClient, ['threads', 'messages']);
    },
  });

  const resendMessage = useCallback(
    (message: OutgoingMessage) => {
      setIsSending(message.id, true);
      mutate(message);
    },
    [mutate],
  );

  const sendText = (text: string): void => {
    const message = { id: createId(), threadId, text, createdAt: new Date().toISOString() };
    addOutgoingMessage(message);
    resendMessage(message);
  };

  return { sendText, resendMessage };
}
