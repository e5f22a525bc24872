import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDay, formatTime, isToday } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';

/** The time of a message from today, and otherwise its day. */
function formatLastMessageTime({ lastMessageAt, timezone }: Schemas['ChatThread'], now: number): string {
  return isToday(lastMessageAt, timezone, now)
    ? formatTime(lastMessageAt, timezone)
    : formatDay(lastMessageAt, timezone, now);
}

/** A row of a flush Card that opens the thread. */
export const ThreadRow = memo(function ThreadRow({ thread }: { thread: Schemas['ChatThread'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { lastMessage, travelerFirstName: name, unreadForPartner: unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const text = lastMessage?.text.replace(/\s+/g, ' ') ?? t('chats.row.noMessages');
  const preview = lastMessage?.senderRole === 'partner' ? t('chats.row.ownMessage', { text }) : text;
  const time = formatLastMessageTime(thread, now);
  const bookingSummary = `${formatDay(thread.startsAt, thread.timezone, now)} · ${thread.offeringTitle}`;
  const labelParts = [
    t('chats.row.label', { name }),
    isUnread && t('chats.row.unreadCount', { count: unreadCount }),
    thread.closedAt && t('chats.row.closed'),
    preview,
    time,
    bookingSummary,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ChatThread', { threadId: thread.id })}
    >
      <View style={styles.row}>
        <Avatar name={name} size={44} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="rowTitle" numberOfLines={1} style={styles.grow}>
              {name}
            </Text>
            <Text variant="caption" color={isUnread ? 'link' : 'textSecondary'} isTabular>
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              variant={isUnread ? 'label' : 'secondary'}
              color={isUnread ? 'textPrimary' : 'neutral'}
              numberOfLines={1}
              style={styles.grow}
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} color="action" />
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.grow}>
              {bookingSummary}
            </Text>
            {thread.closedAt && <Icon icon={Lock} size={14} />}
          </View>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
});
