import { subHours } from 'date-fns/subHours';
import { expect } from '../support/fixtures';
import { createLongBooking } from '../support/longContent';
import { createUncachedScenes, defineScenes, expectText, type Scene } from '../support/scenes';

/** Opens Earnings, then presses each button in turn, and waits for expectedText. */
function createSteps(buttonNames: (string | RegExp)[], expectedText: string): Scene['steps'] {
  return async ({ page }) => {
    for (const name of [/^Earnings this month/, ...buttonNames])
      await page.getByRole('button', { name }).first().click();
    await expectText(page, expectedText);
  };
}

const createOffering: Scene['prepare'] = ({ data }) => data.createPublishedOffering();

defineScenes('earnings', [
  { name: 'month', height: 1600, steps: createSteps([], 'By offering') },
  { name: 'no-shows', steps: createSteps(['Previous month', /^No-shows/], 'No-show') },
  { name: 'settlement-failed', steps: createSteps([/Failed$/], ' fee') },
  { name: 'empty', account: 'fresh', prepare: createOffering, steps: createSteps([], 'No settlements yet') },
  {
    name: 'two-currencies',
    height: 1300,
    prepare: async ({ backend, data, partner }) => {
      const startsAt = new Date();
      await backend.setClock(subHours(startsAt, 1));
      const path = { id: (await createLongBooking(data, startsAt)).id };
      await partner.api.post('/bookings/{id}/accept', { path });
      await backend.setClock(new Date());
      await partner.api.post('/bookings/{id}/complete', { path });
    },
    steps: createSteps([], 'Net income · IDR'),
  },
  {
    name: 'offline',
    steps: async ({ app, page }) => {
      await page.getByRole('button', { name: /^Earnings this month/ }).click();
      await expect(page.getByText('By offering')).toBeVisible();
      await app.setOffline();
      await page.getByRole('radio').nth(3).click();
      await expect(page.getByText('Connect to see this month’s details.')).toBeVisible();
    },
  },
  {
    name: 'loading',
    prepare: ({ app }) => app.holdRequests(/^\/(earnings|settlements)$/),
    steps: createSteps([], 'Settlements'),
  },
  { name: 'error', prepare: ({ app }) => app.failRequests('/earnings'), steps: createSteps([], 'Try again') },
  { name: 'settlement-paid', steps: createSteps([/Paid \d/], ' fee') },
  ...createUncachedScenes('settlement', '/bookings', createSteps([/Failed$/], 'Net payout')),
]);
