import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import { createAccountStorage } from '@/lib/accountStorage';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getSignedInState } from '@/stores/authStore';
import { useConnectivityStore } from '@/stores/connectivityStore';

import { serializeCache } from './serializeCache';

/** Change it with the shape of any query's data; a cache of another version is discarded. */
const FORMAT_VERSION = '1';
const STORAGE_NAME = 'query-cache';
const SAVE_DELAY_MS = 1000;
/** The query actions that can change what is stored; a `not_found` error removes an entry. */
const DATA_ACTIONS = ['success', 'setState', 'error'];

interface CachePersistence {
  /** Resolves once the stored cache is in queryClient, or has been discarded as unreadable. */
  restored: Promise<void>;
  /** Also removes the stored cache if the account has been signed out. */
  stop(): void;
}

function shouldDehydrateQuery({ state, meta }: Query): boolean {
  return state.data !== undefined && !meta?.isTransient && !hasErrorCode(state.error, 'not_found');
}

/** Stored data that breaks a screen would break it at every start. Offline it stays, since nothing could replace it. */
export function discardCacheAfterCrash(): void {
  const userId = getSignedInState()?.userId;
  if (userId && useConnectivityStore.getState().isOnline) void createAccountStorage(userId).removeItem(STORAGE_NAME);
}

export function startCachePersistence(queryClient: QueryClient, userId: string): CachePersistence {
  const persister = createAsyncStoragePersister({
    storage: createAccountStorage(userId),
    key: STORAGE_NAME,
    serialize: serializeCache,
    throttleTime: 0,
  });
  const options = { queryClient, persister, buster: FORMAT_VERSION };
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  const savePendingChanges = (): void => {
    if (saveTimer === undefined) return;
    clearTimeout(saveTimer);
    saveTimer = undefined;
    void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
  };

  // The library's own subscription dehydrates the whole cache at each event, and one invalidation emits hundreds.
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    const hasDataChanged =
      event.type === 'removed' || (event.type === 'updated' && DATA_ACTIONS.includes(event.action.type));
    if (hasDataChanged && !event.query.meta?.isTransient) saveTimer ??= setTimeout(savePendingChanges, SAVE_DELAY_MS);
  });
  // A phone may end the app at any time once it has left the foreground.
  const appStateSubscription = AppState.addEventListener('change', savePendingChanges);

  return {
    restored: persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined),
    stop: () => {
      unsubscribeFromCache();
      appStateSubscription.remove();
      clearTimeout(saveTimer);
      if (getSignedInState()?.userId !== userId) void persister.removeClient();
    },
  };
}
