import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDay } from '@/lib/dateTime';
import type { PagedQuery } from '@/lib/query/pagination';
import { useNow } from '@/lib/useNow';
import type { OutgoingMessage } from '@/stores/chatStore';

import type { TimelineEntry } from '../timeline';
import { OutgoingMessageRow, StoredMessageRow } from './MessageRow';

/** A new message scrolls into view only if the partner is within 120 pt of the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface Props {
  ref: Ref<FlatList<TimelineEntry>>;
  thread: Schemas['ChatThread'];
  entries: TimelineEntry[];
  query: PagedQuery<Schemas['MessagePage']>;
  onResend(message: OutgoingMessage): void;
}

/** Inverted, so that the newest message stays in place when the keyboard opens; FlashList 2.0 cannot invert. */
export function MessageList({ ref, thread, entries, query, onResend }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();

  const renderEntry = ({ item: { message, instant, isFirstOfDay } }: { item: TimelineEntry }): ReactElement => (
    <View style={styles.entry}>
      {isFirstOfDay && (
        <Text role="heading" variant="pill" color="neutral" style={styles.day}>
          {formatDay(instant, thread.timezone, now)}
        </Text>
      )}
      {'sentAt' in message ? (
        <StoredMessageRow message={message} travelerName={thread.travelerFirstName} timezone={thread.timezone} />
      ) : (
        <OutgoingMessageRow message={message} onResend={thread.closedAt ? undefined : onResend} />
      )}
    </View>
  );

  return (
    <FlatList
      ref={ref}
      inverted
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={15}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} /> : null
      }
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  entry: { paddingVertical: spacing.xs },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md, textAlign: 'center' },
  spinner: { padding: spacing.lg },
});
