import { ChangeEmitter } from '@/src/lib/model/changeEmitter';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { createThumbnail } from '@/src/lib/model/thumbnail';

import { waitUntil } from './concurrency';
import type { EngineContext } from './engineContext';
import { areFieldsEqual } from './equality';
import type { MapSession, MapSessionStatus } from './mapSessionTypes';
import { MapToucher } from './mapToucher';
import { OpQueue } from './queue/opQueue';
import { getOpTarget, isPatch, type Change, type PendingOp } from './queue/pendingOp';
import { QueueSender } from './queue/queueSender';
import { MapReplica } from './replica/mapReplica';
import { computeSessionStatus } from './sessionStatus';

export interface ControllerHost {
  /** Resolves once the ops of earlier launches are in their queues. */
  started: Promise<void>;
  isOffline: () => boolean;
  /** Reaches the map's current controller, since a closing screen can submit after it released its session. */
  submitChanges: (changes: readonly Change[]) => void;
  /** Called after the document, if it is loaded, has the changes. */
  onChangesQueued: (changes: readonly Change[]) => void;
  onChange: () => void;
  onListenerTimeout: () => void;
  /** The map has no session, op or replica left. */
  onIdle: () => void;
}

/** One map that is open or has ops. It owns the queue and its sender, and a replica while one is needed. */
export class MapController {
  readonly queue: OpQueue;
  readonly sender: QueueSender;
  status: MapSessionStatus;

  private readonly toucher: MapToucher;
  private readonly changes = new ChangeEmitter();
  private replica: MapReplica | null = null;
  /** A replica that is still saving. The next one loads after it. */
  private closingReplica: Promise<void> | null = null;
  private sessionCount = 0;
  private refusalCount = 0;
  private openedAt: number | undefined;
  private isReloadPending = false;
  private isStopped = false;

  constructor(
    private readonly context: EngineContext,
    readonly mapId: string,
    private readonly host: ControllerHost,
  ) {
    this.queue = new OpQueue(context.opLog, mapId);
    this.toucher = new MapToucher(
      context,
      mapId,
      () => this.completeDocument && createThumbnail(this.completeDocument),
    );
    this.sender = new QueueSender(context, this.queue, {
      onAcknowledged: (ops) => this.handleAcknowledged(ops),
      onRefused: (ops) => this.handleRefused(ops),
      onChange: () => this.handleSenderChange(),
    });
    this.status = computeSessionStatus(context.userId, this.queue, null, host.isOffline());
  }

  /** Undefined unless the whole map is in memory. */
  get completeDocument(): MapDocument | undefined {
    return this.replica?.isLoaded && this.replica.copy.state.isComplete
      ? this.replica.view.document
      : undefined;
  }

  /** `openedAt` is omitted when the app, not the user, opens the map. */
  openSession(openedAt?: number): MapSession {
    this.sessionCount += 1;
    this.openedAt = openedAt ?? this.openedAt;
    let reportedRefusalCount = this.refusalCount;
    let isReleased = false;
    return {
      mapId: this.mapId,
      document: this.openReplica().view.document,
      getStatus: () => this.status,
      subscribe: this.changes.subscribe,
      submit: this.host.submitChanges,
      updateMap: (fields) => this.host.submitChanges([{ op: 'update', entity: 'map', fields }]),
      waitUntilSaved: async () => {
        const isSaved = (await this.waitUntilSent()) && this.refusalCount === reportedRefusalCount;
        reportedRefusalCount = this.refusalCount;
        return isSaved;
      },
      release: () => {
        if (isReleased) return;
        isReleased = true;
        this.sessionCount -= 1;
        this.handleChange();
      },
    };
  }

  /** Resolves when the replica is as current as it can get: in sync, denied, offline or not yet created. */
  waitUntilLoaded(): Promise<void> {
    return waitUntil(this.changes.subscribe, () => {
      const { replica, status, queue } = this;
      if (!replica?.isLoaded) return this.isStopped;
      return replica.hasCaughtUp || replica.isDenied || status.isOffline || queue.isCreationWaiting;
    });
  }

  submitChanges(changes: readonly Change[]): void {
    this.queue.appendChanges(changes);
    if (this.replica?.isLoaded) this.replica.view.document.applyPatches(changes.filter(isPatch));
    this.sender.sendWaitingOps();
    this.host.onChangesQueued(changes);
    this.handleChange();
  }

  adoptOps(ops: readonly PendingOp[]): void {
    this.queue.addStoredOps(ops);
    this.refreshView(ops);
    this.host.onChangesQueued(ops.map(({ change }) => change));
    this.handleChange();
  }

  /** Retries at once whatever was backing off, and renews the listeners. */
  handleReconnect(): void {
    this.replica?.resubscribe();
    this.sender.retryNow();
  }

  /** Stops showing the map. Its ops are dropped only if the server never had the map. */
  discard(): void {
    if (this.queue.isCreationWaiting) {
      const ops = this.queue.getAllOps();
      this.queue.removeOps(ops);
      this.context.opLog.removeOps(ops);
      this.refusalCount += 1;
    }
    this.replica?.setRole(null);
    this.handleChange();
  }

  async saveCopy(): Promise<void> {
    this.toucher.flush();
    await this.replica?.save();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.sender.stop();
    this.toucher.stop();
    this.closeReplica();
    this.changes.emit();
    await this.closingReplica;
  }

  handleChange = (): void => {
    if (this.isStopped) return;
    if (this.sessionCount === 0 && this.queue.isEmpty) {
      this.toucher.flush();
      this.closeReplica();
      if (!this.closingReplica) this.host.onIdle();
    }
    const isOffline = this.host.isOffline() || this.sender.isFailing || (this.replica?.isFailing ?? false);
    const status = computeSessionStatus(this.context.userId, this.queue, this.replica, isOffline);
    if (areFieldsEqual(status.map, this.status.map)) status.map = this.status.map;
    if (!areFieldsEqual(status, this.status)) this.status = status;
    if (status.map) this.queue.mapTitle = status.map.title;
    if (this.replica && this.openedAt !== undefined) this.replica.copy.state.openedAt = this.openedAt;
    this.changes.emit();
    this.host.onChange();
  };

  private openReplica(): MapReplica {
    if (this.replica) return this.replica;
    const replica = new MapReplica(
      this.context,
      this.queue,
      this.handleChange,
      this.host.submitChanges,
      this.host.onListenerTimeout,
    );
    this.replica = replica;
    Promise.all([this.host.started, this.closingReplica])
      .then(() => (this.isStopped ? undefined : replica.load()))
      .catch(this.context.reportError);
    return replica;
  }

  private closeReplica(): void {
    if (!this.replica) return;
    const closingReplica = Promise.all([this.closingReplica, this.replica.close()]).then(() => {
      if (this.closingReplica === closingReplica) this.closingReplica = null;
      this.handleChange();
    });
    this.closingReplica = closingReplica;
    this.replica = null;
  }

  /** Resolves true once every op that is waiting now has been acknowledged or refused. */
  private async waitUntilSent(): Promise<boolean> {
    const lastOp = [...this.queue.waitingOps].at(-1);
    const isSent = (): boolean => !lastOp || !this.queue.waitingOps.has(lastOp);
    await waitUntil(this.changes.subscribe, () => isSent() || this.queue.isOverLimit || this.isStopped);
    return isSent();
  }

  private refreshView(ops: readonly PendingOp[]): void {
    if (this.replica?.isLoaded) this.replica.view.refreshTargets(ops.map(getOpTarget));
  }

  private handleAcknowledged(ops: PendingOp[]): void {
    this.toucher.recordEdit();
    if (this.replica) this.replica.handleAcknowledged(ops);
    else this.retireOpsOfClosedMap(ops).catch(this.context.reportError);
    this.handleChange();
  }

  /** A stored copy is brought up to date first, or it would lack these edits when it is opened offline. */
  private async retireOpsOfClosedMap(ops: PendingOp[]): Promise<void> {
    const hasCopy = (await this.context.copies.readHeader(this.mapId)) !== undefined;
    if (hasCopy || this.replica || this.queue.creationOp) {
      this.openReplica();
      return;
    }
    this.queue.removeOps(ops);
    this.context.opLog.removeOps(ops);
    this.handleChange();
  }

  private handleRefused(ops: PendingOp[]): void {
    this.refusalCount += 1;
    this.refreshView(ops);
    this.isReloadPending = true;
    this.handleChange();
  }

  /** A reload reads the whole map, so all the refusals of one replay share one. */
  private handleSenderChange(): void {
    if (this.isReloadPending && this.queue.waitingOps.size === 0) {
      this.isReloadPending = false;
      this.replica?.reload();
    }
    this.handleChange();
  }
}
