import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { findCachedItem, listPagedItems } from '@/lib/query/cachedItems';
import { usePagedQuery, type PagedQuery } from '@/lib/query/pagination';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { useServices } from '@/services/ServicesContext';

import { deriveFromHistory } from './monthSummaries';

type Settlement = Schemas['Settlement'];

/** Decoding the response as text would drop the byte order mark that Excel needs. */
const RAW_BYTES = { responseType: 'arraybuffer' } as const;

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

function useCsvExport<Variables>(
  download: (variables: Variables) => Promise<unknown>,
  getFileName: (variables: Variables) => string,
): ApiMutation<void, Variables> {
  const { sharing } = useServices();
  return useApiMutation({
    mutationFn: async (variables: Variables) => {
      const content = new Uint8Array((await download(variables)) as ArrayBuffer);
      await sharing.shareFile({ fileName: getFileName(variables), mimeType: 'text/csv', content });
    },
    invalidates: [],
  });
}

export function useMonthExport(): ApiMutation<void, string> {
  return useCsvExport(
    (month: string) => callApi('get', '/earnings/export', { query: { month }, ...RAW_BYTES }),
    (month) => `daymark-earnings-${month}.csv`,
  );
}

export function useSettlementExport(): ApiMutation<void, Settlement> {
  return useCsvExport(
    ({ id }: Settlement) => callApi('get', '/settlements/{id}/export', { path: { id }, ...RAW_BYTES }),
    ({ periodStart, periodEnd, currency }) => `daymark-settlement-${periodStart}-to-${periodEnd}-${currency}.csv`,
  );
}
