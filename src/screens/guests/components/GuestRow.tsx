import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { BookingStatePill } from '@/components/records/BookingStatePill';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatTime } from '@/lib/dateTime';
import { useAcceptBooking } from '@/screens/bookings/queries';

import { getGuestSection } from '../guestList';
import { useManualCheckIn } from '../queries';
import { GuestIdentity } from './GuestIdentity';

interface BookingProps {
  booking: Schemas['Booking'];
}

interface ActionProps extends BookingProps {
  onCheckIn(bookingId: string): void;
  onEditArrival(bookingId: string): void;
}

interface RowProps extends ActionProps {
  isLast: boolean;
}

export const GuestRow = memo(function GuestRow({ booking, isLast, onCheckIn, onEditArrival }: RowProps): ReactElement {
  const navigation = useNavigation();
  const button = renderButton({ booking, onCheckIn, onEditArrival });
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <View style={styles.row}>
        <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })} style={styles.link}>
          <View style={styles.row}>
            <GuestIdentity booking={booking} />
            {!button && (
              <View style={styles.trailing}>
                <StatePill booking={booking} />
              </View>
            )}
          </View>
        </Touchable>
        {button && (
          <View key={booking.id} style={styles.trailing}>
            {button}
          </View>
        )}
      </View>
    </CardSegment>
  );
});

function renderButton({ booking, onCheckIn, onEditArrival }: ActionProps): ReactElement | null {
  const { allowedActions, participants } = booking;
  if (allowedActions.includes('check_in')) return <CheckInButton booking={booking} onCheckIn={onCheckIn} />;
  if (allowedActions.includes('accept')) return <AcceptButton booking={booking} />;
  const isEditable =
    allowedActions.includes('undo_check_in') || (participants > 1 && allowedActions.includes('set_arrived_count'));
  return isEditable ? <ArrivalButton booking={booking} onEditArrival={onEditArrival} /> : null;
}

function StatePill({ booking }: BookingProps): ReactElement {
  if (!booking.checkedInAt || getGuestSection(booking) !== 'arrived') return <BookingStatePill booking={booking} />;
  return <Pill tone="success" icon={Check} label={formatTime(booking.checkedInAt, booking.timezone)} />;
}

function ArrivalButton({ booking, onEditArrival }: Omit<ActionProps, 'onCheckIn'>): ReactElement {
  const { t } = useTranslation();
  const time = booking.checkedInAt && formatTime(booking.checkedInAt, booking.timezone);
  return (
    <Touchable
      aria-label={t('guests.checkIn.edit', { name: booking.travelerFirstName, time })}
      onPress={() => onEditArrival(booking.id)}
      style={styles.arrivalButton}
    >
      <View style={styles.arrivalContent}>
        <StatePill booking={booking} />
        <Icon icon={EllipsisVertical} size={18} />
      </View>
    </Touchable>
  );
}

function CheckInButton({ booking, onCheckIn }: Omit<ActionProps, 'onEditArrival'>): ReactElement {
  const { t } = useTranslation();
  const checkIn = useManualCheckIn(booking.id);
  return (
    <Button
      variant="tonal"
      label={t('guests.checkIn.action')}
      accessibilityLabel={t('guests.checkIn.actionFor', { name: booking.travelerFirstName })}
      isCompact
      isBusy={checkIn.isPending}
      requiresConnection
      onPress={() => {
        onCheckIn(booking.id);
        checkIn.mutate();
      }}
    />
  );
}

function AcceptButton({ booking }: BookingProps): ReactElement {
  const { t } = useTranslation();
  const acceptBooking = useAcceptBooking(booking.id);
  return (
    <Button
      variant="tonal"
      label={t('bookings.accept.action')}
      accessibilityLabel={t('bookings.accept.actionFor', { name: booking.travelerFirstName })}
      isCompact
      isBusy={acceptBooking.isPending}
      requiresConnection
      onPress={acceptBooking.mutate}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  trailing: { maxWidth: '50%', marginLeft: spacing.sm, marginRight: spacing.lg },
  arrivalButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', marginRight: -6, borderRadius: radii.md },
  arrivalContent: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
