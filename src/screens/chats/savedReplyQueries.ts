import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { showSnackbar } from '@/stores/snackbarStore';

type SavedReply = Schemas['SavedReply'];

const QUERY_KEY = ['savedReplies'];

export function useSavedReplies(): UseQueryResult<SavedReply[]> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: async () => (await callApi('get', '/saved-replies')).items });
}

export function useSaveReply(replyId: string): ApiMutation<SavedReply, Schemas['SavedReplyInput']> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body: Schemas['SavedReplyInput']) =>
      callApi('put', '/saved-replies/{id}', { path: { id: replyId }, body }),
    invalidates: ['savedReplies'],
    errorDisplay: 'caller',
    onSuccess: (savedReply) => {
      queryClient.setQueryData<SavedReply[]>(QUERY_KEY, (replies = []) =>
        replies.some(({ id }) => id === replyId)
          ? replies.map((reply) => (reply.id === replyId ? savedReply : reply))
          : [...replies, savedReply],
      );
      showSnackbar(t('chats.savedReplies.saved'));
    },
  });
}

export function useDeleteReply(): ApiMutation<void, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (replyId: string) => callApi('delete', '/saved-replies/{id}', { path: { id: replyId } }),
    invalidates: ['savedReplies'],
    onSuccess: (_result, replyId) => {
      queryClient.setQueryData<SavedReply[]>(QUERY_KEY, (replies) => replies?.filter(({ id }) => id !== replyId));
      showSnackbar(t('chats.savedReplies.deleted'));
    },
  });
}
