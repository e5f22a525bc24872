import { readFile } from 'node:fs/promises';
import { subHours } from 'date-fns/subHours';
import { expect, type Fixtures, test } from './support/fixtures';

/** Books a session that started in the current minute, and completes each booking. */
async function createCompletedBookings(
  { backend, data, partner }: Pick<Fixtures, 'backend' | 'data' | 'partner'>,
  priceMinor: number,
  groups: string[][],
) {
  const startsAt = new Date();
  await backend.setClock(subHours(startsAt, 1));
  const { session } = await data.createPublishedOffering({ priceMinor, startsAt });
  const bookingIds = [];
  for (const participantNames of groups) {
    bookingIds.push((await data.createConfirmedBooking(session, { participantNames })).id);
  }
  await backend.setClock(new Date());
  for (const id of bookingIds) await partner.api.post('/bookings/{id}/complete', { path: { id } });
  return session;
}

/** Reads an amount with two decimals, such as "€1,250.00" or "1250.00". */
function parseMinorUnits(text = ''): number {
  return Number(text.replace(/\D/g, ''));
}

test('acceptance check 10: two completed bookings add up to gross, fees and net', async ({
  app,
  backend,
  data,
  page,
  partner,
}) => {
  await createCompletedBookings({ backend, data, partner }, 10000, [['Hannah'], ['Kenji']]);
  await app.open(partner);

  await page.getByRole('button', { name: 'Earnings this month: €170' }).click();

  await expect(page.getByRole('button', { name: 'Gross: €200.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fees: −€30.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Net income: €170.00' })).toBeVisible();
});

test('a settlement, its bookings and its CSV agree to the cent', async ({ app, backend, data, page, partner }) => {
  const groups = [['Zoë'], ['민준', 'Ana'], ['=2+3']];
  const { localDate } = await createCompletedBookings({ backend, data, partner }, 1010, groups);
  await backend.runSettlement(localDate, localDate);
  await app.open(partner);
  await page.getByRole('button', { name: /^Earnings this month/ }).click();
  await page.getByRole('button', { name: /€34\.33 3 bookings Scheduled/ }).click();

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const csv = await readFile(await (await downloadEvent).path(), 'utf8');

  const [header, ...records] = csv
    .split('\r\n')
    .filter(Boolean)
    .map((line) => line.split(','));
  const sumColumn = (name: string) =>
    records.reduce((sum, record) => sum + parseMinorUnits(record[header?.indexOf(name) ?? -1]), 0);
  expect(header?.[0]).toBe('\uFEFFReference');
  expect(records.map((record) => record[3]).sort()).toEqual(["'=2+3", 'Zoë', '민준']);
  expect(['Gross', 'Fee', 'Net'].map(sumColumn)).toEqual([4040, 607, 3433]);
  for (const amount of ['€40.40', '−€6.07', '€34.33']) {
    await expect(page.getByText(amount, { exact: true }).filter({ visible: true })).toBeVisible();
  }
  for (const [reference = '', , , , , , gross, fee, net] of records) {
    const row = page.getByRole('button', { name: reference.replace(/^'/, '') });
    await expect(row).toContainText(`€${net}`);
    await expect(row).toContainText(`€${gross} − €${fee} fee`);
  }
});
