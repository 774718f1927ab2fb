import type { MapTheme } from '@/constants/mapThemes';
import type { ConnectionCurve } from '@/src/lib/model/layout/connectionCurve';
import {
  doRectsIntersect,
  getBoundingRect,
  getFrameRect,
  type Point,
  type Rect,
} from '@/src/lib/model/layout/geometry';
import {
  getSideSign,
  hasManualPosition,
  placeChild,
  type PlacedTopic,
} from '@/src/lib/model/layout/layoutNode';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';

import { BRANCH_BEND_HEIGHT, createBranchPath } from './svgPaths';
import { getBranchColor, getTopicShape } from './topicAppearance';

export const BRANCH_WIDTH = 2;
const MAIN_BRANCH_WIDTH = 2.6;

/** All branches of one colour, width and opacity, merged into one path. */
export interface BranchGroup {
  key: string;
  color: string;
  width: number;
  isDimmed: boolean;
  path: string;
}

/** Everything that is drawn in one region of a map. */
export interface Scene {
  region: Rect;
  /** Screen points per map unit when the scene was built. */
  scale: number;
  theme: MapTheme;
  spotlightTopicId: string | null;
  topics: PlacedTopic[];
  /** Topics that are drawn as plain boxes until a later frame mounts them. */
  deferredTopics: PlacedTopic[];
  branchGroups: BranchGroup[];
  curves: ConnectionCurve[];
}

type SceneOptions = Pick<Scene, 'region' | 'scale' | 'theme' | 'spotlightTopicId' | 'curves'>;

export function isTopicDimmed(placed: PlacedTopic, spotlightTopicId: string | null): boolean {
  return (
    spotlightTopicId !== null && placed.id !== spotlightTopicId && placed.parent?.id !== spotlightTopicId
  );
}

/** The scale at which views are laid out. Enlarging a view blurs it on iOS, but shrinking does not. */
export function getRenderScale(scale: number): number {
  return Math.max(1, scale);
}

/** `sign` is 1 for the right edge and -1 for the left. A branch continues the underline of a line shape. */
function getBranchEndpoint(theme: MapTheme, placed: PlacedTopic, sign: number): Point {
  const offsetY = getTopicShape(theme, placed) === 'line' ? (placed.height - BRANCH_WIDTH) / 2 : 0;
  return { x: placed.x + (sign * placed.width) / 2, y: placed.y + offsetY };
}

/** The children whose branch may cross `region`. Of those that only share a trunk through it, one is enough. */
function findBranchTargets(parent: PlacedTopic, region: Rect): PlacedTopic[] {
  const margin = 2 * BRANCH_BEND_HEIGHT + parent.height;
  const minOffsetY = region.top - margin - parent.y;
  const maxOffsetY = region.bottom + margin - parent.y;
  const needsUpperTrunk = { left: minOffsetY < 0, right: minOffsetY < 0 };
  const needsLowerTrunk = { left: maxOffsetY > 0, right: maxOffsetY > 0 };
  const targets: PlacedTopic[] = [];
  for (const child of parent.node.children) {
    const isAbove = child.offsetY + child.height < minOffsetY;
    if ((isAbove || child.offsetY > maxOffsetY) && !hasManualPosition(child.topic)) {
      const needsTrunk = isAbove ? needsUpperTrunk : needsLowerTrunk;
      if (!needsTrunk[child.side]) continue;
      needsTrunk[child.side] = false;
    }
    targets.push(placeChild(parent, child));
  }
  return targets;
}

export function buildScene(layout: MapLayout, options: SceneOptions): Scene {
  const { region, theme, spotlightTopicId } = options;
  const topics: PlacedTopic[] = [];
  const groupsByKey = new Map<string, BranchGroup>();

  const addBranch = (parent: PlacedTopic, child: PlacedTopic): void => {
    const sign = getSideSign(child.node.side);
    const start = getBranchEndpoint(theme, parent, sign);
    const end = getBranchEndpoint(theme, child, -sign);
    if (!doRectsIntersect(getBoundingRect(start, end), region)) return;
    const color = getBranchColor(theme, child.branchIndex);
    const width = parent.depth === 0 ? MAIN_BRANCH_WIDTH : BRANCH_WIDTH;
    const isDimmed = spotlightTopicId !== null && parent.id !== spotlightTopicId;
    const key = `${color}/${width}/${isDimmed}`;
    const group = groupsByKey.get(key) ?? { key, color, width, isDimmed, path: '' };
    group.path += createBranchPath(start, end);
    groupsByKey.set(key, group);
  };

  layout.visitBranches(region, (placed) => {
    const { x, node } = placed;
    const rect = getFrameRect(placed);
    // The bounds of a folded branch include its hidden count.
    const drawnRect = node.hiddenCount > 0 ? { ...rect, left: x + node.left, right: x + node.right } : rect;
    if (doRectsIntersect(drawnRect, region)) topics.push(placed);
    if (node.children.length > 0)
      findBranchTargets(placed, region).forEach((child) => addBranch(placed, child));
  });
  return {
    ...options,
    topics,
    deferredTopics: [],
    branchGroups: [...groupsByKey.values()],
    curves: options.curves.filter((curve) => doRectsIntersect(curve.bounds, region)),
  };
}
