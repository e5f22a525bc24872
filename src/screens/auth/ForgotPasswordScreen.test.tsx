import { pressButton, renderApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function requestResetLink() {
  await typeText('E-mail', 'kai@example.test');
  await pressButton('Forgot password?');
  await pressButton('Send reset link');
}

test('a reset link is requested for the e-mail typed on Sign in', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await requestResetLink();

  expect(await screen.findByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  expect(server.listRequests('POST /auth/forgot')).toMatchObject([{ body: { email: 'kai@example.test' } }]);
});

test('a failed request shows no confirmation until its retry succeeds', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.failNextRequest('POST /auth/forgot');

  await requestResetLink();
  await screen.findByRole('alert');
  expect(screen.queryByText('Check your inbox')).toBeNull();
  await pressButton('Try again');

  expect(await screen.findByText('Check your inbox')).toBeVisible();
});
