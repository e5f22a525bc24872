import { createBookingFixture, createOfferingFixture, createSessionFixture, getInstantFromNow } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const offerings = [createOfferingFixture()];

test('an accepted request leaves Home before Home is fetched again', async () => {
  const { server } = await renderApp({ state: { offerings, bookings: [createBookingFixture()] } });
  await screen.findByText('Needs your answer');
  server.failNextRequest('GET /home', 'hang');

  await pressButton('Accept Hannah');

  await waitFor(() => expect(screen.queryByText('Needs your answer')).toBeNull());
});

test('the earnings tile never adds currencies', async () => {
  const session = createSessionFixture({ startsAt: getInstantFromNow(0) });
  const bookings = ['EUR', 'USD'].map((currency) => createBookingFixture({ status: 'completed', currency }, session));

  await renderApp({ state: { offerings, bookings } });

  expect(await screen.findByRole('button', { name: 'Earnings this month: €153, +1 currency' })).toBeVisible();
});

test('a day without sessions shows the next one', async () => {
  await renderApp({ state: { offerings, sessions: [createSessionFixture()] } });

  expect(await screen.findByText('No sessions today')).toBeVisible();
  expect(screen.getByRole('button', { name: /High Ridge Guided Hike/ })).toBeVisible();
});

test('a dismissed attendance prompt stays dismissed after a restart', async () => {
  const sessions = [createSessionFixture({ startsAt: getInstantFromNow(-6), uncheckedBookingCount: 2 })];
  const { restartApp } = await renderApp({ state: { offerings, sessions } });
  await screen.findByText('2 bookings weren’t checked in');

  await pressButton(/^Dismiss the reminder/);
  restartApp();

  await screen.findByRole('button', { name: 'Calendar' });
  expect(screen.queryByText('2 bookings weren’t checked in')).toBeNull();
});

test('a published offering without a bookable session has a warning', async () => {
  await renderApp({ state: { offerings: [createOfferingFixture({ hasBookableSession: false })] } });

  expect(await screen.findByText('High Ridge Guided Hike can’t be booked')).toBeVisible();
});
