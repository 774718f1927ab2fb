import { create } from 'zustand';

import { watchConnectivity } from './connectivity';

const useNetworkStore = create(() => ({ isOnline: true }));

export function startNetworkMonitor(): void {
  watchConnectivity((isOnline) => {
    if (isOnline !== getIsOnline()) useNetworkStore.setState({ isOnline });
  });
}

/** Whether the device has a network. The server can still be unreachable. */
export function getIsOnline(): boolean {
  return useNetworkStore.getState().isOnline;
}

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  return useNetworkStore.subscribe(({ isOnline }) => listener(isOnline));
}

export function useIsOnline(): boolean {
  return useNetworkStore(({ isOnline }) => isOnline);
}
