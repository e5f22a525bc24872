import { notificationAsync } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each(['success', 'warning', 'error'] as const)('plays the %s pattern', (feedback) => {
  playHaptic(feedback);
  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
