import type { z } from 'zod';

import { getAccountKeyPrefix } from '@/src/lib/model/storageKeys';

import { SerialExecutor } from '../concurrency';
import type { ReleaseLock, SyncDependencies } from '../syncDependencies';
import { LOCAL_FORMAT_VERSION } from './storedFormats';

/** A key and its JSON. */
export type SerializedRow = [string, string];

export function serializeRow(key: string, row: object): SerializedRow {
  return [key, JSON.stringify({ formatVersion: LOCAL_FORMAT_VERSION, ...row })];
}

/** One account's sync data on the device, as versioned JSON rows. Keys are relative to the account. */
export class RowStore {
  private readonly keyPrefix: string;
  private readonly mutations = new SerialExecutor();
  private isClosed = false;

  constructor(private readonly dependencies: SyncDependencies) {
    this.keyPrefix = `${getAccountKeyPrefix(dependencies.userId)}sync/`;
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.dependencies.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix + prefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  /** Returns the readable rows by key. A row that fails `schema` is moved under "unreadable/". */
  async readRows<Row>(keys: string[], schema: z.ZodType<Row>): Promise<Map<string, Row>> {
    const rows = new Map<string, Row>();
    if (keys.length === 0) return rows;
    const entries = await this.dependencies.storage.multiGet(keys.map((key) => this.keyPrefix + key));
    for (const [storageKey, json] of entries) {
      if (json === null) continue;
      const key = storageKey.slice(this.keyPrefix.length);
      try {
        rows.set(key, schema.parse(JSON.parse(json)));
      } catch (cause) {
        this.dependencies.reportError(new Error(`Row key=${key} is unreadable`, { cause }));
        await this.quarantineRow([key, json]).catch(this.dependencies.reportError);
      }
    }
    return rows;
  }

  /** Rejects when the disk is full. */
  writeRows(rows: SerializedRow[]): Promise<void> {
    return this.mutations.run(async () => {
      if (this.isClosed || rows.length === 0) return;
      await this.dependencies.storage.multiSet(rows.map(([key, json]) => [this.keyPrefix + key, json]));
    });
  }

  removeRows(keys: string[]): Promise<void> {
    return this.mutations.run(async () => {
      if (this.isClosed || keys.length === 0) return;
      await this.dependencies.storage.multiRemove(keys.map((key) => this.keyPrefix + key));
    });
  }

  /** Locks the rows under `prefix` against other browser tabs. */
  tryLockRows(prefix: string): Promise<ReleaseLock | null> {
    return this.dependencies.tryAcquireLock(this.keyPrefix + prefix);
  }

  /** Resolves after the writes in progress. Later ones are ignored, so that sign-out leaves nothing behind. */
  close(): Promise<void> {
    return this.mutations.run(async () => {
      this.isClosed = true;
    });
  }

  private async quarantineRow([key, json]: SerializedRow): Promise<void> {
    await this.writeRows([[`unreadable/${key}`, json]]);
    await this.removeRows([key]);
  }
}
