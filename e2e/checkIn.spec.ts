import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { openGuestList, scanCode } from './support/checkInSteps';
import { expect, test as base } from './support/fixtures';
import { TestData } from './support/testData';
import type { Schemas } from '@/lib/api/types';

/** `session` starts in an hour; `amara` is its confirmed booking of five. */
const test = base.extend<{ session: Schemas['Session']; amara: Schemas['ConsumerBooking'] }>({
  session: async ({ backend, data }, provide) =>
    provide((await data.createPublishedOffering({ startsAt: addHours(backend.getTime(), 1) })).session),
  amara: async ({ data, session }, provide) =>
    provide(await data.createConfirmedBooking(session, { participantNames: ['Amara', 'Tunde', 'Ife', 'Ada', 'Obi'] })),
});

test('acceptance check 4: a capacity below the booked count is rejected', async ({ app, data, page, partner }) => {
  const { session } = await data.createPublishedOffering({ capacity: 10 });
  await data.createConfirmedBooking(session, { participants: 6 });
  await app.open(partner);
  await openGuestList(app);

  await page.getByRole('button', { name: 'Change capacity' }).click();
  await page.getByRole('textbox', { name: 'Capacity' }).fill('5');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('6 guests have already booked. Choose 6 or more.')).toBeVisible();
  expect((await partner.api.get('/sessions/{id}', { path: { id: session.id } })).capacity).toBe(10);
});

test('acceptance check 6: a ticket is green, then amber', async ({ amara, app, data, page, partner }) => {
  await app.open(partner);
  await app.openTab('Scan');

  await scanCode(page, amara.qrToken);
  await expect(page.getByTestId('scan-result-success')).toContainText('Checked in');
  const { checkedInAt } = await data.getBooking(amara.id);
  expect(checkedInAt).not.toBeNull();

  await page.clock.setSystemTime(addMinutes(new Date(), 1));
  await scanCode(page, amara.qrToken);
  await expect(page.getByTestId('scan-result-warning')).toContainText(/Already checked in.*\d:\d\d/);
  expect((await data.getBooking(amara.id)).checkedInAt).toBe(checkedInAt);
});

test('acceptance check 7: another partner’s ticket is red', async ({ app, backend, page, partner }) => {
  const otherData = new TestData(backend, await backend.createPartner());
  const { session } = await otherData.createPublishedOffering({ startsAt: addHours(backend.getTime(), 1) });
  const { id, qrToken } = await otherData.createConfirmedBooking(session);
  const expectedBooking = await otherData.getBooking(id);
  await app.open(partner);
  await app.openTab('Scan');

  await scanCode(page, qrToken);

  await expect(page.getByTestId('scan-result-danger')).toContainText('Ticket not recognized');
  expect(await otherData.getBooking(id)).toEqual(expectedBooking);
});

test('a morning with a manual check-in, a wrong scan undone and 3 of 5 arriving', async ({
  amara,
  app,
  data,
  page,
  partner,
  session,
}) => {
  const elodie = await data.createConfirmedBooking(session, { participantNames: ['Élodie', 'Marc'] });
  const lukas = await data.createConfirmedBooking(session, { participantNames: ['Lukas'] });
  await app.open(partner);
  await openGuestList(app);

  await page.getByRole('button', { name: 'Check in Élodie' }).click();
  await expect(page.getByText('2 of 8 guests arrived')).toBeVisible();

  await page.getByRole('button', { name: 'Scan tickets' }).click();
  await scanCode(page, lukas.qrToken);
  await expect(page.getByTestId('scan-result-success')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Lukas’s check-in was undone')).toBeVisible();

  await scanCode(page, amara.qrToken);
  await page.getByRole('button', { name: 'Change how many arrived' }).click();
  await page.getByRole('textbox', { name: 'Guests who arrived' }).fill('3');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('scan-result-success')).toContainText('5 of 8 guests arrived');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Amara 3 of 5 arrived/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check in Lukas' })).toBeVisible();
  expect(await Promise.all([elodie, lukas, amara].map(({ id }) => data.getBooking(id)))).toMatchObject([
    { arrivedCount: 2, activity: expect.arrayContaining([expect.objectContaining({ checkInMethod: 'manual' })]) },
    { checkedInAt: null },
    { arrivedCount: 3, totalMinor: amara.totalMinor },
  ]);
});

test('a scan whose response was lost is green on retry', async ({ amara, app, data, page, partner }) => {
  await app.open(partner);
  await app.openTab('Scan');
  const restoreResponses = await app.dropResponses('/checkin');
  await scanCode(page, amara.qrToken);
  await expect(page.getByText('Ticket not checked yet')).toBeVisible();
  expect((await data.getBooking(amara.id)).checkedInAt).not.toBeNull();
  await restoreResponses();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('scan-result-success')).toBeVisible();
});

test('the booking shows a scan’s check-in before any refetch returns', async ({ amara, app, page, partner }) => {
  await app.open(partner);
  await app.openTab('Scan');
  await app.holdRequests(/^\/bookings/);
  await scanCode(page, amara.qrToken);

  await page.getByRole('button', { name: 'View booking' }).click();

  await expect(page.getByText(/^Reference/)).toBeVisible();
  await expect(page.getByText(/Checked in.*\d:\d\d/).filter({ visible: true })).toBeVisible();
});

test('a second phone sees a check-in live', async ({ amara, app, createApp, page, partner }) => {
  const secondApp = await createApp();
  await secondApp.open(partner);
  await openGuestList(secondApp);
  await expect(secondApp.page.getByRole('button', { name: 'Check in Amara' })).toBeVisible();
  await app.open(partner);
  await app.openTab('Scan');

  await scanCode(page, amara.qrToken);

  await expect(secondApp.page.getByRole('button', { name: /^Amara checked in at/ })).toBeVisible();
});

test.describe('from Home, in at most three taps', () => {
  test('a guest of the next session is checked in by name', async ({ amara, app, data, page, partner }) => {
    await app.open(partner);

    await openGuestList(app);
    await page.getByRole('searchbox', { name: 'Find a guest' }).fill('tunde');
    await page.getByRole('button', { name: 'Check in Amara' }).click();

    await expect.poll(async () => (await data.getBooking(amara.id)).arrivedCount).toBe(5);
  });

  test('a request is accepted', async ({ app, data, page, partner, session }) => {
    const booking = await data.createPendingBooking(session);
    await app.open(partner);

    await page.getByRole('button', { name: 'Accept Hannah' }).click();

    await expect.poll(async () => (await data.getBooking(booking.id)).status).toBe('confirmed');
  });

  test('a message to the session’s guests is started', async ({ app, data, page, partner, session }) => {
    await data.createConfirmedBooking(session);
    await app.open(partner);

    await openGuestList(app);
    await page.getByRole('button', { name: 'Message all' }).click();

    await expect(page.getByRole('dialog').getByRole('textbox')).toBeEditable();
  });
});
