import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';

import { FeedCommandRow } from './components/FeedCommandRow';
import { FeedLink } from './components/FeedLink';
import { useCalendarFeed, useFeedCommand } from './queries';

export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCalendarFeed();
  const createFeed = useFeedCommand('create');

  return (
    <Screen title={t('calendar.feed.title')} query={query}>
      <ScrollContent query={query}>
        <QueryContent query={query} skeleton={<Skeleton shapes={['card', 'row']} />}>
          {({ url }) =>
            url ? (
              <>
                <FeedLink url={url} />
                <Card isFlush>
                  <FeedCommandRow command="replace" />
                  <Divider />
                  <FeedCommandRow command="revoke" />
                </Card>
              </>
            ) : (
              <EmptyState
                illustration="calendar"
                title={t('calendar.feed.introTitle')}
                message={t('calendar.feed.introMessage')}
              >
                <Button
                  icon={Link}
                  label={t('calendar.feed.create.action')}
                  isBusy={createFeed.isPending}
                  requiresConnection
                  onPress={createFeed.mutate}
                />
              </EmptyState>
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
