import { createAccountStorage } from '@/lib/accountStorage';
import { setAppState } from '@test/appState';
import { createOfferingFixture, createSessionFixture, USER_ID } from '@test/fixtures';
import { pickDate, pressButton, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const FEED_URL = 'https://daymark.test/calendar-feeds/secret';

/** Two offerings, each with a session of capacity 12 on 2 June 2099; the first has 6 guests. */
async function openCalendar() {
  const offerings = [createOfferingFixture(), createOfferingFixture({ title: 'Summit Sunset Walk' })];
  const sessions = offerings.map(({ id, title }, index) =>
    createSessionFixture({
      offeringId: id,
      offeringTitle: title,
      startsAt: '2099-06-02T08:00:00Z',
      ...(index === 0 && { bookedCount: 6, activeBookingCount: 2 }),
    }),
  );
  const context = await renderApp({ state: { offerings, sessions, calendarFeedUrl: FEED_URL } });
  await pressButton('Calendar');
  return { ...context, sessions };
}

async function fillChangeForm(action: RegExp) {
  await pressButton('Close or change sessions');
  fireEvent.press(await screen.findByRole('radio', { name: action }));
  await pickDate(/^From/, '2099-06-02');
}

async function openChangeForm(action: RegExp) {
  const context = await openCalendar();
  await fillChangeForm(action);
  return context;
}

test('"Today" returns from another month', async () => {
  await openCalendar();
  await pressButton('Next month');
  expect(screen.queryByRole('radio', { name: /^Today/ })).toBeNull();

  await pressButton('Today');

  expect(await screen.findByRole('radio', { name: /^Today/, checked: true })).toBeVisible();
});

test('a session with more guests than the new capacity blocks the change', async () => {
  await openChangeForm(/^Change capacity/);

  await typeText('Capacity', '5');

  expect(await screen.findByText(/^This session already has more guests/)).toBeVisible();
  expect(screen.getByText('6 of 12')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Change capacity' })).toBeDisabled();
});

test('a change leaves out the offerings that are not chosen', async () => {
  const { sessions } = await openChangeForm(/^Stop sales/);

  await pressButton(/^Offerings:/);
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Summit Sunset Walk/ }));
  await pressButton('Done');
  await pressButton('Stop sales for 1 session');
  await pressButton('Stop sales');

  expect(await screen.findByText('Sales stopped for 1 session')).toBeOnTheScreen();
  expect(sessions.map(({ salesStopped }) => salesStopped)).toEqual([true, false]);
});

test('"All offerings" covers an offering that the cached list lacked', async () => {
  const { server, restartApp } = await openChangeForm(/^Stop sales/);
  await screen.findByRole('button', { name: 'Stop sales for 2 sessions' });
  setAppState('background');
  await waitFor(async () => expect(await createAccountStorage(USER_ID).getItem('query-cache')).toContain('"all"'));
  const offering = createOfferingFixture({ title: 'Forest Stream Walk' });
  server.state.offerings.push(offering);
  server.state.sessions.push(createSessionFixture({ offeringId: offering.id, startsAt: '2099-06-02T08:00:00Z' }));

  setAppState('active');
  restartApp();
  await pressButton('Calendar');
  await fillChangeForm(/^Stop sales/);

  expect(await screen.findByRole('button', { name: 'Stop sales for 3 sessions' })).toBeVisible();
});

test('a failed cancellation keeps the message', async () => {
  const { server, sessions } = await openChangeForm(/^Cancel sessions/);
  server.failNextRequest('POST /session-changes');

  await typeText('Message to guests', 'A storm is coming.');
  await pressButton('Cancel 2 sessions');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Something went wrong on our side. Please try again.')).toBeVisible();
  expect(screen.getByLabelText('Message to guests')).toHaveDisplayValue('A storm is coming.');
  expect(sessions.map(({ status }) => status)).toEqual(['open', 'open']);
});

test('subscribing opens the webcal address, and says what to do if no app handles it', async () => {
  const { services } = await openCalendar();
  services.openUrl.mockRejectedValue(new Error('no activity handles the webcal scheme'));

  await pressButton('Calendar feed');
  await pressButton('Subscribe on this phone');

  expect(await screen.findByText(/^No app on this phone can subscribe/)).toBeVisible();
  expect(services.openUrl).toHaveBeenCalledWith('webcal://daymark.test/calendar-feeds/secret');
});

test('"Copy link" copies the feed’s address', async () => {
  const { services } = await openCalendar();

  await pressButton('Calendar feed');
  await pressButton('Copy link');

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(services.sharing.copyText).toHaveBeenCalledWith(FEED_URL);
});

test('turning the feed off removes its link', async () => {
  await openCalendar();

  await pressButton('Calendar feed');
  await pressButton(/^Turn off feed/);
  await pressButton('Turn off');

  expect(await screen.findByRole('button', { name: 'Create link' })).toBeVisible();
  expect(screen.queryByText(FEED_URL)).toBeNull();
});

test('a cancellation whose response was lost returns to the calendar', async () => {
  const { server, setOnline } = await openChangeForm(/^Cancel sessions/);
  server.failNextRequest('POST /session-changes', 'loseResponse');
  await typeText('Message to guests', 'A storm is coming.');
  await pressButton('Cancel 2 sessions');
  await pressButton('Yes, cancel');
  await screen.findByText(/^No answer from Daymark/);

  setOnline(true);

  expect(await screen.findByText(/^That went through/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Close or change sessions' })).toBeVisible();
});
