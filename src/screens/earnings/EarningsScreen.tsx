import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { MonthNavigator } from '@/components/MonthNavigator';
import { SectionHeader } from '@/components/SectionHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/theme';
import { addMonths, formatLocalDate } from '@/lib/dateTime';
import { useToday } from '@/lib/useToday';

import { ExportButton } from './components/ExportButton';
import { MonthFigures } from './components/MonthFigures';
import { SettlementRow } from './components/SettlementRow';
import { useEarnings, useMonthExport, useSettlements } from './queries';

const CHART_MONTH_COUNT = 6;

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const currentMonth = useToday().slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const earningsQuery = useEarnings(month);
  const settlementsQuery = useSettlements();
  const exportMonth = useMonthExport();
  const isFuture = month > currentMonth;

  return (
    <Screen
      title={t('earnings.title')}
      query={earningsQuery}
      headerAction={
        <ExportButton
          label={t('earnings.export.month', { month: formatLocalDate(month, 'monthYear') })}
          isBusy={exportMonth.isPending}
          hasRows={!!earningsQuery.data?.totals.length}
          onPress={() => exportMonth.mutate(month)}
        />
      }
    >
      <PagedList
        query={settlementsQuery}
        headerQuery={earningsQuery}
        ListHeaderComponent={
          <View style={styles.header}>
            <Card isFlush>
              <MonthNavigator month={month} onChange={setMonth} />
              {(isFuture || month <= addMonths(currentMonth, -CHART_MONTH_COUNT)) && (
                <Button variant="link" label={t('earnings.thisMonth')} onPress={() => setMonth(currentMonth)} />
              )}
            </Card>
            <QueryContent query={earningsQuery} skeleton={<Skeleton shapes={['photoCard', 'row']} />}>
              {(earnings) => (
                <MonthFigures
                  earnings={earnings}
                  isFuture={isFuture}
                  hasDetails={!earningsQuery.isPlaceholderData}
                  onSelectMonth={setMonth}
                />
              )}
            </QueryContent>
            <SectionHeader title={t('earnings.settlements.title')} />
          </View>
        }
        isSingleCard
        renderItem={(settlement) => <SettlementRow settlement={settlement} />}
        skeleton={<Skeleton shapes={['row', 'row']} />}
        emptyState={
          <EmptyState
            illustration="chart"
            title={t('earnings.settlements.emptyTitle')}
            message={t('earnings.settlements.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
