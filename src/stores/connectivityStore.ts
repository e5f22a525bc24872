import { create } from 'zustand';

/** Offline means that the phone has no connection, or that the last request got no response. */
export const useConnectivityStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}
