import type { SyncDependencies } from './syncDependencies';
import { isServerError, ServerError } from './syncServer';
import { Timer } from './timing';

const TOUCH_INTERVAL_MS = 60_000;

/** Updates a map's last-edited time and thumbnail after edits: at most once a minute, and on leaving. */
export class MapToucher {
  private readonly intervalTimer: Timer;
  private hasNewEdits = false;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly mapId: string,
    private readonly createThumbnail: () => string | undefined,
  ) {
    this.intervalTimer = new Timer(dependencies.clock, () => this.flush());
  }

  recordEdit(): void {
    this.hasNewEdits = true;
    if (!this.intervalTimer.isRunning) this.intervalTimer.restart(TOUCH_INTERVAL_MS);
  }

  flush(): void {
    if (!this.hasNewEdits) return;
    this.hasNewEdits = false;
    this.dependencies.server.touchMap(this.mapId, this.createThumbnail()).catch((error: unknown) => {
      if (isServerError(error, 'transient')) this.hasNewEdits = true;
      if (!(error instanceof ServerError)) this.dependencies.reportError(error);
    });
  }

  stop(): void {
    this.intervalTimer.cancel();
  }
}
