import { getConnectionCurves } from './connectionCurve';
import { getBoundingRect, uniteRects, type Rect } from './geometry';
import type { MapLayout } from './mapLayout';

/** Bounds every visible topic, manually positioned ones included, and every connection. */
export function getContentBounds(layout: MapLayout, curves = getConnectionCurves(layout)): Rect {
  const topTopic = layout.getTopTopic();
  if (!topTopic) return getBoundingRect(layout.origin);
  const { x, y, node } = topTopic;
  const topicBounds = {
    left: x + node.left,
    top: y + node.top,
    right: x + node.right,
    bottom: y + node.bottom,
  };
  return curves.reduce((bounds, curve) => uniteRects(bounds, curve.bounds), topicBounds);
}
