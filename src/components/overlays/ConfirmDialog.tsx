import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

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
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmDialog({
  confirmLabel,
  dismissLabel,
  isDestructive,
  isBusy,
  requiresConnection = true,
  onConfirm,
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
    />
  );
}
