import { setAppState } from '@test/appState';
import { createThreadFixture } from '@test/chatFixtures';
import { getInstantFromNow } from '@test/fixtures';
import { pressButton, pressTab, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const COMPOSER_LABEL = 'Message Hannah';

async function navigateToThread() {
  await pressTab(/^Chats/);
  await pressButton(/^Chat with Hannah/);
  await screen.findByLabelText(/^Hannah: Do we need boots/);
}

async function openThread() {
  const { thread, message } = createThreadFixture();
  const savedReplies = [{ id: 'reply-1', title: 'Meeting point', text: 'We meet at the cable car.' }];
  const context = await renderApp({
    state: { threads: [thread], messages: [message], savedReplies },
    prepare: ({ server }) => void server.getSocketServer(),
  });
  await navigateToThread();
  await waitFor(() => expect(thread.unreadForPartner).toBe(0));
  const listSentTexts = () =>
    context.server.state.messages.filter(({ senderRole }) => senderRole === 'partner').map(({ text }) => text);
  return { ...context, thread, listSentTexts, socketServer: context.server.getSocketServer() };
}

async function sendText(text: string) {
  await typeText(COMPOSER_LABEL, text);
  await pressButton('Send');
}

test('a message shows as sent, then as read', async () => {
  const { thread, socketServer, listSentTexts } = await openThread();

  await sendText('  Boots are best. ');
  await screen.findByText(/· Sent$/);
  socketServer.readAsTraveler(thread.id);

  expect(await screen.findByText(/· Read$/)).toBeVisible();
  expect(listSentTexts()).toEqual(['Boots are best.']);
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('');
});

test('a message that arrives in view is read and not notified', async () => {
  const { thread, socketServer, services } = await openThread();

  socketServer.sendTravelerMessage(thread.id, 'We’re parking now.');

  await screen.findByText('We’re parking now.');
  await waitFor(() => expect(thread.unreadForPartner).toBe(0));
  expect(services.push.showNotification).not.toHaveBeenCalled();
});

test('a message that arrives in the background is notified, and read only on return', async () => {
  const { thread, socketServer, services } = await openThread();
  setAppState('background');

  socketServer.sendTravelerMessage(thread.id, 'We’re parking now.');
  await screen.findByText('We’re parking now.');
  await waitFor(() => expect(services.push.showNotification).toHaveBeenCalled());
  expect(thread.unreadForPartner).toBe(1);

  setAppState('active');
  await waitFor(() => expect(thread.unreadForPartner).toBe(0));
});

test('a failed message survives a restart and is stored once by the retry', async () => {
  const { socketServer, restartApp, listSentTexts } = await openThread();
  socketServer.refuseSends('invalid_payload');
  await sendText('Boots are best.');
  await screen.findByText('Not sent');
  socketServer.refuseSends(null);

  restartApp();
  await navigateToThread();
  await pressButton('Try again');

  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText('Boots are best.')).toHaveLength(1);
  expect(listSentTexts()).toEqual(['Boots are best.']);
});

test('typed text survives a restart', async () => {
  const { restartApp } = await openThread();
  await typeText(COMPOSER_LABEL, 'Half a thought');

  restartApp();
  await navigateToThread();

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Half a thought');
});

test('offline, Send is disabled', async () => {
  const { setOnline } = await openThread();
  await typeText(COMPOSER_LABEL, 'Boots are best.');

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the length limit counts code points', async () => {
  await openThread();

  await typeText(COMPOSER_LABEL, '🥾'.repeat(2001));

  expect(screen.getByText(/^1 character too many/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a thread that closes locks with the reason and keeps the typed text readable', async () => {
  const { thread, socketServer } = await openThread();
  await typeText(COMPOSER_LABEL, 'See you at ten');

  Object.assign(thread, { closedAt: getInstantFromNow(0), closeReason: 'cancelled' });
  socketServer.emit('thread:closed', { threadId: thread.id });

  expect(await screen.findByText('This chat closed when the booking was cancelled.')).toBeVisible();
  expect(screen.getByText('See you at ten')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a send that a closed thread refuses locks the composer and stores nothing', async () => {
  const { thread, listSentTexts } = await openThread();
  await typeText(COMPOSER_LABEL, 'Thanks for coming');
  const sendButton = await screen.findByRole('button', { name: 'Send', disabled: false });

  Object.assign(thread, { closedAt: getInstantFromNow(0), closeReason: 'expired' });
  fireEvent.press(sendButton);

  expect(await screen.findByText('This chat closed 7 days after the session.')).toBeVisible();
  expect(screen.getByText('Thanks for coming')).toBeVisible();
  expect(listSentTexts()).toEqual([]);
});

test('a saved reply is added after the typed text', async () => {
  await openThread();
  await typeText(COMPOSER_LABEL, 'Hi Hannah!');

  await pressButton('Insert saved reply Meeting point');

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Hi Hannah! We meet at the cable car.');
});
