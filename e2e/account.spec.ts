import { readFile } from 'node:fs/promises';
import { Partner } from '../dev/api/partner';
import { pressAccountRow, pressDialogButton, signIn } from './support/authSteps';
import { expect, test } from './support/fixtures';

test('a password change signs out a second phone and keeps the first', async ({ app, createApp, page, partner }) => {
  const secondApp = await createApp();
  await secondApp.open(partner);
  await app.open(partner);

  await pressAccountRow(page, 'Change password');
  await page.getByLabel('Current password').fill(partner.credentials.password);
  await page.getByLabel('New password').fill('the new password');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(secondApp.page.getByText('You were signed out.')).toBeVisible();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page.getByRole('switch', { name: 'Messages' })).toBeChecked();
});

test('a deletion is blocked, then requested, then withdrawn', async ({ app, backend, data, page, partner }) => {
  const { offering, session } = await data.createPublishedOffering();
  await data.createConfirmedBooking(session);
  await app.open(partner);

  await pressAccountRow(page, 'Request data deletion');
  await expect(page.getByText('You still have 1 confirmed booking to come.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request deletion' })).toBeDisabled();

  await page.getByRole('button', { name: /Hannah/ }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await pressDialogButton(page, 'Yes, cancel');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await pressDialogButton(page, 'Delete data');
  await expect(page.getByText('To keep your account, sign in before then.')).toBeVisible();

  await signIn(page, partner.credentials);
  await expect(page.getByRole('heading', { name: /^Your data will be erased on/ })).toBeVisible();
  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const { api } = await Partner.signIn(backend.apiUrl, partner.credentials);
  expect((await api.get('/account')).erasureAt).toBeNull();
  expect((await api.get('/offerings/{id}', { path: { id: offering.id } })).status).toBe('paused');
});

test('the export is a JSON file with the account’s records', async ({ app, data, page, partner }) => {
  await data.createDraft({ title: 'Zoë’s 민준 walk', photos: [] });
  await app.open(partner);

  const download = page.waitForEvent('download');
  await pressAccountRow(page, 'Export your data');

  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content)).toMatchObject({ offerings: [{ title: 'Zoë’s 민준 walk' }] });
});
