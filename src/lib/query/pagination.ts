import { useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Page } from '@/lib/api/types';

export type PagedQuery<P extends Page<unknown>> = UseInfiniteQueryResult<InfiniteData<P>>;

const MAX_PAGE_SIZE = 200;
const TRANSIENT_GC_TIME_MS = 60_000;

interface PagedQueryOptions<P> {
  /** For a key that holds search text: the result is neither persisted nor kept for long. */
  isTransient?: boolean;
  /** Shown until the first response, and while offline. */
  placeholderPage?: P;
}

export function usePagedQuery<P extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<P>,
  { isTransient, placeholderPage }: PagedQueryOptions<P> = {},
): PagedQuery<P> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
    placeholderData: placeholderPage && { pages: [placeholderPage], pageParams: [undefined] },
    ...(isTransient && { meta: { isTransient }, gcTime: TRANSIENT_GC_TIME_MS }),
  });
}

/** Reads a whole list, for the few screens that need all of it offline. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
