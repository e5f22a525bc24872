import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useApiMutation } from '@/lib/query/useApiMutation';
import { useServices } from '@/services/ServicesContext';
import { useUnsentDraftCount } from '@/stores/draftStore';

import { signOut } from '../signOut';
import { UnsentDraftsNotice } from './UnsentDraftsNotice';

export function SignOutButton({ variant }: { variant: 'secondary' | 'link' }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const hasDrafts = useUnsentDraftCount() > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApiMutation({ mutationFn: () => signOut(photos), invalidates: [] });

  return (
    <>
      <Button
        variant={variant}
        icon={variant === 'secondary' ? LogOut : undefined}
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          isDestructive={hasDrafts}
          isBusy={mutation.isPending}
          requiresConnection={false}
          onConfirm={mutation.mutate}
          onDismiss={() => setIsConfirming(false)}
        >
          <UnsentDraftsNotice />
        </ConfirmDialog>
      )}
    </>
  );
}
