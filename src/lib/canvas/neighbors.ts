import { findNearest, getDistanceToFrame, getFrameRect } from '@/src/lib/model/layout/geometry';
import { placeChild, type PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';
import type { BranchSide } from '@/src/lib/model/records';

import type { Direction } from './canvasTypes';

/** Map units that are searched above or below a topic that has no sibling there. */
const COLUMN_SEARCH_DISTANCE = 2_000;

function getChildrenOnSide(parent: PlacedTopic, side: BranchSide): PlacedTopic[] {
  return parent.node.children
    .filter((child) => child.side === side)
    .map((child) => placeChild(parent, child));
}

function findHorizontalNeighbor(placed: PlacedTopic, side: BranchSide): PlacedTopic | undefined {
  if (placed.parent && placed.node.side !== side) return placed.parent;
  return findNearest(getChildrenOnSide(placed, side).reverse(), (child) => Math.abs(child.y - placed.y));
}

/** The adjacent sibling, or else the nearest topic in the same column. `sign` is 1 for down and -1 for up. */
function findVerticalNeighbor(layout: MapLayout, placed: PlacedTopic, sign: number): PlacedTopic | undefined {
  const findNearestAhead = (topics: PlacedTopic[]): PlacedTopic | undefined =>
    findNearest(
      topics.filter((other) => sign * (other.y - placed.y) > 0),
      (other) => getDistanceToFrame(placed, other),
    );
  const siblings = placed.parent ? getChildrenOnSide(placed.parent, placed.node.side) : [];
  const column = getFrameRect({ ...placed, height: placed.height + 2 * COLUMN_SEARCH_DISTANCE });
  return findNearestAhead(siblings) ?? findNearestAhead(layout.findTopics(column));
}

export function findNeighborId(layout: MapLayout, topicId: string, direction: Direction): string | null {
  const placed = layout.getPlacedTopic(topicId);
  if (!placed) return null;
  const neighbor =
    direction === 'left' || direction === 'right'
      ? findHorizontalNeighbor(placed, direction)
      : findVerticalNeighbor(layout, placed, direction === 'down' ? 1 : -1);
  return neighbor?.id ?? null;
}
