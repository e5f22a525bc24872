import ICAL from 'ical.js';
import { expect, test } from './support/fixtures';
import { getButton, pickValue } from './support/planningSteps';

/** Madrid's clocks go forward on 28 March 2027. */
const NOW = '2027-03-01T12:00:00Z';

test.beforeEach(async ({ backend, page }) => {
  await backend.setClock(NOW);
  await page.clock.setSystemTime(NOW);
});

test('a storm day is cancelled with one message', async ({ app, backend, data, page, partner }) => {
  const message = 'A storm is coming, so the paths are closed.';
  const hike = await data.createPublishedOffering({ startsAt: new Date('2027-03-03T09:00Z') });
  const walk = await data.createPublishedOffering({ title: 'Sunset Walk', startsAt: new Date('2027-03-03T18:00Z') });
  const stormBookings = [
    await data.createConfirmedBooking(hike.session, { participantNames: ['Amara', 'Tunde'] }),
    await data.createPendingBooking(walk.session),
  ];
  const laterSession = await data.createSession(hike.offering, { startsAt: new Date('2027-03-04T09:00Z') });
  const laterBooking = await data.createConfirmedBooking(laterSession);
  await app.open(partner);

  await getButton(page, 'Calendar').click();
  await page.getByRole('radio', { name: /Wednesday,? 3 March, 2 open, 3 guests/ }).click();
  await getButton(page, 'Close or change sessions').click();
  await page.getByRole('radio', { name: 'Cancel sessions' }).click();
  await page.getByLabel('Message to guests').fill(message);
  await getButton(page, 'Cancel 2 sessions').click();
  await expect(page.getByRole('dialog')).toContainText('2 bookings will be cancelled and 3 guests notified');
  await getButton(page, 'Yes, cancel').click();

  await expect(page.getByRole('radio', { name: /3 March, 2 cancelled/ })).toBeVisible();
  for (const { id, threadId } of stormBookings) {
    const { items } = await backend.consumer.get('/consumer/threads/{id}/messages', { path: { id: threadId } });
    expect(items.map(({ text }) => text)).toEqual([message]);
    expect((await data.getBooking(id)).status).toBe('cancelled_by_partner');
  }
  expect((await data.getBooking(laterBooking.id)).status).toBe('confirmed');
});

test('a week’s holiday is closed and reopened', async ({ app, backend, data, page, partner }) => {
  const { offering, session: monday } = await data.createPublishedOffering({ startsAt: new Date('2027-03-08T09:00Z') });
  const sunday = await data.createSession(offering, { startsAt: new Date('2027-03-14T09:00Z') });
  const nextMonday = await data.createSession(offering, { startsAt: new Date('2027-03-15T09:00Z') });
  const booking = await data.createConfirmedBooking(monday);
  const listBookableIds = async () => {
    const { items } = await backend.consumer.get('/consumer/offerings/{id}/sessions', { path: { id: offering.id } });
    return items.map(({ id }) => id);
  };
  const changeHolidayWeek = async (action: string) => {
    await getButton(page, 'Close or change sessions').click();
    await page.getByRole('radio', { name: action }).click();
    await pickValue(page, /^From/, '2027-03-08');
    await pickValue(page, /^Until/, '2027-03-14');
    await getButton(page, `${action} for 2 sessions`).click();
    await getButton(page, action).click();
  };
  await app.open(partner);
  await getButton(page, 'Calendar').click();

  await changeHolidayWeek('Stop sales');

  await expect(page.getByRole('radio', { name: /1 with sales stopped/ })).toHaveCount(2);
  expect(await listBookableIds()).toEqual([nextMonday.id]);
  await expect(data.createPendingBooking(sunday)).rejects.toThrow('not_on_sale');
  expect((await data.getBooking(booking.id)).status).toBe('confirmed');

  await changeHolidayWeek('Resume sales');

  await expect(page.getByRole('radio', { name: /1 open/ })).toHaveCount(3);
  expect(await listBookableIds()).toEqual([monday.id, sunday.id, nextMonday.id]);
});

test('ical.js reads the feed with correct instants across a clock change', async ({ app, data, page, partner }) => {
  const { offering } = await data.createPublishedOffering();
  const { items: sessions } = await partner.api.post('/offerings/{id}/sessions', {
    path: { id: offering.id },
    body: { startDate: '2027-03-27', endDate: '2027-03-28', weekdays: [6, 7], startTimes: ['10:00'], capacity: 12 },
  });
  for (const session of sessions) await data.createConfirmedBooking(session, { participantNames: ['Amara', 'Tunde'] });
  await app.open(partner);

  await getButton(page, 'Calendar').click();
  await getButton(page, 'Calendar feed').click();
  await getButton(page, 'Create link').click();
  const feedText = await (await fetch(await page.getByText(/\/calendar-feeds\//).innerText())).text();

  const events = ICAL.Component.fromString(feedText)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component))
    .map(({ summary, startDate, endDate }) => [summary, startDate.toJSDate(), endDate.toJSDate()]);
  expect(events).toEqual([
    ['High Ridge Guided Hike (2 guests)', new Date('2027-03-27T09:00Z'), new Date('2027-03-27T13:00Z')],
    ['High Ridge Guided Hike (2 guests)', new Date('2027-03-28T08:00Z'), new Date('2027-03-28T12:00Z')],
  ]);
  expect(feedText).not.toContain('Amara');
});

test('a replaced feed link stops working', async ({ app, page, partner, data }) => {
  await data.createPublishedOffering();
  const { url: oldUrl } = await partner.api.post('/calendar-feed');
  await app.open(partner);

  await getButton(page, 'Calendar').click();
  await getButton(page, 'Calendar feed').click();
  await getButton(page, /^Replace link/).click();
  await getButton(page, 'Replace').click();
  await expect(page.getByText(/^Link replaced/)).toBeVisible();
  await expect(page.getByText(String(oldUrl))).toBeHidden();

  expect((await fetch(String(oldUrl))).status).toBe(404);
  expect((await fetch(await page.getByText(/\/calendar-feeds\//).innerText())).status).toBe(200);
});
