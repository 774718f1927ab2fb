import { millisecondsInDay } from 'date-fns/constants';

import { TRASH_RETENTION_DAYS } from '@/constants/limits';
import { canEditContent, type MapInfo, type Role } from '@/src/lib/model/mapInfo';
import { ENTITIES, ROOT_TOPIC_ID, type Entity, type MapRecord } from '@/src/lib/model/records';

import type { LocalCopy } from '../storage/localCopy';
import type { SyncDependencies } from '../syncDependencies';
import { ServerError, type Unsubscribe } from '../syncServer';
import { Timer, withTimeout } from '../timing';
import { CollectionFeed, WATERMARK_MARGIN_MS } from './collectionFeed';

/** No query reports a purged record, so a copy is loaded anew before a deletion that it missed can be purged. */
const MAX_COPY_AGE_MS = (TRASH_RETENTION_DAYS - 1) * millisecondsInDay;

export interface SubscriptionListener {
  /** Null when the user is not an active member. */
  onRole: (role: Role | null) => void;
  onMap: (map: MapInfo) => void;
  onRecords: (entity: Entity, records: MapRecord[]) => void;
  /** A full load of `entity` has ended, and the server has only these records. */
  onFullLoad: (entity: Entity, recordIds: ReadonlySet<string>) => void;
  /** Runs once, when every write committed before the subscription began has been delivered. */
  onCaughtUp: () => void;
  /** The subscription must be replaced by a new one. */
  onExpired: () => void;
  onError: (error: unknown) => void;
}

/** Listens to the user's membership, then the map, then its collections, and advances the copy's watermarks. */
export class MapSubscription {
  hasCaughtUp = false;

  private readonly renewalTimer: Timer;
  private readonly stallTimer: Timer;
  private readonly unsubscribes: Unsubscribe[] = [];
  private feeds: CollectionFeed[] = [];
  private role: Role | null | undefined;
  private startedAt: number | undefined;
  private hasMap = false;
  private isStopped = false;

  /** The subscription fails when it is waiting for data and receives none for `stallTimeoutMs`. */
  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly mapId: string,
    private readonly copy: LocalCopy,
    private readonly stallTimeoutMs: number,
    private readonly listener: SubscriptionListener,
  ) {
    const { clock, server } = dependencies;
    this.renewalTimer = new Timer(clock, listener.onExpired);
    this.stallTimer = new Timer(clock, () =>
      this.handleError(new ServerError('timeout', `No data for mapId=${mapId} within ${stallTimeoutMs} ms`)),
    );
    this.resetStallTimer();
    this.unsubscribes.push(server.watchRole(mapId, { next: this.handleRole, error: this.handleError }));
    withTimeout(clock, server.fetchTime()).then(this.handleServerTime).catch(this.handleError);
  }

  get isInSync(): boolean {
    return this.feeds.length > 0 && this.feeds.every((feed) => feed.isInSync);
  }

  stop(): void {
    this.isStopped = true;
    this.renewalTimer.cancel();
    this.stallTimer.cancel();
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    this.feeds.forEach((feed) => feed.stop());
  }

  private handleError = (error: unknown): void => {
    if (!this.isStopped) this.listener.onError(error);
  };

  private handleRole = (role: Role | null): void => {
    if (role === this.role) return;
    const isFirstRole = this.role === undefined;
    this.role = role;
    this.resetStallTimer();
    if (isFirstRole && role !== null) {
      const observer = { next: this.handleMap, error: this.handleError };
      this.unsubscribes.push(this.dependencies.server.watchMap(this.mapId, observer));
    }
    this.listener.onRole(role);
    // The role decides which collections can be read.
    if (!isFirstRole) this.listener.onExpired();
  };

  private handleMap = (map: MapInfo): void => {
    if (!this.hasMap) this.fetchMissingRoot().catch(this.handleError);
    this.hasMap = true;
    this.startFeedsWhenReady();
    this.listener.onMap(map);
  };

  private handleServerTime = (serverTime: number): void => {
    this.startedAt = serverTime;
    this.startFeedsWhenReady();
  };

  private resetStallTimer(): void {
    if (this.isInSync || this.role === null) this.stallTimer.cancel();
    else this.stallTimer.restart(this.stallTimeoutMs);
  }

  private startFeedsWhenReady(): void {
    const { startedAt } = this;
    if (this.isStopped || !this.hasMap || startedAt === undefined || this.feeds.length > 0) return;
    const { state } = this.copy;
    if (startedAt - state.loadedAt > MAX_COPY_AGE_MS) {
      state.watermarks = {};
      state.loadedAt = startedAt;
    }
    const entities = ENTITIES.filter((entity) => entity !== 'recovered' || canEditContent(this.role));
    this.feeds = entities.map((entity) => this.startFeed(entity, startedAt));
    this.resetStallTimer();
  }

  private startFeed(entity: Entity, startedAt: number): CollectionFeed {
    const { watermarks } = this.copy.state;
    let loadedIds = watermarks[entity] === undefined ? new Set<string>() : null;
    return new CollectionFeed(this.dependencies, {
      mapId: this.mapId,
      entity,
      watermark: watermarks[entity],
      startedAt,
      onRecords: (records) => {
        this.resetStallTimer();
        records.forEach(({ id }) => loadedIds?.add(id));
        this.listener.onRecords(entity, records);
      },
      onInSync: (watermark) => {
        if (loadedIds) this.listener.onFullLoad(entity, loadedIds);
        loadedIds = null;
        watermarks[entity] = watermark;
        this.handleFeedInSync();
      },
      onMissedCommit: this.listener.onExpired,
      onError: this.handleError,
    });
  }

  private handleFeedInSync(): void {
    if (!this.renewalTimer.isRunning && this.feeds.some((feed) => feed.canMissWrites)) {
      this.renewalTimer.restart(WATERMARK_MARGIN_MS);
    }
    if (this.hasCaughtUp || !this.isInSync) return;
    this.hasCaughtUp = true;
    this.listener.onCaughtUp();
  }

  /** Nothing can be drawn without the root, which may be on the last page of a first load. */
  private async fetchMissingRoot(): Promise<void> {
    const isRootMissing = (): boolean => !this.copy.records.getRecord('topics', ROOT_TOPIC_ID);
    if (!isRootMissing()) return;
    const root = await this.dependencies.server.fetchTopic(this.mapId, ROOT_TOPIC_ID);
    if (root && isRootMissing() && !this.isStopped) this.listener.onRecords('topics', [root]);
  }
}
