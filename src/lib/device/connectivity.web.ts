/** NetInfo listens only to navigator.connection in Chromium, which does not always report a reconnect. */
export function watchConnectivity(listener: (isOnline: boolean) => void): void {
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  reportState();
}
