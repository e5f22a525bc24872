import { createAccountFixture, createBookingFixture } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function openDeletion() {
  await pressButton('Account');
  await pressButton(/^Request data deletion/);
}

test('a confirmed request signs out', async () => {
  const { server, services } = await renderApp();

  await openDeletion();
  await pressButton('Request deletion');
  expect(server.state.account.erasureAt).toBeNull();
  await pressButton('Delete data');

  expect(await screen.findByText(/To keep your account, sign in/)).toBeVisible();
  expect(server.state.account.erasureAt).not.toBeNull();
  expect(await services.tokenStorage.load()).toBeNull();
});

test('a booking confirmed after the screen loaded blocks the request and is listed', async () => {
  const { server } = await renderApp();

  await openDeletion();
  await pressButton('Request deletion');
  server.state.bookings.push(createBookingFixture({ status: 'confirmed' }));
  await pressButton('Delete data');

  expect(await screen.findByText('Hannah · 4 guests')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
  expect(server.state.account.erasureAt).toBeNull();
});

test('a pending deletion shows its date in the profile’s timezone, and no tabs', async () => {
  await renderApp({ state: { account: createAccountFixture({ erasureAt: '2099-06-14T23:00:00Z' }) } });

  expect(await screen.findByRole('heading', { name: 'Your data will be erased on 15 Jun 2099' })).toBeVisible();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('an account past its erasure time cannot be kept', async () => {
  const erasureAt = '2020-06-14T23:00:00Z';
  const { server } = await renderApp({ state: { account: createAccountFixture({ erasureAt }) } });

  await pressButton('Keep my account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can no longer be kept/);
  expect(server.state.account.erasureAt).toBe(erasureAt);
});
