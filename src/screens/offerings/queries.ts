import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { findCachedItem, listPagedItems, replacePagedItem } from '@/lib/query/cachedItems';
import { fetchAllPages, usePagedQuery, type PagedQuery } from '@/lib/query/pagination';
import { OFFERING_ROOTS } from '@/lib/query/queryClient';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { useServices } from '@/services/ServicesContext';
import { deleteDraft } from '@/stores/draftStore';
import { showSnackbar } from '@/stores/snackbarStore';

type Offering = Schemas['Offering'];

/** The actions that need no form. */
export type OfferingCommand = Exclude<Schemas['OfferingAction'], 'edit' | 'add_sessions'>;

export function useOfferings(status: Schemas['OfferingStatus']): PagedQuery<Schemas['OfferingPage']> {
  return usePagedQuery(['offerings', 'list', status], (cursor) =>
    callApi('get', '/offerings', { query: { status, cursor } }),
  );
}

/** Every offering in every status, for pickers. */
export function useAllOfferings(): UseQueryResult<Offering[]> {
  return useQuery({
    queryKey: ['offerings', 'all'],
    queryFn: () => fetchAllPages((query) => callApi('get', '/offerings', { query })),
  });
}

export function useOffering(offeringId: string, { enabled = true } = {}): UseQueryResult<Offering> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['offerings', 'detail', offeringId],
    queryFn: () => callApi('get', '/offerings/{id}', { path: { id: offeringId } }),
    enabled,
    ...findCachedItem(queryClient, ['offerings', 'list'], offeringId, listPagedItems<Offering>),
  });
}

/** Writes a response's offering into the cache, so that the change shows before any refetch returns. */
export function storeOffering(queryClient: QueryClient, offering: Offering): void {
  queryClient.setQueryData(['offerings', 'detail', offering.id], offering);
  replacePagedItem(queryClient, ['offerings', 'list'], offering);
}

/** Resolves to the changed offering, to the copy after `duplicate`, and to nothing after `delete`. */
export function useOfferingCommand(offeringId: string, command: OfferingCommand): ApiMutation<Offering | void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { photos } = useServices();
  const options = { path: { id: offeringId } };
  return useApiMutation<Offering | void>({
    mutationFn: () =>
      command === 'delete'
        ? callApi('delete', '/offerings/{id}', options)
        : callApi('post', `/offerings/{id}/${command}`, options),
    invalidates: OFFERING_ROOTS,
    errorDisplay: 'caller',
    onSuccess: (offering) => {
      if (offering) storeOffering(queryClient, offering);
      if (command === 'delete' || command === 'archive') void deleteDraft(offeringId, photos);
      showSnackbar(t(`offerings.commands.${command}.done`));
    },
  });
}
