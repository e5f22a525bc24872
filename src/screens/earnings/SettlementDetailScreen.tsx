import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/theme';
import { formatDateRange } from '@/lib/dateTime';
import { useToday } from '@/lib/useToday';
import type { ScreenProps } from '@/navigation/types';
import { useBookings } from '@/screens/bookings/queries';

import { ExportButton } from './components/ExportButton';
import { SettledBookingRow } from './components/SettledBookingRow';
import { SettlementSummary } from './components/SettlementSummary';
import { useSettlement, useSettlementExport } from './queries';

export function SettlementDetailScreen({ route }: ScreenProps<'SettlementDetail'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { settlementId } = route.params;
  const settlementQuery = useSettlement(settlementId);
  const bookingsQuery = useBookings({ settlementId });
  const exportSettlement = useSettlementExport();
  const settlement = settlementQuery.data;

  if (!settlement) {
    return (
      <Screen title={t('earnings.settlement.title')}>
        <QueryPlaceholder query={settlementQuery} shapes={['card', 'row', 'row']} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('earnings.settlement.title')}
      subtitle={formatDateRange(settlement.periodStart, settlement.periodEnd, today)}
      query={settlementQuery}
      headerAction={
        <ExportButton
          label={t('earnings.export.settlement')}
          isBusy={exportSettlement.isPending}
          hasRows
          onPress={() => exportSettlement.mutate(settlement)}
        />
      }
    >
      <PagedList
        query={bookingsQuery}
        headerQuery={settlementQuery}
        ListHeaderComponent={
          <View style={styles.header}>
            <SettlementSummary settlement={settlement} />
            <SectionHeader title={t('common.bookingCount', { count: settlement.bookingCount })} />
          </View>
        }
        isSingleCard
        renderItem={(booking) => <SettledBookingRow booking={booking} />}
        skeleton={<Skeleton shapes={['row', 'row', 'row']} />}
        emptyState={
          <EmptyState
            illustration="ticket"
            title={t('earnings.settlement.emptyTitle')}
            message={t('earnings.settlement.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
