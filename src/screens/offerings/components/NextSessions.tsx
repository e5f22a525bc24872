import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { SessionRows } from '@/components/records/SessionRows';
import { SectionHeader } from '@/components/SectionHeader';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import type { Schemas } from '@/lib/api/types';
import { listPagedItems } from '@/lib/query/cachedItems';
import { useToday } from '@/lib/useToday';
import { useOfferingSessions } from '@/screens/sessions/queries';

const LISTED_SESSION_COUNT = 3;

export function NextSessions({ offering }: { offering: Schemas['Offering'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOfferingSessions(offering.id, { from: useToday(offering.timezone) });
  const params = { offeringId: offering.id };
  const canAddSessions = offering.allowedActions.includes('add_sessions');

  return (
    <>
      <SectionHeader
        title={t('offerings.detail.nextSessions')}
        action={{
          label: t('offerings.detail.allSessions'),
          onPress: () => navigation.navigate('OfferingSessions', params),
        }}
      />
      <QueryContent query={query} skeleton={<Skeleton shapes={['row', 'row']} />}>
        {(data) => {
          const sessions = listPagedItems(data).filter(({ status }) => status === 'open' || status === 'full');
          return (
            <Card isFlush>
              <SessionRows sessions={sessions.slice(0, LISTED_SESSION_COUNT)} groupedBy="offering" />
              {sessions.length === 0 && (
                <ListRow
                  leading={<IconBadge icon={CalendarOff} />}
                  title={t(query.hasNextPage ? 'offerings.detail.nextCancelled' : 'sessions.list.empty.upcoming.title')}
                  subtitle={canAddSessions ? t('sessions.list.empty.upcoming.message') : undefined}
                />
              )}
            </Card>
          );
        }}
      </QueryContent>
      {/* A published offering has this button in its footer. */}
      {canAddSessions && offering.status !== 'published' && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('sessions.add')}
          requiresConnection
          onPress={() => navigation.navigate('SessionEditor', params)}
        />
      )}
    </>
  );
}
