import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { useAuthStore } from '@/stores/authStore';
import { createAccountStore } from '@/stores/createAccountStore';

import { clearAccountStorage, createAccountStorage } from './accountStorage';

function signIn(userId: string) {
  useAuthStore.setState({ status: 'signedIn', userId, tokens: { accessToken: 'a', refreshToken: 'r' } }, true);
}

function signOut() {
  useAuthStore.setState({ status: 'signedOut' }, true);
}

afterEach(async () => {
  signOut();
  await AsyncStorage.clear();
});

test('a write after the sign-out does not restore cleared data', async () => {
  signIn('first');
  const storage = createAccountStorage('first');
  await storage.setItem('cache', 'early');

  signOut();
  await clearAccountStorage('first');
  await storage.setItem('cache', 'late');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('clearing one account keeps the data of another', async () => {
  signIn('second');
  await createAccountStorage('second').setItem('drafts', 'kept');

  await clearAccountStorage('first');

  expect(await createAccountStorage('second').getItem('drafts')).toBe('kept');
});

test('an account store shows each account only its own state', async () => {
  const useStore = createAccountStore('notes', 1, { note: '' });
  signIn('first');
  useStore.setState({ note: 'private' });

  signOut();
  signIn('second');
  expect(useStore.getState()).toEqual({ note: '' });

  signOut();
  signIn('first');
  await waitFor(() => expect(useStore.getState()).toEqual({ note: 'private' }));
});
