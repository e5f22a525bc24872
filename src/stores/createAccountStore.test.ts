import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { useAuthStore } from './authStore';
import { createAccountStore } from './createAccountStore';
import { useSnackbarStore } from './snackbarStore';

async function signIn(userId: string) {
  useAuthStore.setState({ status: 'signedOut' }, true);
  useAuthStore.setState(
    { status: 'signedIn', userId, tokens: { accessToken: 'access', refreshToken: 'refresh' } },
    true,
  );
  await new Promise((resolve) => setImmediate(resolve));
}

test('the next account sees none of the stored state', async () => {
  const useStore = createAccountStore('isolation', 1, { text: '' });
  await signIn('first');
  useStore.setState({ text: 'Private' });

  await signIn('second');

  expect(useStore.getState()).toEqual({ text: '' });
});

test('an account finds its state again after a forced sign-out', async () => {
  const useStore = createAccountStore('restoration', 1, { text: '' });
  await signIn('first');
  useStore.setState({ text: 'Private' });
  await signIn('second');

  await signIn('first');

  expect(useStore.getState()).toEqual({ text: 'Private' });
});

test('a failed write is reported', async () => {
  const useStore = createAccountStore('failure', 1, { text: '' });
  await signIn('first');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  useStore.setState({ text: 'Unsaved' });

  await waitFor(() => expect(useSnackbarStore.getState().message).toMatch(/couldn’t be saved on your phone/));
});
