import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';
import { describeError } from '@/lib/api/errorMessages';
import type { Schemas } from '@/lib/api/types';
import { useServices } from '@/services/ServicesContext';
import { showSnackbar } from '@/stores/snackbarStore';

export function BookingMenu({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { reference, offeringId, settlementId } = booking;

  const copyReference = async (): Promise<void> => {
    try {
      await sharing.copyText(reference);
      showSnackbar(t('bookings.detail.referenceCopied'));
    } catch (error) {
      showSnackbar(describeError(error));
    }
  };

  return (
    <ActionMenu
      title={t('bookings.nameAndGuests', { name: booking.travelerFirstName, count: booking.participants })}
      actions={[
        { icon: Copy, label: t('bookings.detail.copyReference'), description: reference, onPress: copyReference },
        {
          icon: Compass,
          label: t('bookings.detail.openOffering'),
          onPress: () => navigation.navigate('OfferingDetail', { offeringId }),
        },
        settlementId !== null && {
          icon: Landmark,
          label: t('bookings.detail.openSettlement'),
          onPress: () => navigation.navigate('SettlementDetail', { settlementId }),
        },
      ]}
    />
  );
}
