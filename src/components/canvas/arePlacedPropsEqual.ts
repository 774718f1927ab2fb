import { hasChildren, type PlacedTopic } from '@/src/lib/model/layout/layoutNode';

function arePlacedTopicsEqual(previous: PlacedTopic, next: PlacedTopic): boolean {
  return (
    previous.x === next.x &&
    previous.y === next.y &&
    previous.branchIndex === next.branchIndex &&
    previous.node.topic === next.node.topic &&
    previous.node.box === next.node.box &&
    previous.node.side === next.node.side &&
    previous.node.hiddenCount === next.node.hiddenCount &&
    hasChildren(previous.node) === hasChildren(next.node) &&
    (previous.parent === null) === (next.parent === null)
  );
}

/** For `memo`. Every scene has new PlacedTopic objects, so `placed` is compared by the values that affect drawing. */
export function arePlacedPropsEqual<Props extends { placed: PlacedTopic }>(
  previous: Props,
  next: Props,
): boolean {
  for (const name in next) {
    if (name !== 'placed' && previous[name] !== next[name]) return false;
  }
  return arePlacedTopicsEqual(previous.placed, next.placed);
}
