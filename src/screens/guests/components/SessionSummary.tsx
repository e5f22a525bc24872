import Megaphone from 'lucide-react-native/icons/megaphone';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatNumber } from '@/lib/locale';
import { useIsNarrowScreen } from '@/lib/screenSize';
import { useNow } from '@/lib/useNow';

import { countAttendance, filterByAction } from '../guestList';
import { useGuestListExport } from '../useGuestListExport';
import type { SessionActionProps } from './SessionDialog';

export function SessionSummary({ session, bookings, onOpenDialog }: SessionActionProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isNarrow = useIsNarrowScreen();
  const exportList = useGuestListExport(session, bookings ?? []);

  if (session.status === 'cancelled') return <Notice tone="danger" message={t('guests.cancelledNotice')} />;

  const { arrivedGuestCount, expectedGuestCount } = bookings ? countAttendance(bookings) : session;
  const hasCheckInOpened =
    arrivedGuestCount > 0 ||
    now >= Date.parse(session.startsAt) ||
    filterByAction(bookings ?? [], 'check_in').length > 0;
  const { value, total, textKey, color } =
    hasCheckInOpened && expectedGuestCount > 0
      ? ({ value: arrivedGuestCount, total: expectedGuestCount, textKey: 'attendance', color: 'success' } as const)
      : ({ value: session.bookedCount, total: session.capacity, textKey: 'booked', color: 'action' } as const);

  return (
    <Card>
      <View style={styles.figures}>
        <Text color="textSecondary" style={styles.count}>
          <Text variant="title" isTabular>
            {formatNumber(value)}
          </Text>{' '}
          {t(`guests.${textKey}`, { count: total })}
        </Text>
        <AvailabilityPill session={session} />
      </View>
      <ProgressBar value={value} total={total} color={color} />
      {session.bookedCount > 0 && (
        <ButtonRow>
          {session.allowedActions.includes('message') && (
            <Button
              variant="secondary"
              icon={isNarrow ? undefined : Megaphone}
              label={t('guests.messageAll')}
              isCompact
              requiresConnection
              onPress={() => onOpenDialog('message')}
            />
          )}
          <Button
            variant="secondary"
            icon={isNarrow ? undefined : Share}
            label={t('guests.shareList')}
            isCompact
            isDisabled={!bookings}
            isBusy={exportList.isPending}
            onPress={() => exportList.mutate('pdf')}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

function AvailabilityPill({ session }: { session: Schemas['Session'] }): ReactElement {
  const { t } = useTranslation();
  if (session.status === 'completed') return <Pill tone="neutral" label={t('sessions.state.ended')} />;
  if (session.salesStopped) return <Pill tone="warning" label={t('sessions.state.salesStopped')} />;
  const count = session.capacity - session.bookedCount;
  return <Pill tone="neutral" label={count === 0 ? t('sessions.state.full') : t('guests.seatsLeft', { count })} />;
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // The line has to be as tall as the large figure nested in it, which a phone would clip otherwise.
  count: { flexShrink: 1, lineHeight: 32 },
});
