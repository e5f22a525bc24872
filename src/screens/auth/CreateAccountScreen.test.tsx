import { ProblemError } from '@test/fakeServer/problem';
import { pressButton, renderApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function submitSignUp(email: string, password: string) {
  await pressButton('Create account');
  await screen.findByRole('heading', { name: 'Create your account' });
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Create account');
}

test('a new account opens profile setup', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignUp('ana@example.test', 'a long password');

  expect(await screen.findByRole('heading', { name: 'Your profile' })).toBeVisible();
});

test('a short password is rejected without a request', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await submitSignUp('ana@example.test', 'short');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  expect(server.listRequests('POST /auth/signup')).toEqual([]);
});

test('the byte limit of a password is not reported as a character count', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  const problem = new ProblemError(422, 'validation_failed', [{ field: 'password', code: 'too_long', limit: 72 }]);
  server.failNextRequest('POST /auth/signup', problem);

  await submitSignUp('ana@example.test', '민'.repeat(25));

  expect(await screen.findByRole('alert')).toHaveTextContent('That password is too long. Use a shorter one.');
});

test('a registered e-mail is reported and carried back to Sign in', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignUp('kai@example.test', 'a long password');
  expect(await screen.findByRole('alert')).toHaveTextContent(/already an account/);
  await pressButton(/Sign in$/);

  await screen.findByRole('heading', { name: 'Sign in' });
  expect(await screen.findByDisplayValue('kai@example.test')).toBeVisible();
});
