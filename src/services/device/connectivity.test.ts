import { createConnectivity } from './connectivity';

const mockGetCurrentState = jest.fn();

jest.mock('@react-native-community/netinfo/src/internal/nativeInterface', () => ({
  configure: jest.fn(),
  getCurrentState: () => mockGetCurrentState(),
  eventEmitter: { addListener: () => ({ remove: jest.fn() }) },
}));

test.each([
  ['connected, as iOS reports it', { isConnected: true }, true],
  ['connected but not validated by Android', { isConnected: true, isInternetReachable: false }, true],
  ['unknown', { isConnected: null }, true],
  ['disconnected', { isConnected: false }, false],
])('reports a link that is %s without a request', async (_description, state, expected) => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  mockGetCurrentState.mockResolvedValue(state);

  const actual = await new Promise((resolve) => createConnectivity('https://api.daymark.example').subscribe(resolve));

  expect(actual).toBe(expected);
  expect(fetchSpy).not.toHaveBeenCalled();
});
