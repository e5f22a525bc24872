import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '@/lib/api/types';

/** An item that another query returned, in the shape of useQuery's options, so that a detail opens without a wait. */
interface CachedItem<Item> {
  initialData: Item;
  initialDataUpdatedAt: number;
  /** `always` if the other query has been invalidated, however recent its data is. */
  refetchOnMount: 'always' | true;
}

/** The newest copy of the item with id among the queries under queryKey. listItems extracts one query's items. */
export function findCachedItem<Data, Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
  listItems: (data: Data) => Item[],
): CachedItem<Item> | undefined {
  const queries = queryClient.getQueryCache().findAll({ queryKey });
  for (const { state } of queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)) {
    const item = state.data ? listItems(state.data as Data).find((candidate) => candidate.id === id) : undefined;
    if (!item) continue;
    const refetchOnMount = state.isInvalidated ? 'always' : true;
    return { initialData: item, initialDataUpdatedAt: state.dataUpdatedAt, refetchOnMount };
  }
  return undefined;
}

export function listPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Replaces item in every paged list under queryKey that contains it. */
export function replacePagedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>({ queryKey }, (data) => {
    if (!data || !listPagedItems(data).some(({ id }) => id === item.id)) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.map((candidate) => (candidate.id === item.id ? item : candidate)),
    }));
    return { ...data, pages };
  });
}
