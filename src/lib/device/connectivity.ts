import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` with the current state and on every change. */
export function watchConnectivity(listener: (isOnline: boolean) => void): void {
  // The default reachability check sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
