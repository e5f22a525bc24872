import { onlineManager } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Connectivity } from '@/services/types';
import { useConnectivityStore } from '@/stores/connectivityStore';

const PROBE_INTERVAL_MS = 3000;

/** While the app is offline, probes the server so that it recovers by itself. Returns the function that stops it. */
export function startConnectivityMonitor(connectivity: Connectivity): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  // The client records the outcome of every request in the store.
  const probeServer = (): void => void callApi('get', '/healthz').catch(() => undefined);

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
