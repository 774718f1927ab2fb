import { findMoveRefusal } from '@/src/lib/model/commands/moveTopic';
import {
  findNearest,
  getBoundingRect,
  getDistanceToFrame,
  inflateRect,
  type Point,
} from '@/src/lib/model/layout/geometry';
import { hasManualPosition, type PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';

import type { DropAction } from './canvasTypes';

/** Map units around a topic in which a drop makes it the parent. */
const REPARENT_DISTANCE = 1;
/** Map units above and below a topic in which a drop inserts a sibling. */
const REORDER_DISTANCE = 24;

export interface DropTarget {
  /** "invalid" is a drop into the dragged topic's own branch. */
  kind: 'reparent' | 'invalid' | 'before' | 'after' | 'position';
  /** The new parent, the adjacent sibling, or for "position" the current parent. */
  reference: PlacedTopic;
  action: DropAction;
}

function createReparentTarget(
  layout: MapLayout,
  topicId: string,
  parent: PlacedTopic,
  pointer: Point,
): DropTarget {
  const pointerSide = pointer.x < parent.x ? 'left' : 'right';
  return {
    kind: findMoveRefusal(layout.document, topicId, parent.id) ? 'invalid' : 'reparent',
    reference: parent,
    action: {
      kind: 'move',
      placement: { parentId: parent.id, side: parent.depth === 0 ? pointerSide : undefined },
    },
  };
}

function createReorderTarget(
  layout: MapLayout,
  topicId: string,
  sibling: PlacedTopic,
  pointer: Point,
): DropTarget | undefined {
  const { parent, node } = sibling;
  if (!parent || hasManualPosition(node.topic) || Math.abs(pointer.x - sibling.x) > sibling.width / 2)
    return undefined;
  if (findMoveRefusal(layout.document, topicId, parent.id)) return undefined;
  const isAfter = pointer.y > sibling.y;
  const siblingIds = layout.document.getChildIds(parent.id).filter((id) => id !== topicId);
  const index = siblingIds.indexOf(sibling.id) + (isAfter ? 1 : 0);
  const side = parent.depth === 0 ? node.side : undefined;
  return {
    kind: isAfter ? 'after' : 'before',
    reference: sibling,
    action: { kind: 'move', placement: { parentId: parent.id, index, side } },
  };
}

/**
 * What releasing a dragged topic would do. `pointer` and `draggedCenter` are map points.
 * Null means no change: the topic is over its own automatic position, or no longer visible.
 */
export function findDropTarget(
  layout: MapLayout,
  topicId: string,
  pointer: Point,
  draggedCenter: Point,
): DropTarget | null {
  const dragged = layout.getPlacedTopic(topicId);
  if (!dragged?.parent) return null;
  const nearbyTopics = layout
    .findTopics(inflateRect(getBoundingRect(pointer), REORDER_DISTANCE))
    .filter(({ id }) => id !== topicId);
  const nearest = findNearest(nearbyTopics, (placed) => getDistanceToFrame(pointer, placed));
  if (nearest && getDistanceToFrame(pointer, nearest) <= REPARENT_DISTANCE) {
    return createReparentTarget(layout, topicId, nearest, pointer);
  }
  if (getDistanceToFrame(pointer, dragged) === 0 && !hasManualPosition(dragged.node.topic)) return null;
  const reorderTarget = nearest && createReorderTarget(layout, topicId, nearest, pointer);
  if (reorderTarget) return reorderTarget;
  const offset = { x: draggedCenter.x - dragged.parent.x, y: draggedCenter.y - dragged.parent.y };
  return { kind: 'position', reference: dragged.parent, action: { kind: 'position', offset } };
}
