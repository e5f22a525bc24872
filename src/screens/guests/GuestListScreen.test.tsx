import { createCheckInState, TICKET_CODES } from '@test/checkInFixtures';
import { createBookingFixture } from '@test/fixtures';
import { pressButton, renderApp, typeText } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openGuestList(records = createCheckInState()) {
  const context = await renderApp({ state: records.state });
  await pressButton(/\d – /);
  await screen.findByRole('button', { name: 'More actions' });
  return { ...context, ...records };
}

test('a manual check-in shows before any refetch returns', async () => {
  const { server } = await openGuestList();
  await screen.findByText('Amara');
  server.failNextRequest('GET /bookings', 'hang');

  await pressButton('Check in Amara');

  expect(await screen.findByText('3 of 5 guests arrived')).toBeVisible();
});

test('a manual check-in leaves the rows in their order', async () => {
  await openGuestList();

  await pressButton('Check in Amara');
  await screen.findByText('Amara is checked in');

  expect(screen.getAllByText(/^(Amara|Élodie)$/).map(({ children }) => children[0])).toEqual(['Amara', 'Élodie']);
  expect(screen.queryByText('Arrived')).toBeNull();
});

test('a guest who was checked in by hand is under Arrived after a visit to another screen', async () => {
  await openGuestList();
  await pressButton('Check in Amara');
  await screen.findByText('Amara is checked in');

  await pressButton('Scan tickets');
  await screen.findByTestId('scanner');
  await pressButton('Back');

  expect(await screen.findByText('Arrived')).toBeVisible();
});

test('the snackbar undoes a check-in', async () => {
  const { amara } = await openGuestList();
  await pressButton('Check in Amara');

  await pressButton('Undo');

  expect(await screen.findByText('Amara’s check-in was undone')).toBeOnTheScreen();
  expect(amara.checkedInAt).toBeNull();
});

test('a manual check-in whose response was lost succeeds on retry', async () => {
  const { server, amara } = await openGuestList();
  server.failNextRequest(`POST /bookings/${amara.id}/check-in`, 'loseResponse');
  await pressButton('Check in Amara');

  await pressButton('Try again');

  expect(await screen.findByText('Amara is checked in')).toBeOnTheScreen();
});

test('offline, the list can be shared but not changed', async () => {
  const { setOnline, services } = await openGuestList();
  await screen.findByText('Élodie');
  setOnline(false);

  await pressButton('Share list');

  expect(screen.getByRole('button', { name: 'Check in Élodie' })).toBeDisabled();
  await waitFor(() => expect(services.sharing.sharePdf.mock.calls[0]?.[0].html).toContain('Élodie'));
});

test('Accept all confirms every request of the session', async () => {
  const records = createCheckInState();
  const requests = ['Hannah', 'Kenji'].map((name) =>
    createBookingFixture({ travelerFirstName: name }, records.session),
  );
  records.state.bookings.push(...requests);
  await openGuestList(records);

  await pressButton('Accept all');

  expect(await screen.findByText('2 requests accepted')).toBeOnTheScreen();
  expect(requests.map(({ status }) => status)).toEqual(['confirmed', 'confirmed']);
});

test('a green card warns about a ticket of another session', async () => {
  const records = createCheckInState();
  records.elodie.sessionId = 'another-session';
  const { device } = await openGuestList(records);
  await pressButton('Scan tickets');
  await screen.findByTestId('scanner');

  act(() => device.scanCode(TICKET_CODES.elodie));

  expect(await screen.findByText(/for a different session/)).toBeVisible();
  expect(screen.getByText('Checked in')).toBeVisible();
});

test('cancelling states its consequence and sends the message', async () => {
  const { server, session } = await openGuestList();
  await pressButton('More actions');
  await pressButton('Cancel session');
  await screen.findByText(/^2 bookings, 5 guests will be notified/);

  await typeText('Message to guests (optional)', 'A storm is coming');
  await pressButton('Cancel session');

  expect(await screen.findByText(/^This session was cancelled/)).toBeVisible();
  expect(server.listRequests(`POST /sessions/${session.id}/cancel`)[0]?.body).toEqual({ message: 'A storm is coming' });
});

test('the cancellation message stays when the last booking goes while it is typed', async () => {
  const { server, session } = await openGuestList();
  await pressButton('More actions');
  await pressButton('Cancel session');
  await typeText('Message to guests (optional)', 'A storm is coming');

  Object.assign(session, { activeBookingCount: 0, bookedCount: 0 });
  server.failNextRequest(`POST /sessions/${session.id}/cancel`);
  await pressButton('Cancel session');
  await screen.findByText(/no guests need to be told/);

  expect(screen.getByLabelText('Message to guests (optional)')).toHaveDisplayValue('A storm is coming');
});

test('a session without bookings can be deleted', async () => {
  const records = createCheckInState({ bookedCount: 0, allowedActions: ['delete'] });
  records.state.bookings = [];
  const { server } = await openGuestList(records);
  await pressButton('More actions');
  await pressButton('Delete session');

  await pressButton('Delete session');

  expect(await screen.findByText('No sessions today')).toBeVisible();
  expect(server.state.sessions).toEqual([]);
});

test('the attendance review completes only the selected bookings', async () => {
  const records = createCheckInState({ status: 'completed', allowedActions: [] });
  records.state.bookings.forEach((booking) => (booking.allowedActions = ['complete']));
  const { amara, elodie } = await openGuestList(records);
  await pressButton('Review attendance');

  fireEvent.press(await screen.findByRole('checkbox', { name: /Élodie/ }));
  await pressButton('Mark 1 booking completed');

  expect(await screen.findByText('1 booking marked completed')).toBeOnTheScreen();
  expect([amara.status, elodie.status]).toEqual(['confirmed', 'completed']);
});

test('the list is refetched after scanning, not during it', async () => {
  const { device, server } = await openGuestList();
  const countListRequests = () => server.listRequests('GET /bookings').filter(({ query }) => query.sessionId).length;
  await pressButton('Scan tickets');
  await screen.findByTestId('scanner');
  const initialCount = countListRequests();

  act(() => device.scanCode(TICKET_CODES.amara));
  await screen.findByText('Checked in');
  act(() => device.scanCode(TICKET_CODES.elodie));
  await screen.findByText('Élodie · 2 guests');
  expect(countListRequests()).toBe(initialCount);
  await pressButton('Back');

  expect(await screen.findByText('5 of 5 guests arrived')).toBeVisible();
  await waitFor(() => expect(countListRequests()).toBe(initialCount + 1));
});

test('Message all adds a saved reply after the typed text', async () => {
  const { server } = await openGuestList();
  server.state.savedReplies.push({ id: 'parking', title: 'Parking', text: 'Park by the station.' });
  await pressButton('Message all');
  await typeText('Message', 'Good morning!');

  await pressButton('Insert saved reply Parking');

  expect(await screen.findByDisplayValue('Good morning! Park by the station.')).toBeVisible();
});

test('offline, today’s bookings open from the guest lists on the phone', async () => {
  const { setOnline } = await openGuestList();
  await screen.findByText('Amara');
  await pressButton('Back');
  setOnline(false);

  await pressButton(/^Guests today/);

  expect(await screen.findByText('Amara · 3 guests')).toBeVisible();
});
