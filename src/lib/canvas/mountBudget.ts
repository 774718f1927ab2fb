import {
  doRectsIntersect,
  getFrameRect,
  getRectFrame,
  sortByDistance,
  type Point,
  type Rect,
} from '@/src/lib/model/layout/geometry';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';

import type { Scene } from './scene';

/** The most topics that one frame mounts. */
export const MOUNT_BUDGETS = { moving: 4, resting: 12, onScreen: 60 } as const;

/** Keeps `mountedTopics` and the `mountBudget` new topics nearest to `center`, and defers the rest. */
export function deferMounts(
  scene: Scene,
  mountedTopics: readonly PlacedTopic[],
  mountBudget: number,
  center: Point,
): Scene {
  const mountedIds = new Set(mountedTopics.map(({ id }) => id));
  const newTopics = scene.topics.filter(({ id }) => !mountedIds.has(id));
  if (newTopics.length <= mountBudget) return scene;
  const deferredTopics = new Set(
    mountBudget === 0 ? newTopics : sortByDistance(newTopics, center).slice(mountBudget),
  );
  return {
    ...scene,
    topics: scene.topics.filter((placed) => !deferredTopics.has(placed)),
    deferredTopics: [...deferredTopics],
  };
}

/**
 * The least work that makes `visibleRect` correct: topics outside it are not mounted, and those already
 * mounted keep their previous state. A later frame has to complete the scene.
 */
export function deferOffScreenWork(
  scene: Scene,
  mountedTopics: readonly PlacedTopic[],
  visibleRect: Rect,
): Scene {
  const isVisible = (placed: PlacedTopic): boolean => doRectsIntersect(getFrameRect(placed), visibleRect);
  const center = getRectFrame(visibleRect);
  const urgentTopics = sortByDistance(scene.topics.filter(isVisible), center).slice(
    0,
    MOUNT_BUDGETS.onScreen,
  );
  const partialScene = deferMounts(scene, [...mountedTopics, ...urgentTopics], 0, center);
  const mountedById = new Map(mountedTopics.map((placed) => [placed.id, placed]));
  const topics = partialScene.topics.map((placed) => {
    const mounted = mountedById.get(placed.id);
    return mounted && !isVisible(mounted) && !isVisible(placed) ? mounted : placed;
  });
  return { ...partialScene, topics };
}
