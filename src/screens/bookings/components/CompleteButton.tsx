import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import type { Schemas } from '@/lib/api/types';
import { formatMoney } from '@/lib/money';

import { useCompleteBooking } from '../queries';

export function CompleteButton({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const completeBooking = useCompleteBooking(booking.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = booking.travelerFirstName;

  return (
    <>
      <Button
        variant="tonal"
        label={t('bookings.complete.action')}
        accessibilityLabel={t('bookings.complete.actionFor', { name })}
        isCompact
        isBusy={completeBooking.isPending}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('bookings.complete.title', { name })}
          message={t('bookings.complete.message', {
            amount: formatMoney(booking.totalMinor - booking.feeMinor, booking.currency),
          })}
          confirmLabel={t('bookings.complete.confirm')}
          dismissLabel={t('bookings.complete.dismiss')}
          onConfirm={() => {
            setIsConfirming(false);
            completeBooking.mutate();
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
