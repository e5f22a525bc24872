import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { OFFERING_ROOTS, SESSION_CANCELLATION_ROOTS } from '@/lib/query/queryClient';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { storeSession } from '@/screens/sessions/queries';
import { showSnackbar } from '@/stores/snackbarStore';

type Session = Schemas['Session'];

export function useUpdateCapacity(id: string): ApiMutation<Session, number> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (capacity: number) => callApi('patch', '/sessions/{id}', { path: { id }, body: { capacity } }),
    invalidates: OFFERING_ROOTS,
    errorDisplay: 'caller',
    onSuccess: (session) => {
      storeSession(queryClient, session);
      showSnackbar(t('guests.capacity.done', { capacity: session.capacity }));
    },
  });
}

export function useSetSalesStopped(id: string): ApiMutation<Session, boolean> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (salesStopped: boolean) => callApi('patch', '/sessions/{id}', { path: { id }, body: { salesStopped } }),
    invalidates: OFFERING_ROOTS,
    onSuccess: (session) => {
      storeSession(queryClient, session);
      showSnackbar(t(session.salesStopped ? 'guests.menu.salesStopped' : 'guests.menu.salesResumed'));
    },
  });
}

export function useCancelSession(id: string): ApiMutation<Session, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (message: string) => callApi('post', '/sessions/{id}/cancel', { path: { id }, body: { message } }),
    invalidates: SESSION_CANCELLATION_ROOTS,
    errorDisplay: 'caller',
    onSuccess: (session) => {
      storeSession(queryClient, session);
      showSnackbar(t('guests.cancel.done'));
    },
  });
}

export function useDeleteSession(id: string): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => callApi('delete', '/sessions/{id}', { path: { id } }),
    invalidates: OFFERING_ROOTS,
    errorDisplay: 'caller',
    onSuccess: () => showSnackbar(t('guests.delete.done')),
  });
}
