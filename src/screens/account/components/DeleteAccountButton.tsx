import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';

import { useRequestDeletion } from '../deletionQueries';

/** For an account without a profile, which the server deletes at once. */
export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useRequestDeletion('accountDeleted');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <Button
        variant="link"
        label={t('account.setup.deletion.action')}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('account.setup.deletion.title')}
          message={t('account.setup.deletion.message')}
          confirmLabel={t('common.delete')}
          isBusy={deleteAccount.isPending}
          onConfirm={() => deleteAccount.mutate(undefined, { onError: closeDialog })}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
