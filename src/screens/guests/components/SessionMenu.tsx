import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Compass from 'lucide-react-native/icons/compass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';

import { listReviewableBookings } from '../guestList';
import { useSetSalesStopped } from '../sessionQueries';
import { useGuestListExport } from '../useGuestListExport';
import type { SessionActionProps } from './SessionDialog';

export function SessionMenu({ session, bookings = [], onOpenDialog }: SessionActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setSalesStopped = useSetSalesStopped(session.id);
  const exportList = useGuestListExport(session, bookings);
  const { allowedActions } = session;

  return (
    <ActionMenu
      title={session.offeringTitle}
      actions={[
        bookings.length > 0 &&
          session.bookedCount > 0 && {
            icon: Printer,
            label: t('guests.menu.print'),
            onPress: () => exportList.mutate('printer'),
          },
        listReviewableBookings(bookings).length > 0 && {
          icon: ListChecks,
          label: t('guests.review.action'),
          onPress: () => navigation.navigate('AttendanceReview', { sessionId: session.id }),
        },
        allowedActions.includes('edit_capacity') && {
          icon: Users,
          label: t('guests.capacity.action'),
          description: t('guests.capacity.current', { booked: session.bookedCount, count: session.capacity }),
          requiresConnection: true,
          onPress: () => onOpenDialog('capacity'),
        },
        allowedActions.includes('stop_sales') && {
          icon: Pause,
          label: t('guests.menu.stopSales'),
          description: t('guests.menu.stopSalesDescription'),
          requiresConnection: true,
          onPress: () => setSalesStopped.mutate(true),
        },
        allowedActions.includes('resume_sales') && {
          icon: Play,
          label: t('guests.menu.resumeSales'),
          requiresConnection: true,
          onPress: () => setSalesStopped.mutate(false),
        },
        {
          icon: Compass,
          label: t('guests.menu.openOffering'),
          onPress: () => navigation.navigate('OfferingDetail', { offeringId: session.offeringId }),
        },
        allowedActions.includes('cancel') && {
          icon: CalendarX,
          label: t('guests.cancel.action'),
          isDestructive: true,
          requiresConnection: true,
          onPress: () => onOpenDialog('cancel'),
        },
        allowedActions.includes('delete') && {
          icon: Trash,
          label: t('guests.delete.action'),
          isDestructive: true,
          requiresConnection: true,
          onPress: () => onOpenDialog('delete'),
        },
      ]}
    />
  );
}
