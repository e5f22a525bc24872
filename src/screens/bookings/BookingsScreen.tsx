import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchInput } from '@/components/form/SearchInput';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import type { TabParamList } from '@/navigation/types';
import { useHome } from '@/screens/home/queries';

import { ActiveFilterChips } from './components/ActiveFilterChips';
import { BookingCard } from './components/BookingCard';
import { BookingsEmptyState } from './components/BookingsEmptyState';
import { FilterButton } from './components/FilterButton';
import { buildBookingFilter, EMPTY_FILTER, hasActiveFilter } from './listFilter';
import { useBookings } from './queries';

const TABS: Schemas['BookingTab'][] = ['pending', 'confirmed', 'past', 'cancelled'];

export function BookingsScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'pending';
  const [searchText, setSearchText] = useState('');
  const [listFilter, setListFilter] = useState(EMPTY_FILTER);
  const bookingFilter = buildBookingFilter(tab, searchText, listFilter);
  const query = useBookings(bookingFilter);
  const pendingCount = useHome().data?.pendingBookingCount ?? 0;

  const selectTab = (value: Schemas['BookingTab']): void => navigation.setParams({ tab: value });
  const options = TABS.map((value) => {
    const label = t(`bookings.tabs.${value}`);
    const hasCount = value === 'pending' && pendingCount > 0;
    return { value, label: hasCount ? t('bookings.tabWithCount', { label, count: pendingCount }) : label };
  });

  return (
    <Screen isRoot title={t('common.tabs.Bookings')} query={query}>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.search}>
            <SearchInput placeholder={t('bookings.search.placeholder')} onSearch={setSearchText} />
          </View>
          <FilterButton filter={listFilter} onChange={setListFilter} />
        </View>
        {hasActiveFilter(listFilter) && <ActiveFilterChips filter={listFilter} onChange={setListFilter} />}
        {searchText ? (
          <Text role="heading" variant="overline" color="neutral">
            {t('bookings.search.heading')}
          </Text>
        ) : (
          <SegmentedTabs options={options} value={tab} onChange={selectTab} />
        )}
      </View>
      <PagedList
        // Another filter starts at the top.
        key={JSON.stringify(bookingFilter)}
        query={query}
        renderItem={(booking) => <BookingCard booking={booking} />}
        skeleton={<Skeleton shapes={['card', 'card', 'card']} />}
        emptyState={
          <BookingsEmptyState
            tab={tab}
            isSearching={searchText !== ''}
            isFiltered={hasActiveFilter(listFilter)}
            onSelectTab={selectTab}
            onClearFilter={() => setListFilter(EMPTY_FILTER)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
});
