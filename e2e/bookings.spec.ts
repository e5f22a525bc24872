import { expect, test } from './support/fixtures';

test('accepting a request confirms it', async ({ app, data, page, partner }) => {
  const { session } = await data.createPublishedOffering();
  const booking = await data.createPendingBooking(session, { participantNames: ['Hannah', 'Tom'] });
  await app.open(partner);
  await app.openTab('Bookings');

  await page.getByRole('button', { name: 'Accept Hannah' }).click();

  await expect(page.getByText('No requests waiting')).toBeVisible();
  expect((await data.getBooking(booking.id)).status).toBe('confirmed');
});

test('acceptance check 5: a decline needs a reason', async ({ app, data, page, partner }) => {
  const { session } = await data.createPublishedOffering();
  const booking = await data.createPendingBooking(session);
  await app.open(partner);
  await page.getByRole('button', { name: /^Hannah · 1 guest/ }).click();
  await page.getByRole('button', { name: 'Decline Hannah' }).click();

  await page.getByRole('button', { name: 'Decline request' }).click();

  await expect(page.getByText('Fill this in to continue.')).toBeVisible();
  expect((await data.getBooking(booking.id)).status).toBe('pending');

  await page.getByRole('textbox', { name: 'Reason' }).fill('The trail is closed');
  await page.getByRole('button', { name: 'Decline request' }).click();

  await expect(page.getByText('Your reason: The trail is closed')).toBeVisible();
  expect(await data.getBooking(booking.id)).toMatchObject({ status: 'declined', declineReason: 'The trail is closed' });
});

test('a search is blind to case and accents, and spans all tabs', async ({ app, data, page, partner }) => {
  const { session } = await data.createPublishedOffering();
  await data.createPendingBooking(session, { participantNames: ['Hannah'] });
  await data.createConfirmedBooking(session, { participantNames: ['Élodie'] });
  const { id } = await data.createPendingBooking(session, { participantNames: ['Tom', 'Elodie'] });
  await partner.api.post('/bookings/{id}/decline', { path: { id }, body: { reason: 'No guide' } });
  await app.open(partner);
  await app.openTab('Bookings');

  for (const text of ['élo', 'ÉLO', 'elo']) {
    const response = page.waitForResponse((candidate) => new URL(candidate.url()).searchParams.get('q') === text);
    await page.getByRole('searchbox', { name: 'Name or reference' }).fill(text);
    await response;

    await expect(page.getByRole('button', { name: /^Élodie · 1 guest.*Confirmed/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Tom · 2 guests.*Declined/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Hannah · / })).toBeHidden();
  }
});

test('the filter sheet narrows the list by offering and date', async ({ app, data, page, partner }) => {
  const hike = await data.createPublishedOffering();
  const tasting = await data.createPublishedOffering({ title: 'Cheese Tasting' });
  await data.createPendingBooking(hike.session, { participantNames: ['Hannah'] });
  await data.createPendingBooking(tasting.session, { participantNames: ['Kenji'] });
  await app.open(partner);
  await app.openTab('Bookings');

  await page.getByRole('button', { name: 'Filter bookings' }).click();
  await page.getByRole('button', { name: 'Offering: All offerings' }).click();
  await page.getByRole('radio', { name: 'Cheese Tasting' }).click();
  await page.getByRole('button', { name: 'From: Any date' }).click();
  await page.getByLabel('Pick a date').fill(tasting.session.localDate);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Show bookings' }).click();

  await expect(page.getByRole('button', { name: /^Remove filter/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Kenji · / })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Hannah · / })).toBeHidden();
});
