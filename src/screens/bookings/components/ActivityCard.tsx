import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { bookingStatusTones } from '@/constants/statusTones';
import { radii, spacing, type Tone } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDayAndTime } from '@/lib/dateTime';
import { useColors } from '@/lib/useColors';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivityStore';

import { describeEvent } from '../describeBooking';

const EVENT_TONES: Record<Schemas['BookingEventType'], Tone> = {
  ...bookingStatusTones,
  created: 'neutral',
  checked_in: 'success',
  check_in_undone: 'warning',
};

export function ActivityCard({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const isOnline = useIsOnline();
  // A booking from a list has no activity, but its first event is known.
  const events = booking.activity ?? [
    { type: 'created', actor: 'traveler', checkInMethod: null, createdAt: booking.createdAt },
  ];

  return (
    <Card heading={t('bookings.activity.heading')}>
      {events.map((event, index) => (
        <View key={events.length - index} accessible style={styles.row}>
          <View style={[styles.dot, { backgroundColor: colors[EVENT_TONES[event.type]] }]} />
          <View style={styles.texts}>
            <Text variant="secondary" style={styles.description}>
              {describeEvent(event, booking.travelerFirstName)}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.description}>
              {formatDayAndTime(event.createdAt, booking.timezone, now)}
            </Text>
          </View>
        </View>
      ))}
      {!booking.activity && !isOnline && (
        <Text variant="caption" color="textSecondary">
          {t('bookings.activity.offline')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  dot: { width: 9, height: 9, marginTop: 5, borderRadius: radii.full },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  description: { flexShrink: 1 },
});
