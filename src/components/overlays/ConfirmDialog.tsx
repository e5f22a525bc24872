import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { describeError } from '@/lib/api/errorMessages';

import { Dialog } from './Dialog';

export interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  /** The consequence: "4 bookings, 11 guests will be notified". */
  message?: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  requiresConnection?: boolean;
  /** Why the last confirmation failed. A snackbar would be hidden behind the dialog. */
  error?: Error | null;
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmDialog({
  confirmLabel,
  dismissLabel,
  isDestructive,
  isBusy,
  requiresConnection = true,
  error,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <ButtonRow>
          <Button variant="secondary" label={dismissLabel ?? t('common.cancel')} onPress={dialogProps.onDismiss} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            requiresConnection={requiresConnection}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      {children}
      {error && <Notice tone="danger" message={describeError(error)} />}
    </Dialog>
  );
}
