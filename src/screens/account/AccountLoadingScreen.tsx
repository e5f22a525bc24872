import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';

import { SignOutButton } from './components/SignOutButton';
import { useAccount } from './queries';

/** Stands between a sign-in and the account's first response. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccount();
  return (
    <Screen
      isRoot
      title={t('common.appName')}
      headerAction={(query.isError || query.isPaused) && <SignOutButton variant="link" />}
    >
      <QueryPlaceholder query={query} shapes={['row', 'card', 'card']} />
    </Screen>
  );
}
