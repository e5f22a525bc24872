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

    await expect(page.getByRole('button', { name: 'Guests today: not loaded yet' })).toBeVisible();
  });
});

test('offline the next morning, Home opens the guest list that was prefetched', async ({
  app,
  data,
  page,
  partner,
}) => {
  const startsAt = addDays(new Date(), 1);
  const { session } = await data.createPublishedOffering({ startsAt });
  await data.createConfirmedBooking(session, { participantNames: ['Hannah', 'Tom'] });
  const prefetch = page.waitForResponse(
    (response) => response.url().includes('/bookings?from=') && response.request().method() === 'GET',
  );
  await app.open(partner);
  await (await prefetch).finished();
  await expect(page.getByText('No sessions today')).toBeVisible();
  await app.setOffline();

  await page.clock.setFixedTime(startsAt);
  await expect(page.getByRole('button', { name: 'Guests today: not loaded yet' })).toBeVisible();
  await expect(page.getByText('Today’s sessions haven’t loaded yet')).toBeHidden();
  await page.getByText(session.offeringTitle).first().click();

  await expect(page.getByText(/Hannah, Tom/)).toBeVisible();
});
