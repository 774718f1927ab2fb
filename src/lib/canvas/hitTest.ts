import { getDistanceToCurve, type ConnectionCurve } from '@/src/lib/model/layout/connectionCurve';
import { findNearest, getDistanceToFrame, getFrameRect, type Point } from '@/src/lib/model/layout/geometry';
import { getFoldToggleFrame, hasFoldToggle, type PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import type { BadgeKind } from '@/src/lib/model/layout/topicBadges';
import { LEADING_SLOT } from '@/src/lib/model/layout/topicBox';

import type { CanvasTarget, TopicBadge } from './canvasTypes';
import type { Scene } from './scene';

/** Screen points around a target that still count as a hit. */
const TOUCH_SLOP = 16;
/** Below this scale badges are too small to aim at, so a tap on one selects its topic. */
const MIN_BADGE_SCALE = 0.55;

const BADGE_TARGETS: Record<BadgeKind, TopicBadge | null> = {
  dueDate: 'task',
  overdue: 'task',
  progress: null,
  note: 'note',
  links: 'links',
  files: 'files',
  recovered: 'recovered',
};

export function findTopicAt(scene: Scene, point: Point, scale: number): PlacedTopic | undefined {
  const topics = [...scene.deferredTopics, ...scene.topics];
  return findNearest(topics, (placed) => getDistanceToFrame(point, placed), TOUCH_SLOP / scale);
}

function getTargetInTopic(placed: PlacedTopic, point: Point, scale: number): CanvasTarget {
  const topicId = placed.id;
  if (scale < MIN_BADGE_SCALE) return { kind: 'topic', topicId };
  const { box } = placed.node;
  const { left, top } = getFrameRect(placed);
  const x = (point.x - left) / box.fontScale;
  const y = (point.y - top) / box.fontScale;
  if (box.badges.length > 0 && y > box.badgeTop) {
    const placedBadge = box.badges.find((badge) => x >= badge.left && x < badge.left + badge.width);
    const badge = placedBadge && BADGE_TARGETS[placedBadge.kind];
    if (badge) return { kind: 'badge', topicId, badge };
  } else if (box.checkbox && x < box.leadingLeft + LEADING_SLOT.iconSize) {
    return { kind: 'taskCheckbox', topicId };
  }
  return { kind: 'topic', topicId };
}

function getDistanceToConnection(point: Point, curve: ConnectionCurve): number {
  const labelDistance = curve.label ? getDistanceToFrame(point, curve.label.frame) : Infinity;
  return Math.min(labelDistance, getDistanceToCurve(point, curve));
}

/** The nearest target within the touch slop of the map point `point`. */
export function findTargetAt(
  scene: Scene,
  point: Point,
  scale: number,
  selectedTopicId: string | null,
): CanvasTarget {
  const candidates: { target: CanvasTarget; distance: number }[] = scene.curves.map((curve) => ({
    target: { kind: 'connection', connectionId: curve.connection.id },
    distance: getDistanceToConnection(point, curve),
  }));
  for (const placed of scene.topics) {
    if (!hasFoldToggle(placed, placed.id === selectedTopicId)) continue;
    const distance = getDistanceToFrame(point, getFoldToggleFrame(placed));
    candidates.push({ target: { kind: 'foldToggle', topicId: placed.id }, distance });
  }
  const placed = findTopicAt(scene, point, scale);
  if (placed) {
    candidates.push({
      target: getTargetInTopic(placed, point, scale),
      distance: getDistanceToFrame(point, placed),
    });
  }
  return (
    findNearest(candidates, ({ distance }) => distance, TOUCH_SLOP / scale)?.target ?? { kind: 'background' }
  );
}
