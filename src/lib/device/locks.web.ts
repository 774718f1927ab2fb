/** The lock excludes the other tabs of this origin. The browser releases it when the tab closes. */
export function tryAcquireLock(name: string): Promise<(() => void) | null> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { ifAvailable: true }, (lock) =>
        lock ? new Promise<void>((releaseLock) => resolve(releaseLock)) : resolve(null),
      )
      .catch(reject);
  });
}
