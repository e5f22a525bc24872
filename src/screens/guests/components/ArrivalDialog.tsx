import { FormikProvider } from 'formik';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/Button';
import { FormError } from '@/components/form/FormError';
import { Stepper } from '@/components/form/Stepper';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Text } from '@/components/Text';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { createCountSchema } from '@/lib/form/fieldSchemas';
import { useApiForm } from '@/lib/form/useApiForm';
import { useNow } from '@/lib/useNow';
import { useUpdateBooking } from '@/screens/bookings/queries';
import { formatCheckInTime } from '@/screens/scan/describeCheckIn';

import { useUndoCheckIn } from '../queries';

interface Props {
  booking: Schemas['Booking'];
  onChange?(booking: Schemas['Booking']): void;
  onDismiss(): void;
}

/** Corrects a check-in: how many of a group arrived, or the check-in as a whole. */
export function ArrivalDialog({ booking, onChange, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const updateBooking = useUpdateBooking(booking.id, 'caller');
  const undoCheckIn = useUndoCheckIn(booking.id);
  const countLimits = { minimum: limits.BookingPatch.arrivedCount.minimum, maximum: booking.participants };
  const isGroup = booking.participants > 1;

  const form = useApiForm({
    initialValues: { arrivedCount: booking.arrivedCount ?? booking.participants },
    validationSchema: object({ arrivedCount: createCountSchema(countLimits) }),
    onSubmit: async (values) => {
      const updatedBooking = await updateBooking.mutateAsync(values);
      onChange?.(updatedBooking);
      onDismiss();
    },
  });
  // The dialog closes after a failure too, since it would cover the snackbar that offers the retry.
  const submitUndo = (): void => undoCheckIn.mutate(undefined, { onSuccess: onChange, onSettled: onDismiss });

  return (
    <FormikProvider value={form}>
      <ConfirmDialog
        title={t('bookings.nameAndGuests', { name: booking.travelerFirstName, count: booking.participants })}
        message={booking.checkedInAt ? t('guests.checkIn.time', { time: formatCheckInTime(booking, now) }) : undefined}
        confirmLabel={t(isGroup ? 'common.save' : 'guests.checkIn.undo')}
        isBusy={isGroup ? form.isSubmitting : undoCheckIn.isPending}
        onConfirm={isGroup ? form.submitForm : submitUndo}
        onDismiss={onDismiss}
      >
        {isGroup && <Stepper name="arrivedCount" label={t('guests.checkIn.arrivedCount')} limits={countLimits} />}
        {isGroup && (
          <Text variant="caption" color="textSecondary">
            {t('guests.checkIn.arrivedHint')}
          </Text>
        )}
        <FormError />
        {isGroup && booking.allowedActions.includes('undo_check_in') && (
          <Button
            variant="dangerOutline"
            icon={Undo2}
            label={t('guests.checkIn.undo')}
            isBusy={undoCheckIn.isPending}
            isDisabled={form.isSubmitting}
            requiresConnection
            onPress={submitUndo}
          />
        )}
      </ConfirmDialog>
    </FormikProvider>
  );
}
