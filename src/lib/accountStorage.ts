import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSignedInState } from '@/stores/authStore';

export interface AccountStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

function getKeyPrefix(userId: string): string {
  return `daymark.account.${userId}.`;
}

/** The AsyncStorage keys of one account. A write is dropped unless that account is signed in. */
export function createAccountStorage(userId: string): AccountStorage {
  const prefix = getKeyPrefix(userId);
  return {
    getItem: (name) => AsyncStorage.getItem(prefix + name),
    setItem: async (name, value) => {
      if (getSignedInState()?.userId === userId) await AsyncStorage.setItem(prefix + name, value);
    },
    removeItem: (name) => AsyncStorage.removeItem(prefix + name),
  };
}

/** Removes all that is stored for the account. Call it after clearTokens, from when no write can follow. */
export async function clearAccountStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const accountKeys = keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
  if (accountKeys.length > 0) await AsyncStorage.multiRemove(accountKeys);
}
