import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { useAuthStore } from '@/stores/authStore';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { hideSnackbar } from '@/stores/snackbarStore';

import { startFakeServer, type FakeServer } from './fakeServer/server';
import type { FakeState } from './fakeServer/state';
import { createFakeServices } from './fakeServices';

type FakeServices = ReturnType<typeof createFakeServices>['services'];

interface RenderOptions {
  /** What the fake server holds at the start. */
  state?: Partial<FakeState>;
  isSignedIn?: boolean;
  /** Runs before the first render, to set up failures or permissions. */
  prepare?(context: { server: FakeServer; services: FakeServices }): void;
}

let activeServer: FakeServer | undefined;

afterEach(async () => {
  cleanup();
  await activeServer?.close();
  await AsyncStorage.clear();
  resetStores();
});

function resetStores() {
  useAuthStore.setState({ status: 'loading' }, true);
  useConnectivityStore.setState({ isOnline: true });
  onlineManager.setOnline(true);
  hideSnackbar();
}

/** Renders the whole app against a fake server of its own. */
export async function renderApp({ state, isSignedIn = true, prepare }: RenderOptions = {}) {
  const server = await startFakeServer(state);
  activeServer = server;
  const { services, device } = createFakeServices(server.url, isSignedIn ? JSON.stringify(server.issueTokens()) : null);
  prepare?.({ server, services });
  render(<App services={services} />);

  const setOnline = (isOnline: boolean) => {
    server.setReachable(isOnline);
    act(() => device.setConnected(isOnline));
  };
  /** A cold start: only the token storage and AsyncStorage remain. */
  const restartApp = () => {
    screen.unmount();
    resetStores();
    render(<App services={services} />);
  };
  return { server, services, device, setOnline, restartApp };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressTab(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(buttonName: RegExp, date: string) {
  await pressButton(buttonName);
  await typeText('Pick a date', date);
}
