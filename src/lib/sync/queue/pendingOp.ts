import type { MapInfo } from '@/src/lib/model/mapInfo';
import { applyPatch, createRecordPatch, type Patch } from '@/src/lib/model/patch';
import { getRecordKey, ROOT_TOPIC_ID, type Entity, type MapRecord } from '@/src/lib/model/records';

export type MapFields = Partial<Pick<MapInfo, 'title' | 'themeId'>>;

/** Creates the map document and its root topic, whose text is the title. */
export interface MapCreation {
  op: 'create';
  entity: 'map';
  fields: { title: string };
}

export interface MapUpdate {
  op: 'update';
  entity: 'map';
  fields: MapFields;
}

export type Change = Patch | MapCreation | MapUpdate;

export interface PendingOp {
  /** The app launch or browser tab that made the op. With the map id, it identifies the op's queue. */
  writerId: string;
  /** Increases with each op of a writer, and exceeds the sequence of every op that the writer adopted. */
  sequence: number;
  createdAt: number;
  change: Change;
  /** Set on a map creation that the server refused for the plan's limit. */
  isOverLimit?: boolean;
}

export interface RecordRef {
  entity: Entity;
  id: string;
}

/** The document on which a change is shown. */
export type ChangeTarget = RecordRef | { entity: 'map' };

export const MAP_TARGET: ChangeTarget = { entity: 'map' };
export const ROOT_TARGET: RecordRef = { entity: 'topics', id: ROOT_TOPIC_ID };

export function isPatch(change: Change): change is Patch {
  return change.entity !== 'map';
}

export function isMapCreation(change: Change): change is MapCreation {
  return change.entity === 'map' && change.op === 'create';
}

export function getOpId({ writerId, sequence }: PendingOp): string {
  return `${writerId}-${sequence}`;
}

export function getOpTarget({ change }: PendingOp): ChangeTarget {
  return isMapCreation(change) ? ROOT_TARGET : change;
}

export function getTargetKey(target: ChangeTarget): string {
  return target.entity === 'map' ? target.entity : getRecordKey(target.entity, target.id);
}

export function applyOpsToRecord(
  record: MapRecord | undefined,
  ops: readonly PendingOp[],
): MapRecord | undefined {
  return ops.reduce((current, { change }) => {
    if (isPatch(change)) return applyPatch(current, change);
    return (
      current ??
      applyPatch(undefined, createRecordPatch('topics', ROOT_TOPIC_ID, { text: change.fields.title }))
    );
  }, record);
}

export function applyOpsToMap<Fields extends MapFields>(map: Fields, ops: readonly PendingOp[]): Fields {
  return ops.reduce((current, { change }) => ({ ...current, ...change.fields }), map);
}
