import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconRow } from '@/components/IconRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDayAndTime } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';
import { useUndoCheckIn } from '@/screens/guests/queries';

export interface TicketDetailsProps {
  booking: Schemas['Booking'];
  result: Schemas['CheckInResult'];
  expectedSessionId?: string;
  onEditArrival(): void;
  onUndone(booking: Schemas['Booking']): void;
}

export function TicketDetails({
  booking,
  result,
  expectedSessionId,
  onEditArrival,
  onUndone,
}: TicketDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const undoCheckIn = useUndoCheckIn(booking.id);
  const { travelerFirstName: name, participants: count, allowedActions } = booking;
  const isOtherSession = expectedSessionId !== undefined && booking.sessionId !== expectedSessionId;

  return (
    <View style={styles.details}>
      {isOtherSession && <Notice tone="warning" icon={TriangleAlert} message={t('scan.otherSession')} />}
      <Text variant="headline" numberOfLines={2}>
        {t('bookings.nameAndGuests', { name, count })}
      </Text>
      <View style={styles.facts}>
        <IconRow icon={Compass} text={booking.offeringTitle} numberOfLines={2} />
        <IconRow icon={Clock} text={formatDayAndTime(booking.startsAt, booking.timezone, now)} />
        {!!booking.note && <IconRow icon={StickyNote} text={booking.note} numberOfLines={2} />}
        {count > 1 && allowedActions.includes('set_arrived_count') && (
          <View style={styles.arrival}>
            <IconRow icon={Users} text={t('guests.partialArrival', { arrived: booking.arrivedCount, count })} />
            <Button
              variant="link"
              label={t('scan.change')}
              accessibilityLabel={t('scan.changeArrivedCount')}
              requiresConnection
              onPress={onEditArrival}
            />
          </View>
        )}
      </View>
      <ButtonRow>
        {result === 'checked_in' && allowedActions.includes('undo_check_in') && (
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('common.undo')}
            isCompact
            isBusy={undoCheckIn.isPending}
            requiresConnection
            onPress={() => undoCheckIn.mutate(undefined, { onSuccess: onUndone })}
          />
        )}
        <Button
          variant="secondary"
          label={t('scan.viewBooking')}
          isCompact
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, padding: spacing.lg },
  facts: { gap: 6, marginBottom: spacing.sm },
  // The negative margin takes back the height that the link's touch target adds.
  arrival: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.md },
});
