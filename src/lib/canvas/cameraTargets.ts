import { getContentBounds } from '@/src/lib/model/layout/contentBounds';
import { getFrameRect, getRectFrame, uniteRects } from '@/src/lib/model/layout/geometry';
import { placeChild, type PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';

import { clampScale, getCenteredCamera, getFitScale, getSizeAround, type Viewport } from './camera';
import type { CameraState } from './canvasTypes';

const MIN_LEGIBLE_SCALE = 0.7;
const MAX_FIT_SCALE = 1.25;
const MAX_SLIDE_SCALE = 2;

/** The top topic in the centre, with as much of the map as stays legible. */
export function getDefaultCamera(layout: MapLayout, viewport: Viewport): CameraState {
  const fitScale = getFitScale(getSizeAround(layout.origin, getContentBounds(layout)), viewport);
  return getCenteredCamera(layout.origin, Math.min(1, Math.max(MIN_LEGIBLE_SCALE, fitScale)), viewport);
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

/** Centres a topic, with its children in view if they fit at a legible scale. */
export function getSlideCamera(placed: PlacedTopic, viewport: Viewport): CameraState {
  const bounds = placed.node.children.reduce(
    (rect, child) => uniteRects(rect, getFrameRect(placeChild(placed, child))),
    getFrameRect(placed),
  );
  const fitScale = getFitScale(getSizeAround(placed, bounds), viewport);
  return getTopicCamera(placed, Math.min(MAX_SLIDE_SCALE, fitScale), viewport);
}
