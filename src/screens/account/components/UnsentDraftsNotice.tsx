import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useWaitingDrafts } from '@/stores/draftStore';

export function UnsentDraftsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const draftCount = useWaitingDrafts().length;
  if (draftCount === 0) return null;
  return <Notice tone="warning" message={t('account.signOut.unsentDrafts', { count: draftCount })} />;
}
