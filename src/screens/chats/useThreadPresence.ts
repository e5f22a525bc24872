import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Schemas } from '@/lib/api/types';
import { emitEvent, useIsConnected } from '@/lib/realtime/socket';
import { useIsAppActive } from '@/lib/useIsAppActive';
import { useVisibleThreadStore } from '@/stores/chatStore';

/**
 * While the thread is in view: joins it, marks messages (newest first) as read and mutes their notifications.
 * An event that fails is emitted again at the next connection.
 */
export function useThreadPresence(threadId: string, messages: Schemas['Message'][]): void {
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const canEmit = useIsConnected() && isVisible;
  const unreadMessageId = messages.find(({ senderRole, readAt }) => senderRole === 'traveler' && !readAt)?.id;

  useEffect(() => {
    if (!isVisible) return;
    useVisibleThreadStore.setState({ threadId });
    return () => useVisibleThreadStore.setState({ threadId: null });
  }, [isVisible, threadId]);

  useEffect(() => {
    if (canEmit) emitEvent('thread:join', { threadId }).catch(() => undefined);
  }, [canEmit, threadId]);

  useEffect(() => {
    if (!canEmit || !unreadMessageId) return;
    emitEvent('message:read', { threadId, messageId: unreadMessageId }).catch(() => undefined);
  }, [canEmit, threadId, unreadMessageId]);
}
