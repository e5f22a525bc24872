import { pressButton, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function pressAccountRow(name: RegExp) {
  await pressButton('Account');
  await screen.findByRole('heading', { name: 'Account' });
  await pressButton(name);
}

function findMessagesSwitch() {
  return screen.findByRole('switch', { name: 'Messages' });
}

test('an incorrect current password is reported and changes nothing', async () => {
  const { server } = await renderApp({ state: { password: 'the old password' } });

  await pressAccountRow(/^Change password/);
  await typeText('Current password', 'another password');
  await typeText('New password', 'the new password');
  await pressButton('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your current password.');
  expect(server.state.password).toBe('the old password');
});

test('a switch sends only its own setting', async () => {
  const { server } = await renderApp();

  await pressAccountRow(/^Notifications/);
  fireEvent(await findMessagesSwitch(), 'valueChange', false);

  await waitFor(() => expect(server.state.notificationSettings.messages).toBe(false));
  expect(server.listRequests('PATCH /notification-settings')[0]?.body).toEqual({ messages: false });
  expect(screen.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
});

test('a switch returns to the stored value when its request fails', async () => {
  const { server } = await renderApp();
  server.failNextRequest('PATCH /notification-settings');

  await pressAccountRow(/^Notifications/);
  fireEvent(await findMessagesSwitch(), 'valueChange', false);

  await screen.findByRole('button', { name: 'Try again' });
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked());
});

test('a denied notification permission links to the phone’s settings', async () => {
  const { services } = await renderApp({
    prepare: (context) => context.services.push.getPermission.mockResolvedValue('denied'),
  });

  await pressAccountRow(/^Notifications/);
  await pressButton(/e-mails still arrive/);

  expect(services.openSettings).toHaveBeenCalled();
});

test('the export shares the response body as a JSON file', async () => {
  const { server, services } = await renderApp();

  await pressAccountRow(/^Export your data/);

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [{ fileName, mimeType, content }] = services.sharing.shareFile.mock.calls[0];
  expect(fileName).toMatch(/^daymark-data-\d{4}-\d\d-\d\d\.json$/);
  expect(mimeType).toBe('application/json');
  expect(JSON.parse(Buffer.from(content).toString())).toEqual({ account: server.state.account });
});
