import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import { formatLocalDate, getLocalDate } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';
import { useProfile } from '@/screens/account/queries';
import { NotificationHint } from '@/screens/home/components/NotificationHint';

import { AccountButton } from './components/AccountButton';
import { AttendancePrompts } from './components/AttendancePrompts';
import { FirstOfferingCard } from './components/FirstOfferingCard';
import { RequestSection } from './components/RequestSection';
import { SummaryTiles } from './components/SummaryTiles';
import { TodaySection } from './components/TodaySection';
import { UnbookableWarnings } from './components/UnbookableWarnings';
import { UnreadChatSection } from './components/UnreadChatSection';
import { listCachedSessions, useHome } from './queries';
import { summarizeToday } from './todaySummary';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { businessName, timezone, currency } = useProfile();
  const now = useNow();
  const query = useHome();
  const { refetch } = query;
  const date = getLocalDate(now, timezone);
  const queryClient = useQueryClient();
  const today = query.data && summarizeToday(query.data, timezone, now, listCachedSessions(queryClient));
  const isOutdated = today?.isOutdated;

  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);

  return (
    <Screen
      isRoot
      title={businessName}
      subtitle={query.data?.hasOfferings === false ? t('home.welcome') : formatLocalDate(date, 'longDay')}
      headerAction={<AccountButton businessName={businessName} />}
      query={query}
    >
      <ScrollContent query={query}>
        <QueryContent query={query} skeleton={<Skeleton shapes={['row', 'row', 'card', 'card']} />}>
          {(home) => (
            <>
              {home.hasOfferings && today ? (
                <>
                  <SummaryTiles today={today} unreadCount={home.unreadMessageCount} currency={currency} />
                  <TodaySection today={today} />
                  <AttendancePrompts sessions={home.uncheckedSessions} />
                  <UnbookableWarnings offerings={home.unbookableOfferings} />
                  <RequestSection bookings={home.pendingBookings} totalCount={home.pendingBookingCount} />
                  <UnreadChatSection threads={home.unreadThreads} />
                </>
              ) : (
                <FirstOfferingCard />
              )}
              <NotificationHint />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
