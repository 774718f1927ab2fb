import {
  RECORD_DEFAULTS,
  type Entity,
  type MapRecord,
  type RecordFields,
  type TextField,
  type Topic,
} from './records';

export type ListField = 'links' | 'attachmentIds';

/** Lists change by element, so that concurrent additions both survive. */
export interface ListChange {
  field: ListField;
  action: 'add' | 'remove';
  value: string;
  /** Insertion index for "add". The value is appended when omitted. */
  index?: number;
}

export interface EntityPatch<E extends Entity> {
  /** "create" writes RECORD_DEFAULTS overlaid with `fields`; "update" writes `fields` only. */
  op: 'create' | 'update';
  entity: E;
  id: string;
  /** A deletion is an update with `deleted: true`. */
  fields: Partial<RecordFields<E>>;
  /** Topic updates only. */
  listChange?: ListChange;
  /** Topic updates only: the values the author saw in the text fields that this patch overwrites. */
  replacedText?: Partial<Record<TextField, string>>;
}

export type Patch = { [E in Entity]: EntityPatch<E> }[Entity];

export interface MapPatch {
  mapId: string;
  patch: Patch;
}

export function createRecordPatch<E extends Entity>(
  entity: E,
  id: string,
  fields: Partial<RecordFields<E>>,
): Patch {
  return { op: 'create', entity, id, fields } as Patch;
}

export function updateRecordPatch<E extends Entity>(
  entity: E,
  id: string,
  fields: Partial<RecordFields<E>>,
): Patch {
  return { op: 'update', entity, id, fields } as Patch;
}

export function deleteRecordPatch(entity: Entity, id: string): Patch {
  return { op: 'update', entity, id, fields: { deleted: true } };
}

export function changeListPatch(topicId: string, listChange: ListChange): Patch {
  return { op: 'update', entity: 'topics', id: topicId, fields: {}, listChange };
}

export function applyListChange(list: readonly string[], change: ListChange): readonly string[] {
  if (change.action === 'remove') return list.filter((value) => value !== change.value);
  if (list.includes(change.value)) return list;
  const index = change.index ?? list.length;
  return [...list.slice(0, index), change.value, ...list.slice(index)];
}

/** Returns the patched copy of `record`. An update of a missing record yields undefined. */
export function applyPatch(record: MapRecord | undefined, patch: Patch): MapRecord | undefined {
  if (patch.op === 'create') {
    return { id: patch.id, ...RECORD_DEFAULTS[patch.entity], ...patch.fields } as MapRecord;
  }
  if (!record) return undefined;
  const patched = { ...record, ...patch.fields } as MapRecord;
  if (patch.listChange) {
    const topic = patched as Topic;
    topic[patch.listChange.field] = applyListChange(topic[patch.listChange.field], patch.listChange);
  }
  return patched;
}
