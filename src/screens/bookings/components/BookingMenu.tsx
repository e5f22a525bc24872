import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';
import type { Schemas } from '@/lib/api/types';
import { useCopyText } from '@/lib/useCopyText';

export function BookingMenu({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText(t('bookings.detail.referenceCopied'));
  const { reference, offeringId, settlementId } = booking;

  return (
    <ActionMenu
      title={t('bookings.nameAndGuests', { name: booking.travelerFirstName, count: booking.participants })}
      actions={[
        {
          icon: Copy,
          label: t('bookings.detail.copyReference'),
          description: reference,
          onPress: () => copyText(reference),
        },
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
