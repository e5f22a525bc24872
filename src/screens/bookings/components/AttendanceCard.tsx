import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDayAndTime } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';
import { ArrivalDialog } from '@/screens/guests/components/ArrivalDialog';
import { useManualCheckIn, useUndoCheckIn } from '@/screens/guests/queries';
import { useIsOnline } from '@/stores/connectivityStore';

import { CompleteButton } from './CompleteButton';

interface Props {
  booking: Schemas['Booking'];
}

function ArrivalRow({ booking, checkedInAt }: Props & { checkedInAt: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const { participants: count, allowedActions } = booking;
  const isEditable = isOnline && count > 1 && allowedActions.includes('set_arrived_count');
  return (
    <>
      <ListRow
        leading={<IconBadge icon={UserCheck} tone="success" />}
        title={t('bookings.checkIn.arrived', { arrived: booking.arrivedCount ?? count, count })}
        subtitle={t('bookings.checkIn.done', { time: formatDayAndTime(checkedInAt, booking.timezone, now) })}
        onPress={isEditable ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <ArrivalDialog booking={booking} onDismiss={() => setIsEditing(false)} />}
    </>
  );
}

function AttendanceRow({ booking }: Props): ReactElement {
  const { t } = useTranslation();
  if (booking.checkedInAt) return <ArrivalRow booking={booking} checkedInAt={booking.checkedInAt} />;
  if (booking.status === 'no_show') {
    const isCorrectable = booking.allowedActions.includes('complete');
    return (
      <ListRow
        leading={<IconBadge icon={UserX} />}
        title={t('bookings.checkIn.noShow')}
        subtitle={t(isCorrectable ? 'bookings.checkIn.noShowCorrectable' : 'bookings.checkIn.noShowFinal')}
      />
    );
  }
  return (
    <ListRow
      leading={<IconBadge icon={Users} tone="info" />}
      title={t('bookings.checkIn.notYet')}
      subtitle={t('bookings.checkIn.expected', { count: booking.participants })}
    />
  );
}

/** Shown from the time that check-in opens. */
export function AttendanceCard({ booking }: Props): ReactElement | null {
  const { t } = useTranslation();
  const checkIn = useManualCheckIn(booking.id);
  const undoCheckIn = useUndoCheckIn(booking.id);
  const isAllowed = (action: Schemas['BookingAction']): boolean => booking.allowedActions.includes(action);
  const hasActions = isAllowed('check_in') || isAllowed('undo_check_in') || isAllowed('complete');

  if (!hasActions && !booking.checkedInAt && booking.status !== 'no_show') return null;
  return (
    <Card isFlush>
      <AttendanceRow booking={booking} />
      {hasActions && (
        <View style={styles.actions}>
          {isAllowed('check_in') && (
            <Button
              label={t('bookings.checkIn.action')}
              isCompact
              isBusy={checkIn.isPending}
              requiresConnection
              onPress={checkIn.mutate}
            />
          )}
          {isAllowed('undo_check_in') && (
            <Button
              variant="secondary"
              label={t('bookings.checkIn.undo')}
              isCompact
              isBusy={undoCheckIn.isPending}
              requiresConnection
              onPress={undoCheckIn.mutate}
            />
          )}
          {isAllowed('complete') && <CompleteButton booking={booking} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 14 },
});
