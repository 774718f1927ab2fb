import { hashKey } from '@tanstack/react-query';

import type { BranchData } from '@/src/lib/model/branchData';
import { deleteBranch } from '@/src/lib/model/commands/editTopic';
import { extractBranch } from '@/src/lib/model/commands/extractBranch';
import { canEditContent } from '@/src/lib/model/mapInfo';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';

/** Deletes a cut branch from its own map, unless it has changed since `copiedData` was taken. Returns whether it did. */
export async function deleteCutSource(
  engine: SyncEngine,
  mapId: string,
  topicId: string,
  copiedData: BranchData,
): Promise<boolean> {
  const source = await engine.loadMap(mapId);
  const { role, isComplete } = source.getStatus();
  const isUnchanged = hashKey([extractBranch(source.document, mapId, topicId)]) === hashKey([copiedData]);
  const deletion = deleteBranch(source.document, topicId);
  const canDelete = deletion.ok && isComplete && isUnchanged && canEditContent(role);
  if (canDelete) source.submit(deletion.patches);
  source.release();
  return canDelete;
}
