import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { useServices } from '@/services/ServicesContext';
import { useUserId } from '@/stores/authStore';
import { showSnackbar } from '@/stores/snackbarStore';

import { updateCachedAccount } from './queries';
import { clearLocalAccount } from './signOut';

export function useDeletionBlockers(): UseQueryResult<Schemas['DeletionBlockers']> {
  return useQuery({
    queryKey: ['bookings', 'deletionBlockers'],
    queryFn: () => callApi('get', '/account/deletion'),
    staleTime: 0,
  });
}

export function useRequestDeletion(signOutReason: 'deletionRequested' | 'accountDeleted'): ApiMutation<void> {
  const { photos } = useServices();
  const userId = useUserId();
  return useApiMutation({
    mutationFn: async () => {
      await callApi('post', '/account/deletion');
      if (userId) await clearLocalAccount(userId, signOutReason, photos);
    },
    invalidates: ['bookings'],
  });
}

export function useCancelDeletion(): ApiMutation<void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => callApi('delete', '/account/deletion'),
    invalidates: ['account'],
    errorDisplay: 'caller',
    onSuccess: () => {
      updateCachedAccount(queryClient, { erasureAt: null });
      showSnackbar(t('account.deletionPending.kept'));
    },
  });
}
