import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useUnsentDraftCount } from '@/stores/draftStore';

export function UnsentDraftsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const draftCount = useUnsentDraftCount();
  if (draftCount === 0) return null;
  return <Notice tone="warning" message={t('account.signOut.unsentDrafts', { count: draftCount })} />;
}
