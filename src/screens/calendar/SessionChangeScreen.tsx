import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/navigation/types';
import { useAllOfferings } from '@/screens/offerings/queries';

import { ChangeForm } from './components/ChangeForm';

export function SessionChangeScreen({ navigation, route }: ScreenProps<'SessionChange'>): ReactElement {
  const { t } = useTranslation();
  const query = useAllOfferings();
  const offerings = query.data?.filter(({ status }) => status !== 'archived') ?? [];

  if (offerings.length > 0) return <ChangeForm offerings={offerings} initialDate={route.params.from} />;
  return (
    <Screen title={t('calendar.change.title')} query={query}>
      <ScrollContent>
        <QueryContent query={query} skeleton={<Skeleton shapes={['card', 'card', 'row']} />}>
          {() => (
            <EmptyState
              illustration="calendar"
              title={t('calendar.change.empty.title')}
              message={t('calendar.change.empty.message')}
            >
              <Button label={t('offerings.empty.create')} onPress={() => navigation.replace('OfferingEditor', {})} />
            </EmptyState>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
