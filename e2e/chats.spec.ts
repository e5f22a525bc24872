import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, type Fixtures, test } from './support/fixtures';

const DELIVERY_TIMEOUT_MS = 3000;
const QUESTION = 'Do we need boots?';

/** Opens the Chats tab with one thread, whose one message is unread. */
async function openChats({ app, backend, data, partner }: Pick<Fixtures, 'app' | 'backend' | 'data' | 'partner'>) {
  const { session } = await data.createPublishedOffering();
  const booking = await data.createConfirmedBooking(session);
  await backend.sendTravelerMessage(booking.threadId, QUESTION);
  await app.open(partner);
  await app.openTab('Chats');
  const listStoredTexts = async (): Promise<string[]> => {
    const { items } = await partner.api.get('/threads/{id}/messages', { path: { id: booking.threadId } });
    return items.map(({ text }) => text).reverse();
  };
  return { booking, listStoredTexts };
}

function getThreadRow(page: Page) {
  return page.getByRole('button', { name: /^Chat with Hannah/ });
}

function getMessage(page: Page, text: string) {
  return page.getByRole('group', { name: text });
}

async function sendText(page: Page, text: string): Promise<void> {
  await page.getByLabel('Message Hannah').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('acceptance check 8: a traveler’s message appears within 3 s and raises the unread badge', async ({
  app,
  backend,
  data,
  page,
  partner,
}) => {
  const { booking } = await openChats({ app, backend, data, partner });
  await expect(page.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();

  await backend.sendTravelerMessage(booking.threadId, 'We’re parking now.');

  await expect(getThreadRow(page)).toContainText('We’re parking now.', { timeout: DELIVERY_TIMEOUT_MS });
  await expect(page.getByRole('tab', { name: 'Chats, 2 new' })).toBeVisible();
});

test('an open thread is live, with read state in both directions', async ({ app, backend, data, page, partner }) => {
  const { booking } = await openChats({ app, backend, data, partner });
  await getThreadRow(page).click();
  await sendText(page, 'Boots are best.');
  await expect(getMessage(page, 'Boots are best.')).toContainText('Sent');

  await backend.consumer.post('/consumer/threads/{id}/read', { path: { id: booking.threadId } });
  await backend.sendTravelerMessage(booking.threadId, 'Thank you!');

  await expect(getMessage(page, 'Thank you!')).toBeVisible();
  await expect(getMessage(page, 'Boots are best.')).toContainText('Read');
  await expect.poll(async () => (await partner.api.get('/home')).unreadMessageCount).toBe(0);
});

test('a tapped notification opens its thread', async ({ app, backend, data, page, partner }) => {
  const { booking } = await openChats({ app, backend, data, partner });
  await page.waitForFunction(() => localStorage.getItem('daymark.preview.permission.notifications') === 'granted');
  // An enabled Send button proves that the socket is connected.
  await getThreadRow(page).click();
  await sendText(page, 'Boots are best.');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getThreadRow(page)).toBeVisible();

  await backend.sendTravelerMessage(booking.threadId, 'And a jacket?');
  await page.getByTestId('preview-notification').click();

  await expect(getMessage(page, 'And a jacket?')).toBeVisible();
});

test('older messages load on scroll', async ({ app, backend, data, page, partner }) => {
  const { booking } = await openChats({ app, backend, data, partner });
  for (let index = 0; index < 35; index += 1) await partner.sendMessage(booking.threadId, `Reply ${index}`);
  await getThreadRow(page).click();
  await getMessage(page, 'Reply 34').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getMessage(page, QUESTION)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a server restart in the middle of a conversation loses and doubles nothing', async ({
  app,
  backend,
  data,
  page,
  partner,
}) => {
  let shouldDropServerFrames = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((frame) => shouldDropServerFrames || socket.send(frame));
  });
  const { booking, listStoredTexts } = await openChats({ app, backend, data, partner });
  await getThreadRow(page).click();
  await sendText(page, 'Acknowledged');
  await expect(getMessage(page, 'Acknowledged')).toContainText('Sent');

  shouldDropServerFrames = true;
  await sendText(page, 'Stored without an acknowledgement');
  await expect.poll(listStoredTexts).toHaveLength(3);
  await backend.sendTravelerMessage(booking.threadId, 'Stored without an event');
  await backend.stopServer();
  await page.getByLabel('Message Hannah').fill('Typed during the outage');
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  shouldDropServerFrames = false;
  await backend.startServer();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  const expectedTexts = [
    QUESTION,
    'Acknowledged',
    'Stored without an acknowledgement',
    'Stored without an event',
    'Typed during the outage',
  ];
  for (const text of expectedTexts) await expect(getMessage(page, `: ${text}`)).toHaveCount(1);
  await expect(page.getByText('Not sent')).toHaveCount(0);
  expect(await listStoredTexts()).toEqual(expectedTexts);
});

test('token expiry on an open socket goes unnoticed', async ({ app, backend, data, page, partner }) => {
  const { booking } = await openChats({ app, backend, data, partner });
  await getThreadRow(page).click();
  await sendText(page, 'Before the expiry');
  await expect(getMessage(page, 'Before the expiry')).toContainText('Sent');
  const refreshResponse = page.waitForResponse('**/auth/refresh');

  await backend.setClock(addMinutes(backend.getTime(), 16));
  await backend.sendTravelerMessage(booking.threadId, 'Are you there?');
  await sendText(page, 'After the expiry');

  expect((await refreshResponse).ok()).toBe(true);
  await expect(getMessage(page, 'Are you there?')).toBeVisible();
  await expect(getMessage(page, 'After the expiry')).toContainText('Sent');
  await expect(page.getByText(/Not sent|offline/)).toHaveCount(0);
});

test('a message to all guests reaches each thread once, even when retried', async ({ app, data, page, partner }) => {
  const { session } = await data.createPublishedOffering();
  const bookings = [await data.createConfirmedBooking(session), await data.createConfirmedBooking(session)];
  await app.open(partner);
  await page.getByRole('button', { name: /High Ridge Guided Hike/ }).click();
  await page.getByRole('button', { name: /^Message/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('We leave at 10:00 sharp.');

  const restoreResponses = await app.dropResponses(/\/messages$/);
  await page.getByRole('button', { name: 'Send to all' }).click();
  await expect(page.getByText(/^No answer from Daymark/)).toBeVisible();
  await restoreResponses();
  await page.getByRole('button', { name: 'Send to all' }).click();

  await expect(page.getByText('Sent to 2 bookings')).toBeVisible();
  for (const { threadId } of bookings) {
    expect((await partner.api.get('/threads/{id}/messages', { path: { id: threadId } })).items).toHaveLength(1);
  }
});
