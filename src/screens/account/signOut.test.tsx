import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAccountFixture, createOfferingFixture, USER_ID } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDraftFromOffering } from '@/screens/offeringEditor/offeringValues';
import { createLocalPhoto } from '@/screens/offeringEditor/photoList';
import { storeDraft } from '@/stores/draftStore';

async function openSignOutDialog() {
  await pressButton('Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
}

async function confirmSignOut() {
  const dialogButton = screen.getAllByRole('button', { name: 'Sign out' }).at(-1);
  if (dialogButton) fireEvent.press(dialogButton);
  await screen.findByRole('heading', { name: 'Sign in' });
}

async function listAccountKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(USER_ID));
}

test('signing out revokes the refresh token and removes it from the phone', async () => {
  const { server, services } = await renderApp();
  await pressButton('Account');

  await openSignOutDialog();
  await confirmSignOut();

  await waitFor(() => expect(server.refreshTokens.size).toBe(0));
  expect(await services.tokenStorage.load()).toBeNull();
});

test('signing out of profile setup does not wait for the server', async () => {
  const { server, services } = await renderApp({ state: { account: createAccountFixture({ profile: null }) } });
  server.failNextRequest('POST /auth/logout', 'hang');

  await openSignOutDialog();
  await confirmSignOut();

  expect(await services.tokenStorage.load()).toBeNull();
});

test('signing out offline warns about an unsent draft, then deletes it with its photo', async () => {
  const { services, setOnline } = await renderApp();
  await pressButton('Account');
  setOnline(false);
  const draft = createDraftFromOffering(createOfferingFixture({ status: 'draft' }));
  storeDraft({ ...draft, hasUnsentChanges: true, knownPhotos: [createLocalPhoto('ridge.jpg')] });
  await waitFor(async () => expect(await listAccountKeys()).not.toEqual([]));

  await openSignOutDialog();
  expect(screen.getByText(/^1 draft hasn’t been sent yet/)).toBeVisible();
  await confirmSignOut();

  expect(services.photos.deletePhoto).toHaveBeenCalledWith('ridge.jpg');
  await waitFor(async () => expect(await listAccountKeys()).toEqual([]));
});
