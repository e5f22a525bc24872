import { ProblemError } from '@test/fakeServer/problem';
import { pressButton, renderApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

test('signing in opens the tabs', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await typeText('E-mail', ' Kai@Example.test ');
  await typeText('Password', server.state.password);
  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Bookings' })).toBeVisible();
});

test('a wrong password is reported and the e-mail stays', async () => {
  await renderApp({ isSignedIn: false });

  await typeText('E-mail', 'kai@example.test');
  await typeText('Password', 'wrong password');
  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/don’t match/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('kai@example.test');
});

test('an error on a field that the form lacks is shown for the whole form', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.failNextRequest(
    'POST /auth/login',
    new ProblemError(422, 'validation_failed', [{ field: 'region', code: 'invalid' }]),
  );

  await typeText('E-mail', 'kai@example.test');
  await typeText('Password', server.state.password);
  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent('Some details are missing or not valid.');
});
