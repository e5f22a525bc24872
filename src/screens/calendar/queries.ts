import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { usePagedQuery, type PagedQuery } from '@/lib/query/pagination';
import { SESSION_CANCELLATION_ROOTS } from '@/lib/query/queryClient';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { PREVIEW_QUERY_OPTIONS } from '@/screens/sessions/queries';
import { showSnackbar } from '@/stores/snackbarStore';

type ChangeInput = Schemas['SessionChangeInput'];
type ChangeSummary = Schemas['SessionChangeSummary'];

const FEED_KEY = ['account', 'calendarFeed'];

export function useCalendar(month: string): UseQueryResult<Schemas['Calendar']> {
  return useQuery({
    queryKey: ['sessions', 'calendar', month],
    queryFn: () => callApi('get', '/calendar', { query: { month } }),
  });
}

export function useDaySessions(date: string): PagedQuery<Schemas['SessionPage']> {
  return usePagedQuery(['sessions', 'list', { date }], (cursor) =>
    callApi('get', '/sessions', { query: { from: date, to: date, cursor } }),
  );
}

export function useChangePreview(body: ChangeInput, enabled: boolean): UseQueryResult<ChangeSummary> {
  return useQuery({
    ...PREVIEW_QUERY_OPTIONS,
    queryKey: ['sessions', 'changePreview', body],
    queryFn: () => callApi('post', '/session-changes/preview', { body }),
    enabled,
  });
}

export function useApplyChange(): ApiMutation<ChangeSummary, ChangeInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (body: ChangeInput) => callApi('post', '/session-changes', { body }),
    invalidates: SESSION_CANCELLATION_ROOTS,
    errorDisplay: 'caller',
    onSuccess: ({ sessionCount }, { action }) =>
      showSnackbar(t(`calendar.change.actions.${action}.done`, { count: sessionCount })),
  });
}

export function useCalendarFeed(): UseQueryResult<Schemas['CalendarFeed']> {
  return useQuery({ queryKey: FEED_KEY, queryFn: () => callApi('get', '/calendar-feed') });
}

type FeedCommand = 'create' | 'replace' | 'revoke';

export function useFeedCommand(command: FeedCommand): ApiMutation<Schemas['CalendarFeed']> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async (): Promise<Schemas['CalendarFeed']> => {
      if (command !== 'revoke') return callApi('post', '/calendar-feed');
      await callApi('delete', '/calendar-feed');
      return { url: null };
    },
    invalidates: ['account'],
    errorDisplay: command === 'create' ? 'snackbar' : 'caller',
    onSuccess: (feed) => {
      queryClient.setQueryData(FEED_KEY, feed);
      showSnackbar(t(`calendar.feed.${command}.done`));
    },
  });
}
