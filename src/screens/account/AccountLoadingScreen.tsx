import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';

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
      <ScrollContent>
        <QueryContent query={query} skeleton={<Skeleton shapes={['row', 'card', 'card']} />}>
          {() => null}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
