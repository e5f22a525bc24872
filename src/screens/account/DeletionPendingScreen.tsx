import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Notice } from '@/components/Notice';
import { EmptyState } from '@/components/states/EmptyState';
import { hasErrorCode } from '@/lib/api/ApiError';
import { describeError } from '@/lib/api/errorMessages';
import { formatLocalDate, getLocalDate } from '@/lib/dateTime';

import { ExportRow } from './components/ExportRow';
import { SignOutButton } from './components/SignOutButton';
import { useCancelDeletion } from './deletionQueries';
import { useAccount, useProfile } from './queries';

export function DeletionPendingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccount();
  const { businessName, timezone } = useProfile();
  const { mutate, isPending, error } = useCancelDeletion();
  const erasureAt = query.data?.erasureAt;
  const date =
    erasureAt && formatLocalDate(getLocalDate(erasureAt, timezone), 'dayMonthYear').replaceAll(' ', '\u00a0');
  const isTooLate = hasErrorCode(error, 'deadline_passed');

  return (
    <Screen
      isRoot
      title={t('account.title')}
      subtitle={businessName}
      query={query}
      headerAction={<SignOutButton variant="link" />}
      footer={
        <>
          {error && (
            <Notice tone="danger" message={isTooLate ? t('account.deletionPending.tooLate') : describeError(error)} />
          )}
          <Button label={t('account.deletionPending.keep')} requiresConnection isBusy={isPending} onPress={mutate} />
        </>
      }
    >
      <ScrollContent query={query}>
        <Card isFlush>
          <EmptyState
            illustration="calendar"
            title={t('account.deletionPending.title', { date })}
            message={t('account.deletionPending.message')}
          />
        </Card>
        <Card isFlush>
          <ExportRow />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
