import { canEditContent } from '@/src/lib/model/mapInfo';

import { getBackoffDelayMs } from '../backoff';
import type { EngineContext } from '../engineContext';
import { isServerError, ServerError } from '../syncServer';
import { Timer, withTimeout } from '../timing';
import { assumeSnapshot } from './assumeSnapshot';
import { replaceLoneSurrogates } from './loneSurrogates';
import type { OpQueue } from './opQueue';
import { isMapCreation, type PendingOp } from './pendingOp';
import { planCommit } from './planCommit';
import { MAX_COMMIT_WRITES, selectBatch, type Batch } from './selectBatch';

/** Fewer failures in a row are usually contention with a teammate's commit, not an outage. */
const OUTAGE_FAILURE_COUNT = 3;

export interface SenderListener {
  onAcknowledged: (ops: PendingOp[]) => void;
  /** The ops have left the queue and are under Recovered. */
  onRefused: (ops: PendingOp[]) => void;
  onChange: () => void;
}

/** Sends one map's waiting ops in order, one transaction at a time. */
export class QueueSender {
  private readonly sendTimer: Timer;
  private maxBatchSize = MAX_COMMIT_WRITES;
  private failureCount = 0;
  private isSending = false;
  /** Conditions changed during the request in flight, so its failure is retried at once. */
  private isRetryRequested = false;
  private isStopped = false;

  constructor(
    private readonly context: EngineContext,
    private readonly queue: OpQueue,
    private readonly listener: SenderListener,
  ) {
    this.sendTimer = new Timer(context.clock, () => void this.drainQueue());
  }

  get isFailing(): boolean {
    return this.failureCount >= OUTAGE_FAILURE_COUNT;
  }

  /**
   * Sends new ops, unless the queue is backing off or its map is over the plan's limit.
   * The request starts in a later task, so it does not delay the edit's render, and one event's ops share it.
   */
  sendWaitingOps(): void {
    if (!this.sendTimer.isRunning && !this.queue.isOverLimit) this.sendTimer.restart(0);
  }

  /** Skips the backoff, and also retries a map that is over the plan's limit. */
  retryNow(): void {
    this.isRetryRequested = true;
    this.failureCount = 0;
    this.sendTimer.cancel();
    void this.drainQueue();
  }

  stop(): void {
    this.isStopped = true;
    this.sendTimer.cancel();
  }

  private async drainQueue(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    try {
      for (let op = this.getNextOp(); op; op = this.getNextOp()) {
        this.isRetryRequested = false;
        if (isMapCreation(op.change)) await this.sendCreation(op, op.change.fields.title);
        else await this.sendBatch(op.writerId);
        this.failureCount = 0;
      }
    } catch (error) {
      this.handleFailure(error);
    }
    this.isSending = false;
    this.listener.onChange();
  }

  private getNextOp(): PendingOp | undefined {
    return this.isStopped ? undefined : this.queue.waitingOps.values().next().value;
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) return;
    if (!(error instanceof ServerError)) this.context.reportError(error);
    if (this.isRetryRequested) {
      this.sendTimer.restart(0);
    } else if (isServerError(error, 'map-limit')) {
      this.markOverLimit();
    } else {
      this.sendTimer.restart(getBackoffDelayMs(this.failureCount));
      this.failureCount += 1;
    }
  }

  private markOverLimit(): void {
    const { creationOp } = this.queue;
    this.failureCount = 0;
    if (!creationOp || creationOp.isOverLimit) return;
    this.context.opLog.updateOp(creationOp, { isOverLimit: true });
    this.context.showNotice('map-limit');
  }

  private async sendCreation(op: PendingOp, title: string): Promise<void> {
    const { clock, server, writeBuffer } = this.context;
    await writeBuffer.flush();
    try {
      await withTimeout(clock, server.createMap(this.queue.mapId, replaceLoneSurrogates(title)));
      this.acknowledgeOps([op]);
    } catch (error) {
      if (!isServerError(error, 'refused')) throw error;
      await this.refuseOps([...this.queue.waitingOps], 'access-lost');
    }
  }

  private async sendBatch(writerId: string): Promise<void> {
    const batch = selectBatch(this.queue.waitingOps, this.maxBatchSize);
    this.queue.markSent(batch.ops);
    // On a full disk the ops are sent anyway, since the server is then their only durable storage.
    await this.context.writeBuffer.flush();
    try {
      await this.commitBatch(writerId, batch);
      this.maxBatchSize = Math.min(this.maxBatchSize * 2, MAX_COMMIT_WRITES);
    } catch (error) {
      const isRefused = isServerError(error, 'refused');
      // Halving isolates a refused op, and lets a large replay through a slow connection.
      if (isRefused || isServerError(error, 'timeout')) this.maxBatchSize = Math.ceil(batch.ops.length / 2);
      if (!isRefused) throw error;
      await this.handleRefusal(batch.ops);
    }
  }

  private async commitBatch(writerId: string, batch: Batch): Promise<void> {
    const { clock, server, recovered } = this.context;
    const { mapId } = this.queue;
    // A refused assumption is retried with reads, which would double the requests that isolate a refused op.
    const isHalved = this.maxBatchSize < MAX_COMMIT_WRITES;
    const commit = server.commit({
      mapId,
      queueId: `${writerId}-${mapId}`,
      recordsToRead: batch.recordsToRead,
      assumedSnapshot: isHalved ? null : assumeSnapshot(batch),
      createPlan: (snapshot) => planCommit(batch.ops, snapshot),
    });
    const { appliedOps, deletedTopicOps } = await withTimeout(clock, commit);
    for (const op of deletedTopicOps) await recovered.addOps(this.queue, [op], 'topic-deleted');
    this.acknowledgeOps(appliedOps);
  }

  private async handleRefusal(ops: PendingOp[]): Promise<void> {
    const { clock, server } = this.context;
    const role = await withTimeout(clock, server.fetchRole(this.queue.mapId));
    if (!canEditContent(role)) await this.refuseOps([...this.queue.waitingOps], 'access-lost');
    else if (ops.length === 1) await this.refuseOps(ops, 'refused');
  }

  private acknowledgeOps(ops: PendingOp[]): void {
    if (this.isStopped) return;
    this.queue.markAcknowledged(ops);
    this.listener.onAcknowledged(ops);
  }

  /** Stores the ops under Recovered before it removes them, so that a crash in between loses nothing. */
  private async refuseOps(ops: PendingOp[], reason: 'refused' | 'access-lost'): Promise<void> {
    if (this.isStopped) return;
    this.queue.markSent(ops);
    await this.context.recovered.addOps(this.queue, ops, reason);
    this.queue.removeOps(ops);
    this.context.opLog.removeOps(ops);
    this.listener.onRefused(ops);
  }
}
