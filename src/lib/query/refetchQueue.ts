import type { Query, QueryClient } from '@tanstack/react-query';

import type { QueryRoot } from './queryClient';

interface RefetchQueue {
  add(roots: QueryRoot[]): void;
  cancel(): void;
}

/**
 * A request in flight may have been answered before the change, so its query is invalidated when it settles.
 * Restarting it instead would let a stream of events starve it on a slow connection.
 */
function invalidateAfterRequests(queryClient: QueryClient, predicate: (query: Query) => boolean): void {
  const options = { cancelRefetch: false };
  for (const query of queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' })) {
    const invalidateQuery = (): Promise<void> =>
      queryClient.invalidateQueries({ predicate: (candidate) => candidate === query }, options);
    void query.promise?.then(invalidateQuery, invalidateQuery);
  }
  void queryClient.invalidateQueries({ predicate }, options);
}

/** Collects roots for delayMs from the first one, then invalidates them together. */
export function createRefetchQueue(queryClient: QueryClient, delayMs: number): RefetchQueue {
  const queuedRoots = new Set<unknown>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flushRoots = (): void => {
    timer = undefined;
    invalidateAfterRequests(queryClient, (query) => queuedRoots.has(query.queryKey[0]));
    queuedRoots.clear();
  };

  return {
    add: (roots) => {
      roots.forEach((root) => queuedRoots.add(root));
      timer ??= setTimeout(flushRoots, delayMs);
    },
    cancel: () => clearTimeout(timer),
  };
}
