import { createBookingFixture, createOfferingFixture, PARTNER_ID } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/types';
import { addMonths, getLocalDate } from '@/lib/dateTime';

const today = getLocalDate(Date.now(), 'Europe/Madrid');
const month = today.slice(0, 7);

const failedSettlement: Schemas['Settlement'] = {
  id: '0198a000-0000-7000-8000-000000000003',
  partnerId: PARTNER_ID,
  periodStart: '2026-05-10',
  periodEnd: '2026-05-16',
  currency: 'EUR',
  grossMinor: 10000,
  feeMinor: 1500,
  netMinor: 8500,
  bookingCount: 1,
  status: 'failed',
  paidAt: null,
  failureReason: 'The account is closed',
  createdAt: '2026-05-17T03:00:00Z',
};

async function openEarnings(overrides: Partial<Schemas['Booking']>[], settlements: Schemas['Settlement'][] = []) {
  const bookings = overrides.map((fields) =>
    createBookingFixture({ status: 'completed', localDate: today, totalMinor: 10000, feeMinor: 1500, ...fields }),
  );
  const context = await renderApp({ state: { offerings: [createOfferingFixture()], bookings, settlements } });
  await pressButton(/^Earnings this month/);
  await screen.findAllByRole('button', { name: /^Net income/ });
  return context;
}

test('each currency has a summary of its own', async () => {
  await openEarnings([{ currency: 'JPY' }, {}]);

  expect(screen.getByRole('button', { name: 'Net income · EUR: €85.00' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Net income · JPY: JP¥8,500' })).toBeVisible();
});

test('a bar shows the totals of its month without a request', async () => {
  const { setOnline } = await openEarnings([{ localDate: `${addMonths(month, -2)}-15` }]);
  setOnline(false);

  fireEvent.press(screen.getByRole('radio', { name: /€85.00$/ }));

  expect(await screen.findByRole('button', { name: 'Net income: €85.00' })).toBeVisible();
  expect(screen.getByText('Connect to see this month’s details.')).toBeVisible();
});

test('a no-show becomes income only when it is marked completed', async () => {
  await openEarnings([{}, { status: 'no_show' }, { status: 'confirmed' }]);
  expect(screen.getByRole('button', { name: 'Net income: €85.00' })).toBeVisible();

  await pressButton(/^No-shows/);
  await pressButton('Mark completed: Hannah');
  await pressButton('Yes, they came');
  await pressButton('Go back');

  expect(await screen.findByRole('button', { name: 'Net income: €170.00' })).toBeVisible();
});

test('the shared file keeps its byte order mark and its names', async () => {
  const { services } = await openEarnings([{ travelerFirstName: 'Zoë 민준' }]);

  await pressButton(/^Export/);

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [{ fileName, content }] = services.sharing.shareFile.mock.lastCall;
  expect(fileName).toBe(`daymark-earnings-${month}.csv`);
  expect(Buffer.from(content)).toEqual(Buffer.from('\uFEFFReference,Traveler\r\nK7M2QX,Zoë 민준\r\n'));
});

test('a failed export shares nothing and offers a retry', async () => {
  const { server, services } = await openEarnings([{}]);
  server.failNextRequest('GET /earnings/export');

  await pressButton(/^Export/);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test('a failed settlement shows its reason and its bookings', async () => {
  await openEarnings([{ settlementId: failedSettlement.id }], [failedSettlement]);

  await pressButton(/^10 May – 16 May/);

  expect(await screen.findByText(/^The payout failed: The account is closed/)).toBeVisible();
  expect(await screen.findByRole('button', { name: /^Hannah · K7M2QX/ })).toBeVisible();
});

test('a later month shows its confirmed bookings without an income summary', async () => {
  await openEarnings([{ status: 'confirmed', localDate: `${addMonths(month, 1)}-15` }]);

  await pressButton('Next month');

  expect(await screen.findByText('1 confirmed booking')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Net income/ })).toBeNull();
});
