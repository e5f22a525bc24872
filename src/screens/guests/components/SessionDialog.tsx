import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormError } from '@/components/form/FormError';
import { createCountSchema, Stepper } from '@/components/form/Stepper';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { TextPromptDialog } from '@/components/overlays/TextPromptDialog';
import { describeError } from '@/lib/api/errorMessages';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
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
    <FormikProvider value={form}>
      <ConfirmDialog
        title={t('guests.capacity.action')}
        message={t('guests.capacity.current', { booked: session.bookedCount, count: session.capacity })}
        confirmLabel={t('common.save')}
        isBusy={form.isSubmitting}
        onConfirm={form.submitForm}
        onDismiss={onDismiss}
      >
        <Stepper name="capacity" label={t('guests.capacity.field')} limits={limits.SessionPatch.capacity} />
        <FormError />
      </ConfirmDialog>
    </FormikProvider>
  );
}

function CancelDialog({ session, onDismiss }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const cancelSession = useCancelSession(session.id);
  const consequence = t('guests.cancel.consequence', {
    bookings: t('common.bookingCount', { count: session.activeBookingCount }),
    guests: t('common.guestCount', { count: session.bookedCount }),
  });
  const dialogProps = {
    title: t('guests.cancel.title'),
    confirmLabel: t('guests.cancel.action'),
    dismissLabel: t('guests.cancel.keep'),
    isDestructive: true,
    onDismiss,
  };

  if (session.activeBookingCount === 0) {
    return (
      <ConfirmDialog
        {...dialogProps}
        message={t('guests.cancel.noBookings')}
        isBusy={cancelSession.isPending}
        onConfirm={() => cancelSession.mutate('', { onSuccess: onDismiss })}
      >
        {cancelSession.error && <Notice tone="danger" message={describeError(cancelSession.error)} />}
      </ConfirmDialog>
    );
  }
  return (
    <TextPromptDialog
      {...dialogProps}
      message={consequence}
      fieldLabel={t('guests.cancel.message')}
      limits={limits.CancellationInput.message}
      onSubmit={cancelSession.mutateAsync}
    />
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
    >
      {deleteSession.error && <Notice tone="danger" message={describeError(deleteSession.error)} />}
    </ConfirmDialog>
  );
}
