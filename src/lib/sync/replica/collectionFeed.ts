import type { Entity, MapRecord } from '@/src/lib/model/records';

import type { SyncDependencies } from '../syncDependencies';
import type { RecordPage, RecordPosition, Unsubscribe } from '../syncServer';
import { fetchCommitTimes } from './commitTimes';

/** A write is stamped before it commits, so it can become visible after writes with a later `updatedAt`. */
export const WATERMARK_MARGIN_MS = 120_000;

/** The SDK's cost for one change grows with the number of results that a listener holds. */
const LISTENER_LIMIT = 100;
const PAGE_SIZE = 500;
const VERIFICATION_DELAY_MS = 1_000;
/** Counted from the end of an overflow. */
const MISSED_COMMIT_SCAN_DELAYS_MS = [3_000, 10_000, 30_000];

export interface CollectionFeedOptions {
  mapId: string;
  entity: Entity;
  /** Undefined loads the whole collection. */
  watermark: number | undefined;
  /** A server time taken before the feed starts. */
  startedAt: number;
  onRecords: (records: MapRecord[]) => void;
  /** Every write committed before `watermark` has been delivered. */
  onInSync: (watermark: number) => void;
  /** The server has a commit that this feed will never deliver. */
  onMissedCommit: () => void;
  onError: (error: unknown) => void;
}

/** Delivers one collection's changes through a capped listener, and through pages when that overflows. */
export class CollectionFeed {
  isInSync = false;
  /** The listener starts inside the margin, so it can miss a slow commit. Only a new feed would deliver that. */
  canMissWrites = false;

  private unsubscribe: Unsubscribe | undefined;
  private cancelVerification: (() => void) | undefined;
  private readonly scanCancellers: (() => void)[] = [];
  private readonly deliveredCommitTimes = new Set<number>();
  private snapshotCount = 0;
  private isStopped = false;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly options: CollectionFeedOptions,
  ) {
    const { watermark } = options;
    this.listenAfter({ updatedAt: watermark === undefined ? 0 : watermark - WATERMARK_MARGIN_MS });
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe?.();
    this.cancelVerification?.();
    this.cancelScans();
  }

  private listenAfter(after: RecordPosition): void {
    const { clock, server } = this.dependencies;
    const { mapId, entity, onError } = this.options;
    const initialSnapshotCount = this.snapshotCount;
    const next = (page: RecordPage): void => {
      this.cancelVerification?.();
      if (this.snapshotCount === initialSnapshotCount && !page.isFull) {
        this.cancelVerification = clock.schedule(
          () => this.verifyFirstSnapshot(after).catch(onError),
          VERIFICATION_DELAY_MS,
        );
      }
      this.snapshotCount += 1;
      this.handleSnapshot(page);
    };
    this.unsubscribe = server.watchRecords(
      { mapId, entity, after, limit: LISTENER_LIMIT },
      { next, error: onError },
    );
  }

  private deliverPage({ records, commitTimes }: RecordPage): void {
    commitTimes.forEach((commitTime) => this.deliveredCommitTimes.add(commitTime));
    this.options.onRecords(records);
  }

  private handleSnapshot(page: RecordPage): void {
    const { startedAt, onInSync, onError } = this.options;
    const { end, isFull } = page;
    this.isInSync = !isFull;
    this.deliverPage(page);
    if (this.isStopped) return;
    if (isFull) {
      this.unsubscribe?.();
      this.cancelScans();
      this.fetchPagesAfter(end).catch(onError);
    } else {
      onInSync(this.canMissWrites ? startedAt : Math.max(startedAt, end.updatedAt));
    }
  }

  /**
   * A write that commits while a listener is being attached can go unreported until the collection's next
   * change, as measured on the Firestore emulator. One read of the same range delivers it.
   */
  private async verifyFirstSnapshot(after: RecordPosition): Promise<void> {
    const { snapshotCount } = this;
    const page = await this.fetchPage(after);
    // A snapshot that arrived meanwhile may be newer than the page.
    if (!this.isStopped && this.snapshotCount === snapshotCount) this.deliverPage(page);
  }

  private async fetchPagesAfter(start: RecordPosition): Promise<void> {
    const { startedAt } = this.options;
    let page: RecordPage = { records: [], commitTimes: new Set(), end: start, isFull: true };
    while (page.isFull) {
      page = await this.fetchPage(page.end);
      if (!this.isStopped) this.deliverPage(page);
      // Merging the last echo of a closed map stops the feed.
      if (this.isStopped) return;
    }
    this.canMissWrites = page.end.updatedAt > startedAt - WATERMARK_MARGIN_MS;
    if (this.canMissWrites) this.scheduleScans(page.end.updatedAt);
    this.listenAfter(page.end);
  }

  private scheduleScans(endTime: number): void {
    const runScan = (): void => void this.scanForMissedCommit(endTime).catch(this.options.onError);
    for (const delayMs of MISSED_COMMIT_SCAN_DELAYS_MS) {
      this.scanCancellers.push(this.dependencies.clock.schedule(runScan, delayMs));
    }
  }

  private cancelScans(): void {
    this.scanCancellers.splice(0).forEach((cancelScan) => cancelScan());
  }

  /** A large commit can become visible seconds after its `updatedAt`, when the listener has already passed it. */
  private async scanForMissedCommit(endTime: number): Promise<void> {
    const { mapId, entity, startedAt, onMissedCommit } = this.options;
    const range = { mapId, entity, startTime: startedAt - WATERMARK_MARGIN_MS, endTime };
    const commitTimes = await fetchCommitTimes(this.dependencies.server, range);
    const hasMissedCommit = commitTimes.some((commitTime) => !this.deliveredCommitTimes.has(commitTime));
    if (hasMissedCommit && !this.isStopped) onMissedCommit();
  }

  private fetchPage(after: RecordPosition): Promise<RecordPage> {
    const { mapId, entity } = this.options;
    return this.dependencies.server.fetchRecords({ mapId, entity, after, limit: PAGE_SIZE });
  }
}
