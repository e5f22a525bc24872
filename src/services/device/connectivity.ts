import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/types';

/** Reports only the network link. The app's own requests decide whether the server is reachable. */
export function createConnectivity(apiUrl: string): Connectivity {
  // The default configuration polls a Google address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl.replace(/\/+$/, '')}/healthz`, reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the link state is unknown.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
