import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { TextPromptDialog } from '@/components/overlays/TextPromptDialog';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';

import { useAcceptBooking, useDeclineBooking } from '../queries';

interface Props {
  booking: Schemas['Booking'];
  isCompact?: boolean;
}

export function AnswerButtons({ booking, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  const acceptBooking = useAcceptBooking(booking.id);
  const declineBooking = useDeclineBooking(booking.id);
  const [isDeclining, setIsDeclining] = useState(false);
  const name = booking.travelerFirstName;

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('bookings.decline.action')}
          accessibilityLabel={t('bookings.decline.actionFor', { name })}
          isCompact={isCompact}
          isDisabled={acceptBooking.isPending}
          requiresConnection
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label={t('bookings.accept.action')}
          accessibilityLabel={t('bookings.accept.actionFor', { name })}
          isCompact={isCompact}
          isBusy={acceptBooking.isPending}
          requiresConnection
          onPress={acceptBooking.mutate}
        />
      </ButtonRow>
      {isDeclining && (
        <TextPromptDialog
          title={t('bookings.decline.title', { name })}
          message={t('bookings.decline.message', { name, count: booking.participants })}
          fieldLabel={t('bookings.decline.reason')}
          limits={limits.DeclineInput.reason}
          suggestions={[t('bookings.decline.weather'), t('bookings.decline.noGuide')]}
          confirmLabel={t('bookings.decline.confirm')}
          isDestructive
          onSubmit={declineBooking.mutateAsync}
          onDismiss={() => setIsDeclining(false)}
        />
      )}
    </>
  );
}
