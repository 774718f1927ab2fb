import { sortByDistance, type Point } from '@/src/lib/model/layout/geometry';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';

import type { Scene } from './scene';

/** The most topics that one frame mounts. */
export const MOUNT_BUDGETS = { moving: 4, resting: 12, editing: 60 } as const;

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
  const deferredTopics = new Set(sortByDistance(newTopics, center).slice(mountBudget));
  return {
    ...scene,
    topics: scene.topics.filter((placed) => !deferredTopics.has(placed)),
    deferredTopics: [...deferredTopics],
  };
}
