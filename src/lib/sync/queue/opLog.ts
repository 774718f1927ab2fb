import type { RowStore } from '../storage/rowStore';
import { opRowSchema, splitIntoChunks, type OpRow } from '../storage/storedFormats';
import type { WriteBuffer } from '../storage/writeBuffer';
import type { ReleaseLock, SyncDependencies } from '../syncDependencies';
import type { Change, PendingOp } from './pendingOp';

const QUEUES_PREFIX = 'queues/';

function getWriterPrefix(writerId: string): string {
  return `${QUEUES_PREFIX}${writerId}/`;
}

function getFirstSequence(row: OpRow): number {
  return row.ops[0]?.sequence ?? 0;
}

interface RowEntry {
  key: string;
  row: OpRow;
}

/**
 * The stored ops of all maps. Each app launch or browser tab is a writer that adds rows only under its own
 * id and locks them while it runs. Rows whose lock is free belong to a writer that ended, and are adopted.
 */
export class OpLog {
  private readonly writerId: string;
  private readonly entryByOp = new Map<PendingOp, RowEntry>();
  private readonly locksByWriterId = new Map<string, ReleaseLock>();
  private lastSequence = 0;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly rows: RowStore,
    private readonly writeBuffer: WriteBuffer,
  ) {
    this.writerId = dependencies.generateId();
  }

  /** Must resolve before the first append. */
  async open(): Promise<void> {
    await this.tryLockWriter(this.writerId);
  }

  close(): void {
    this.locksByWriterId.forEach((releaseLock) => releaseLock());
    this.locksByWriterId.clear();
  }

  /** Takes over the rows of writers that have ended, and returns them in replay order. */
  async adoptAbandonedRows(): Promise<OpRow[]> {
    const adoptedPrefixes = await this.lockAbandonedWriters();
    if (adoptedPrefixes.length === 0) return [];
    // Listed again, because a writer can add rows until its lock is released.
    const keys = await this.rows.listKeys(QUEUES_PREFIX);
    const adoptedKeys = keys.filter((key) => adoptedPrefixes.some((prefix) => key.startsWith(prefix)));
    const rowsByKey = await this.rows.readRows(adoptedKeys, opRowSchema);
    rowsByKey.forEach((row, key) => this.indexEntry({ key, row }));
    return [...rowsByKey.values()].sort(
      (first, second) => getFirstSequence(first) - getFirstSequence(second),
    );
  }

  appendOps(mapId: string, mapTitle: string, changes: readonly Change[]): PendingOp[] {
    const { writerId, lastSequence } = this;
    const createdAt = this.dependencies.clock.now();
    const ops = changes.map((change, index) => ({
      writerId,
      sequence: lastSequence + index + 1,
      createdAt,
      change,
    }));
    const entries = splitIntoChunks(ops).map((chunk) => ({
      key: getWriterPrefix(writerId) + chunk[0].sequence,
      row: { mapId, mapTitle, ops: chunk },
    }));
    entries.forEach((entry) => this.indexEntry(entry));
    this.writeEntries(entries);
    return ops;
  }

  updateOp(op: PendingOp, fields: Partial<Pick<PendingOp, 'change' | 'isOverLimit'>>): void {
    Object.assign(op, fields);
    this.writeEntries(this.getEntries([op]));
  }

  removeOps(ops: readonly PendingOp[]): void {
    const entries = this.getEntries(ops);
    ops.forEach((op) => this.entryByOp.delete(op));
    for (const { row } of entries) row.ops = row.ops.filter((op) => this.entryByOp.has(op));
    this.writeEntries(entries);
  }

  private getEntries(ops: readonly PendingOp[]): RowEntry[] {
    return [...new Set(ops.flatMap((op) => this.entryByOp.get(op) ?? []))];
  }

  private indexEntry(entry: RowEntry): void {
    for (const op of entry.row.ops) {
      this.entryByOp.set(op, entry);
      this.lastSequence = Math.max(this.lastSequence, op.sequence);
    }
  }

  private writeEntries(entries: RowEntry[]): void {
    entries.forEach(({ key, row }) => this.writeBuffer.setRow(key, row.ops.length > 0 ? row : null));
    void this.writeBuffer.flush();
  }

  /** Returns their key prefixes. One tab adopts at a time, because one writer's ops can depend on another's. */
  private async lockAbandonedWriters(): Promise<string[]> {
    const keys = await this.rows.listKeys(QUEUES_PREFIX);
    const releaseAdoptionLock = await this.rows.tryLockRows(QUEUES_PREFIX);
    if (!releaseAdoptionLock) return [];
    const prefixes: string[] = [];
    for (const writerId of new Set(keys.flatMap((key) => key.split('/')[1] ?? []))) {
      if (await this.tryLockWriter(writerId)) prefixes.push(getWriterPrefix(writerId));
    }
    releaseAdoptionLock();
    return prefixes;
  }

  private async tryLockWriter(writerId: string): Promise<boolean> {
    const releaseLock = await this.rows.tryLockRows(getWriterPrefix(writerId));
    if (releaseLock) this.locksByWriterId.set(writerId, releaseLock);
    return releaseLock !== null;
  }
}
