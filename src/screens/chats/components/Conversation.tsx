import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { listPagedItems } from '@/lib/query/cachedItems';
import type { PagedQuery } from '@/lib/query/pagination';
import { removeOutgoingMessage, useChatStore } from '@/stores/chatStore';

import { buildTimeline, type TimelineEntry } from '../timeline';
import { useSendMessage } from '../useSendMessage';
import { useThreadPresence } from '../useThreadPresence';
import { ClosedThreadFooter } from './ClosedThreadFooter';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';
import { SavedReplyBar } from './SavedReplyBar';
import { ThreadBookingCard } from './ThreadBookingCard';

interface Props {
  thread: Schemas['ChatThread'];
  messagesQuery: PagedQuery<Schemas['MessagePage']>;
}

export function Conversation({ thread, messagesQuery }: Props): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { sendText, resendMessage } = useSendMessage(thread.id);
  const fullOutbox = useChatStore((state) => state.outbox);
  const outbox = useMemo(() => fullOutbox.filter(({ threadId }) => threadId === thread.id), [fullOutbox, thread.id]);
  const messages = useMemo(() => listPagedItems(messagesQuery.data), [messagesQuery.data]);
  const entries = useMemo(() => buildTimeline(messages, outbox, thread.timezone), [messages, outbox, thread.timezone]);
  const emptyState = thread.closedAt ? 'closedEmpty' : 'empty';

  useThreadPresence(thread.id, messages);

  // A message whose acknowledgement was lost turns up in a refetch.
  useEffect(() => {
    const storedMessages = outbox.filter((outgoing) => messages.some(({ id }) => id === outgoing.id));
    storedMessages.forEach(({ id }) => removeOutgoingMessage(id));
  }, [messages, outbox]);

  const sendAndScroll = (text: string): void => {
    sendText(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  };

  return (
    <>
      {!isKeyboardVisible && (
        <View style={styles.booking}>
          <ThreadBookingCard thread={thread} />
        </View>
      )}
      {entries.length > 0 ? (
        <MessageList ref={listRef} thread={thread} entries={entries} query={messagesQuery} onResend={resendMessage} />
      ) : (
        <ScrollContent>
          <QueryContent query={messagesQuery} skeleton={<MessageSkeleton />}>
            {() => (
              <EmptyState
                illustration="chat"
                title={t(`chats.thread.${emptyState}Title`, { name: thread.travelerFirstName })}
                message={t(`chats.thread.${emptyState}Message`)}
              />
            )}
          </QueryContent>
        </ScrollContent>
      )}
      {thread.closedAt ? (
        <ClosedThreadFooter thread={thread} />
      ) : (
        <>
          <SavedReplyBar threadId={thread.id} />
          <Composer thread={thread} onSend={sendAndScroll} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  booking: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
