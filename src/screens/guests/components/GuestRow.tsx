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
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatTime } from '@/lib/dateTime';
import { BookingStatePill } from '@/screens/bookings/components/BookingStatePill';
import { useAcceptBooking } from '@/screens/bookings/queries';

import { getGuestSection } from '../guestList';
import { useManualCheckIn } from '../queries';
import { GuestIdentity } from './GuestIdentity';

interface BookingProps {
  booking: Schemas['Booking'];
}

interface ActionProps extends BookingProps {
  onEditArrival(bookingId: string): void;
}

export const GuestRow = memo(function GuestRow({
  booking,
  isLast,
  onEditArrival,
}: ActionProps & { isLast: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <View style={styles.row}>
        <Touchable
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          style={styles.identity}
        >
          <GuestIdentity booking={booking} />
        </Touchable>
        <View style={styles.action}>
          <GuestAction key={booking.id} booking={booking} onEditArrival={onEditArrival} />
        </View>
      </View>
    </CardSegment>
  );
});

function GuestAction({ booking, onEditArrival }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const { allowedActions, checkedInAt, travelerFirstName: name } = booking;

  if (allowedActions.includes('check_in')) return <CheckInButton booking={booking} />;
  if (allowedActions.includes('accept')) return <AcceptButton booking={booking} />;
  if (!checkedInAt || getGuestSection(booking) !== 'arrived') return <BookingStatePill booking={booking} />;

  const time = formatTime(checkedInAt, booking.timezone);
  const pill = <Pill tone="success" icon={Check} label={time} />;
  if (booking.participants === 1 && !allowedActions.includes('undo_check_in')) return pill;
  return (
    <Touchable
      aria-label={t('guests.checkIn.edit', { name, time })}
      onPress={() => onEditArrival(booking.id)}
      style={styles.arrivalButton}
    >
      <View style={styles.arrivalContent}>
        {pill}
        <Icon icon={EllipsisVertical} size={18} />
      </View>
    </Touchable>
  );
}

function CheckInButton({ booking }: BookingProps): ReactElement {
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
      onPress={checkIn.mutate}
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
  identity: { flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.md },
  action: { maxWidth: '50%', marginRight: spacing.lg },
  arrivalButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', marginRight: -6, borderRadius: radii.md },
  arrivalContent: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
