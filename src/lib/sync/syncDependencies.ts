import type { IdGenerator } from '@/src/lib/model/ids';

import type { SyncServer } from './syncServer';
import type { Clock } from './timing';

/** The part of AsyncStorage that sync uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export type ReleaseLock = () => void;

/** Events that the user must be told about. */
export type SyncNotice = 'changes-refused' | 'topic-deleted' | 'map-limit' | 'storage-full';

export interface SyncDependencies {
  userId: string;
  server: SyncServer;
  storage: KeyValueStorage;
  clock: Clock;
  generateId: IdGenerator;
  /** Exclusive among all that share `storage`, and released when the process ends. Null when it is held. */
  tryAcquireLock: (name: string) => Promise<ReleaseLock | null>;
  showNotice: (notice: SyncNotice) => void;
  reportError: (error: unknown) => void;
}
