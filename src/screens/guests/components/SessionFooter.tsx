import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

import type { FooterAction } from '../guestList';
import { useSetSalesStopped } from '../sessionQueries';
import type { SessionActionProps } from './SessionDialog';

interface Props extends Omit<SessionActionProps, 'bookings'> {
  action: FooterAction;
}

export function SessionFooter({ action, session, onOpenDialog }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setSalesStopped = useSetSalesStopped(session.id);
  const routeParameters = { sessionId: session.id };

  if (action === 'scan') {
    return (
      <Button
        icon={ScanLine}
        label={t('guests.scanTickets')}
        onPress={() => navigation.navigate('SessionScan', routeParameters)}
      />
    );
  }
  if (action === 'review') {
    return (
      <Button
        icon={ListChecks}
        label={t('guests.review.action')}
        onPress={() => navigation.navigate('AttendanceReview', routeParameters)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(session.salesStopped ? 'guests.menu.resumeSales' : 'guests.menu.stopSales')}
        isBusy={setSalesStopped.isPending}
        requiresConnection
        onPress={() => setSalesStopped.mutate(!session.salesStopped)}
      />
      <Button label={t('guests.capacity.action')} requiresConnection onPress={() => onOpenDialog('capacity')} />
    </ButtonRow>
  );
}
