import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip, ChipBar } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/theme';
import { listPagedItems } from '@/lib/query/cachedItems';
import type { TabParamList } from '@/navigation/types';
import { WaitingDraftCard } from '@/screens/offeringEditor/components/WaitingDraftCard';
import { useWaitingDrafts } from '@/stores/draftStore';

import { OfferingCard } from './components/OfferingCard';
import { useOfferings } from './queries';
import { addLocalDraftCount, chooseDefaultTab, STATUS_TABS } from './statusTabs';

export function OfferingsScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Offerings'>): ReactElement {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const drafts = useWaitingDrafts();
  // Every page carries all four counts. Reading them from one list keeps them steady while another tab loads.
  const serverCounts = useOfferings('published').data?.pages[0]?.counts;
  const counts = addLocalDraftCount(serverCounts, drafts.filter((draft) => draft.version === 0).length);
  const status = route.params?.status ?? chooseDefaultTab(counts);
  const query = useOfferings(status);

  const waitingDrafts = status === 'draft' ? drafts : [];
  const listedIds = listPagedItems(query.data).map(({ id }) => id);
  const unlistedDrafts = waitingDrafts.filter(({ id }) => !listedIds.includes(id));
  const openEditor = (): void => rootNavigation.navigate('OfferingEditor', {});

  return (
    <Screen
      isRoot
      title={t('common.tabs.Offerings')}
      query={query}
      headerAction={<IconButton variant="primary" icon={Plus} label={t('offerings.create')} onPress={openEditor} />}
    >
      <View style={styles.spaced}>
        <ChipBar>
          {STATUS_TABS.map((tab) => (
            <Chip
              key={tab}
              role="radio"
              label={`${t(`offerings.status.${tab}`)} ${counts[tab] || ''}`.trim()}
              isSelected={tab === status}
              onPress={() => navigation.setParams({ status: tab })}
            />
          ))}
        </ChipBar>
      </View>
      <PagedList
        key={status}
        query={query}
        ListHeaderComponent={
          <>
            {unlistedDrafts.map((draft) => (
              <View key={draft.id} style={styles.spaced}>
                <WaitingDraftCard draft={draft} />
              </View>
            ))}
          </>
        }
        renderItem={(offering) => {
          const draft = waitingDrafts.find(({ id }) => id === offering.id);
          return draft ? <WaitingDraftCard key={draft.id} draft={draft} /> : <OfferingCard offering={offering} />;
        }}
        skeleton={<Skeleton shapes={['photoCard', 'photoCard']} />}
        emptyState={
          waitingDrafts.length > 0 ? (
            <></>
          ) : (
            <EmptyState
              illustration="signpost"
              title={t(`offerings.empty.${status}.title`)}
              message={t(`offerings.empty.${status}.message`)}
            >
              {(status === 'published' || status === 'draft') && (
                <Button icon={Plus} label={t('offerings.empty.create')} onPress={openEditor} />
              )}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
});
