import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The state is `unknown` for a moment at launch, which counts as active. */
function getIsAppActive(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Whether the app is in the foreground, and not covered by the app switcher or the lock screen. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}
