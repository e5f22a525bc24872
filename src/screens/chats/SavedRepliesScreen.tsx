import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import type { Schemas } from '@/lib/api/types';
import { createId } from '@/lib/createId';

import { SavedReplyCard } from './components/SavedReplyCard';
import { SavedReplyDialog } from './components/SavedReplyDialog';
import { useDeleteReply, useSavedReplies } from './savedReplyQueries';

export function SavedRepliesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSavedReplies();
  const deleteReply = useDeleteReply();
  const [replyToEdit, setReplyToEdit] = useState<Schemas['SavedReply'] | null>(null);
  const [replyToDelete, setReplyToDelete] = useState<Schemas['SavedReply'] | null>(null);

  return (
    <Screen
      title={t('chats.savedReplies.title')}
      subtitle={t('chats.savedReplies.subtitle')}
      query={query}
      footer={
        <Button
          icon={Plus}
          label={t('chats.savedReplies.add')}
          requiresConnection
          onPress={() => setReplyToEdit({ id: createId(), title: '', text: '' })}
        />
      }
    >
      <FlashList
        {...useScrollProps(query)}
        data={query.data}
        keyExtractor={(reply) => reply.id}
        renderItem={({ item }) => <SavedReplyCard reply={item} onEdit={setReplyToEdit} onDelete={setReplyToDelete} />}
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<Skeleton shapes={['row', 'row', 'row']} />}>
            {() => (
              <EmptyState
                illustration="chat"
                title={t('chats.savedReplies.emptyTitle')}
                message={t('chats.savedReplies.emptyMessage')}
              />
            )}
          </QueryContent>
        }
      />
      {replyToEdit && <SavedReplyDialog reply={replyToEdit} onDismiss={() => setReplyToEdit(null)} />}
      {replyToDelete && (
        <ConfirmDialog
          title={t('chats.savedReplies.deleteTitle', { title: replyToDelete.title })}
          message={t('chats.savedReplies.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={deleteReply.isPending}
          onConfirm={() => deleteReply.mutate(replyToDelete.id, { onSettled: () => setReplyToDelete(null) })}
          onDismiss={() => setReplyToDelete(null)}
        />
      )}
    </Screen>
  );
}
