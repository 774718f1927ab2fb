import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

const useNetworkStore = create(() => ({ isOnline: true }));

export function startNetworkMonitor(): void {
  // The default reachability check sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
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
