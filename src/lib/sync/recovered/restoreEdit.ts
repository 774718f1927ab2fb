import { acceptCommand, refuseCommand, type CommandResult } from '@/src/lib/model/commandResult';
import { addReplacementTopic } from '@/src/lib/model/commands/deletedTexts';
import type { IdGenerator } from '@/src/lib/model/ids';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { canEditContent, type Role } from '@/src/lib/model/mapInfo';
import type { EntityPatch, Patch } from '@/src/lib/model/patch';
import type { TextField } from '@/src/lib/model/records';

import { getTargetKey, isPatch, type Change } from '../queue/pendingOp';
import { isSharedIdCreation } from '../queue/selectBatch';
import type { SyncEngine } from '../syncEngine';
import type { RecoveredEdit } from './recoveredStore';

const RESTORE_REFUSALS = {
  noAccess: refuseCommand("You can't edit this map any more. Ask its owner for access, or copy your text."),
  offline: refuseCommand('Connect to the internet to restore these changes.'),
  obsolete: refuseCommand('These changes no longer apply to the map.'),
};

type TopicTexts = Record<TextField, string>;

/** Repeats `changes` on the current `document`, without those that no longer apply. */
function repeatChanges(
  document: MapDocument,
  changes: readonly Change[],
  generateId: IdGenerator,
): CommandResult {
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
  for (const [topicId, texts] of textsByDeletedId) {
    const result = addReplacementTopic(document, topicId, texts, generateId);
    if (!result.ok) return result;
    patches.push(...result.patches);
  }
  return acceptCommand(patches);
}

/** firestore.rules would again refuse an assignee who can no longer edit the map. */
function omitFormerAssignees(changes: readonly Change[], roles: Record<string, Role>): Change[] {
  return changes.flatMap((change): Change[] => {
    if (change.entity !== 'tasks') return [change];
    const { assigneeId, ...fields } = change.fields;
    if (!assigneeId || canEditContent(roles[assigneeId])) return [change];
    return Object.keys(fields).length > 0 ? [{ ...change, fields }] : [];
  });
}

/** Submits a recovered edit again, and removes it from Recovered once it is queued. */
export async function restoreEdit(
  engine: SyncEngine,
  edit: RecoveredEdit,
  generateId: IdGenerator,
): Promise<CommandResult> {
  const session = await engine.loadMap(edit.mapId);
  try {
    const { phase, role, isComplete, map } = session.getStatus();
    if (phase !== 'denied' && !isComplete) return RESTORE_REFUSALS.offline;
    if (!canEditContent(role)) return RESTORE_REFUSALS.noAccess;
    const changes = omitFormerAssignees(edit.changes, map?.roles ?? {});
    const result = repeatChanges(session.document, changes, generateId);
    if (!result.ok) return result;
    const mapChanges = role === 'owner' ? edit.changes.filter((change) => change.entity === 'map') : [];
    if (result.patches.length + mapChanges.length === 0) return RESTORE_REFUSALS.obsolete;
    mapChanges.forEach(({ fields }) => session.updateMap(fields));
    await engine.submitPatches(edit.mapId, result.patches);
    await engine.discardRecoveredEdit(edit.id);
    return result;
  } finally {
    session.release();
  }
}
