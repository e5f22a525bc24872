import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the screen has focus and the app is in the foreground. iOS reports a system prompt as `inactive`. */
export function useIsScreenActive(): boolean {
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && isInForeground;
}
