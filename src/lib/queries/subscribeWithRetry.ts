import type { LiveObserver, LiveSource } from '@/src/lib/firebase/listen';
import { getBackoffDelayMs } from '@/src/lib/sync/backoff';

/** Subscribes to `source`, and again with backoff after each error. Returns the function that unsubscribes. */
export function subscribeWithRetry<Data>(
  source: LiveSource<Data>,
  observer: Partial<LiveObserver<Data>>,
): () => void {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: () => void;

  function attachListener(): void {
    unsubscribe = source({
      onData(data) {
        failureCount = 0;
        observer.onData?.(data);
      },
      onDisconnect: () => observer.onDisconnect?.(),
      onError(error) {
        retryTimer = setTimeout(attachListener, getBackoffDelayMs(failureCount));
        failureCount += 1;
        observer.onError?.(error);
      },
    });
  }

  attachListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
