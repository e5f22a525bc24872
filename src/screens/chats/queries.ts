import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { findCachedItem, listPagedItems } from '@/lib/query/cachedItems';
import { usePagedQuery, type PagedQuery } from '@/lib/query/pagination';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { showSnackbar } from '@/stores/snackbarStore';

type ChatThread = Schemas['ChatThread'];

export type ThreadFilter = 'all' | 'unread';

/** Every booking has a thread; the list leaves out those in which nobody has written. */
export function useThreads(filter: ThreadFilter): PagedQuery<Schemas['ChatThreadPage']> {
  return usePagedQuery(['threads', 'list', filter], (cursor) =>
    callApi('get', '/threads', { query: { hasMessages: true, unread: filter === 'unread', cursor } }),
  );
}

function findListedThread(queryClient: QueryClient, threadId: string): ChatThread | undefined {
  const cachedItem =
    findCachedItem(queryClient, ['threads', 'list'], threadId, listPagedItems<ChatThread>) ??
    findCachedItem(queryClient, ['home'], threadId, (home: Schemas['Home']) => home.unreadThreads);
  return cachedItem?.initialData;
}

export function useThread(threadId: string): UseQueryResult<ChatThread> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['threads', 'detail', threadId],
    queryFn: () => callApi('get', '/threads/{id}', { path: { id: threadId } }),
    initialData: () => findListedThread(queryClient, threadId),
    initialDataUpdatedAt: 0,
  });
}

/** Pages and their items run from the newest message to the oldest. */
export function useMessages(threadId: string): PagedQuery<Schemas['MessagePage']> {
  return usePagedQuery(['messages', threadId], (cursor) =>
    callApi('get', '/threads/{id}/messages', { path: { id: threadId }, query: { cursor } }),
  );
}

/** Shows message before the refetch that the caller starts. A request in flight may lack it, so it is cancelled. */
export function storeMessage(queryClient: QueryClient, message: Schemas['Message']): void {
  const queryKey = ['messages', message.threadId];
  const data = queryClient.getQueryData<InfiniteData<Schemas['MessagePage']>>(queryKey);
  if (!data || listPagedItems(data).some(({ id }) => id === message.id)) return;
  const pages = data.pages.map((page, index) => (index === 0 ? { ...page, items: [message, ...page.items] } : page));
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, { ...data, pages });
}

export function useMessageSessionGuests(
  sessionId: string,
): ApiMutation<Schemas['BroadcastResult'], Schemas['MessageInput']> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (body: Schemas['MessageInput']) =>
      callApi('post', '/sessions/{id}/messages', { path: { id: sessionId }, body }),
    invalidates: ['threads', 'messages'],
    errorDisplay: 'caller',
    onSuccess: ({ recipientCount }) => showSnackbar(t('chats.messageAll.sent', { count: recipientCount })),
  });
}
