import { setAppState } from '@test/appState';
import { createCheckInState, TICKET_CODES } from '@test/checkInFixtures';
import { pressButton, pressTab, renderApp, typeText } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

async function openScanner() {
  const { state, ...records } = createCheckInState();
  const context = await renderApp({ state });
  await pressTab('Scan');
  await screen.findByTestId('scanner');
  return { ...context, ...records, scanCode: (code: string) => act(() => context.device.scanCode(code)) };
}

test('a code held in view sends one request, and its card stays green', async () => {
  const { scanCode, server } = await openScanner();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  for (let count = 0; count < 5; count += 1) scanCode(TICKET_CODES.amara);
  await screen.findByText('Checked in');
  scanCode(TICKET_CODES.amara);
  clock.mockRestore();

  expect(screen.getByText('Checked in')).toBeVisible();
  expect(server.listRequests('POST /checkin')).toHaveLength(1);
});

test('a bad scan does not block the next guest', async () => {
  const { scanCode, services } = await openScanner();

  scanCode(TICKET_CODES.amara);
  await screen.findByText('Amara · 3 guests');
  scanCode('hello');
  await screen.findByText('Ticket not recognized');
  scanCode(TICKET_CODES.elodie);

  expect(await screen.findByText(/5 of 5 guests arrived/)).toBeVisible();
  expect(services.playHaptic.mock.calls).toEqual([['success'], ['error'], ['success']]);
});

test('a result is announced to a screen reader', async () => {
  const { scanCode } = await openScanner();

  scanCode(TICKET_CODES.amara);
  await screen.findByText('Checked in');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/^Checked in. Amara/));
});

test('a rejection that arrives after the next scan is shown beside that scan’s card', async () => {
  const { scanCode } = await openScanner();

  scanCode('hello');
  scanCode(TICKET_CODES.amara);

  expect(await screen.findByText('The ticket before: Ticket not recognized')).toBeVisible();
  expect(await screen.findByText('Checked in')).toBeVisible();
});

test('a code still in view after a lost response is green once the app is online', async () => {
  const { scanCode, server, setOnline } = await openScanner();
  server.failNextRequest('POST /checkin', 'loseResponse');
  scanCode(TICKET_CODES.amara);
  await screen.findByText('Ticket not checked yet');
  setOnline(true);
  await screen.findByRole('button', { name: 'Try again', disabled: false });

  scanCode(TICKET_CODES.amara);

  expect(await screen.findByText('Checked in')).toBeVisible();
});

test('offline, Scan asks for a connection and checks nothing in', async () => {
  const { scanCode, setOnline } = await openScanner();

  setOnline(false);
  scanCode(TICKET_CODES.amara);

  expect(screen.getByText('Connect to check in')).toBeVisible();
  expect(screen.queryByText('Checking ticket…')).toBeNull();
});

test('Undo removes the check-in and its card', async () => {
  const { scanCode, amara } = await openScanner();
  scanCode(TICKET_CODES.amara);

  await pressButton('Undo');

  expect(await screen.findByText('Point the camera at the QR code on a ticket')).toBeVisible();
  expect(amara.checkedInAt).toBeNull();
});

test('a mistyped code is kept for correction', async () => {
  await openScanner();
  await pressButton('Enter code manually');
  await typeText('Ticket code', 'aaaa-bbbb-ccc');
  await pressButton('Check in');
  await screen.findByText('Ticket not recognized');

  await pressButton('Enter code manually');

  expect(await screen.findByDisplayValue('aaaa-bbbb-ccc')).toBeVisible();
});

test('the torch button turns the torch on', async () => {
  await openScanner();

  await pressButton('Turn torch on');

  expect(await screen.findByLabelText('torch on')).toBeVisible();
});

test('the camera stops on another tab', async () => {
  await openScanner();

  await pressTab('Home');

  await waitFor(() => expect(screen.queryByTestId('scanner', { includeHiddenElements: true })).toBeNull());
});

test('the camera stops in the background', async () => {
  await openScanner();

  setAppState('background');

  expect(screen.queryByTestId('scanner')).toBeNull();
});

test('the camera permission is requested when Scan opens, not before', async () => {
  const { services } = await renderApp({
    prepare: ({ services: { camera } }) => camera.getPermission.mockResolvedValue('undetermined'),
  });
  await screen.findByRole('tab', { name: 'Scan' });
  expect(services.camera.requestPermission).not.toHaveBeenCalled();

  await pressTab('Scan');

  expect(await screen.findByTestId('scanner')).toBeVisible();
});

test('with the camera denied, Scan links to Settings and accepts a typed code', async () => {
  const { services } = await renderApp({
    state: createCheckInState().state,
    prepare: ({ services: { camera } }) => camera.getPermission.mockResolvedValue('denied'),
  });
  await pressTab('Scan');

  await pressButton('Open Settings');
  await pressButton('Type the ticket code');
  await typeText('Ticket code', 'aaaa bbbb cccc');
  await pressButton('Check in');

  expect(await screen.findByText('Checked in')).toBeVisible();
  expect(services.openSettings).toHaveBeenCalledTimes(1);
});
