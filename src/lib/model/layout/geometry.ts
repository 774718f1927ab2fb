export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A rectangle given by its centre and size. */
export type Frame = Point & Size;

export function getFrameRect({ x, y, width, height }: Frame): Rect {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function getRectFrame({ left, top, right, bottom }: Rect): Frame {
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

export function getBoundingRect(first: Point, second: Point = first): Rect {
  return {
    left: Math.min(first.x, second.x),
    top: Math.min(first.y, second.y),
    right: Math.max(first.x, second.x),
    bottom: Math.max(first.y, second.y),
  };
}

export function inflateRect({ left, top, right, bottom }: Rect, margin: number): Rect {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function uniteRects(first: Rect, second: Rect): Rect {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function doRectsIntersect(first: Rect, second: Rect): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    outer.left <= inner.left &&
    outer.top <= inner.top &&
    outer.right >= inner.right &&
    outer.bottom >= inner.bottom
  );
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** 0 for a point inside the frame. */
export function getDistanceToFrame(point: Point, frame: Frame): number {
  return Math.hypot(
    Math.max(0, Math.abs(point.x - frame.x) - frame.width / 2),
    Math.max(0, Math.abs(point.y - frame.y) - frame.height / 2),
  );
}

/** The item with the smallest distance of at most `maxDistance`. The last one wins a tie, as it is drawn on top. */
export function findNearest<Item>(
  items: readonly Item[],
  getItemDistance: (item: Item) => number,
  maxDistance = Infinity,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = getItemDistance(item);
    if (distance <= nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}

export function sortByDistance<Item extends Point>(items: readonly Item[], point: Point): Item[] {
  return items
    .map((item) => ({ item, distance: getDistance(item, point) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ item }) => item);
}
