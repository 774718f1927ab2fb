import type { MapDocument } from '../mapDocument';
import { updateRecordPatch, type Patch } from '../patch';
import { ROOT_TOPIC_ID, type BranchSide } from '../records';

/** A position in the tree. */
export interface Placement {
  parentId: string;
  /** Index among the parent's children, not counting a topic being moved. Defaults to the end. */
  index?: number;
  /** Applies when the parent is the root. Defaults to the side with fewer topics. */
  side?: BranchSide;
}

export interface OrderAllocation {
  /** The order value for the inserted topic with this zero-based index. */
  getOrder: (insertedIndex: number) => number;
  /** Renumbers the siblings when the gap between two orders has run out. */
  renumberPatches: Patch[];
}

const MIN_ORDER_STEP = 1e-9;

export function allocateOrders(
  document: MapDocument,
  placement: Placement,
  insertedCount: number,
  movedTopicId?: string,
): OrderAllocation {
  const siblingIds = document.getChildIds(placement.parentId).filter((id) => id !== movedTopicId);
  const index = Math.min(placement.index ?? siblingIds.length, siblingIds.length);
  const getSiblingOrder = (siblingIndex: number): number | undefined => {
    const siblingId = siblingIds[siblingIndex];
    return siblingId === undefined ? undefined : document.getTopic(siblingId)?.order;
  };
  const nextOrder = getSiblingOrder(index);
  const lowerBound =
    getSiblingOrder(index - 1) ?? (nextOrder === undefined ? 0 : nextOrder - insertedCount - 1);
  const step = nextOrder === undefined ? 1 : (nextOrder - lowerBound) / (insertedCount + 1);
  if (step >= MIN_ORDER_STEP) {
    return { getOrder: (insertedIndex) => lowerBound + step * (insertedIndex + 1), renumberPatches: [] };
  }
  return {
    getOrder: (insertedIndex) => index + insertedIndex + 1,
    renumberPatches: siblingIds.map((id, siblingIndex) =>
      updateRecordPatch('topics', id, {
        order: siblingIndex + 1 + (siblingIndex < index ? 0 : insertedCount),
      }),
    ),
  };
}

export type SideWeights = Record<BranchSide, number>;

export function getSideWeights(document: MapDocument): SideWeights {
  const weights = { left: 0, right: 0 };
  for (const topicId of document.getChildIds(ROOT_TOPIC_ID)) {
    weights[document.getBranchSide(topicId)] += document.getBranchStats(topicId).topicCount;
  }
  return weights;
}

export function getLighterSide(weights: SideWeights): BranchSide {
  return weights.left < weights.right ? 'left' : 'right';
}

/** The placement directly after `topicId`, on the same side. Null for the root, which has no siblings. */
export function getPlacementAfter(document: MapDocument, topicId: string): Placement | null {
  const parentId = document.getParentId(topicId);
  if (parentId === null) return null;
  const index = document.getSiblingIndex(topicId) + 1;
  return { parentId, index, side: parentId === ROOT_TOPIC_ID ? document.getBranchSide(topicId) : undefined };
}
