import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getExistingData, QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import { invalidateRoots } from '@/lib/query/queryClient';
import type { ScreenProps } from '@/navigation/types';

import { NextSessions } from './components/NextSessions';
import { OfferingFacts } from './components/OfferingFacts';
import { OfferingFooter } from './components/OfferingFooter';
import { OfferingMenu } from './components/OfferingMenu';
import { OfferingOverview } from './components/OfferingOverview';
import { UnsentChangesHint } from './components/UnsentChangesHint';
import { useOffering } from './queries';

export function OfferingDetailScreen({ route }: ScreenProps<'OfferingDetail'>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useOffering(route.params.offeringId);
  const { data, error, dataUpdatedAt } = query;
  const offering = getExistingData(query);
  const refetch = (): Promise<void> => invalidateRoots(queryClient, ['offerings', 'sessions']);

  return (
    <Screen
      title={offering ? t(`editor.kinds.${offering.kind}`) : t('offerings.detail.title')}
      query={query}
      headerAction={offering && <OfferingMenu offering={offering} />}
      footer={offering?.allowedActions.includes('edit') && <OfferingFooter offering={offering} />}
    >
      <ScrollContent query={{ data, error, dataUpdatedAt, refetch }}>
        <QueryContent query={query} skeleton={<Skeleton shapes={['photoCard', 'row', 'row']} />}>
          {(loadedOffering) => (
            <>
              <UnsentChangesHint offeringId={loadedOffering.id} />
              <OfferingOverview offering={loadedOffering} />
              <NextSessions offering={loadedOffering} />
              <OfferingFacts offering={loadedOffering} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
