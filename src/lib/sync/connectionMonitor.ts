import { getBackoffDelayMs } from './backoff';
import { SerialExecutor } from './concurrency';
import type { SyncDependencies } from './syncDependencies';
import type { Unsubscribe } from './syncServer';
import { Timer } from './timing';

/** Gives the SDK's own first retries time to succeed. */
const MIN_RESET_DELAY_MS = 3_000;

/** Tracks whether the server is reachable. The device's network state is only a hint until a listener confirms it. */
export class ConnectionMonitor {
  isOffline = false;

  private readonly resets = new SerialExecutor();
  private readonly retryTimer: Timer;
  private unsubscribe: Unsubscribe | undefined;
  private failureCount = 0;
  private isStopped = false;

  /** `onChange` also runs when a reset ends with the connection restored. */
  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly onChange: () => void,
  ) {
    this.retryTimer = new Timer(dependencies.clock, () => this.resetConnection());
  }

  start(hasNetwork: boolean): void {
    if (!hasNetwork) this.setOffline(true);
    this.watchConnection({ isAfterReset: false });
  }

  /** Call when the device's network changes and when the app returns to the foreground. */
  reconnect(hasNetwork: boolean): void {
    if (!hasNetwork) this.setOffline(true);
    this.failureCount = 0;
    this.resetConnection();
  }

  /** All listeners share one stream, on which the SDK waits 10 minutes for a hung request without reporting it. */
  handleListenerTimeout(): void {
    // While offline, retryTimer resets the connection.
    if (!this.isOffline) this.resetConnection();
  }

  stop(): void {
    this.isStopped = true;
    this.stopWatching();
  }

  private setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    this.onChange();
  }

  private watchConnection({ isAfterReset }: { isAfterReset: boolean }): void {
    this.unsubscribe = this.dependencies.server.watchConnection((isConnected) => {
      if (isConnected) {
        this.failureCount = 0;
        this.retryTimer.cancel();
        if (this.isOffline || isAfterReset) this.setOffline(false);
      } else {
        this.retryTimer.restart(MIN_RESET_DELAY_MS + getBackoffDelayMs(this.failureCount));
        this.failureCount += 1;
        this.setOffline(true);
      }
    });
  }

  private stopWatching(): void {
    this.retryTimer.cancel();
    this.unsubscribe?.();
  }

  private resetConnection(): void {
    this.resets
      .run(async () => {
        if (this.isStopped) return;
        // The listener would report the reset itself as an outage.
        this.stopWatching();
        await this.dependencies.server.resetConnection();
        if (!this.isStopped) this.watchConnection({ isAfterReset: true });
      })
      .catch(this.dependencies.reportError);
  }
}
