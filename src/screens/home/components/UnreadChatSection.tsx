import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadRow } from '@/components/records/ThreadRow';
import { RowCard } from '@/components/RowCard';
import { SectionHeader } from '@/components/SectionHeader';
import type { Schemas } from '@/lib/api/types';

export function UnreadChatSection({ threads }: { threads: Schemas['ChatThread'][] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (threads.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('home.chats.title')}
        action={{ label: t('home.chats.all'), onPress: () => navigation.navigate('Tabs', { screen: 'Chats' }) }}
      />
      <RowCard>
        {threads.map((thread) => (
          <ThreadRow key={thread.id} thread={thread} />
        ))}
      </RowCard>
    </>
  );
}
