import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Stepper } from '@/components/form/Stepper';
import { TextField } from '@/components/form/TextField';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { FormDialog } from '@/components/overlays/FormDialog';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { createCountSchema, createTextSchema } from '@/lib/form/fieldSchemas';
import { useApiForm } from '@/lib/form/useApiForm';
import { MessageAllDialog } from '@/screens/chats/components/MessageAllDialog';

import { useCancelSession, useDeleteSession, useUpdateCapacity } from '../sessionQueries';

const DIALOGS = { capacity: CapacityDialog, cancel: CancelDialog, delete: DeleteDialog, message: MessageAllDialog };

export type SessionDialogName = keyof typeof DIALOGS;

export interface SessionActionProps {
  session: Schemas['Session'];
  /** Undefined until they have loaded. */
  bookings: Schemas['Booking'][] | undefined;
  onOpenDialog(name: SessionDialogName): void;
}

interface DialogProps {
  session: Schemas['Session'];
  onDismiss(): void;
}

export function SessionDialog({ name, ...props }: DialogProps & { name: SessionDialogName }): ReactElement {
  const NamedDialog = DIALOGS[name];
  return <NamedDialog {...props} />;
}

function CapacityDialog({ session, onDismiss }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const updateCapacity = useUpdateCapacity(session.id);
  const form = useApiForm({
    initialValues: { capacity: session.capacity },
    validationSchema: object({ capacity: createCountSchema(limits.SessionPatch.capacity) }),
    onSubmit: ({ capacity }) => updateCapacity.mutateAsync(capacity).then(onDismiss),
  });
  return (
    <FormDialog
      form={form}
      title={t('guests.capacity.action')}
      message={t('guests.capacity.current', { booked: session.bookedCount, count: session.capacity })}
      confirmLabel={t('common.save')}

      onDismiss={onDismiss}
    >
      <Stepper name="capacity" label={t('guests.capacity.field')} limits={limits.SessionPatch.capacity} />
    </FormDialog>
  );
}

/** One dialog with or without bookings: their number can change while it is open, and iOS cannot swap modals. */
function CancelDialog({ session, onDismiss }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const cancelSession = useCancelSession(session.id);
  const form = useApiForm({
    initialValues: { message: '' },
    validationSchema: object({ message: createTextSchema(limits.CancellationInput.message) }),
    onSubmit: ({ message }) => cancelSession.mutateAsync(message.trim()).then(onDismiss),
  });
  const hasBookings = session.activeBookingCount > 0;
  const consequence = t('guests.cancel.consequence', {
    bookings: t('common.bookingCount', { count: session.activeBookingCount }),
    guests: t('common.guestCount', { count: session.bookedCount }),
  });

  return (
    <FormDialog
      form={form}
      title={t('guests.cancel.title')}
      message={hasBookings ? consequence : t('guests.cancel.noBookings')}
      confirmLabel={t('guests.cancel.action')}
      dismissLabel={t('guests.cancel.keep')}
      isDestructive
      onDismiss={onDismiss}
    >
      {(hasBookings || form.dirty) && <TextField name="message" label={t('guests.cancel.message')} multiline />}
    </FormDialog>
  );
}

function DeleteDialog({ session, onDismiss }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteSession = useDeleteSession(session.id);
  return (
    <ConfirmDialog
      title={t('guests.delete.title')}
      message={t('guests.delete.message')}
      confirmLabel={t('guests.delete.action')}
      dismissLabel={t('guests.cancel.keep')}
      isDestructive
      isBusy={deleteSession.isPending}
      onConfirm={() => deleteSession.mutate(undefined, { onSuccess: () => navigation.goBack() })}
      onDismiss={onDismiss}
      error={deleteSession.error}
    />
  );
}
