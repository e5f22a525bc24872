import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/navigation/types';

import { BookingCard } from './components/BookingCard';
import { useBookings } from './queries';

/** The bookings behind a figure on another screen. */
export function FilteredBookingsScreen({ navigation, route }: ScreenProps<'FilteredBookings'>): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle, filter } = route.params;
  const query = useBookings(filter);

  return (
    <Screen title={title} subtitle={subtitle} query={query}>
      <PagedList
        query={query}
        renderItem={(booking) => <BookingCard booking={booking} />}
        skeleton={<Skeleton shapes={['row', 'row', 'row']} />}
        emptyState={
          <EmptyState
            illustration="ticket"
            title={t('bookings.filtered.emptyTitle')}
            message={t('bookings.filtered.emptyMessage')}
          >
            <Button variant="secondary" label={t('bookings.filtered.goBack')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
