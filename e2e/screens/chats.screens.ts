import { expect } from '../support/fixtures';
import { createUncachedScenes, defineScenes, expectText, type Scene, type SceneContext } from '../support/scenes';

const LONG_NAME = 'Maximiliana-Konstantina';
const LONG_TITLE = 'Full-Day Guided Traverse of the Central Massif with Cable Car and Cheese Tasting';
const LONG_TEXT = `${'We are travelling with two small children and a very old dog. '.repeat(3)}https://example.test/${'a'.repeat(60)}`;

function showChats(text: string | RegExp): Scene['steps'] {
  return async ({ app, page }) => {
    await app.openTab('Chats');
    await expectText(page, text);
  };
}

async function openThread({ app, page }: SceneContext, name: string): Promise<void> {
  await app.openTab('Chats');
  await page
    .getByRole('button', { name: `Chat with ${name}` })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
}

async function openSavedReplies({ app, page }: SceneContext): Promise<void> {
  await app.openTab('Chats');
  await page.getByRole('button', { name: 'Saved replies' }).click();
}

async function createLongThread({ backend, data, partner }: SceneContext): Promise<void> {
  const { session } = await data.createPublishedOffering({ title: LONG_TITLE });
  const { threadId } = await data.createPendingBooking(session, { travelerFirstName: LONG_NAME });
  await partner.sendMessage(threadId, 'Hi!');
  await backend.sendTravelerMessage(threadId, LONG_TEXT);
}

defineScenes('chats', [
  { name: 'list', steps: showChats('Maya') },
  { name: 'list-empty', account: 'fresh', steps: showChats('No messages yet') },
  { name: 'list-long', account: 'fresh', prepare: createLongThread, steps: showChats(LONG_NAME) },
  { name: 'list-error', prepare: ({ app }) => app.failRequests('/threads'), steps: showChats('This didn’t load') },
  {
    name: 'list-loading',
    prepare: ({ app }) => app.holdRequests('/threads'),
    steps: async ({ app, page }) => {
      await app.openTab('Chats');
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'thread',
    steps: async (context) => {
      await openThread(context, 'Élodie');
      await context.page.getByLabel('Message Élodie').fill('Perfect. Look for the orange flag by the ticket office.');
      await context.page.getByRole('button', { name: 'Send', exact: true }).click();
      await expectText(context.page, /· Sent/);
    },
  },
  {
    name: 'thread-long',
    account: 'fresh',
    prepare: createLongThread,
    steps: async (context) => {
      await openThread(context, LONG_NAME);
      await context.page.getByLabel(`Message ${LONG_NAME}`).fill(LONG_TEXT.repeat(8));
      await expectText(context.page, /too many/);
    },
  },
  {
    name: 'thread-empty',
    account: 'fresh',
    prepare: async ({ data }) => data.createPendingBooking((await data.createPublishedOffering()).session),
    steps: async ({ page }) => {
      await page.getByRole('button', { name: /^Hannah/ }).click();
      await page.getByRole('button', { name: /^Chat/ }).click();
      await expectText(page, 'Say hello to Hannah');
    },
  },
  {
    name: 'thread-loading',
    prepare: ({ app }) => app.holdRequests(/\/messages$/),
    steps: async (context) => {
      await openThread(context, 'Élodie');
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'thread-error',
    prepare: ({ app }) => app.failRequests(/\/messages$/),
    steps: async (context) => {
      await openThread(context, 'Élodie');
      await expectText(context.page, 'This didn’t load');
    },
  },
  {
    name: 'thread-offline-unsent',
    prepare: ({ backend, page }) =>
      page.routeWebSocket(/socket\.io/, (socket) => {
        const server = socket.connectToServer();
        socket.onMessage((frame) => (frame.includes('message:send') ? backend.stopServer() : server.send(frame)));
      }),
    steps: async (context) => {
      await openThread(context, 'Élodie');
      await expectText(context.page, /hiking boots/);
      await context.page
        .getByRole('button', { name: /^Insert saved reply/ })
        .first()
        .click();
      await context.page.getByRole('button', { name: 'Send', exact: true }).click();
      await expectText(context.page, 'Not sent');
      await expectText(context.page, 'You’re offline.');
    },
  },
  {
    name: 'thread-closed',
    account: 'fresh',
    steps: async (context) => {
      const { backend, data, page, partner } = context;
      const booking = await data.createConfirmedBooking((await data.createPublishedOffering()).session);
      await partner.sendMessage(booking.threadId, 'Thanks for booking! We meet at the cable car.');
      await openThread(context, 'Hannah');
      await page.getByLabel('Message Hannah').fill('One more thing: bring a warm layer for the summit.');
      await backend.consumer.post('/consumer/bookings/{id}/cancel', { path: { id: booking.id } });
      await expectText(page, /This chat closed/);
      await expect(page.getByTestId('preview-notification')).toHaveCount(0);
    },
  },
  {
    name: 'saved-replies',
    steps: async (context) => {
      await openSavedReplies(context);
      await expectText(context.page, 'What to bring');
    },
  },
  {
    name: 'saved-replies-empty',
    account: 'fresh',
    steps: async (context) => {
      await openSavedReplies(context);
      await expectText(context.page, 'Write it once');
    },
  },
  {
    name: 'saved-reply-dialog',
    steps: async (context) => {
      await openSavedReplies(context);
      await context.page.getByRole('button', { name: /^What to bring/ }).click();
      await expectText(context.page, 'Edit saved reply');
    },
  },
  {
    name: 'saved-reply-delete',
    steps: async (context) => {
      await openSavedReplies(context);
      await context.page.getByRole('button', { name: 'Delete What to bring' }).click();
      await expectText(context.page, /no longer be offered/);
    },
  },
  {
    name: 'message-all',
    account: 'fresh',
    prepare: async ({ data }) => data.createConfirmedBooking((await data.createPublishedOffering()).session),
    steps: async ({ page }) => {
      await page.getByRole('button', { name: /High Ridge Guided Hike/ }).click();
      await page.getByRole('button', { name: /^Message/ }).click();
      await expect(page.getByRole('button', { name: 'Send to all' })).toBeVisible();
    },
  },
  ...createUncachedScenes('saved-replies', '/saved-replies', openSavedReplies),
  {
    name: 'list-offline',
    steps: async (context) => {
      await showChats('Maya')(context);
      await context.app.setOffline();
      await expectText(context.page, 'You’re offline.');
    },
  },
]);
