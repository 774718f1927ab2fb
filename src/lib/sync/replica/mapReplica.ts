import type { MapInfo, Role } from '@/src/lib/model/mapInfo';
import type { Patch } from '@/src/lib/model/patch';
import type { Entity, MapRecord, Topic } from '@/src/lib/model/records';

import { getBackoffDelayMs } from '../backoff';
import type { EngineContext } from '../engineContext';
import { areFieldsEqual } from '../equality';
import type { OpQueue } from '../queue/opQueue';
import { getOpTarget, MAP_TARGET, type ChangeTarget, type PendingOp } from '../queue/pendingOp';
import { LocalCopy } from '../storage/localCopy';
import { isServerError, ServerError } from '../syncServer';
import { Timer } from '../timing';
import { MapSubscription } from './mapSubscription';
import { MapView } from './mapView';
import { createUnseenTextPatches } from './unseenText';

const SAVE_DELAY_MS = 1_000;
const STALL_TIMEOUT_MS = 15_000;

/** An op is never echoed when a teammate overwrites it before the listener's next snapshot. */
const ECHO_TIMEOUT_MS = 2_000;

/** A map in memory: loads its local copy, merges the server's changes into it and saves it. */
export class MapReplica {
  readonly copy: LocalCopy;
  readonly view: MapView;
  isLoaded = false;
  isDenied = false;

  private subscription: MapSubscription | null = null;
  /** They stay in the op log until the copy that contains their effect has been saved. */
  private echoedOps: PendingOp[] = [];
  private failureCount = 0;
  private isClosed = false;
  private readonly subscribeTimer: Timer;
  private readonly saveTimer: Timer;
  private readonly echoTimer: Timer;

  constructor(
    private readonly context: EngineContext,
    private readonly queue: OpQueue,
    private readonly onChange: () => void,
    private readonly submitPatches: (patches: Patch[]) => void,
    private readonly onListenerTimeout: () => void,
  ) {
    this.copy = new LocalCopy(context, queue.mapId);
    this.view = new MapView(this.copy, queue);
    this.subscribeTimer = new Timer(context.clock, () => this.resubscribe());
    this.saveTimer = new Timer(context.clock, () => void this.save());
    this.echoTimer = new Timer(context.clock, () => this.handleEchoTimeout());
  }

  get isFailing(): boolean {
    return this.failureCount > 0;
  }

  get hasCaughtUp(): boolean {
    return this.subscription?.hasCaughtUp ?? false;
  }

  async load(): Promise<void> {
    await this.copy.load().catch(this.context.reportError);
    if (this.queue.creationOp) this.copy.state.isComplete = true;
    this.isLoaded = true;
    this.view.populateDocument();
    this.onChange();
    // In a later task, so that the stored copy is drawn before the listeners are set up.
    this.subscribeTimer.restart(0);
  }

  resubscribe(): void {
    // Until the server has created the map, it would report that the user is not a member.
    if (!this.isLoaded || this.isClosed || this.queue.isCreationWaiting) return;
    this.unsubscribe();
    const earlierOps = [...this.queue.acknowledgedOps];
    // The timeout grows, so that a slow connection can still finish a page.
    const stallTimeoutMs = STALL_TIMEOUT_MS * (this.failureCount + 1);
    this.subscription = new MapSubscription(this.context, this.queue.mapId, this.copy, stallTimeoutMs, {
      onRole: (role) => this.setRole(role),
      onMap: (map) => this.mergeMap(map),
      onRecords: (entity, records) => this.mergeRecords(entity, records),
      onFullLoad: (entity, recordIds) => this.handleFullLoad(entity, recordIds),
      onCaughtUp: () => this.handleCaughtUp(earlierOps),
      onExpired: () => this.resubscribe(),
      onError: (error) => this.handleError(error),
    });
  }

  /** Reads the whole map from the server again. The current content stays on screen meanwhile. */
  reload(): void {
    this.copy.state.loadedAt = 0;
    this.resubscribe();
  }

  handleAcknowledged(ops: readonly PendingOp[]): void {
    if (!this.isLoaded) return;
    if (!this.subscription) this.resubscribe();
    this.retireOps(this.view.findEchoedOps(ops.map(getOpTarget)));
    this.echoTimer.restart(ECHO_TIMEOUT_MS);
  }

  /** A null `role` wipes the stored copy. */
  setRole(role: Role | null): void {
    this.isDenied = role === null;
    this.copy.state.role = role;
    if (this.isDenied) {
      this.failureCount = 0;
      this.retireOps([...this.queue.acknowledgedOps]);
      void this.save();
    }
    this.onChange();
  }

  async save(): Promise<void> {
    if (!this.isLoaded) return;
    this.saveTimer.cancel();
    const savedOps = this.echoedOps.splice(0);
    if (this.isDenied) await this.copy.wipe().catch(this.context.reportError);
    else if (this.copy.state.map) await this.copy.save().catch(this.context.reportError);
    this.context.opLog.removeOps(savedOps);
  }

  /** Stops listening and saves the copy. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribe();
    this.echoTimer.cancel();
    await this.save();
    await this.copy.close();
  }

  private unsubscribe(): void {
    this.subscribeTimer.cancel();
    this.subscription?.stop();
    this.subscription = null;
  }

  private handleError(error: unknown): void {
    if (!(error instanceof ServerError)) this.context.reportError(error);
    this.unsubscribe();
    if (isServerError(error, 'timeout')) this.onListenerTimeout();
    this.subscribeTimer.restart(getBackoffDelayMs(this.failureCount));
    this.failureCount += 1;
    this.onChange();
  }

  /** `earlierOps` were committed before the subscription began, so the copy now reflects them. */
  private handleCaughtUp(earlierOps: PendingOp[]): void {
    this.failureCount = 0;
    this.copy.state.isComplete = true;
    this.view.document.setPartial(false);
    this.retireOps(earlierOps);
    void this.save();
    this.onChange();
  }

  private handleEchoTimeout(): void {
    if (this.queue.acknowledgedOps.size === 0) return;
    if (this.isDenied || this.subscription?.isInSync) this.resubscribe();
    this.echoTimer.restart(ECHO_TIMEOUT_MS);
  }

  private mergeMap(map: MapInfo): void {
    this.copy.state.map = map;
    this.handleCopyChange([MAP_TARGET]);
  }

  private mergeRecords(entity: Entity, records: MapRecord[]): void {
    const changedRecords = records.filter(
      (record) => !areFieldsEqual(record, this.copy.records.getRecord(entity, record.id)),
    );
    if (entity === 'topics') this.keepUnseenTexts(changedRecords as Topic[]);
    changedRecords.forEach((record) => this.copy.records.setRecord(entity, record));
    this.handleCopyChange(changedRecords.map(({ id }) => ({ entity, id })));
  }

  private keepUnseenTexts(serverTopics: Topic[]): void {
    const patches = serverTopics.flatMap((serverTopic) => {
      const shownTopic = this.view.document.getRecord('topics', serverTopic.id);
      if (!shownTopic?.deleted) return [];
      const ops = this.queue.getOps({ entity: 'topics', id: serverTopic.id });
      return createUnseenTextPatches(shownTopic, serverTopic, ops, this.context.generateId);
    });
    if (patches.length > 0) this.submitPatches(patches);
  }

  private handleFullLoad(entity: Entity, recordIds: ReadonlySet<string>): void {
    this.removePurgedRecords(entity, recordIds);
    if (entity === 'topics') this.view.document.setPartial(false);
  }

  private removePurgedRecords(entity: Entity, existingIds: ReadonlySet<string>): void {
    const purgedRecords = this.copy.records.getRecords(entity).filter(({ id }) => !existingIds.has(id));
    purgedRecords.forEach(({ id }) => this.copy.records.removeRecord(entity, id));
    this.handleCopyChange(purgedRecords.map(({ id }) => ({ entity, id })));
  }

  private handleCopyChange(targets: ChangeTarget[]): void {
    if (targets.length === 0) return;
    this.view.refreshTargets(targets);
    this.retireOps(this.view.findEchoedOps(targets));
    this.scheduleSave();
    this.onChange();
  }

  /** Stops showing acknowledged ops on top of the copy. */
  private retireOps(ops: PendingOp[]): void {
    if (ops.length === 0) return;
    this.queue.removeOps(ops);
    this.view.refreshTargets(ops.map(getOpTarget));
    this.echoedOps = this.echoedOps.concat(ops);
    this.echoTimer.restart(ECHO_TIMEOUT_MS);
    this.scheduleSave();
  }

  private scheduleSave(): void {
    if (!this.saveTimer.isRunning) this.saveTimer.restart(SAVE_DELAY_MS);
  }
}
