import { getSideSign, hasManualPosition, type PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';

const PLACEMENT_FIELDS = ['parentId', 'order', 'side', 'x', 'y'] as const;

/** Whether an edit moved the topic or one of its ancestors, as opposed to the layout making room. */
function wasMovedByEdit(previous: PlacedTopic, current: PlacedTopic): boolean {
  if (PLACEMENT_FIELDS.some((field) => previous.node.topic[field] !== current.node.topic[field])) return true;
  return (
    previous.parent !== null && current.parent !== null && wasMovedByEdit(previous.parent, current.parent)
  );
}

/** The x that does not depend on the topic's own width: under automatic layout, the edge facing its parent. */
function getFixedX({ x, width, parent, node }: PlacedTopic): number {
  return parent && !hasManualPosition(node.topic) ? x - (getSideSign(node.side) * width) / 2 : x;
}

/**
 * Shifts the layout's origin so that the first usable candidate, placed before the layout changed, stays put.
 * Moving the map instead of the camera takes effect in the same commit and cannot disturb a gesture.
 */
export function anchorLayout(layout: MapLayout, candidates: readonly PlacedTopic[]): void {
  for (const previous of candidates) {
    const current = layout.getPlacedTopic(previous.id);
    if (!current || wasMovedByEdit(previous, current)) continue;
    layout.origin = {
      x: layout.origin.x + (getFixedX(previous) - getFixedX(current)),
      y: layout.origin.y + (previous.y - current.y),
    };
    return;
  }
  const parent = candidates[0]?.parent;
  if (parent) anchorLayout(layout, [parent]);
}
