import { allocateOrders } from '@/src/lib/model/commands/placement';
import type { IdGenerator } from '@/src/lib/model/ids';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { canEditContent } from '@/src/lib/model/mapInfo';
import { createRecordPatch, type EntityPatch, type Patch } from '@/src/lib/model/patch';
import { ROOT_TOPIC_ID, type TextField } from '@/src/lib/model/records';

import { getTargetKey, isPatch, type Change } from '../queue/pendingOp';
import { isSharedIdCreation } from '../queue/selectBatch';
import type { SyncEngine } from '../syncEngine';
import type { RecoveredEdit } from './recoveredStore';

export type RestoreOutcome = 'restored' | 'no-access' | 'offline' | 'obsolete';

type TopicTexts = Record<TextField, string>;

/** A deletion stands, so text that was typed into a deleted topic comes back as a new topic in its position. */
function createReplacementTopic(
  document: MapDocument,
  deletedId: string,
  texts: TopicTexts,
  newId: string,
): Patch {
  const formerParentId = document.getRecord('topics', deletedId)?.parentId;
  const parentId = formerParentId && document.getTopic(formerParentId) ? formerParentId : ROOT_TOPIC_ID;
  const order = allocateOrders(document, { parentId }, 1).getOrder(0);
  return createRecordPatch('topics', newId, { ...texts, parentId, order });
}

/** Repeats `changes` on the current `document`, without those that no longer apply. */
export function createRestorePatches(
  document: MapDocument,
  changes: readonly Change[],
  generateId: IdGenerator,
): Patch[] {
  const patches: Patch[] = [];
  /** Records that `patches` create or undelete. */
  const addedKeys = new Set<string>();
  const textsByDeletedId = new Map<string, TopicTexts>();
  const keepTexts = ({ id, fields }: EntityPatch<'topics'>): void => {
    const previous = textsByDeletedId.get(id) ?? document.getRecord('topics', id);
    textsByDeletedId.set(id, {
      text: fields.text ?? previous?.text ?? '',
      note: fields.note ?? previous?.note ?? '',
    });
  };
  for (const patch of changes.filter(isPatch)) {
    const key = getTargetKey(patch);
    const record = document.getRecord(patch.entity, patch.id);
    // A created record can exist already, when only the reply to its commit was lost.
    const addsRecord =
      patch.op === 'create' ? !record || isSharedIdCreation(patch) : record && patch.fields.deleted === false;
    if (addsRecord) addedKeys.add(key);
    const updatesLiveRecord = patch.op === 'update' && (addedKeys.has(key) || record?.deleted === false);
    if (addsRecord || updatesLiveRecord) patches.push(patch);
    else if (patch.entity === 'topics' && patch.replacedText) keepTexts(patch);
  }
  textsByDeletedId.forEach((texts, id) =>
    patches.push(createReplacementTopic(document, id, texts, generateId())),
  );
  return patches;
}

/** Submits a recovered edit again, and removes it from Recovered once it is queued. */
export async function restoreEdit(
  engine: SyncEngine,
  edit: RecoveredEdit,
  generateId: IdGenerator,
): Promise<RestoreOutcome> {
  const session = await engine.loadMap(edit.mapId);
  try {
    const { phase, role, isComplete } = session.getStatus();
    if (phase !== 'denied' && !isComplete) return 'offline';
    if (!canEditContent(role)) return 'no-access';
    const patches = createRestorePatches(session.document, edit.changes, generateId);
    const mapChanges = role === 'owner' ? edit.changes.filter((change) => change.entity === 'map') : [];
    if (patches.length + mapChanges.length === 0) return 'obsolete';
    mapChanges.forEach(({ fields }) => session.updateMap(fields));
    await engine.submitPatches(edit.mapId, patches);
    await engine.discardRecoveredEdit(edit.id);
    return 'restored';
  } finally {
    session.release();
  }
}
