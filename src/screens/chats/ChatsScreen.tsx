import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ThreadRow } from '@/components/records/ThreadRow';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/theme';

import { useThreads, type ThreadFilter } from './queries';

const FILTERS: ThreadFilter[] = ['all', 'unread'];

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<ThreadFilter>('all');
  const query = useThreads(filter);

  const leaveEmptyState = (): void =>
    filter === 'unread' ? setFilter('all') : navigation.navigate('Tabs', { screen: 'Bookings' });

  return (
    <Screen
      isRoot
      title={t('common.tabs.Chats')}
      query={query}
      headerAction={
        <IconButton
          icon={Zap}
          label={t('chats.savedReplies.title')}
          onPress={() => navigation.navigate('SavedReplies')}
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedTabs
          options={FILTERS.map((value) => ({ value, label: t(`chats.filters.${value}`) }))}
          value={filter}
          onChange={(value) => setFilter(value)}
        />
      </View>
      <PagedList
        key={filter}
        query={query}
        renderItem={(thread) => (
          <Card isFlush>
            <ThreadRow thread={thread} />
          </Card>
        )}
        skeleton={<Skeleton shapes={['row', 'row', 'row', 'row', 'row']} />}
        emptyState={
          <EmptyState
            illustration="chat"
            title={t(`chats.empty.${filter}.title`)}
            message={t(`chats.empty.${filter}.message`)}
          >
            <Button variant="secondary" label={t(`chats.empty.${filter}.action`)} onPress={leaveEmptyState} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
