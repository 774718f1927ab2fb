import type { Patch } from '@/src/lib/model/patch';

import { getTargetKey, isPatch, type PendingOp, type RecordRef } from './pendingOp';

/** Firestore allows 500 writes and 10 MiB a commit. */
export const MAX_COMMIT_WRITES = 400;
const MAX_COMMIT_LENGTH = 1_000_000;
/** Each read in a transaction is a request of its own. */
const MAX_COMMIT_READS = 100;

export interface Batch {
  ops: PendingOp[];
  recordsToRead: RecordRef[];
}

/** Two people can create the same task or connection, because its id derives from its topics. */
export function isSharedIdCreation({ op, entity }: Patch): boolean {
  return op === 'create' && (entity === 'tasks' || entity === 'connections');
}

function dependsOnStoredRecord(patch: Patch): boolean {
  return patch.replacedText !== undefined || patch.listChange !== undefined || isSharedIdCreation(patch);
}

/** The longest prefix of `ops` that has one writer and fits one commit. */
export function selectBatch(ops: Iterable<PendingOp>, maxOpCount: number): Batch {
  const batchOps: PendingOp[] = [];
  const createdKeys = new Set<string>();
  const readsByKey = new Map<string, RecordRef>();
  let writeCount = 0;
  let length = 0;
  for (const op of ops) {
    const isFull =
      writeCount >= MAX_COMMIT_WRITES || length >= MAX_COMMIT_LENGTH || readsByKey.size >= MAX_COMMIT_READS;
    const isOtherWriter = op.writerId !== (batchOps[0] ?? op).writerId;
    if (isFull || isOtherWriter || batchOps.length >= maxOpCount) break;
    const { change } = op;
    batchOps.push(op);
    writeCount += 1;
    length += JSON.stringify(change.fields).length;
    if (!isPatch(change)) continue;
    // Each replaced text can add a write to the "recovered" collection.
    writeCount += Object.keys(change.replacedText ?? {}).length;
    const key = getTargetKey(change);
    if (dependsOnStoredRecord(change) && !createdKeys.has(key)) readsByKey.set(key, change);
    if (change.op === 'create') createdKeys.add(key);
  }
  return { ops: batchOps, recordsToRead: [...readsByKey.values()] };
}
