import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStorage } from '@/services/types';

const STORAGE_KEY = 'daymark.tokens';

// A rotated refresh token must be writable just after the screen locks, and must not reach another phone in a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  load: () => getItemAsync(STORAGE_KEY, OPTIONS),
  save: (value) => setItemAsync(STORAGE_KEY, value, OPTIONS),
  clear: () => deleteItemAsync(STORAGE_KEY, OPTIONS),
};
