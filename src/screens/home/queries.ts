import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function useHome(): UseQueryResult<Schemas['Home']> {
  return useQuery({ queryKey: ['home'], queryFn: () => callApi('get', '/home') });
}

/** The sessions that were opened or prefetched. */
export function listCachedSessions(queryClient: QueryClient): Schemas['Session'][] {
  const entries = queryClient.getQueriesData<Schemas['Session']>({ queryKey: ['sessions', 'detail'] });
  return entries.flatMap(([, session]) => session ?? []);
}
