import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from './dateTime';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The current minute in epoch milliseconds. Re-renders once a minute, so countdowns run and "today" moves. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
