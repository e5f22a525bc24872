import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { formatDayAndTime } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/screens/sessions/queries';

import { ListHeading } from './components/ListHeading';
import { ReviewRow } from './components/ReviewRow';
import { listReviewableBookings, sortByName } from './guestList';
import { useBulkBookingAction, useSessionBookings } from './queries';

export function AttendanceReviewScreen({ navigation, route }: ScreenProps<'AttendanceReview'>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const { data: session } = useSession(sessionId);
  const query = useSessionBookings(sessionId);
  const completeBookings = useBulkBookingAction(sessionId, 'complete');
  const bookings = useMemo(() => sortByName(listReviewableBookings(query.data ?? [])), [query.data]);
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const toggleBooking = useCallback(
    (id: string) => setSelection((current) => ({ ...current, [id]: !current[id] })),
    [],
  );
  const selectedIds = bookings.map(({ id }) => id).filter((id) => selection[id]);
  const isAllSelected = selectedIds.length === bookings.length;

  const header = (
    <>
      <Text color="neutral" style={styles.explanation}>
        {t('guests.review.explanation')}
      </Text>
      <ListHeading title={t('guests.sections.unchecked')}>
        <Button
          variant="link"
          label={t(isAllSelected ? 'guests.review.clearSelection' : 'guests.review.selectAll')}
          onPress={() => setSelection(Object.fromEntries(bookings.map(({ id }) => [id, !isAllSelected])))}
        />
      </ListHeading>
    </>
  );

  return (
    <Screen
      title={t('guests.review.title')}
      subtitle={session && `${session.offeringTitle} · ${formatDayAndTime(session.startsAt, session.timezone, now)}`}
      query={query}
      footer={
        bookings.length > 0 && (
          <Button
            label={t('guests.review.submit', { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0}
            isBusy={completeBookings.isPending}
            requiresConnection
            onPress={() => completeBookings.mutate(selectedIds, { onSuccess: () => navigation.goBack() })}
          />
        )
      }
    >
      <FlashList
        {...useScrollProps(query)}
        data={bookings}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ReviewRow
            booking={item}
            isSelected={selection[item.id] ?? false}
            isLast={index === bookings.length - 1}
            onToggle={toggleBooking}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={bookings.length > 0 ? header : null}
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<Skeleton shapes={['row', 'row', 'row']} />}>
            {() => (
              <EmptyState
                illustration="guests"
                title={t('guests.review.emptyTitle')}
                message={t('guests.review.emptyMessage')}
              >
                <Button label={t('common.done')} onPress={navigation.goBack} />
              </EmptyState>
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: spacing.xs },
});
