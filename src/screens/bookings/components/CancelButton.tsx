import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextPromptDialog } from '@/components/overlays/TextPromptDialog';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';

import { useCancelBooking } from '../queries';

export function CancelButton({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const cancelBooking = useCancelBooking(booking.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = booking.travelerFirstName;

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('bookings.cancel.action')}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <TextPromptDialog
          title={t('bookings.cancel.title', { name })}
          message={t('bookings.cancel.message', { name, count: booking.participants })}
          fieldLabel={t('bookings.cancel.field', { name })}
          placeholder={t('bookings.cancel.placeholder')}
          limits={limits.CancellationInput.message}
          confirmLabel={t('bookings.cancel.confirm')}
          dismissLabel={t('bookings.cancel.keep')}
          isDestructive
          onSubmit={cancelBooking.mutateAsync}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
