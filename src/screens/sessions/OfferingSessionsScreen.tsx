import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SessionRow } from '@/components/records/SessionRow';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/theme';
import { addDaysToLocalDate } from '@/lib/dateTime';
import { useToday } from '@/lib/useToday';
import type { ScreenProps } from '@/navigation/types';
import { getOfferingTitle } from '@/screens/offerings/formatting';
import { useOffering } from '@/screens/offerings/queries';

import { useOfferingSessions } from './queries';

const TABS = ['upcoming', 'past'] as const;

export function OfferingSessionsScreen({ navigation, route }: ScreenProps<'OfferingSessions'>): ReactElement {
  const { t } = useTranslation();
  const { offeringId } = route.params;
  const { data: offering } = useOffering(offeringId);
  const today = useToday(offering?.timezone);
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');
  const filter = tab === 'upcoming' ? { from: today } : { to: addDaysToLocalDate(today, -1), descending: true };
  const query = useOfferingSessions(offeringId, filter);

  return (
    <Screen
      title={t('sessions.list.title')}
      subtitle={offering && getOfferingTitle(offering)}
      query={query}
      footer={
        offering?.allowedActions.includes('add_sessions') && (
          <Button
            icon={Plus}
            label={t('sessions.add')}
            requiresConnection
            onPress={() => navigation.navigate('SessionEditor', { offeringId })}
          />
        )
      }
    >
      <View style={styles.tabs}>
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`sessions.list.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => setTab(value)}
        />
      </View>
      <PagedList
        key={tab}
        query={query}
        isSingleCard
        renderItem={(session) => <SessionRow session={session} groupedBy="offering" />}
        skeleton={<Skeleton shapes={['row', 'row', 'row', 'row']} />}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t(`sessions.list.empty.${tab}.title`)}
            message={t(`sessions.list.empty.${tab}.message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
