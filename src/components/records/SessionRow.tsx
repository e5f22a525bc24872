import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { appendTimezone, formatDay, formatTime, formatTimeRange } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';

import { describeSessionState } from './sessionState';

interface Props {
  session: Schemas['Session'];
  /** What the surrounding list has in common, which the row leaves out. */
  groupedBy?: 'day' | 'offering' | 'none';
}

/** A row of a flush Card. Opens the session's guest list. */
export const SessionRow = memo(function SessionRow({ session, groupedBy = 'day' }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { startsAt, endsAt, timezone, bookedCount, capacity } = session;
  const state = describeSessionState(session, now);
  const day = formatDay(startsAt, timezone, now);
  const timeRange = formatTimeRange(startsAt, endsAt, timezone);
  const title = {
    day: timeRange,
    offering: day,
    none: t('common.time.dayAndTime', { day, time: formatTime(startsAt, timezone) }),
  }[groupedBy];

  return (
    <Touchable onPress={() => navigation.navigate('GuestList', { sessionId: session.id })}>
      <View style={styles.row}>
        {groupedBy !== 'offering' && <Thumbnail url={session.thumbnailUrl} size={52} />}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="button" style={styles.title}>
              {title}
            </Text>
            {state && <Pill {...state} />}
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {appendTimezone(groupedBy === 'offering' ? timeRange : session.offeringTitle, startsAt, timezone)}
          </Text>
          {session.status !== 'cancelled' && (
            <View style={styles.fillRow}>
              <View style={styles.bar}>
                <ProgressBar value={bookedCount} total={capacity} />
              </View>
              <Text
                variant="caption"
                color="textSecondary"
                accessibilityLabel={t('sessions.fillSpoken', { bookedCount, count: capacity })}
              >
                {t('sessions.fill', { bookedCount, capacity })}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 24,
  },
  title: { flexShrink: 1, paddingVertical: 2 },
  fillRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
});
