import { SerialExecutor } from '../concurrency';
import type { EngineContext } from '../engineContext';
import type { ReleaseLock } from '../syncDependencies';
import { getCopyPrefix, getHeaderKey } from './copyCatalog';
import { RecordBuckets } from './recordBuckets';
import { serializeRow, type SerializedRow } from './rowStore';
import {
  copyBucketSchema,
  MAX_ROW_LENGTH,
  omitDefaults,
  restoreDefaults,
  type CopyHeader,
  type CopyState,
} from './storedFormats';

/**
 * The server's state of one map as this device last saw it, without pending ops.
 * Every browser tab reads the stored copy, and only the tab that holds its lock writes it.
 */
export class LocalCopy {
  state: CopyState = { map: null, role: null, isComplete: false, loadedAt: 0, watermarks: {}, openedAt: 0 };
  readonly records = new RecordBuckets();

  private readonly operations = new SerialExecutor();
  /** Null when the stored buckets do not correspond to those in memory, so that a save rewrites them all. */
  private generation: string | null = null;
  private releaseLock: ReleaseLock | null = null;
  /** Stops saving until the map is next opened. Otherwise every edit would serialise the whole map in vain. */
  private isOutOfSpace = false;
  private isClosed = false;

  constructor(
    private readonly context: EngineContext,
    private readonly mapId: string,
  ) {}

  /** Leaves the copy empty when any stored part of it is missing. */
  load(): Promise<void> {
    return this.operations.run(async () => {
      const hasLock = await this.tryAcquireLock();
      const header = await this.context.copies.readHeader(this.mapId);
      if (!header) return;
      const keys = Array.from({ length: header.bucketCount }, (_, index) =>
        this.getBucketKey(header.generation, index),
      );
      const rowsByKey = await this.context.rows.readRows(keys, copyBucketSchema);
      const rows = keys.flatMap((key) => rowsByKey.get(key) ?? []);
      if (rows.length < keys.length) return;
      rows.forEach(({ entity, records }) => this.records.addBucket(entity, restoreDefaults(entity, records)));
      this.state = header.state;
      if (hasLock) this.generation = header.generation;
    });
  }

  save(): Promise<void> {
    return this.operations.run(async () => {
      if (this.isOutOfSpace || !(await this.tryAcquireLock())) return;
      const rows = this.generation === null ? [] : this.serializeChangedBuckets(this.generation);
      const hasOversizedRow = rows.some(([, json]) => json.length > MAX_ROW_LENGTH);
      if (this.generation === null || hasOversizedRow) await this.rewriteAllBuckets();
      else await this.writeBucketsAndHeader(this.generation, rows);
    });
  }

  /** Removes the stored copy. The records stay in memory. */
  wipe(): Promise<void> {
    return this.operations.run(() => {
      this.generation = null;
      return this.context.copies.removeCopy(this.mapId);
    });
  }

  close(): Promise<void> {
    return this.operations.run(async () => {
      this.isClosed = true;
      this.releaseLock?.();
      this.releaseLock = null;
    });
  }

  private async tryAcquireLock(): Promise<boolean> {
    if (this.isClosed) return false;
    this.releaseLock ??= await this.context.rows.tryLockRows(getCopyPrefix(this.mapId));
    return this.releaseLock !== null;
  }

  private async rewriteAllBuckets(): Promise<void> {
    const { copies, generateId } = this.context;
    await copies.removeCopy(this.mapId);
    const generation = generateId();
    this.records.reassignRecords();
    await this.writeBucketsAndHeader(generation, this.serializeChangedBuckets(generation));
    if (this.isOutOfSpace) await copies.removeCopy(this.mapId);
  }

  /** The header is written last, so that a stored watermark is never ahead of its records. */
  private async writeBucketsAndHeader(generation: string, bucketRows: SerializedRow[]): Promise<void> {
    const header: CopyHeader = { generation, bucketCount: this.records.bucketCount, state: this.state };
    const headerRow = serializeRow(getHeaderKey(this.mapId), header);
    const writeRows = (rows: SerializedRow[]): Promise<boolean> =>
      this.context.copies.writeWithEviction(rows, this.state.openedAt);
    this.generation = null;
    if ((await writeRows(bucketRows)) && (await writeRows([headerRow]))) this.generation = generation;
    else this.isOutOfSpace = true;
  }

  private getBucketKey(generation: string, index: number): string {
    return `${getCopyPrefix(this.mapId)}${generation}/${index}`;
  }

  private serializeChangedBuckets(generation: string): SerializedRow[] {
    return this.records.takeChangedBuckets().map(({ index, entity, records }) =>
      serializeRow(this.getBucketKey(generation, index), {
        entity,
        records: records.map((record) => omitDefaults(entity, record)),
      }),
    );
  }
}
