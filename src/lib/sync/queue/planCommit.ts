import { applyPatch, createRecordPatch, type EntityPatch, type Patch } from '@/src/lib/model/patch';
import { TEXT_FIELDS, type MapRecord, type Topic } from '@/src/lib/model/records';

import type { CommitPlan, CommitSnapshot } from '../syncServer';
import { createWellFormedChange } from './loneSurrogates';
import { getOpId, getTargetKey, isPatch, type Change, type PendingOp } from './pendingOp';
import { isSharedIdCreation } from './selectBatch';

export interface BatchPlan extends CommitPlan {
  /** The ops that the server has once the plan is committed. */
  appliedOps: PendingOp[];
  /** Ops that typed text into a topic that was deleted. */
  deletedTopicOps: PendingOp[];
}

/** A "recovered" record for each text that `patch` overwrites although its author never saw it. */
function createDisplacedTextPatches(opId: string, patch: EntityPatch<'topics'>, topic: Topic): Patch[] {
  const displacedFields = TEXT_FIELDS.filter((field) => {
    const seenValue = patch.replacedText?.[field];
    return seenValue !== undefined && ![seenValue, patch.fields[field], ''].includes(topic[field]);
  });
  return displacedFields.map((field) =>
    createRecordPatch('recovered', `${opId}-${field}`, { topicId: topic.id, field, value: topic[field] }),
  );
}

/** When a teammate created the record first, only the fields that `patch` sets replace theirs. */
function resolveCreation(patch: Patch, stored: MapRecord | undefined): Patch {
  if (!isSharedIdCreation(patch) || !stored || stored.deleted) return patch;
  if (patch.entity !== 'connections') return { ...patch, op: 'update' };
  // A live connection keeps its direction.
  const { fromTopicId, toTopicId, ...fields } = patch.fields;
  return { ...patch, op: 'update', fields };
}

/** Returns the writes for `op`, and applies it to `records`. */
function resolveWrites(op: PendingOp, records: Map<string, MapRecord>): Change[] {
  const change = createWellFormedChange(op.change);
  if (!isPatch(change)) return [change];
  const key = getTargetKey(change);
  const stored = records.get(key);
  const patch = resolveCreation(change, stored);
  const patched = applyPatch(stored, patch);
  if (patched) records.set(key, patched);
  if (patch.entity !== 'topics') return [patch];

  const { listChange, replacedText, ...write } = patch;
  if (!stored) return [write];
  if (listChange)
    write.fields = { ...write.fields, [listChange.field]: (patched as Topic)[listChange.field] };
  return [write, ...createDisplacedTextPatches(getOpId(op), patch, stored as Topic)];
}

function mergeWritesByDocument(writes: Change[]): Change[] {
  const writesByKey = new Map<string, Change>();
  for (const write of writes) {
    const key = getTargetKey(write);
    const previous = write.op === 'update' ? writesByKey.get(key) : undefined;
    writesByKey.set(
      key,
      previous ? ({ ...previous, fields: { ...previous.fields, ...write.fields } } as Change) : write,
    );
  }
  return [...writesByKey.values()];
}

/** Leaves out text whose topic the author then deleted too, or restored. */
function findDeletedTopicOps(ops: PendingOp[], { records }: CommitSnapshot): PendingOp[] {
  const deletedKeys = [...records].filter(([, record]) => record.deleted).map(([key]) => key);
  const typingOpsByKey = new Map<string, PendingOp[]>(deletedKeys.map((key) => [key, []]));
  for (const op of ops) {
    const { change } = op;
    const key = getTargetKey(change);
    const typingOps = typingOpsByKey.get(key);
    if (change.entity !== 'topics' || !typingOps) continue;
    if (change.fields.deleted === false) typingOpsByKey.delete(key);
    else if (change.fields.deleted) typingOpsByKey.set(key, []);
    else if (TEXT_FIELDS.some((field) => change.fields[field])) typingOps.push(op);
  }
  return [...typingOpsByKey.values()].flat();
}

/**
 * Decides what a transaction writes. When the cursor shows that an earlier attempt was applied, it writes
 * nothing: the ops up to the cursor are acknowledged, and the rest form the next batch.
 */
export function planCommit(ops: PendingOp[], snapshot: CommitSnapshot): BatchPlan {
  const appliedOps = ops.filter(({ sequence }) => sequence <= snapshot.cursor);
  if (appliedOps.length > 0) {
    return {
      cursor: snapshot.cursor,
      writes: [],
      appliedOps,
      deletedTopicOps: findDeletedTopicOps(appliedOps, snapshot),
    };
  }
  const records = new Map(snapshot.records);
  return {
    cursor: ops.at(-1)?.sequence ?? snapshot.cursor,
    writes: mergeWritesByDocument(ops.flatMap((op) => resolveWrites(op, records))),
    appliedOps: ops,
    deletedTopicOps: findDeletedTopicOps(ops, snapshot),
  };
}
