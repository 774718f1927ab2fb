import type { MapDocument } from '../mapDocument';
import { applyPatch, type ListChange, type Patch } from '../patch';
import { getRecordKey, type Entity, type MapRecord, type Topic } from '../records';

export type FieldValues = Record<string, unknown>;

/** What one undo step did to one record. */
export interface RecordDelta {
  entity: Entity;
  id: string;
  /** The written fields only. Creating a record counts as changing `deleted` from true to false. */
  before: FieldValues;
  after: FieldValues;
  /** In application order, each with the index of its element. */
  listChanges: ListChange[];
  /** The whole record as the step left it, used to detect a teammate's later edits. */
  result: MapRecord;
}

/** Keyed by getRecordKey, in the order of the first write. */
export type UndoStep = Map<string, RecordDelta>;

export function getFieldValue(record: MapRecord, field: string): unknown {
  return record[field as keyof MapRecord];
}

function getEffectiveListChange(previous: Topic, next: Topic, change: ListChange): ListChange | undefined {
  if (previous[change.field].length === next[change.field].length) return undefined;
  const list = change.action === 'add' ? next[change.field] : previous[change.field];
  return { ...change, index: list.indexOf(change.value) };
}

/** Adds `patches` to `step`. Must run before the patches are applied to `document`. */
export function recordPatches(step: UndoStep, document: MapDocument, patches: readonly Patch[]): void {
  const patchedRecords = new Map<string, MapRecord>();
  for (const patch of patches) {
    const { entity, id } = patch;
    const key = getRecordKey(entity, id);
    const previous = patchedRecords.get(key) ?? document.getRecord(entity, id);
    const next = applyPatch(previous, patch);
    if (!next) continue;
    patchedRecords.set(key, next);

    const delta = step.get(key) ?? { entity, id, before: {}, after: {}, listChanges: [], result: next };
    step.set(key, delta);
    delta.result = applyPatch(delta.result, patch) ?? next;
    for (const field of patch.op === 'create' ? ['deleted'] : Object.keys(patch.fields)) {
      if (!(field in delta.before)) delta.before[field] = previous ? getFieldValue(previous, field) : true;
      delta.after[field] = getFieldValue(next, field);
    }
    const listChange =
      patch.listChange && getEffectiveListChange(previous as Topic, next as Topic, patch.listChange);
    if (listChange) delta.listChanges.push(listChange);
  }
}

/** True when the step changed nothing visible, such as adding a topic and deleting it again. */
export function isStepEmpty(step: UndoStep): boolean {
  return [...step.values()].every(({ before, after, listChanges }) => {
    if (before.deleted === true && after.deleted === true) return true;
    return listChanges.length === 0 && Object.keys(before).every((field) => before[field] === after[field]);
  });
}
