import { ProblemError } from '@test/fakeServer/problem';
import { createAccountFixture } from '@test/fixtures';
import { pressButton, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

function renderProfileSetup() {
  return renderApp({ state: { account: createAccountFixture({ profile: null }) } });
}

async function editBusinessName(businessName: string) {
  await pressButton('Account');
  await pressButton('Edit profile');
  await typeText('Business name', businessName);
}

test('profile setup sends the phone’s currency, timezone and region, and opens Home', async () => {
  const { server } = await renderProfileSetup();

  await typeText('Business name', 'Ana’s Kitchen');
  fireEvent.press(screen.getByRole('radio', { name: 'Event organizer' }));
  await typeText('Phone', '612 34 56 78');
  await pressButton('Save and continue');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect(server.listRequests('PUT /profile')[0]?.body).toEqual({
    businessName: 'Ana’s Kitchen',
    partnerType: 'event_organizer',
    phone: '612 34 56 78',
    phoneRegion: 'ES',
    currency: 'EUR',
    timezone: 'Europe/Madrid',
  });
});

test('a rejected phone number is explained and the typed text stays', async () => {
  const { server } = await renderProfileSetup();
  const problem = new ProblemError(422, 'validation_failed', [{ field: 'phone', code: 'invalid' }]);
  server.failNextRequest('PUT /profile', problem);

  await typeText('Business name', 'Ana’s Kitchen');
  await typeText('Phone', '12');
  await pressButton('Save and continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/full number with its country code/);
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Ana’s Kitchen');
  expect(server.state.account.profile).toBeNull();
});

test('Account shows the saved business name', async () => {
  await renderApp();

  await editBusinessName('Picos Peaks');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Account' });
  expect(screen.getByText('Picos Peaks')).toBeVisible();
});

test('leaving an edited profile asks for confirmation', async () => {
  await renderApp();

  await editBusinessName('Picos Peaks');
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
});

test('an account can be deleted before its profile is set up', async () => {
  const { server } = await renderProfileSetup();

  await pressButton('Delete this account');
  await pressButton('Delete');

  expect(await screen.findByText('Your account was deleted.')).toBeVisible();
  expect(server.listRequests('POST /account/deletion')).toHaveLength(1);
});
