import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const API_URL = 'https://api.daymark.example';

test('replaces the third-party reachability probe', () => {
  createConnectivity(`${API_URL}/`);
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityUrl).toBe(`${API_URL}/healthz`);
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  ['connected', { isConnected: true, isInternetReachable: true }, true],
  ['connected but not validated', { isConnected: true, isInternetReachable: false }, true],
  ['unknown', { isConnected: null, isInternetReachable: null }, true],
  ['disconnected', { isConnected: false, isInternetReachable: false }, false],
])('reports a link that is %s', (_description, state, expected) => {
  const listener = jest.fn();
  createConnectivity(API_URL).subscribe(listener);
  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(expected);
});
