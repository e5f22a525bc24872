import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { SessionRow } from '@/components/records/SessionRow';
import { RowCard } from '@/components/RowCard';
import { SectionHeader } from '@/components/SectionHeader';

import type { TodaySummary } from '../todaySummary';

const MAX_SESSION_COUNT = 5;

export function TodaySection({ today: { sessions, nextSession, isOutdated } }: { today: TodaySummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCalendar = (): void => navigation.navigate('Calendar');

  return (
    <>
      <SectionHeader
        title={t('home.today.title')}
        action={{ label: t('home.today.calendar'), onPress: openCalendar }}
      />
      <RowCard>
        {sessions.slice(0, MAX_SESSION_COUNT).map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        {sessions.length > MAX_SESSION_COUNT && (
          <ListRow
            title={t('home.today.showAll', { count: sessions.length })}
            titleColor="link"
            onPress={openCalendar}
          />
        )}
        {isOutdated && sessions.length === 0 && (
          <ListRow
            leading={<IconBadge icon={CalendarClock} />}
            title={t('home.today.outdated')}
            subtitle={t('home.today.outdatedHint')}
          />
        )}
        {!isOutdated && sessions.length === 0 && (
          <ListRow
            leading={<IconBadge icon={Sun} tone="warning" />}
            title={t('home.today.none')}
            {...(!nextSession && {
              subtitle: t('home.today.nothingPlanned'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Offerings' }),
            })}
          />
        )}
      </RowCard>
      {nextSession && (
        <Card isFlush heading={t('home.today.next')}>
          <SessionRow session={nextSession} groupedBy="none" />
        </Card>
      )}
    </>
  );
}
