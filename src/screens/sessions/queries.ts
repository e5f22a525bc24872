import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { QueryParameters, Schemas } from '@/lib/api/types';
import { findCachedItem, listPagedItems, replacePagedItem } from '@/lib/query/cachedItems';
import { usePagedQuery, type PagedQuery } from '@/lib/query/pagination';

type Session = Schemas['Session'];
type SessionFilter = Omit<NonNullable<QueryParameters<'get', '/offerings/{id}/sessions'>>, 'cursor'>;

function listHomeSessions(home: Schemas['Home']): Session[] {
  return [...home.todaySessions, ...home.uncheckedSessions, ...(home.nextSession ? [home.nextSession] : [])];
}

export function useSession(sessionId: string): UseQueryResult<Session> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['sessions', 'detail', sessionId],
    queryFn: () => callApi('get', '/sessions/{id}', { path: { id: sessionId } }),
    ...(findCachedItem(queryClient, ['home'], sessionId, listHomeSessions) ??
      findCachedItem(queryClient, ['sessions', 'list'], sessionId, listPagedItems<Session>)),
  });
}

export function useOfferingSessions(
  offeringId: string,
  filter: SessionFilter = {},
): PagedQuery<Schemas['SessionPage']> {
  return usePagedQuery(['sessions', 'list', { offeringId, ...filter }], (cursor) =>
    callApi('get', '/offerings/{id}/sessions', { path: { id: offeringId }, query: { ...filter, cursor } }),
  );
}

/** Writes a response's session into the cache, so that the change shows before any refetch returns. */
export function storeSession(queryClient: QueryClient, session: Session): void {
  queryClient.setQueryData(['sessions', 'detail', session.id], session);
  replacePagedItem(queryClient, ['sessions', 'list'], session);
}
