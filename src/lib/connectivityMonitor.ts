import { onlineManager } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Connectivity } from '@/services/types';
import { useConnectivityStore } from '@/stores/connectivityStore';

const PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 8000;

let isProbing = false;

/**
 * Asks whether the server can be reached; the client records the outcome of every request in the connectivity store.
 * One probe runs at a time, or an old one's timeout would undo a recovery.
 */
export function probeServer(): void {
  if (isProbing) return;
  isProbing = true;
  void callApi('get', '/healthz', { timeout: PROBE_TIMEOUT_MS })
    .catch(() => undefined)
    .finally(() => (isProbing = false));
}

/** While the app is offline, probes the server so that it recovers by itself. Returns the function that stops it. */
export function startConnectivityMonitor(connectivity: Connectivity): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined;

  const unsubscribeFromStore = useConnectivityStore.subscribe(({ isOnline }, previous) => {
    if (isOnline === previous.isOnline) return;
    onlineManager.setOnline(isOnline);
    clearInterval(probeTimer);
    if (!isOnline) probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  });
  const unsubscribeFromDevice = connectivity.subscribe((isConnected) => {
    if (!isConnected) useConnectivityStore.setState({ isOnline: false });
    else if (!useConnectivityStore.getState().isOnline) probeServer();
  });

  return () => {
    unsubscribeFromDevice();
    unsubscribeFromStore();
    clearInterval(probeTimer);
  };
}
