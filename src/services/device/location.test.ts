import { getCurrentPositionAsync, getLastKnownPositionAsync, type LocationObject } from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 43.15, longitude: -4.62 } } as LocationObject;

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

test('returns the current position', async () => {
  jest.mocked(getCurrentPositionAsync).mockResolvedValue(POSITION);
  expect(await location.getCurrentPosition()).toEqual({ lat: 43.15, lng: -4.62 });
});

test('returns the last known position after a timeout', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(POSITION);
  const position = location.getCurrentPosition();
  await jest.runOnlyPendingTimersAsync();
  expect(await position).toEqual({ lat: 43.15, lng: -4.62 });
});

test('rejects if location services are off and no recent position is known', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location services are disabled'));
  await expect(location.getCurrentPosition()).rejects.toThrow('Location services are disabled');
});
