import { addDays } from 'date-fns/addDays';
import { expect } from '../support/fixtures';
import { createLongBooking } from '../support/longContent';
import { defineScenes, expectText, type Scene } from '../support/scenes';

function waitForText(text: string): Scene['steps'] {
  return ({ page }) => expect(page.getByText(text)).toBeVisible();
}

defineScenes('home', [
  { name: 'today', steps: waitForText('Needs your answer') },
  { name: 'whole-screen', height: 1700, steps: waitForText('Unread chats') },
  { name: 'new-partner', account: 'fresh', steps: waitForText('Get your first booking') },
  {
    name: 'next-session',
    account: 'fresh',
    prepare: ({ data }) => data.createPublishedOffering(),
    steps: waitForText('Up next'),
  },
  {
    name: 'long-content',
    account: 'fresh',
    height: 900,
    prepare: ({ data }) => createLongBooking(data),
    steps: waitForText('can’t be booked'),
  },
  {
    name: 'offline-next-day',
    steps: async ({ app, page }) => {
      await expect(page.getByText('Needs your answer')).toBeVisible();
      await app.setOffline();
      await page.clock.setFixedTime(addDays(new Date(), 1));
      await expect(page.getByRole('button', { name: 'Guests today: not loaded yet' })).toBeVisible();
    },
  },
  {
    name: 'loading',
    account: 'fresh',
    prepare: ({ app }) => app.holdRequests('/home'),
    steps: ({ page }) => expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible(),
  },
  {
    name: 'error',
    account: 'fresh',
    prepare: ({ app }) => app.failRequests('/home'),
    steps: waitForText('This didn’t load'),
  },
  {
    name: 'refresh-failed',
    steps: async ({ app, page }) => {
      await expectText(page, 'Needs your answer');
      await app.failRequests('/home');
      await page.getByRole('button', { name: 'Accept Hannah' }).click();
      await expectText(page, 'Couldn’t refresh.');
    },
  },
  {
    name: 'crash',
    account: 'fresh',
    // A response without Home's lists makes the screen throw while it renders.
    prepare: ({ page }) =>
      page.route('**/home', (route) => route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json: {} })),
    steps: async ({ consoleProblems, page }) => {
      await expectText(page, 'Back to start');
      expect(consoleProblems.splice(0)).not.toEqual([]);
    },
  },
]);
