import { addHours } from 'date-fns/addHours';
import { test } from './support/devPageFixtures';
import { expect } from './support/fixtures';

test.use({ baseURL: ({ devPageUrl }, provide) => provide(devPageUrl) });

test('the dev page books a session and shows a code that checks in', async ({ backend, data, page, partner }) => {
  await data.createPublishedOffering({ startsAt: addHours(backend.getTime(), 1), instantConfirmation: true });

  await page.goto('/');
  await page.getByRole('link', { name: 'High Ridge Guided Hike' }).click();
  await page.getByLabel('Guests’ names').fill('Zoë, 민준');
  await page.getByRole('button', { name: 'Book' }).click();
  const qrToken = await page.getByTestId('ticket-code').innerText();

  expect(await partner.api.post('/checkin', { body: { qrToken } })).toMatchObject({
    result: 'checked_in',
    booking: { participantNames: ['Zoë', '민준'] },
  });
});

test('the dev page cancels a listed booking', async ({ data, page }) => {
  const { session } = await data.createPublishedOffering();
  const booking = await data.createPendingBooking(session);

  await page.goto('/bookings');
  await page.getByRole('link', { name: 'Hannah' }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();

  await expect(page.getByText('cancelled by traveler')).toBeVisible();
  expect((await data.getBooking(booking.id)).status).toBe('cancelled_by_traveler');
});

test('the dev page shows both sides of a chat as text', async ({ data, page, partner }) => {
  const { session } = await data.createPublishedOffering();
  const booking = await data.createPendingBooking(session);

  await page.goto(`/bookings/${booking.id}`);
  await page.getByLabel('Message').fill('<b>Boots</b> & "poles"?');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('<b>Boots</b> & "poles"?')).toBeVisible();
  await partner.sendMessage(booking.threadId, '<i>Yes</i>');

  await expect(page.getByText('<i>Yes</i>')).toBeVisible();
});

test('the dev page runs a settlement and changes its status', async ({ backend, data, page, partner }) => {
  const { session } = await data.createPublishedOffering();
  const booking = await data.createConfirmedBooking(session);
  await backend.setClock(session.endsAt);
  await partner.api.post('/bookings/{id}/complete', { path: { id: booking.id } });

  await page.goto('/back-office');
  await page.getByLabel('To', { exact: true }).fill(session.localDate);
  await page.getByRole('button', { name: 'Run settlement' }).click();
  await page.getByRole('button', { name: 'Mark processing' }).click();
  await page.getByRole('button', { name: 'Mark paid' }).click();

  await expect(page.getByText('paid', { exact: true })).toBeVisible();
  expect((await partner.api.get('/settlements')).items).toMatchObject([{ status: 'paid', netMinor: 3825 }]);
});

test('the dev page opens the link of a reset e-mail', async ({ backend, context, page, partner }) => {
  const { email } = partner.credentials;
  await partner.api.post('/auth/forgot', { body: { email } });
  const { subject } = await backend.waitForMail(email);

  await page.goto('/mail');
  await page.getByRole('link', { name: subject }).click();
  const resetPage = context.waitForEvent('page');
  await page.frameLocator('iframe').getByRole('link').first().click();

  await expect((await resetPage).locator('input[type=password]')).toBeVisible();
});

test('the dev page refuses a form of another origin', async ({ data, request }) => {
  const { session } = await data.createPublishedOffering();
  const booking = await data.createPendingBooking(session);

  const response = await request.post(`/bookings/${booking.id}/cancel`, {
    headers: { Origin: 'https://other.example' },
  });

  expect(response.status()).toBe(403);
  expect((await data.getBooking(booking.id)).status).toBe('pending');
});
