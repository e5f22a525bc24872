import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { findCachedItem, listPagedItems } from '@/lib/query/cachedItems';
import { usePagedQuery, type PagedQuery } from '@/lib/query/pagination';
import type { ApiMutation } from '@/lib/query/useApiMutation';
import { useFileExport } from '@/lib/query/useFileExport';

import { deriveFromHistory } from './monthSummaries';

type Settlement = Schemas['Settlement'];

/** While a month loads, the previous month's chart supplies its totals as placeholder data. */
export function useEarnings(month: string): UseQueryResult<Schemas['Earnings']> {
  return useQuery({
    queryKey: ['earnings', 'month', month],
    queryFn: () => callApi('get', '/earnings', { query: { month } }),
    placeholderData: (previous) => previous && deriveFromHistory(previous, month),
  });
}

export function useSettlements(): PagedQuery<Schemas['SettlementPage']> {
  return usePagedQuery(['earnings', 'settlements'], (cursor) =>
    callApi('get', '/settlements', { query: { includeBookingIds: false, cursor } }),
  );
}

export function useSettlement(id: string): UseQueryResult<Settlement> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['earnings', 'settlement', id],
    queryFn: () => callApi('get', '/settlements/{id}', { path: { id }, query: { includeBookingIds: false } }),
    ...findCachedItem(queryClient, ['earnings', 'settlements'], id, listPagedItems<Settlement>),
  });
}

export function useMonthExport(): ApiMutation<void, string> {
  return useFileExport<string>({
    mimeType: 'text/csv',
    downloadFile: (options, month) => callApi('get', '/earnings/export', { query: { month }, ...options }),
    getFileName: (month) => `daymark-earnings-${month}.csv`,
  });
}

export function useSettlementExport(): ApiMutation<void, Settlement> {
  return useFileExport<Settlement>({
    mimeType: 'text/csv',
    downloadFile: (options, { id }) => callApi('get', '/settlements/{id}/export', { path: { id }, ...options }),
    getFileName: ({ periodStart, periodEnd, currency }) =>
      `daymark-settlement-${periodStart}-to-${periodEnd}-${currency}.csv`,
  });
}
