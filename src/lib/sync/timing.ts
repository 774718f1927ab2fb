import { ServerError } from './syncServer';

const REQUEST_TIMEOUT_MS = 20_000;

export interface Clock {
  /** Device time. It may be wrong, so it never orders edits or bounds a query. */
  now(): number;
  /** Returns a function that cancels the callback. */
  schedule(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  schedule(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};

/** A one-shot timer that can be restarted. */
export class Timer {
  private cancelCallback: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  get isRunning(): boolean {
    return this.cancelCallback !== null;
  }

  restart(delayMs: number): void {
    this.cancel();
    this.cancelCallback = this.clock.schedule(() => {
      this.cancelCallback = null;
      this.callback();
    }, delayMs);
  }

  cancel(): void {
    this.cancelCallback?.();
    this.cancelCallback = null;
  }
}

/** Rejects with a "timeout" ServerError when `request` hangs. The request itself may still complete. */
export function withTimeout<Result>(clock: Clock, request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.schedule(
      () => reject(new ServerError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(cancelTimeout);
  });
}
