import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/navigation/types';
import { useOffering } from '@/screens/offerings/queries';

import { ScheduleForm } from './components/ScheduleForm';

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useOffering(route.params.offeringId);

  if (query.data) return <ScheduleForm offering={query.data} />;
  return (
    <Screen title={t('sessions.add')} query={query}>
      <ScrollContent>
        <QueryContent query={query} skeleton={<Skeleton shapes={['card', 'row']} />}>
          {() => null}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
