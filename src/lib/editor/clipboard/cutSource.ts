import { hashKey } from '@tanstack/react-query';

import type { BranchData } from '@/src/lib/model/branchData';
import { deleteBranch } from '@/src/lib/model/commands/editTopic';
import { extractBranch } from '@/src/lib/model/commands/extractBranch';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { canEditContent } from '@/src/lib/model/mapInfo';
import { getOutlineRows } from '@/src/lib/model/outlineRows';
import { updateRecordPatch, type Patch } from '@/src/lib/model/patch';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';

function hasTextVersions(document: MapDocument, topicId: string): boolean {
  return getOutlineRows(document, topicId).some(
    ({ topic }) => document.getRecoveredTexts(topic.id).length > 0,
  );
}

/**
 * Deletes a cut branch from its own map, unless it has changed since `copiedData` was taken,
 * or has a second version of a text, which a copy leaves behind.
 * Resolves with the deletion's patches, or with null when the branch was kept.
 */
export async function deleteCutSource(
  engine: SyncEngine,
  mapId: string,
  topicId: string,
  copiedData: BranchData,
): Promise<Patch[] | null> {
  const source = await engine.loadMap(mapId);
  const { role, isComplete } = source.getStatus();
  const isUnchanged = hashKey([extractBranch(source.document, mapId, topicId)]) === hashKey([copiedData]);
  const deletion = deleteBranch(source.document, topicId);
  const canDelete =
    deletion.ok &&
    isComplete &&
    isUnchanged &&
    !hasTextVersions(source.document, topicId) &&
    canEditContent(role);
  if (canDelete) source.submit(deletion.patches);
  source.release();
  return canDelete ? deletion.patches : null;
}

/** Reverts deleteCutSource, parents first. */
export function restoreCutSource(engine: SyncEngine, mapId: string, deletionPatches: Patch[]): Promise<void> {
  const patches = deletionPatches.map(({ entity, id }) => updateRecordPatch(entity, id, { deleted: false }));
  return engine.submitPatches(mapId, patches.reverse());
}
