import { LIMITS } from '@/constants/limits';

import { findMoveRefusal } from '../commands/moveTopic';
import type { MapDocument } from '../mapDocument';
import { applyListChange, changeListPatch, type ListChange, type Patch } from '../patch';
import { TEXT_FIELDS, type MapRecord, type Topic } from '../records';
import { findRetainedRecords } from './retainedRecords';
import { getFieldValue, type FieldValues, type RecordDelta, type UndoStep } from './undoStep';

export interface StepInverse {
  patches: Patch[];
  /** True when part of the step is not reverted because a teammate changed it afterwards. */
  hasConflicts: boolean;
}

/** These fields describe one position, so they revert together or not at all. */
const POSITION_FIELDS = ['parentId', 'order', 'x', 'y', 'side'];
const LIST_LIMITS = { links: LIMITS.linksPerTopic, attachmentIds: LIMITS.filesPerTopic };

function findConflictingFields(document: MapDocument, delta: RecordDelta, current: MapRecord): string[] {
  const conflicts = Object.keys(delta.after).filter(
    (field) => getFieldValue(current, field) !== delta.after[field],
  );
  const { parentId } = delta.before;
  const isParentInvalid =
    typeof parentId === 'string' && findMoveRefusal(document, delta.id, parentId) !== undefined;
  const hasPositionConflict = isParentInvalid || conflicts.some((field) => POSITION_FIELDS.includes(field));
  return hasPositionConflict ? [...conflicts, ...POSITION_FIELDS] : conflicts;
}

/** Tasks and connections have derived ids, so creating one again overwrites the deleted record's values. */
function findOverwrittenFields(delta: RecordDelta, current: MapRecord): FieldValues {
  if (delta.entity !== 'tasks' && delta.entity !== 'connections') return {};
  return Object.fromEntries(
    Object.entries(delta.result).filter(([field, value]) => getFieldValue(current, field) !== value),
  );
}

function createFieldPatch(delta: RecordDelta, fields: FieldValues): Patch {
  const patch: Patch = { op: 'update', entity: delta.entity, id: delta.id, fields };
  for (const field of TEXT_FIELDS) {
    if (field in fields) patch.replacedText = { ...patch.replacedText, [field]: delta.after[field] };
  }
  return patch;
}

/** Skips an element that no longer fits, which happens when a teammate has filled the list. */
function invertListChanges(topic: Topic, listChanges: ListChange[]): Patch[] {
  const lists = { links: topic.links, attachmentIds: topic.attachmentIds };
  const patches: Patch[] = [];
  for (const change of [...listChanges].reverse()) {
    const inverse: ListChange = { ...change, action: change.action === 'add' ? 'remove' : 'add' };
    const list = applyListChange(lists[change.field], inverse);
    if (list.length > LIST_LIMITS[change.field]) continue;
    lists[change.field] = list;
    patches.push(changeListPatch(topic.id, inverse));
  }
  return patches;
}

/** Builds a new edit that reverts each field of `step` which still holds the value that the step wrote. */
export function invertStep(document: MapDocument, step: UndoStep): StepInverse {
  const retainedKeys = findRetainedRecords(document, step);
  const patches: Patch[] = [];
  let hasConflicts = retainedKeys.size > 0;
  for (const [key, delta] of [...step].reverse()) {
    const current = document.getRecord(delta.entity, delta.id);
    if (!current || retainedKeys.has(key)) continue;
    if (current.deleted && delta.after.deleted !== true) {
      hasConflicts = true;
      continue;
    }
    const conflicts = findConflictingFields(document, delta, current);
    const fields: FieldValues = {};
    for (const [field, value] of Object.entries(delta.before)) {
      if (value === delta.after[field]) continue;
      if (conflicts.includes(field)) hasConflicts = true;
      else fields[field] = value;
    }
    // A record that undo deletes keeps its other values, so that redo only has to clear the flag.
    if (fields.deleted === true) {
      patches.push(createFieldPatch(delta, { deleted: true }));
      continue;
    }
    if (fields.deleted === false) Object.assign(fields, findOverwrittenFields(delta, current));
    if (Object.keys(fields).length > 0) patches.push(createFieldPatch(delta, fields));
    const listPatches = invertListChanges(current as Topic, delta.listChanges);
    hasConflicts ||= listPatches.length < delta.listChanges.length;
    patches.push(...listPatches);
  }
  return { patches, hasConflicts };
}
