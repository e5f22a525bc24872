import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.gen';
import type { QueryParameters, Schemas } from '@/lib/api/types';
import { findCachedItem, listPagedItems, replacePagedItem } from '@/lib/query/cachedItems';
import { usePagedQuery, type PagedQuery } from '@/lib/query/pagination';
import { OFFERING_ROOTS } from '@/lib/query/queryClient';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { showSnackbar } from '@/stores/snackbarStore';

import { areDatesComplete, type ScheduleDates } from './schedule';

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

/** A preview is always read afresh and never persisted. The previous one stays until the next has loaded. */
export const PREVIEW_QUERY_OPTIONS = {
  staleTime: 0,
  gcTime: 0,
  placeholderData: keepPreviousData,
  meta: { isTransient: true },
};

export function useSchedulePreview(
  offeringId: string,
  dates: ScheduleDates,
): UseQueryResult<Schemas['SchedulePreview']> {
  // The capacity has no effect on a preview, so changing it sends no request.
  const body = { ...dates, capacity: limits.ScheduleInput.capacity.minimum };
  return useQuery({
    ...PREVIEW_QUERY_OPTIONS,
    queryKey: ['sessions', 'schedulePreview', offeringId, dates],
    queryFn: () => callApi('post', '/offerings/{id}/sessions/preview', { path: { id: offeringId }, body }),
    enabled: areDatesComplete(dates),
  });
}

export function useCreateSessions(offeringId: string): ApiMutation<Schemas['SessionList'], Schemas['ScheduleInput']> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (body: Schemas['ScheduleInput']) =>
      callApi('post', '/offerings/{id}/sessions', { path: { id: offeringId }, body }),
    invalidates: OFFERING_ROOTS,
    errorDisplay: 'caller',
    onSuccess: ({ items }) =>
      showSnackbar(
        items.length > 0 ? t('sessions.editor.added', { count: items.length }) : t('sessions.editor.noneAdded'),
      ),
  });
}
