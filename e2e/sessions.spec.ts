import { expect, test } from './support/fixtures';
import { getButton, openOffering, pickValue } from './support/planningSteps';

const NOW = '2027-03-01T12:00:00Z';

test.use({ timezoneId: 'Asia/Singapore' });

test('a weekly repeat keeps the offering’s time across a clock change', async ({
  app,
  backend,
  data,
  page,
  partner,
}) => {
  await backend.setClock(NOW);
  await page.clock.setSystemTime(NOW);
  const offering = await data.createDraft({ timezone: 'America/Chicago' });
  await app.open(partner);
  await openOffering(app, offering.title);

  await getButton(page, 'Add sessions').click();
  await page.getByRole('tab', { name: 'Every week' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await pickValue(page, 'Add a start time', '15:00');
  await pickValue(page, /^From/, '2027-03-07');
  await pickValue(page, /^Until/, '2027-03-21');
  await getButton(page, 'Add 3 sessions').click();

  await expect(getButton(page, /^Sun,? \d+ Mar 15:00 – 19:00 · Chicago time/)).toHaveCount(3);
  const { items } = await partner.api.get('/offerings/{id}/sessions', { path: { id: offering.id } });
  expect(items.map(({ startsAt }) => startsAt)).toEqual([
    '2027-03-07T21:00:00Z',
    '2027-03-14T20:00:00Z',
    '2027-03-21T20:00:00Z',
  ]);
});
