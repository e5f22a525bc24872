import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';

import { DeletionBlockers } from './components/DeletionBlockers';
import { DeletionConsequences } from './components/DeletionConsequences';
import { ExportRow } from './components/ExportRow';
import { UnsentDraftsNotice } from './components/UnsentDraftsNotice';
import { useDeletionBlockers, useRequestDeletion } from './deletionQueries';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionBlockers();
  const requestDeletion = useRequestDeletion('deletionRequested');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <Screen
      title={t('account.deletion.title')}
      query={query}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.submit')}
          requiresConnection
          isDisabled={query.data?.bookingCount !== 0}
          isBusy={requestDeletion.isPending}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ScrollContent query={query}>
        <QueryContent query={query} skeleton={<Skeleton shapes={['row', 'row', 'row']} />}>
          {(blockers) => (
            <>
              {blockers.bookingCount > 0 && <DeletionBlockers blockers={blockers} />}
              <DeletionConsequences />
              <Card isFlush>
                <ExportRow />
              </Card>
            </>
          )}
        </QueryContent>
      </ScrollContent>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('account.deletion.confirm.title')}
          message={t('account.deletion.confirm.message')}
          confirmLabel={t('account.deletion.confirm.action')}
          isBusy={requestDeletion.isPending}
          onConfirm={() => requestDeletion.mutate(undefined, { onError: closeDialog })}
          onDismiss={closeDialog}
        >
          <UnsentDraftsNotice />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
