import { t } from 'i18next';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { createAccountStorage, type AccountStorage } from '@/lib/accountStorage';

import { getSignedInState, useAuthStore } from './authStore';
import { showSnackbar } from './snackbarStore';

function getSignedInStorage(): AccountStorage | null {
  const userId = getSignedInState()?.userId;
  return userId ? createAccountStorage(userId) : null;
}

const signedInStorage: StateStorage = {
  getItem: (name) => getSignedInStorage()?.getItem(name) ?? null,
  setItem: (name, value) =>
    getSignedInStorage()
      ?.setItem(name, value)
      .catch(() => showSnackbar(t('common.storageFailed'))),
  removeItem: (name) => getSignedInStorage()?.removeItem(name),
};

/** A persisted store that holds the signed-in account's state, and initialState while nobody is signed in. */
export function createAccountStore<State extends object>(
  name: string,
  formatVersion: number,
  initialState: State,
  parseStoredState = (storedState: unknown) => storedState as State | undefined,
): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>()(
    persist(() => initialState, {
      name,
      version: formatVersion,
      storage: createJSONStorage(() => signedInStorage),
      // The default merges into the current state, which is the previous account's.
      merge: (storedState) => ({ ...initialState, ...parseStoredState(storedState) }),
    }),
  );
  useAuthStore.subscribe((state, previousState) => {
    if (state.status !== previousState.status) void useStore.persist.rehydrate();
  });
  return useStore;
}
