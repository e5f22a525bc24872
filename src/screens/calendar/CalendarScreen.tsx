import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SessionRow } from '@/components/records/SessionRow';
import { SectionHeader } from '@/components/SectionHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/theme';
import { formatLocalDate } from '@/lib/dateTime';
import { useToday } from '@/lib/useToday';
import type { ScreenProps } from '@/navigation/types';

import { MonthCard } from './components/MonthCard';
import { useCalendar, useDaySessions } from './queries';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(today);
  const monthQuery = useCalendar(date.slice(0, 7));
  const dayQuery = useDaySessions(date);
  const isPast = date < today;

  return (
    <Screen
      title={t('calendar.title')}
      query={monthQuery}
      headerAction={
        <View style={styles.headerActions}>
          <Chip label={t('common.time.today')} onPress={() => setDate(today)} />
          <IconButton
            icon={CalendarSync}
            label={t('calendar.feed.title')}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
        </View>
      }
      footer={
        <Button
          icon={CalendarCog}
          label={t('calendar.change.open')}
          requiresConnection
          onPress={() => navigation.navigate('SessionChange', { from: isPast ? today : date })}
        />
      }
    >
      <PagedList
        query={dayQuery}
        headerQuery={monthQuery}
        ListHeaderComponent={
          <View style={styles.header}>
            <MonthCard query={monthQuery} today={today} selectedDate={date} onSelect={setDate} />
            <SectionHeader title={formatLocalDate(date, 'longDay')} />
          </View>
        }
        isSingleCard
        renderItem={(session) => <SessionRow session={session} />}
        skeleton={<Skeleton shapes={['row', 'row']} />}
        emptyState={
          <EmptyState
            isCompact
            illustration="calendar"
            title={t('calendar.empty.title')}
            message={t(isPast ? 'calendar.empty.pastMessage' : 'calendar.empty.message')}
          >
            {!isPast && (
              <Button
                variant="tonal"
                label={t('calendar.empty.action')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Offerings' })}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', gap: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
