import { LIMITS } from '@/constants/limits';

import { acceptCommand, type CommandRefusal, type CommandResult } from '../commandResult';
import type { MapDocument } from '../mapDocument';
import { updateRecordPatch, type Patch } from '../patch';
import { ROOT_TOPIC_ID, type RecordFields } from '../records';
import { allocateOrders, getLighterSide, getSideWeights, type Placement } from './placement';
import { REFUSALS } from './refusals';

/** Costs O(depth), so a drag can call it on every frame. moveTopic also checks the depth limit. */
export function findMoveRefusal(
  document: MapDocument,
  topicId: string,
  parentId: string,
): CommandRefusal | undefined {
  if (topicId === ROOT_TOPIC_ID) return REFUSALS.rootImmovable;
  if (!document.getTopic(topicId) || !document.getTopic(parentId)) return REFUSALS.topicMissing;
  const isOwnBranch = parentId === topicId || document.getAncestorIds(parentId).includes(topicId);
  return isOwnBranch ? REFUSALS.moveIntoOwnBranch : undefined;
}

function getBranchHeight(document: MapDocument, topicId: string): number {
  let height = 0;
  document.walkBranch(topicId, (_topic, depth) => {
    height = Math.max(height, depth);
  });
  return height;
}

/** Stores the read-time repair of these topics. Otherwise, breaking their cycle would move them too. */
function createRepairPatches(document: MapDocument, topicIds: string[]): Patch[] {
  return [...new Set(topicIds)]
    .filter((topicId) => document.isRepaired(topicId))
    .map((topicId) => updateRecordPatch('topics', topicId, { parentId: ROOT_TOPIC_ID }));
}

/** Reparents or reorders a topic and returns it to automatic layout. */
export function moveTopic(document: MapDocument, topicId: string, placement: Placement): CommandResult {
  const { parentId } = placement;
  const refusal = findMoveRefusal(document, topicId, parentId);
  if (refusal) return refusal;
  const newAncestorIds = [parentId, ...document.getAncestorIds(parentId)];
  if (newAncestorIds.length + getBranchHeight(document, topicId) > LIMITS.topicDepth) return REFUSALS.tooDeep;

  const { getOrder, renumberPatches } = allocateOrders(document, placement, 1, topicId);
  const fields: Partial<RecordFields<'topics'>> = { parentId, order: getOrder(0), x: 0, y: 0 };
  if (parentId === ROOT_TOPIC_ID) {
    const isMainBranch = document.getParentId(topicId) === ROOT_TOPIC_ID;
    fields.side =
      placement.side ??
      (isMainBranch ? document.getBranchSide(topicId) : getLighterSide(getSideWeights(document)));
  }
  const patches = [
    ...createRepairPatches(document, [...document.getAncestorIds(topicId), ...newAncestorIds]),
    ...renumberPatches,
    updateRecordPatch('topics', topicId, fields),
  ];
  if (document.getTopic(parentId)?.collapsed) {
    patches.push(updateRecordPatch('topics', parentId, { collapsed: false }));
  }
  return acceptCommand(patches);
}

function clampOffset(value: number): number {
  return Math.max(-LIMITS.topicOffset, Math.min(LIMITS.topicOffset, Math.round(value)));
}

/** Takes a topic out of automatic layout. `offset` is measured from its parent's centre. */
export function positionTopic(
  document: MapDocument,
  topicId: string,
  offset: { x: number; y: number },
): CommandResult {
  if (topicId === ROOT_TOPIC_ID) return REFUSALS.rootImmovable;
  if (!document.getTopic(topicId)) return REFUSALS.topicMissing;
  // x is never 0, because (0, 0) selects automatic layout.
  const fields: Partial<RecordFields<'topics'>> = {
    x: clampOffset(offset.x) || 1,
    y: clampOffset(offset.y) || 0,
  };
  if (document.getParentId(topicId) === ROOT_TOPIC_ID) fields.side = offset.x < 0 ? 'left' : 'right';
  return acceptCommand([updateRecordPatch('topics', topicId, fields)]);
}

/** Returns a topic and its descendants to automatic layout. */
export function resetBranchLayout(document: MapDocument, topicId: string): CommandResult {
  const patches: Patch[] = [];
  document.walkBranch(topicId, (topic) => {
    if (topic.x !== 0 || topic.y !== 0) patches.push(updateRecordPatch('topics', topic.id, { x: 0, y: 0 }));
  });
  return acceptCommand(patches);
}
