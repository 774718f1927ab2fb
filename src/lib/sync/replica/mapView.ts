import { MapDocument, type RecordUpdate } from '@/src/lib/model/mapDocument';
import { ENTITIES } from '@/src/lib/model/records';

import { areFieldsEqual } from '../equality';
import type { OpQueue } from '../queue/opQueue';
import {
  applyOpsToMap,
  applyOpsToRecord,
  getOpTarget,
  getTargetKey,
  type ChangeTarget,
  type PendingOp,
} from '../queue/pendingOp';
import type { LocalCopy } from '../storage/localCopy';

function getDistinctTargets(targets: readonly ChangeTarget[]): ChangeTarget[] {
  return [...new Map(targets.map((target) => [getTargetKey(target), target])).values()];
}

/** Keeps `document` equal to the local copy with the queue's ops applied on top. */
export class MapView {
  readonly document = new MapDocument();

  constructor(
    private readonly copy: LocalCopy,
    private readonly queue: OpQueue,
  ) {}

  /** Fills the document once the copy has loaded. */
  populateDocument(): void {
    const storedUpdates = ENTITIES.flatMap((entity) =>
      this.copy.records.getRecords(entity).map((record): RecordUpdate => ({ entity, id: record.id, record })),
    );
    const pendingUpdates = this.computeUpdates(this.queue.getAllOps().map(getOpTarget));
    this.document.setPartial(!this.copy.state.isComplete);
    this.document.setRecords(storedUpdates.concat(pendingUpdates));
  }

  /** Call after the copy or the queue changed for `targets`. An unchanged record keeps its identity. */
  refreshTargets(targets: readonly ChangeTarget[]): void {
    this.document.setRecords(this.computeUpdates(targets));
  }

  /** The acknowledged ops on `targets` whose effect the local copy already has. */
  findEchoedOps(targets: readonly ChangeTarget[]): PendingOp[] {
    if (this.queue.acknowledgedOps.size === 0) return [];
    return getDistinctTargets(targets).flatMap((target) => {
      const ops = this.queue.getOps(target).filter((op) => this.queue.acknowledgedOps.has(op));
      return this.hasEffect(target, ops) ? [] : ops;
    });
  }

  private hasEffect(target: ChangeTarget, ops: PendingOp[]): boolean {
    if (target.entity === 'map') {
      const { map } = this.copy.state;
      return !map || !areFieldsEqual(map, applyOpsToMap(map, ops));
    }
    const record = this.copy.records.getRecord(target.entity, target.id);
    return !record || !areFieldsEqual(record, applyOpsToRecord(record, ops));
  }

  private computeUpdates(targets: readonly ChangeTarget[]): RecordUpdate[] {
    return getDistinctTargets(targets).flatMap((target) => {
      if (target.entity === 'map') return [];
      const { entity, id } = target;
      const record = applyOpsToRecord(this.copy.records.getRecord(entity, id), this.queue.getOps(target));
      return areFieldsEqual(record, this.document.getRecord(entity, id)) ? [] : { entity, id, record };
    });
  }
}
