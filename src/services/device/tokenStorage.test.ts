import { setItemAsync } from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

test('loads the saved value until it is cleared', async () => {
  await tokenStorage.save('tokens');
  expect(await tokenStorage.load()).toBe('tokens');
  await tokenStorage.clear();
  expect(await tokenStorage.load()).toBeNull();
});

test('saves under a valid key, for this device only', async () => {
  await tokenStorage.save('tokens');
  expect(setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), 'tokens', { keychainAccessible: 1 });
});
