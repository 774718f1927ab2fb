import { SerialExecutor } from '../concurrency';
import type { SyncDependencies } from '../syncDependencies';
import type { CopyCatalog } from './copyCatalog';
import { serializeRow, type RowStore } from './rowStore';

/** Writes the rows that hold the user's work. Rows that do not fit on the disk are retried with each flush. */
export class WriteBuffer {
  isStorageFull = false;

  /** A null row is a removal. */
  private dirtyRows = new Map<string, object | null>();
  private readonly flushes = new SerialExecutor();

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly rows: RowStore,
    private readonly copies: CopyCatalog,
    private readonly onChange: () => void,
  ) {}

  /** Takes effect with the next flush. */
  setRow(key: string, row: object | null): void {
    this.dirtyRows.set(key, row);
  }

  /** Resolves once the write has been attempted, and never rejects. */
  flush(): Promise<void> {
    return this.flushes.run(async () => {
      if (this.dirtyRows.size === 0) return;
      const entries = [...this.dirtyRows];
      this.dirtyRows.clear();
      const isWritten = await this.writeEntries(entries);
      if (!isWritten) this.dirtyRows = new Map([...entries, ...this.dirtyRows]);
      this.setStorageFull(!isWritten);
    });
  }

  private async writeEntries(entries: [string, object | null][]): Promise<boolean> {
    const writtenRows = entries.flatMap(([key, row]) => (row ? [serializeRow(key, row)] : []));
    try {
      await this.rows.removeRows(entries.flatMap(([key, row]) => (row ? [] : [key])));
      return await this.copies.writeWithEviction(writtenRows);
    } catch (error) {
      this.dependencies.reportError(error);
      return false;
    }
  }

  private setStorageFull(isStorageFull: boolean): void {
    if (this.isStorageFull === isStorageFull) return;
    this.isStorageFull = isStorageFull;
    if (isStorageFull) this.dependencies.showNotice('storage-full');
    this.onChange();
  }
}
