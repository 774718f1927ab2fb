import { DEFAULT_MAP_TITLE, type MapInfo } from '@/src/lib/model/mapInfo';
import { mapInfoSchema } from '@/src/lib/model/mapInfoSchema';

import { mergeTyping } from './mergeTyping';
import type { OpLog } from './opLog';
import {
  applyOpsToMap,
  getOpTarget,
  getTargetKey,
  isMapCreation,
  MAP_TARGET,
  ROOT_TARGET,
  type Change,
  type ChangeTarget,
  type PendingOp,
} from './pendingOp';

const NO_OPS: readonly PendingOp[] = [];

function getOpKey(op: PendingOp): string {
  return getTargetKey(getOpTarget(op));
}

/**
 * One map's ops. An op is "waiting" until the server acknowledges it, and then "acknowledged" until the
 * local copy contains its effect. Both kinds are shown on top of the local copy.
 */
export class OpQueue {
  mapTitle = DEFAULT_MAP_TITLE;
  /** In replay order. */
  readonly waitingOps = new Set<PendingOp>();
  readonly acknowledgedOps = new Set<PendingOp>();

  private readonly opsByTargetKey = new Map<string, PendingOp[]>();
  private readonly waitingTargetKeys = new Set<string>();
  /** The newest op, for as long as no commit has included it. Only such an op may be rewritten. */
  private lastUnsentOp: PendingOp | undefined;

  constructor(
    private readonly opLog: OpLog,
    readonly mapId: string,
  ) {}

  /** Counts documents, not ops: adding a topic and typing its text is one change to the user. */
  get waitingChangeCount(): number {
    return this.waitingTargetKeys.size;
  }

  get isEmpty(): boolean {
    return this.opsByTargetKey.size === 0;
  }

  get creationOp(): PendingOp | undefined {
    const [firstOp] = this.getOps(ROOT_TARGET);
    return firstOp && isMapCreation(firstOp.change) ? firstOp : undefined;
  }

  get isCreationWaiting(): boolean {
    return this.creationOp !== undefined && this.waitingOps.has(this.creationOp);
  }

  get isOverLimit(): boolean {
    return this.isCreationWaiting && this.creationOp?.isOverLimit === true;
  }

  getOps(target: ChangeTarget): readonly PendingOp[] {
    return this.opsByTargetKey.get(getTargetKey(target)) ?? NO_OPS;
  }

  getAllOps(): PendingOp[] {
    return [...this.acknowledgedOps, ...this.waitingOps];
  }

  applyMapChanges(map: MapInfo): MapInfo {
    return applyOpsToMap(map, this.getOps(MAP_TARGET));
  }

  /** The map as this queue will create it, or null when the queue holds no creation. */
  buildCreatedMap(ownerId: string): MapInfo | null {
    if (!this.creationOp) return null;
    const { change, createdAt } = this.creationOp;
    const membership = { ownerId, memberIds: [ownerId], roles: { [ownerId]: 'owner' } };
    return this.applyMapChanges(
      mapInfoSchema.parse({
        id: this.mapId,
        ...change.fields,
        ...membership,
        createdAt,
        updatedAt: createdAt,
      }),
    );
  }

  appendChanges(changes: readonly Change[]): void {
    if (changes.length === 0 || this.tryMergeTyping(changes)) return;
    const ops = this.opLog.appendOps(this.mapId, this.mapTitle, changes);
    this.addStoredOps(ops);
    this.lastUnsentOp = ops.at(-1);
  }

  addStoredOps(ops: readonly PendingOp[]): void {
    this.lastUnsentOp = undefined;
    for (const op of ops) {
      const key = getOpKey(op);
      const targetOps = this.opsByTargetKey.get(key) ?? [];
      targetOps.push(op);
      this.opsByTargetKey.set(key, targetOps);
      this.waitingOps.add(op);
      this.waitingTargetKeys.add(key);
    }
  }

  markSent(ops: readonly PendingOp[]): void {
    if (ops.at(-1) === this.lastUnsentOp) this.lastUnsentOp = undefined;
  }

  markAcknowledged(ops: readonly PendingOp[]): void {
    for (const op of ops) {
      if (this.waitingOps.delete(op)) this.acknowledgedOps.add(op);
    }
    this.reindexTargets(ops);
  }

  /** Stops showing `ops`. They stay stored until OpLog.removeOps. */
  removeOps(ops: readonly PendingOp[]): void {
    for (const op of ops) {
      this.waitingOps.delete(op);
      this.acknowledgedOps.delete(op);
      if (op === this.lastUnsentOp) this.lastUnsentOp = undefined;
    }
    this.reindexTargets(ops);
  }

  /** Keeps a long offline typing session from storing the whole note twice a second. */
  private tryMergeTyping(changes: readonly Change[]): boolean {
    const [change] = changes;
    if (!change || changes.length > 1 || !this.lastUnsentOp) return false;
    const mergedChange = mergeTyping(this.lastUnsentOp.change, change);
    if (mergedChange) this.opLog.updateOp(this.lastUnsentOp, { change: mergedChange });
    return mergedChange !== undefined;
  }

  private reindexTargets(ops: readonly PendingOp[]): void {
    for (const key of new Set(ops.map(getOpKey))) {
      const remainingOps = (this.opsByTargetKey.get(key) ?? []).filter(
        (op) => this.waitingOps.has(op) || this.acknowledgedOps.has(op),
      );
      if (remainingOps.length > 0) this.opsByTargetKey.set(key, remainingOps);
      else this.opsByTargetKey.delete(key);
      if (!remainingOps.some((op) => this.waitingOps.has(op))) this.waitingTargetKeys.delete(key);
    }
  }
}
