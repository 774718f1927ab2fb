import type { MapInfo, Role } from '@/src/lib/model/mapInfo';
import type { Entity, MapRecord, Topic } from '@/src/lib/model/records';

import type { Change, RecordRef } from './queue/pendingOp';

export type Unsubscribe = () => void;

/**
 * "transient" and "timeout": the request may or may not have been processed, and is retried.
 * "refused": the server rejected it. "map-limit": the plan allows no more maps.
 */
export type ServerErrorKind = 'transient' | 'timeout' | 'refused' | 'map-limit';

export class ServerError extends Error {
  override readonly name = 'ServerError';

  constructor(
    readonly kind: ServerErrorKind,
    message: string,
  ) {
    super(message);
  }
}

export function isServerError(error: unknown, kind: ServerErrorKind): boolean {
  return error instanceof ServerError && error.kind === kind;
}

/** A position in a collection ordered by (updatedAt, id). Without `id`, it follows every record of that time. */
export interface RecordPosition {
  updatedAt: number;
  id?: string;
}

export interface RecordQuery {
  mapId: string;
  entity: Entity;
  after: RecordPosition;
  limit: number;
}

export interface RecordPage {
  /** After a listener's first page, only the records that changed. */
  records: MapRecord[];
  /** The distinct `updatedAt` values of `records`. */
  commitTimes: ReadonlySet<number>;
  /** The position of the query's last result, or `after` when it has none. */
  end: RecordPosition;
  /** The query has `limit` results, so more may follow `end`. */
  isFull: boolean;
}

/** What a commit's transaction read. */
export interface CommitSnapshot {
  /** The sequence of the queue's last applied op, or 0. */
  cursor: number;
  /** By getTargetKey. Missing documents are left out. */
  records: ReadonlyMap<string, MapRecord>;
}

/** Holds when the stored cursor is at most `cursor`, and each topic is live and has the same `text`. */
export interface AssumedSnapshot extends CommitSnapshot {
  records: ReadonlyMap<string, Topic>;
}

export interface CommitPlan {
  cursor: number;
  /** At most one per document, and without list changes. When empty, the cursor is not written either. */
  writes: Change[];
}

export interface CommitRequest<Plan extends CommitPlan> {
  mapId: string;
  queueId: string;
  recordsToRead: RecordRef[];
  /** When it holds, it replaces the reads, which saves a round trip and a request per record. */
  assumedSnapshot: AssumedSnapshot | null;
  createPlan: (snapshot: CommitSnapshot) => Plan;
}

export interface Observer<Value> {
  next: (value: Value) => void;
  error: (error: unknown) => void;
}

/** The backend as one user sees it. Expected failures are ServerErrors. Listeners never deliver cached data. */
export interface SyncServer {
  /** Succeeds when the same owner repeats it. */
  createMap(mapId: string, title: string): Promise<void>;
  touchMap(mapId: string, thumbnail: string | undefined): Promise<void>;
  /** One transaction, which fails if a document that it read changes before it is written. */
  commit<Plan extends CommitPlan>(request: CommitRequest<Plan>): Promise<Plan>;
  /** Epoch milliseconds on the clock that stamps `updatedAt`. */
  fetchTime(): Promise<number>;
  /** Null unless the user is an active member. */
  fetchRole(mapId: string): Promise<Role | null>;
  fetchTopic(mapId: string, topicId: string): Promise<Topic | undefined>;
  fetchRecords(query: RecordQuery): Promise<RecordPage>;
  watchRole(mapId: string, observer: Observer<Role | null>): Unsubscribe;
  watchMap(mapId: string, observer: Observer<MapInfo>): Unsubscribe;
  watchRecords(query: RecordQuery, observer: Observer<RecordPage>): Unsubscribe;
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Closes and reopens the connection, which skips the SDK's own backoff. */
  resetConnection(): Promise<void>;
}
