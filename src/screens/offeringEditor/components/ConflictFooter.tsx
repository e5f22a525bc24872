import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Draft } from '@/lib/drafts/draft';
import { useServices } from '@/services/ServicesContext';
import { deleteDraft, storeDraft } from '@/stores/draftStore';
import { showSnackbar } from '@/stores/snackbarStore';

import { useCopyDraft } from '../queries';
import type { EditorDestination } from '../useOfferingForm';
import { DiscardDraftDialog } from './DiscardDraftDialog';

interface Props {
  draft: Draft;
  message: string;
  onResolved(destination: EditorDestination): void;
}

/** Replaces the editor's buttons once the server's offering no longer accepts this phone's changes. */
export function ConflictFooter({ draft, message, onResolved }: Props): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const copyMutation = useCopyDraft((copy) => {
    storeDraft(copy);
    void deleteDraft(draft.id, photos);
    showSnackbar(t('drafts.conflict.savedAsNew'));
    onResolved('draft');
  });

  return (
    <>
      <Notice tone="danger" message={message} />
      <Button
        label={t('drafts.conflict.saveAsNew')}
        requiresConnection
        isBusy={copyMutation.isPending}
        onPress={() => copyMutation.mutate(draft)}
      />
      <Button variant="link" label={t('drafts.conflict.discard')} onPress={() => setIsDiscarding(true)} />
      {isDiscarding && (
        <DiscardDraftDialog
          draft={draft}
          onConfirm={() => {
            setIsDiscarding(false);
            void deleteDraft(draft.id, photos);
            onResolved('back');
          }}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
