import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

/** Moves the app between the foreground and the background. Leaving the foreground also saves the query cache. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...listeners].forEach((listener) => listener(state)));
}
