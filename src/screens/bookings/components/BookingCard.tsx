import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { BookingStatePill } from '@/components/records/BookingStatePill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { bookingStatusTones } from '@/constants/statusTones';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDayAndTime } from '@/lib/dateTime';
import { formatMoney } from '@/lib/money';
import { useColors } from '@/lib/useColors';
import { useNow } from '@/lib/useNow';

import { AnswerButtons } from './AnswerButtons';
import { CompleteButton } from './CompleteButton';

export const BookingCard = memo(function BookingCard({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const now = useNow();
  const stripeColor = booking.status === 'pending' ? colors.brand : colors[bookingStatusTones[booking.status]];

  return (
    <Card isFlush>
      <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
        <View style={styles.summary}>
          <View style={styles.row}>
            <Avatar name={booking.travelerFirstName} />
            <View style={styles.texts}>
              <View style={styles.titleRow}>
                <Text variant="rowTitle" style={styles.title}>
                  {t('bookings.nameAndGuests', { name: booking.travelerFirstName, count: booking.participants })}
                </Text>
                <Text variant="button">{formatMoney(booking.totalMinor, booking.currency)}</Text>
              </View>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {booking.offeringTitle}
              </Text>
            </View>
          </View>
          <View style={styles.details}>
            <IconRow icon={Calendar} text={formatDayAndTime(booking.startsAt, booking.timezone, now)} />
            <BookingStatePill booking={booking} />
          </View>
        </View>
      </Touchable>
      {booking.allowedActions.includes('accept') && (
        <View style={styles.actions}>
          <AnswerButtons key={booking.id} booking={booking} isCompact />
        </View>
      )}
      {booking.status === 'no_show' && booking.allowedActions.includes('complete') && (
        <View style={styles.actions}>
          <CompleteButton key={booking.id} booking={booking} />
        </View>
      )}
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  // A long amount moves below the name instead of squeezing it.
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '52%' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: 14 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
