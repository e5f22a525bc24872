import { expect, test } from './support/fixtures';
import { chooseMenuAction, getButton, openOffering } from './support/planningSteps';

test('pausing hides an offering from travelers until it is resumed', async ({ app, backend, data, page, partner }) => {
  const { offering, session } = await data.createPublishedOffering();
  const booking = await data.createConfirmedBooking(session);
  const listPublishedIds = async () => (await backend.consumer.get('/consumer/offerings')).items.map(({ id }) => id);
  await app.open(partner);
  await openOffering(app, offering.title);

  await chooseMenuAction(page, 'Pause');
  await getButton(page, 'Pause offering').click();

  await expect(getButton(page, 'Resume')).toBeVisible();
  expect(await listPublishedIds()).toEqual([]);
  expect((await data.getBooking(booking.id)).status).toBe('confirmed');

  await getButton(page, 'Resume').click();

  await expect(page.getByText('Resumed. Travelers can see it again.')).toBeVisible();
  expect(await listPublishedIds()).toEqual([offering.id]);
});

test('a blocked archive leads to the bookings that block it', async ({ app, data, page, partner }) => {
  const { offering, session } = await data.createPublishedOffering();
  await data.createConfirmedBooking(session);
  await app.open(partner);
  await openOffering(app, offering.title);

  await chooseMenuAction(page, 'Archive');
  await getButton(page, 'Archive it').click();
  await expect(page.getByRole('heading', { name: 'Guests are still booked' })).toBeVisible();
  await getButton(page, 'See bookings').click();

  await expect(getButton(page, /Hannah · 1 guest/)).toBeVisible();
  expect((await partner.api.get('/offerings/{id}', { path: { id: offering.id } })).status).toBe('published');
});
