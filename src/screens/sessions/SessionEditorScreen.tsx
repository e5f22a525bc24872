import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { getExistingData } from '@/components/states/QueryContent';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import type { ScreenProps } from '@/navigation/types';
import { useOffering } from '@/screens/offerings/queries';

import { ScheduleForm } from './components/ScheduleForm';

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useOffering(route.params.offeringId);

  const offering = getExistingData(query);
  if (offering) return <ScheduleForm offering={offering} />;
  return (
    <Screen title={t('sessions.add')} query={query}>
      <QueryPlaceholder query={query} shapes={['card', 'row']} />
    </Screen>
  );
}
