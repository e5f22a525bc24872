import { keepPreviousData, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { Draft } from '@/lib/drafts/draft';
import { invalidateRoots, OFFERING_ROOTS } from '@/lib/query/queryClient';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { storeOffering } from '@/screens/offerings/queries';
import { useServices } from '@/services/ServicesContext';
import type { Coordinates } from '@/services/types';

import { copyDraft } from './upload/copyDraft';

export async function publishOffering(queryClient: QueryClient, id: string): Promise<void> {
  try {
    storeOffering(queryClient, await callApi('post', '/offerings/{id}/publish', { path: { id } }));
  } finally {
    void invalidateRoots(queryClient, OFFERING_ROOTS);
  }
}

export function useCopyDraft(onSuccess: (copy: Draft) => void): ApiMutation<Draft, Draft> {
  return useApiMutation({ mutationFn: copyDraft, invalidates: ['offerings'], onSuccess });
}

/** The phone's position if the partner has already allowed it. Never asks. */
export function useKnownPosition(): Coordinates | undefined {
  const { location } = useServices();
  const query = useQuery({
    queryKey: ['geo', 'position'],
    queryFn: async () => ((await location.getPermission()) === 'granted' ? location.getCurrentPosition() : null),
    meta: { isTransient: true },
    gcTime: 0,
  });
  return query.data ?? undefined;
}

/** Results close to origin rank higher. */
export function useGeoSearch(searchText: string, origin?: Coordinates): UseQueryResult<Schemas['GeoSearchResultList']> {
  return useQuery({
    queryKey: ['geo', 'search', searchText, origin],
    queryFn: () => callApi('get', '/geo/search', { query: { q: searchText, ...origin } }),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
    gcTime: 0,
  });
}
