import { createThreadFixture } from '@test/chatFixtures';
import { createBookingFixture } from '@test/fixtures';
import { pressButton, pressTab, renderApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const SAVED_REPLY = { id: 'reply-1', title: 'Meeting point', text: 'We meet at the cable car.' };

async function openSavedReplies(savedReplies = [{ ...SAVED_REPLY }]) {
  const context = await renderApp({ state: { savedReplies } });
  await pressTab(/^Chats/);
  await pressButton('Saved replies');
  return context;
}

test('the Unread filter hides the threads that were read', async () => {
  const { thread: readThread } = createThreadFixture(createBookingFixture({ travelerFirstName: 'Kenji' }));
  await renderApp({ state: { threads: [createThreadFixture().thread, { ...readThread, unreadForPartner: 0 }] } });
  await pressTab(/^Chats/);
  await screen.findByRole('button', { name: /^Chat with Kenji/ });

  await pressTab('Unread');

  expect(await screen.findByRole('button', { name: /^Chat with Hannah, 1 unread message/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Chat with Kenji/ })).toBeNull();
});

test('a new saved reply is listed', async () => {
  const { server } = await openSavedReplies([]);

  await pressButton('New saved reply');
  await typeText('Name', 'Parking');
  await typeText('Message', 'Park by the river.');
  await pressButton('Save');

  expect(await screen.findByText('Park by the river.')).toBeVisible();
  expect(server.state.savedReplies).toMatchObject([{ title: 'Parking', text: 'Park by the river.' }]);
});

test('a saved reply without text is refused', async () => {
  const { server } = await openSavedReplies();

  await pressButton(/^Meeting point/);
  await typeText('Message', ' ');
  await pressButton('Save');

  expect(await screen.findByText('Fill this in to continue.')).toBeVisible();
  expect(server.state.savedReplies).toEqual([SAVED_REPLY]);
});

test('a saved reply is deleted after a confirmation', async () => {
  const { server } = await openSavedReplies();

  await pressButton('Delete Meeting point');
  await pressButton('Delete');

  expect(await screen.findByText('Write it once')).toBeVisible();
  expect(server.state.savedReplies).toEqual([]);
});
