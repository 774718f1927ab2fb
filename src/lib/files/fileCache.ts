import { z } from 'zod';

import type { FileStorage } from '@/src/lib/device/fileTypes';

import { fileRefSchema, getFileKey, type FileRef } from './fileRef';
import type { StoredTable } from './storedTable';

export const cacheEntrySchema = z.object({ file: fileRefSchema, usedAt: z.number() });
type CacheEntry = z.infer<typeof cacheEntrySchema>;

interface FileCacheOptions {
  storage: FileStorage;
  table: StoredTable<CacheEntry>;
  maxSizeBytes: number;
  download(file: FileRef): Promise<Uint8Array>;
  /** Files that an upload still needs. They are never evicted and do not count toward `maxSizeBytes`. */
  getPinnedKeys(): Promise<ReadonlySet<string>>;
  /** Receives the failed writes of a read, so that a full disk blocks neither opening nor uploading a file. */
  reportError(error: unknown): void;
}

/** The attachments' bytes on this device. Evicts the least recently used files above `maxSizeBytes`. */
export class FileCache {
  private entries: Promise<Map<string, CacheEntry>> | undefined;
  private readonly downloads = new Map<string, Promise<Uint8Array>>();
  private isClosed = false;

  constructor(private readonly options: FileCacheOptions) {}

  /** Downloads the file unless it is on this device. */
  async getBytes(file: FileRef): Promise<Uint8Array> {
    const bytes = (await this.touchEntry(file)) ? await this.options.storage.read(getFileKey(file)) : null;
    return bytes ?? this.downloadOnce(file);
  }

  /** Null when the file is not on this device. */
  async findUri(file: FileRef): Promise<string | null> {
    return (await this.touchEntry(file)) ? this.options.storage.getUri(getFileKey(file)) : null;
  }

  async write(file: FileRef, bytes: Uint8Array): Promise<void> {
    if (this.isClosed) return;
    // The entry follows the bytes, so a partly written file is never taken for a complete one.
    await this.options.storage.write(getFileKey(file), bytes);
    await this.recordUse(file);
    await this.evictExcess();
  }

  /** Stores the bytes of `source` under `target` too, and resolves with them. */
  async copy(source: FileRef, target: FileRef): Promise<Uint8Array> {
    const bytes = await this.getBytes(source);
    if (getFileKey(source) !== getFileKey(target))
      await this.write(target, bytes).catch(this.options.reportError);
    return bytes;
  }

  /** Removes the files of every map that is not in `mapIds`. */
  async retainMaps(mapIds: ReadonlySet<string>): Promise<void> {
    for (const file of await this.getEvictableFiles()) {
      if (!mapIds.has(file.mapId)) await this.removeFile(file);
    }
  }

  /** While closed, a download that is still in flight stores nothing, so it cannot outlive a sign-out. */
  setClosed(isClosed: boolean): void {
    this.isClosed = isClosed;
  }

  /** Ordered from least to most recently used. */
  private getEntries(): Promise<Map<string, CacheEntry>> {
    this.entries ??= this.options.table.readAll().then((entries) => {
      entries.sort((first, second) => first.usedAt - second.usedAt);
      return new Map(entries.map((entry) => [getFileKey(entry.file), entry]));
    });
    return this.entries;
  }

  /** Returns whether the file has an entry. */
  private async touchEntry(file: FileRef): Promise<boolean> {
    const hasEntry = (await this.getEntries()).has(getFileKey(file));
    if (hasEntry) await this.recordUse(file).catch(this.options.reportError);
    return hasEntry;
  }

  private async recordUse(file: FileRef): Promise<void> {
    const key = getFileKey(file);
    const entry = { file, usedAt: Date.now() };
    const entries = await this.getEntries();
    entries.delete(key);
    entries.set(key, entry);
    if (!this.isClosed) await this.options.table.write(key, entry);
  }

  private downloadOnce(file: FileRef): Promise<Uint8Array> {
    const key = getFileKey(file);
    const download =
      this.downloads.get(key) ?? this.downloadAndWrite(file).finally(() => this.downloads.delete(key));
    this.downloads.set(key, download);
    return download;
  }

  private async downloadAndWrite(file: FileRef): Promise<Uint8Array> {
    const bytes = await this.options.download(file);
    await this.write(file, bytes).catch(this.options.reportError);
    return bytes;
  }

  private async getEvictableFiles(): Promise<FileRef[]> {
    const pinnedKeys = await this.options.getPinnedKeys();
    return [...(await this.getEntries())].filter(([key]) => !pinnedKeys.has(key)).map(([, { file }]) => file);
  }

  private async evictExcess(): Promise<void> {
    const files = await this.getEvictableFiles();
    let totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    for (const file of files) {
      if (totalBytes <= this.options.maxSizeBytes) return;
      totalBytes -= file.sizeBytes;
      await this.removeFile(file);
    }
  }

  private async removeFile(file: FileRef): Promise<void> {
    const key = getFileKey(file);
    (await this.getEntries()).delete(key);
    await this.options.storage.remove(key);
    await this.options.table.remove(key);
  }
}
