import { expect, test } from './support/fixtures';

test('a partner signs in and stays signed in after a reload', async ({ app, page, partner }) => {
  await app.open();

  await page.getByLabel('E-mail').fill(partner.credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(partner.credentials.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('tab', { name: 'Bookings' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Bookings' })).toBeVisible();
});
