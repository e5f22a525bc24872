import { expect } from '../support/fixtures';
import { createLongBooking } from '../support/longContent';
import { createUncachedScenes, defineScenes, expectText, type Scene } from '../support/scenes';

/** Opens a tab of Bookings, then presses each button in turn, and waits for expectedText. */
function createSteps(tab: string, buttonNames: (string | RegExp)[], expectedText: string): Scene['steps'] {
  return async ({ app, page }) => {
    await app.openTab('Bookings');
    await page.getByRole('tab', { name: tab }).click();
    for (const name of buttonNames) await page.getByRole('button', { name }).first().click();
    await expectText(page, expectedText);
  };
}

defineScenes('bookings', [
  {
    name: 'pending',
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByRole('button', { name: 'Accept Hannah' })).toBeVisible();
    },
  },
  {
    name: 'empty',
    account: 'fresh',
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByText('No requests waiting')).toBeVisible();
    },
  },
  {
    name: 'loading',
    account: 'fresh',
    prepare: ({ app }) => app.holdRequests('/bookings'),
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    },
  },
  {
    name: 'error',
    account: 'fresh',
    prepare: ({ app }) => app.failRequests('/bookings'),
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    },
  },
  {
    name: 'offline',
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByRole('button', { name: 'Accept Hannah' })).toBeEnabled();
      await app.setOffline();
      await expect(page.getByRole('button', { name: 'Accept Hannah' })).toBeDisabled();
    },
  },
  { name: 'past', steps: createSteps('Past', [], 'Completed') },
  { name: 'filter-sheet', steps: createSteps('Pending', ['Filter bookings'], 'Next 7 days') },
  { name: 'decline-dialog', steps: createSteps('Pending', ['Decline Hannah'], 'Decline request') },
  {
    name: 'filtered-search',
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await page.getByRole('button', { name: 'Filter bookings' }).click();
      await page.getByRole('checkbox', { name: 'This month' }).click();
      await page.getByRole('button', { name: 'Show bookings' }).click();
      await page.getByRole('searchbox').fill('elo');
      await expect(page.getByRole('button', { name: /^Élodie · / }).first()).toBeVisible();
    },
  },
  {
    name: 'today',
    steps: async ({ page }) => {
      await page.getByRole('button', { name: /^Guests today/ }).click();
      await expect(page.getByRole('button', { name: /^Amara · / })).toBeVisible();
    },
  },
  { name: 'detail-request', steps: createSteps('Pending', [/^Hannah · /], 'Hannah booked') },
  { name: 'detail-checked-in', height: 960, steps: createSteps('Confirmed', [/^Amara · /], 'You accepted') },
  { name: 'detail-with-note', height: 960, steps: createSteps('Confirmed', [/^Rafael · /], 'You accepted') },
  { name: 'detail-declined', steps: createSteps('Cancelled', [/Declined$/], 'Activity') },
  { name: 'detail-menu', steps: createSteps('Pending', [/^Hannah · /, 'More actions'], 'Copy reference') },
  { name: 'cancel-dialog', steps: createSteps('Confirmed', [/^Rafael · /, 'Cancel booking'], 'Yes, cancel') },
  { name: 'note-dialog', steps: createSteps('Confirmed', [/^Rafael · /, /^Private note/], 'Only you can see this') },
  { name: 'complete-dialog', steps: createSteps('Confirmed', [/^Omar · /, /^Mark completed/], 'Yes, they came') },
  {
    name: 'detail-long-content',
    account: 'fresh',
    height: 1200,
    prepare: ({ data }) => createLongBooking(data),
    steps: createSteps('Pending', [/40 guests/, 'Show all 40 names'], 'Show fewer names'),
  },
  {
    name: 'detail-offline',
    steps: async ({ app, page }) => {
      await expect(page.getByRole('button', { name: 'Accept Hannah' })).toBeEnabled();
      await app.setOffline();
      await page.getByRole('button', { name: /^Hannah · / }).click();
      await expect(page.getByText('Connect to see the full activity.')).toBeVisible();
    },
  },
  ...createUncachedScenes('detail', /^\/bookings/, async ({ app, page }) => {
    await app.openTab('Chats');
    await page.getByRole('button', { name: 'Chat with Élodie' }).first().click();
    await page.getByRole('button', { name: /^High Ridge Guided Hike/ }).click();
  }),
  ...createUncachedScenes('today', '/bookings', ({ page }) =>
    page.getByRole('button', { name: /^Guests today/ }).click(),
  ),
  {
    name: 'today-empty',
    account: 'fresh',
    prepare: ({ data }) => data.createPublishedOffering(),
    steps: async ({ page }) => {
      await page.getByRole('button', { name: /^Guests today/ }).click();
      await expectText(page, 'No bookings here');
    },
  },
  {
    name: 'search-no-match',
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await page.getByRole('searchbox').fill('Zed');
      await expectText(page, 'No booking found');
    },
  },
  {
    name: 'detail-not-found',
    prepare: ({ app }) =>
      app.failRequests(/^\/bookings\//, { title: 'Not Found', status: 404, code: 'not_found', detail: 'test fault' }),
    steps: createSteps('Pending', [/^Hannah · /], 'This no longer exists'),
  },
]);
