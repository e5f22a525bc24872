import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import type { TabParamList } from '@/navigation/types';

import { BookingCard } from './components/BookingCard';
import { useBookings } from './queries';

const TABS: Schemas['BookingTab'][] = ['pending', 'confirmed', 'past', 'cancelled'];

export function BookingsScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'pending';
  const query = useBookings({ tab });

  return (
    <Screen isRoot title={t('common.tabs.Bookings')} query={query}>
      <View style={styles.controls}>
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`bookings.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      <PagedList
        key={tab}
        query={query}
        renderItem={(booking) => <BookingCard booking={booking} />}
        skeleton={<Skeleton shapes={['card', 'card', 'card']} />}
        emptyState={
          <EmptyState
            illustration="ticket"
            title={t(`bookings.empty.${tab}.title`)}
            message={t(`bookings.empty.${tab}.message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
