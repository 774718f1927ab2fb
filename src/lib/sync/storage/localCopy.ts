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

  /** Writes the changed buckets and then the header, so that a watermark is never ahead of its records. */
  save(): Promise<void> {
    return this.operations.run(async () => {
      if (!(await this.tryAcquireLock())) return;
      const { copies, generateId } = this.context;
      let rows = this.generation === null ? null : this.serializeChangedBuckets(this.generation);
      if (this.generation === null || !rows?.every(([, json]) => json.length <= MAX_ROW_LENGTH)) {
        await copies.removeCopy(this.mapId);
        this.generation = generateId();
        this.records.reassignRecords();
        rows = this.serializeChangedBuckets(this.generation);
      }
      const header: CopyHeader = {
        generation: this.generation,
        bucketCount: this.records.bucketCount,
        state: this.state,
      };
      const headerRow = serializeRow(getHeaderKey(this.mapId), header);
      // Until the header is written, a failure leaves the stored buckets behind those in memory.
      this.generation = null;
      const { openedAt } = this.state;
      const isWritten =
        (await copies.writeWithEviction(rows, openedAt)) &&
        (await copies.writeWithEviction([headerRow], openedAt));
      if (isWritten) this.generation = header.generation;
      else await copies.removeCopy(this.mapId);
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
