import type { Entity, MapRecord } from '@/src/lib/model/records';

import type { RecordPage, RecordPosition, SyncServer, Unsubscribe } from '../syncServer';

/** A write is stamped before it commits, so it can become visible after writes with a later `updatedAt`. */
export const WATERMARK_MARGIN_MS = 120_000;

/** The SDK's cost for one change grows with the number of results that a listener holds. */
const LISTENER_LIMIT = 100;
const PAGE_SIZE = 500;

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
  onError: (error: unknown) => void;
}

/** Delivers one collection's changes through a capped listener, and through pages when that overflows. */
export class CollectionFeed {
  isInSync = false;
  /** The listener starts inside the margin, so it can miss a slow commit. Only a new feed would deliver that. */
  canMissWrites = false;

  private unsubscribe: Unsubscribe | undefined;
  private isStopped = false;

  constructor(
    private readonly server: SyncServer,
    private readonly options: CollectionFeedOptions,
  ) {
    const { watermark } = options;
    this.listenAfter({ updatedAt: watermark === undefined ? 0 : watermark - WATERMARK_MARGIN_MS });
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe?.();
  }

  private listenAfter(after: RecordPosition): void {
    const { mapId, entity, onError } = this.options;
    this.unsubscribe = this.server.watchRecords(
      { mapId, entity, after, limit: LISTENER_LIMIT },
      { next: (page) => this.handleSnapshot(page), error: onError },
    );
  }

  private handleSnapshot({ records, end, isFull }: RecordPage): void {
    const { startedAt, onRecords, onInSync, onError } = this.options;
    this.isInSync = !isFull;
    onRecords(records);
    if (this.isStopped) return;
    if (isFull) {
      this.unsubscribe?.();
      this.fetchPagesAfter(end).catch(onError);
    } else {
      onInSync(this.canMissWrites ? startedAt : Math.max(startedAt, end.updatedAt));
    }
  }

  private async fetchPagesAfter(start: RecordPosition): Promise<void> {
    const { mapId, entity, startedAt, onRecords } = this.options;
    let page: RecordPage = { records: [], end: start, isFull: true };
    while (page.isFull && !this.isStopped) {
      page = await this.server.fetchRecords({ mapId, entity, after: page.end, limit: PAGE_SIZE });
      if (!this.isStopped) onRecords(page.records);
    }
    if (this.isStopped) return;
    this.canMissWrites = page.end.updatedAt > startedAt - WATERMARK_MARGIN_MS;
    this.listenAfter(page.end);
  }
}
