import { addDays } from 'date-fns/addDays';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a new account is invited to create its first offering', async ({ app, page, partner }) => {
  await app.open(partner);

  await expect(page.getByRole('heading', { name: 'Get your first booking' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create your first offering' })).toBeEnabled();
});

test.describe(() => {
  test.use({ isSeeded: true });

  test('offline past midnight, Home stops showing the previous day as today', async ({ app, page, partner }) => {
    await app.open(partner);
    await expect(page.getByRole('button', { name: /^Guests today: \d+/ })).toBeVisible();
    await app.setOffline();

    await page.clock.setFixedTime(addDays(new Date(), 1));

    await expect(page.getByText('Today’s sessions haven’t loaded yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Guests today: not loaded yet' })).toBeVisible();
  });
});
