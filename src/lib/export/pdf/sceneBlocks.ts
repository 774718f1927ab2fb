import { getContentBounds } from '@/src/lib/model/layout/contentBounds';
import { getRectFrame, inflateRect, type Rect, type Size } from '@/src/lib/model/layout/geometry';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';

import type { SceneBlock } from './pdfTypes';

/** Prints a topic's 14-unit text at almost 10 points. */
export const LEGIBLE_SCALE = 0.7;
const SCENE_MARGIN = 12;
/** In map units. */
export const SCENE_PADDING = 6;

function getPaddedBounds(layout: MapLayout): Rect {
  return inflateRect(getContentBounds(layout), SCENE_PADDING);
}

function getFitScale(region: Rect, size: Size): number {
  const { width, height } = getRectFrame(region);
  return Math.min(size.width / width, size.height / height);
}

function createSceneBlock(layout: MapLayout, region: Rect, scale: number): SceneBlock {
  const height = (region.bottom - region.top) * scale;
  return {
    kind: 'scene',
    layout,
    region,
    scale,
    height,
    marginTop: SCENE_MARGIN,
    keepsWithNext: false,
    isCentered: false,
  };
}

/** All of `layout`, centred in a block of `size`. */
export function createFittedBlock(layout: MapLayout, size: Size, maxScale: number): SceneBlock {
  const region = getPaddedBounds(layout);
  const block = createSceneBlock(layout, region, Math.min(maxScale, getFitScale(region, size)));
  return { ...block, height: size.height, isCentered: true };
}

/** The y coordinates between the top topic's children at which a horizontal cut passes through no topic. */
function getCutPositions(layout: MapLayout): number[] {
  const node = layout.getTopTopic()?.node;
  if (!node) return [];
  return node.children.flatMap((child, index) => {
    const nextChild = node.children[index + 1];
    if (!nextChild) return [];
    const y = (child.offsetY + child.bottom + nextChild.offsetY + nextChild.top) / 2;
    return Math.abs(y) > node.height / 2 ? [y] : [];
  });
}

/** All of a one-sided `layout` at a legible scale, cut into as many blocks of at most `size` as that takes. */
export function createSlicedBlocks(layout: MapLayout, size: Size): SceneBlock[] {
  const bounds = getPaddedBounds(layout);
  const regions: Rect[] = [];
  let region = { ...bounds, bottom: bounds.top };
  for (const y of [...getCutPositions(layout), bounds.bottom]) {
    if ((y - region.top) * LEGIBLE_SCALE > size.height && region.bottom > region.top) {
      regions.push(region);
      region = { ...region, top: region.bottom };
    }
    region = { ...region, bottom: y };
  }
  return [...regions, region].map((slice) =>
    createSceneBlock(layout, slice, Math.min(LEGIBLE_SCALE, getFitScale(slice, size))),
  );
}
