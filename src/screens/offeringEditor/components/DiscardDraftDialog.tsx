import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import type { Draft } from '@/lib/drafts/draft';

interface Props {
  draft: Draft;
  onConfirm(): void;
  onDismiss(): void;
}

export function DiscardDraftDialog({ draft, onConfirm, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const scope = draft.version === 0 ? 'draft' : 'changes';
  return (
    <ConfirmDialog
      title={t(`drafts.discard.${scope}.title`)}
      message={t(`drafts.discard.${scope}.message`)}
      confirmLabel={t('common.unsaved.discard')}
      dismissLabel={t('drafts.discard.keep')}
      isDestructive
      requiresConnection={false}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
