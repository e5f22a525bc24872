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
