import { createOfferingFixture, createSessionFixture } from '@test/fixtures';
import { pickDate, pressButton, pressTab, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

/** sessionStarts are the instants of the sessions that the offering already has. */
async function openSessionEditor(sessionStarts: string[] = []) {
  const offering = createOfferingFixture();
  const sessions = sessionStarts.map((startsAt) => createSessionFixture({ offeringId: offering.id, startsAt }));
  const context = await renderApp({ state: { offerings: [offering], sessions } });
  await pressTab('Offerings');
  await pressButton(/High Ridge Guided Hike/);
  await pressButton('Add sessions');
  return { ...context, offering, sessions };
}

async function addStartTime(time: string) {
  await pressButton('Add a start time');
  await typeText('Pick a time', time);
}

test('a weekly repeat skips an existing session and stores the typed capacity', async () => {
  const { sessions } = await openSessionEditor(['2099-06-02T07:00:00Z']);

  await pressTab('Every week');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Tuesday' }));
  await addStartTime('09:00');
  await addStartTime('15:30');
  await pickDate(/^From/, '2099-06-01');
  await pickDate(/^Until/, '2099-06-09');
  await typeText('Capacity', '1,200');
  await screen.findByText(/^1 start time is skipped/);
  await pressButton('Add 3 sessions');

  expect(await screen.findByText('3 sessions added')).toBeOnTheScreen();
  expect(sessions.map(({ capacity }) => capacity)).toEqual([12, 1200, 1200, 1200]);
});

test('a capacity can be typed on an Arabic keypad', async () => {
  await openSessionEditor();

  await typeText('Capacity', '٢٥');

  expect(await screen.findByLabelText('Capacity')).toHaveDisplayValue('25');
});

test('an incomplete repeat shows each error and stores nothing', async () => {
  const { sessions } = await openSessionEditor();

  await pressTab('Every week');
  await typeText('Capacity', '');
  await pressButton('Add sessions');

  expect(await screen.findByText('Choose at least one day.')).toBeVisible();
  for (const text of ['Add at least one start time.', 'Choose a date.', 'Enter 1 or more.']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(sessions).toEqual([]);
});

test('the preview reports a date that has passed', async () => {
  await openSessionEditor();

  await pickDate(/^Date/, '2020-01-01');
  await addStartTime('09:00');

  expect(await screen.findByText('That date has passed. Choose a later one.')).toBeVisible();
});

test('a failed save keeps the schedule for the retry', async () => {
  const { server, offering, sessions } = await openSessionEditor();
  server.failNextRequest(`POST /offerings/${offering.id}/sessions`);

  await addStartTime('09:00');
  await pressButton('Add 1 session');
  await pressButton('Try again');

  expect(await screen.findByText('1 session added')).toBeOnTheScreen();
  expect(sessions).toHaveLength(1);
});

test('leaving with an unsaved schedule asks first', async () => {
  await openSessionEditor();

  await addStartTime('09:00');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a save whose response was lost closes the editor', async () => {
  const { server, offering, sessions, setOnline } = await openSessionEditor();
  server.failNextRequest(`POST /offerings/${offering.id}/sessions`, 'loseResponse');
  await addStartTime('09:00');
  await pressButton('Add 1 session');
  await screen.findByText(/^No answer from Daymark/);

  setOnline(true);

  expect(await screen.findByText(/^That went through/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'All sessions' })).toBeVisible();
  expect(sessions).toHaveLength(1);
});
