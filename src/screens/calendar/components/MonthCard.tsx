import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { MonthNavigator } from '@/components/MonthNavigator';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatWeekday, listWeekdays } from '@/lib/weekdays';

import { listWeeks, SESSION_STATES } from '../monthGrid';
import { DayCell } from './DayCell';
import { StateDot } from './StateDot';

interface Props {
  query: UseQueryResult<Schemas['Calendar']>;
  today: string;
  selectedDate: string;
  onSelect(date: string): void;
}

/** The month of selectedDate. Moving to another month selects its first day, or today. */
export function MonthCard({ query, today, selectedDate, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const month = selectedDate.slice(0, 7);
  const weekdays = listWeekdays();

  const renderDate = (date: string): ReactElement => {
    if (!date.startsWith(month)) return <View key={date} style={styles.column} />;
    return (
      <DayCell
        key={date}
        date={date}
        day={query.data?.days.find((day) => day.date === date)}
        isToday={date === today}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  };

  return (
    <Card isFlush style={styles.card}>
      <MonthNavigator month={month} onChange={(next) => onSelect(today.startsWith(next) ? today : `${next}-01`)} />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weekdays.map((weekday) => (
          <Text key={weekday} variant="pill" color="textSecondary" style={[styles.column, styles.centered]}>
            {formatWeekday(weekday, 'narrowWeekday')}
          </Text>
        ))}
      </View>
      {listWeeks(month, weekdays).map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDate)}
        </View>
      ))}
      {query.isLoadingError && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            message={t('calendar.monthFailed')}
            action={{ label: t('common.retry'), onPress: query.refetch }}
          />
        </View>
      )}
      <Divider style={styles.divider} />
      <View aria-hidden style={styles.legend}>
        {SESSION_STATES.map((state) => (
          <View key={state} style={styles.legendItem}>
            <StateDot state={state} />
            <Text variant="tab" color="textSecondary">
              {t(`calendar.states.${state}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  week: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
  centered: { textAlign: 'center' },
  notice: { paddingHorizontal: spacing.md },
  divider: { marginTop: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingVertical: 10,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
