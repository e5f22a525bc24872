import { readFile } from 'node:fs/promises';
import { addHours } from 'date-fns/addHours';
import { openGuestList } from '../support/checkInSteps';
import { expect } from '../support/fixtures';
import { createUncachedScenes, defineScenes, expectText, type Scene } from '../support/scenes';

const LONG_TITLE = 'Sunrise Ridge Traverse with Cable Car, Cheese Tasting and a Swim in a Frozen Bay';

/** Opens the guest list of the offering `title`, taps the named buttons in order, and waits for `text`. */
function createSteps(text: string | RegExp, buttonNames: (string | RegExp)[] = [], title?: string): Scene['steps'] {
  return async ({ app, page }) => {
    await openGuestList(app, title);
    for (const name of buttonNames) await page.getByRole('button', { name }).last().click();
    await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  };
}

const createEmptySession: Scene['prepare'] = ({ data }) => data.createPublishedOffering();

const openReview: Scene['steps'] = ({ page }) => page.getByRole('button', { name: 'Mark who came' }).first().click();

defineScenes('guests', [
  { name: 'today', steps: createSteps('Rafael') },
  { name: 'menu', steps: createSteps('Print list', ['More actions']) },
  { name: 'arrival-dialog', steps: createSteps('Guests who arrived', [/^Amara checked in/]) },
  { name: 'capacity-dialog', steps: createSteps('Save', ['More actions', /^Change capacity/]) },
  { name: 'cancel-dialog', steps: createSteps(/will be notified/, ['More actions', 'Cancel session']) },
  { name: 'cancelled', steps: createSteps('You cancelled', ['More actions', 'Cancel session', 'Cancel session']) },
  { name: 'ended', steps: createSteps('Not checked in', [], 'Forest Stream Walk') },
  {
    name: 'review',
    steps: async (context) => {
      await openReview(context);
      await context.page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'no-match',
    steps: async ({ app, page }) => {
      await openGuestList(app);
      await page.getByRole('searchbox').fill('Zed');
      await expect(page.getByText('No guest found')).toBeVisible();
    },
  },
  {
    name: 'offline',
    steps: async (context) => {
      await createSteps('Rafael')(context);
      await context.app.setOffline();
      await expect(context.page.getByRole('button', { name: 'Check in Rafael' })).toBeDisabled();
    },
  },
  { name: 'loading', prepare: ({ app }) => app.holdRequests('/bookings'), steps: createSteps('Share list') },
  { name: 'error', prepare: ({ app }) => app.failRequests('/bookings'), steps: createSteps('This didn’t load') },
  { name: 'empty', account: 'fresh', prepare: createEmptySession, steps: createSteps('No bookings yet') },
  {
    name: 'delete-dialog',
    account: 'fresh',
    prepare: createEmptySession,
    steps: createSteps('Delete this session?', ['More actions', 'Delete session']),
  },
  {
    name: 'future-long',
    account: 'fresh',
    prepare: async ({ backend, data }) => {
      const startsAt = addHours(backend.getTime(), 72);
      const { session } = await data.createPublishedOffering({
        title: LONG_TITLE,
        maxGroup: 40,
        capacity: 1200,
        startsAt,
      });
      const companions = Array.from({ length: 39 }, (_, index) => `Student ${index + 1}`);
      await data.createConfirmedBooking(session, {
        participantNames: ['María de los Ángeles Guadalupe', ...companions],
      });
      await data.createPendingBooking(session, { participantNames: ['Hannah', 'Tom'] });
      await data.createPendingBooking(session, { participantNames: ['Kenji'] });
    },
    steps: createSteps('Accept all', [], LONG_TITLE),
  },
  {
    name: 'document',
    steps: async (context) => {
      const { page } = context;
      const downloadEvent = page.waitForEvent('download');
      await createSteps('Rafael', ['Share list'])(context);
      await page.setContent(await readFile(await (await downloadEvent).path(), 'utf8'));
      // The text width of an A4 page, scaled down to the narrowest viewport.
      await page.addStyleTag({ content: 'body { width: 178mm; margin: 8px auto; zoom: 0.46; }' });
    },
  },
  { name: 'checked-in-by-hand', steps: createSteps('Rafael is checked in', ['Check in Rafael']) },
  ...createUncachedScenes('review', '/bookings', openReview),
  {
    name: 'review-empty',
    steps: async (context) => {
      await context.page.route(/\/bookings\?/, (route) =>
        route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json: { items: [], nextCursor: null } }),
      );
      await openReview(context);
      await expectText(context.page, 'Nothing to review');
    },
  },
]);
