import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { BookingStatusPill } from '@/components/records/BookingStatusPill';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDayAndTime } from '@/lib/dateTime';
import { useIsNarrowScreen } from '@/lib/screenSize';
import { useNow } from '@/lib/useNow';

export function ThreadBookingCard({ thread }: { thread: Schemas['ChatThread'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card isFlush>
      <Touchable
        accessibilityHint={t('chats.thread.openBooking')}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: thread.bookingId })}
      >
        <View style={styles.row}>
          {!isNarrow && <Thumbnail url={thread.thumbnailUrl} size={44} />}
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={1}>
              {thread.offeringTitle}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {formatDayAndTime(thread.startsAt, thread.timezone, now)}
            </Text>
          </View>
          <View style={styles.status}>
            <BookingStatusPill status={thread.bookingStatus} />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  texts: { flex: 1, gap: 2 },
  status: { maxWidth: '42%' },
});
