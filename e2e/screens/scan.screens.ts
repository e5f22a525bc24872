import { addHours } from 'date-fns/addHours';
import { openGuestList, scanCode } from '../support/checkInSteps';
import { expect } from '../support/fixtures';
import { defineScenes, type Scene, type SceneContext } from '../support/scenes';

const LONG_TITLE = 'Sunrise Ridge Traverse with Cable Car, Cheese Tasting and a Swim in a Frozen Bay';

async function createTicket({ backend, data }: SceneContext, { leadHours = 1, title = 'Forest Stream Walk' } = {}) {
  const { session } = await data.createPublishedOffering({ title, startsAt: addHours(backend.getTime(), leadHours) });
  return data.createConfirmedBooking(session, { participantNames: ['Amara', 'Tunde', 'Ife'] });
}

async function showResult({ app, page }: SceneContext, code: string, title: string): Promise<void> {
  await app.openTab('Scan');
  await scanCode(page, code);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

const scenes: Scene[] = [
  {
    name: 'ready',
    steps: async ({ app, page }) => {
      await app.openTab('Scan');
      await expect(page.getByText(/^Point the camera/)).toBeVisible();
    },
  },
  { name: 'green', steps: async (context) => showResult(context, (await createTicket(context)).qrToken, 'Checked in') },
  {
    name: 'amber',
    steps: async (context) => {
      const { qrToken } = await createTicket(context);
      await context.partner.api.post('/checkin', { body: { qrToken } });
      await showResult(context, qrToken, 'Already checked in');
    },
  },
  { name: 'red-unknown', steps: (context) => showResult(context, 'hello', 'Ticket not recognized') },
  {
    name: 'red-too-early',
    steps: async (context) =>
      showResult(context, (await createTicket(context, { leadHours: 26 })).qrToken, 'Too early'),
  },
  {
    name: 'checking',
    prepare: ({ app }) => app.holdRequests('/checkin'),
    steps: (context) => showResult(context, 'hello', 'Checking ticket…'),
  },
  {
    name: 'error',
    prepare: ({ app }) => app.failRequests('/checkin'),
    steps: (context) => showResult(context, 'hello', 'Ticket not checked yet'),
  },
  {
    name: 'other-session-long',
    prepare: createTicket,
    steps: async (context) => {
      const { app, page } = context;
      await openGuestList(app, 'Forest Stream Walk');
      await page.getByRole('button', { name: 'Scan tickets' }).click();
      await scanCode(page, (await createTicket(context, { title: LONG_TITLE })).qrToken);
      await expect(page.getByText(/for a different session/)).toBeVisible();
      await expect(page.getByTestId('preview-notification')).toBeHidden({ timeout: 15_000 });
    },
  },
  {
    name: 'manual-entry',
    steps: async ({ app, page }) => {
      await app.openTab('Scan');
      await page.getByRole('button', { name: 'Enter code manually' }).click();
      await page.getByRole('textbox', { name: 'Ticket code' }).fill('7KQ2-M9XD');
    },
  },
  {
    name: 'camera-denied',
    steps: async ({ app, page }) => {
      await page.evaluate(() => localStorage.setItem('daymark.preview.permission.camera', 'denied'));
      await app.openTab('Scan');
      await expect(page.getByText('Camera access is off')).toBeVisible();
    },
  },
  {
    name: 'offline',
    steps: async ({ app, page }) => {
      await app.openTab('Scan');
      await app.setOffline();
      await expect(page.getByText('Connect to check in')).toBeVisible();
    },
  },
];

defineScenes(
  'scan',
  scenes.map((scene) => ({ ...scene, account: 'fresh' })),
);
