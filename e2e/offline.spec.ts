import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { pressDialogButton, signIn } from './support/authSteps';
import { expect, test } from './support/fixtures';

function readStoredData(page: Page): Promise<string> {
  return page.evaluate(() => Object.values(localStorage).join());
}

test('acceptance check 9: offline, Bookings shows cached data and Accept is disabled', async ({
  app,
  data,
  page,
  partner,
}) => {
  const { session } = await data.createPublishedOffering();
  await data.createPendingBooking(session);
  await app.open(partner);
  await app.openTab('Bookings');
  const acceptButton = page.getByRole('button', { name: 'Accept Hannah' });
  await expect(acceptButton).toBeEnabled();
  await app.openTab('Home');

  await app.setOffline();
  await app.openTab('Bookings');

  await expect(page.getByRole('alert')).toContainText(/You’re offline.*Last updated/);
  await expect(acceptButton).toBeDisabled();
  await app.setOffline(false);
  await expect(acceptButton).toBeEnabled();
});

test('a cold start offline opens a thread that was seen, and recovers by itself', async ({
  app,
  backend,
  data,
  page,
  partner,
}) => {
  const { session } = await data.createPublishedOffering();
  const { threadId } = await data.createConfirmedBooking(session);
  await backend.sendTravelerMessage(threadId, 'Do we need boots?');
  await backend.sendTravelerMessage(threadId, 'Or are trainers fine?');
  const openThread = async (): Promise<void> => {
    await app.openTab('Chats');
    await page.getByRole('button', { name: /^Chat with Hannah/ }).click();
  };
  await app.open(partner);
  await openThread();
  await expect.poll(() => readStoredData(page)).toContain('Do we need boots?');

  await backend.stopServer();
  await page.reload();
  await openThread();

  await expect(page.getByText('Do we need boots?')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(/You’re offline.*Last updated/);
  await backend.startServer();
  await backend.sendTravelerMessage(threadId, 'We’re parking now.');
  await expect(page.getByRole('group', { name: 'We’re parking now.' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a cold start offline opens tomorrow’s guest list and a booking that were never seen', async ({
  app,
  backend,
  data,
  page,
  partner,
}) => {
  const { session } = await data.createPublishedOffering({ startsAt: addDays(backend.getTime(), 1) });
  const booking = await data.createConfirmedBooking(session);
  await app.open(partner);
  await expect.poll(() => readStoredData(page)).toContain(booking.reference);

  await backend.stopServer();
  await page.reload();
  await page.getByRole('button', { name: /High Ridge Guided Hike/ }).click();
  await page.getByRole('button', { name: /^Hannah/ }).click();

  await expect(page.getByText(`Reference ${booking.reference}`)).toBeVisible();
});

test('a second account sees none of the first account’s cache', async ({ app, backend, data, page, partner }) => {
  const { session } = await data.createPublishedOffering();
  await data.createPendingBooking(session);
  const { credentials } = await backend.createPartner({ businessName: 'Coast Kayaks' });
  await app.open(partner);
  await app.openTab('Bookings');
  await expect.poll(() => readStoredData(page)).toContain('Hannah');

  await app.openTab('Home');
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await pressDialogButton(page, 'Sign out');
  await app.holdRequests('/bookings');
  await signIn(page, credentials);
  await app.openTab('Bookings');

  await expect.poll(() => readStoredData(page)).toContain('Coast Kayaks');
  expect(await readStoredData(page)).not.toMatch(/Hannah|Picos Trails/);
  await expect(page.getByText(/Hannah/)).toHaveCount(0);
});
