import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconRow } from '@/components/IconRow';
import { BookingStatusPill } from '@/components/records/BookingStatusPill';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { appendTimezone, formatDay, formatTimeRange } from '@/lib/dateTime';
import { useIsNarrowScreen } from '@/lib/screenSize';
import { useNow } from '@/lib/useNow';

const COLLAPSED_NAME_COUNT = 8;

function ParticipantNames({ names }: { names: string[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = names.length > COLLAPSED_NAME_COUNT && !isExpanded;
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {isCollapsed ? `${names.slice(0, COLLAPSED_NAME_COUNT).join(', ')}…` : names.join(', ')}
      </Text>
      {names.length > COLLAPSED_NAME_COUNT && (
        <Button
          variant="link"
          label={
            isExpanded
              ? t('bookings.detail.showFewerNames')
              : t('bookings.detail.showAllNames', { count: names.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

/** Who booked, and for which session. */
export function BookingSummaryCard({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { travelerFirstName: name, startsAt, endsAt, timezone } = booking;
  const schedule = t('common.time.dayAndTime', {
    day: formatDay(startsAt, timezone, useNow()),
    time: formatTimeRange(startsAt, endsAt, timezone),
  });

  return (
    <RowCard>
      <View style={[styles.row, styles.traveler]}>
        <Avatar name={name} size={48} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="section" style={styles.title}>
              {t('bookings.nameAndGuests', { name, count: booking.participants })}
            </Text>
            <BookingStatusPill status={booking.status} />
          </View>
          {booking.participantNames.length > 0 && <ParticipantNames names={booking.participantNames} />}
        </View>
      </View>
      <Touchable
        accessibilityHint={t('bookings.detail.openGuestList')}
        onPress={() => navigation.navigate('GuestList', { sessionId: booking.sessionId })}
      >
        <View style={styles.row}>
          {!isNarrow && <Thumbnail url={booking.thumbnailUrl} />}
          <View style={styles.texts}>
            <Text variant="button">{booking.offeringTitle}</Text>
            <IconRow icon={Calendar} text={appendTimezone(schedule, startsAt, timezone)} />
            {booking.meetingPointLabel !== '' && <IconRow icon={MapPin} text={booking.meetingPointLabel} />}
          </View>
          <Icon icon={ChevronRight} size={18} />
        </View>
      </Touchable>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  traveler: { alignItems: 'flex-start' },
  texts: { flex: 1, alignSelf: 'center', gap: 3 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
