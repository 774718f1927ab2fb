import { getContentBounds } from '@/src/lib/model/layout/contentBounds';
import { getFrameRect, getRectFrame, uniteRects } from '@/src/lib/model/layout/geometry';
import { placeChild, type PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';

import {
  clampScale,
  getCenteredCamera,
  getFitScale,
  getSizeAround,
  getUncoveredSize,
  getVisibleRect,
  type Viewport,
} from './camera';
import type { CameraState } from './canvasTypes';

const MIN_LEGIBLE_SCALE = 0.8;
const MAX_FIT_SCALE = 1.25;
const MIN_SLIDE_SCALE = 0.5;
const MAX_SLIDE_SCALE = 2;

/**
 * Shows as much of the map as stays legible. The top topic is in the centre, unless that would leave one side
 * of the screen empty while the map runs off the other.
 */
function getDefaultCamera(layout: MapLayout, viewport: Viewport): CameraState {
  const { origin } = layout;
  const bounds = getContentBounds(layout);
  const size = { width: bounds.right - bounds.left, height: getSizeAround(origin, bounds).height };
  const scale = Math.min(1, Math.max(MIN_LEGIBLE_SCALE, getFitScale(size, viewport)));
  const halfWidth = getUncoveredSize(viewport).width / 2 / scale;
  const alignedXs = [bounds.left + halfWidth, bounds.right - halfWidth];
  const x = Math.min(Math.max(...alignedXs), Math.max(Math.min(...alignedXs), origin.x));
  return getCenteredCamera({ x, y: origin.y }, scale, viewport);
}

/** A saved camera is dropped when the map has changed so much that it would show nothing. */
export function getInitialCamera(
  layout: MapLayout,
  viewport: Viewport,
  savedCamera?: CameraState,
): CameraState {
  if (!savedCamera) return getDefaultCamera(layout, viewport);
  const isLoading = layout.getTopTopic() === undefined;
  const showsTopics = layout.findTopics(getVisibleRect(savedCamera, viewport)).length > 0;
  return isLoading || showsTopics ? savedCamera : getDefaultCamera(layout, viewport);
}

export function getFitCamera(layout: MapLayout, viewport: Viewport): CameraState {
  const frame = getRectFrame(getContentBounds(layout));
  return getCenteredCamera(
    frame,
    clampScale(Math.min(MAX_FIT_SCALE, getFitScale(frame, viewport))),
    viewport,
  );
}

/** Centres a topic at `preferredScale`, adjusted so that the topic is legible and fits. */
export function getTopicCamera(placed: PlacedTopic, preferredScale: number, viewport: Viewport): CameraState {
  const scale = Math.min(Math.max(MIN_LEGIBLE_SCALE, preferredScale), getFitScale(placed, viewport));
  return getCenteredCamera(placed, clampScale(scale), viewport);
}

/** Centres a topic, with its children in view if they fit at MIN_SLIDE_SCALE or more. */
export function getSlideCamera(placed: PlacedTopic, viewport: Viewport): CameraState {
  const bounds = placed.node.children.reduce(
    (rect, child) => uniteRects(rect, getFrameRect(placeChild(placed, child))),
    getFrameRect(placed),
  );
  const fitScale = getFitScale(getSizeAround(placed, bounds), viewport);
  if (fitScale < MIN_SLIDE_SCALE) return getTopicCamera(placed, MIN_LEGIBLE_SCALE, viewport);
  return getCenteredCamera(placed, Math.min(MAX_SLIDE_SCALE, fitScale), viewport);
}
