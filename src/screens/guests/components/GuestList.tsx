import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SearchInput } from '@/components/form/SearchInput';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent, type QueryState } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

import { buildGuestList, filterByAction, type GuestListItem } from '../guestList';
import { useBulkBookingAction } from '../queries';
import { usePinnedRows } from '../usePinnedRows';
import { ArrivalDialog } from './ArrivalDialog';
import { GuestRow } from './GuestRow';
import { ListHeading } from './ListHeading';

interface Props {
  session: Schemas['Session'];
  query: QueryState<Schemas['Booking'][]>;
  summary: ReactNode;
  searchText: string;
  onSearch(text: string): void;
}

export function GuestList({ session, query, summary, searchText, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const acceptBookings = useBulkBookingAction(session.id, 'accept');
  const { pinnedIds, pinRow } = usePinnedRows(searchText);
  const items = useMemo(
    () => buildGuestList(query.data ?? [], searchText, pinnedIds),
    [query.data, searchText, pinnedIds],
  );
  const [editedBookingId, setEditedBookingId] = useState<string | null>(null);
  const editedBooking = query.data?.find(({ id }) => id === editedBookingId);
  const hasEnded = session.status === 'completed';
  const emptyReason = searchText ? 'noMatch' : hasEnded || session.status === 'cancelled' ? 'closed' : 'open';

  const renderItem = ({ item }: { item: GuestListItem }): ReactElement => {
    if (item.type !== 'heading') {
      return (
        <GuestRow booking={item.booking} isLast={item.isLast} onCheckIn={pinRow} onEditArrival={setEditedBookingId} />
      );
    }
    const acceptableIds = filterByAction(item.bookings, 'accept').map(({ id }) => id);
    return (
      <ListHeading title={t(`guests.sections.${item.section === 'expected' && hasEnded ? 'unchecked' : item.section}`)}>
        {acceptableIds.length > 1 && (
          <Button
            variant="link"
            label={t('guests.acceptAll.action')}
            isBusy={acceptBookings.isPending}
            requiresConnection
            onPress={() => acceptBookings.mutate(acceptableIds)}
          />
        )}
      </ListHeading>
    );
  };

  return (
    <>
      <FlashList
        {...useScrollProps(query)}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
        // Anchoring on a row would scroll the list after it when a check-in moves it to Arrived.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            {summary}
            {!!query.data?.length && <SearchInput placeholder={t('guests.search')} onSearch={onSearch} />}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <QueryContent query={query} skeleton={<Skeleton shapes={['row', 'row', 'row']} />}>
              {() => (
                <EmptyState
                  illustration={searchText ? 'search' : 'guests'}
                  title={t(`guests.empty.${emptyReason}.title`)}
                  message={t(`guests.empty.${emptyReason}.message`)}
                />
              )}
            </QueryContent>
          </View>
        }
      />
      {editedBooking && <ArrivalDialog booking={editedBooking} onDismiss={() => setEditedBookingId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  empty: { paddingTop: spacing.md },
});
