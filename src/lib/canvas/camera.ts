import { ZOOM_RANGE } from '@/constants/limits';
import {
  getFrameRect,
  getRectFrame,
  type Point,
  type Rect,
  type Size,
} from '@/src/lib/model/layout/geometry';

import type { CameraState } from './canvasTypes';

export interface Viewport extends Size {
  /** Heights that the header, and the toolbar or keyboard, cover. */
  insetTop: number;
  insetBottom: number;
}

const CONTENT_PADDING = 16;
const EDGE_SCROLL = { zoneSize: 32, maxPointsPerSecond: 640 } as const;

export function clampScale(scale: number): number {
  'worklet';
  return Math.min(ZOOM_RANGE.max, Math.max(ZOOM_RANGE.min, scale));
}

export function isSameCamera(first: CameraState, second: CameraState): boolean {
  return first.x === second.x && first.y === second.y && first.scale === second.scale;
}

export function convertScreenToMap(point: Point, camera: CameraState, viewport: Size): Point {
  'worklet';
  return {
    x: camera.x + (point.x - viewport.width / 2) / camera.scale,
    y: camera.y + (point.y - viewport.height / 2) / camera.scale,
  };
}

export function convertMapToScreen(point: Point, camera: CameraState, viewport: Size): Point {
  return {
    x: (point.x - camera.x) * camera.scale + viewport.width / 2,
    y: (point.y - camera.y) * camera.scale + viewport.height / 2,
  };
}

/** Multiplies the scale by `factor` and keeps the map point under the screen point `focus` where it is. */
export function zoomCamera(camera: CameraState, factor: number, focus: Point, viewport: Size): CameraState {
  'worklet';
  const scale = clampScale(camera.scale * factor);
  const fixedPoint = convertScreenToMap(focus, camera, viewport);
  return {
    x: fixedPoint.x - (focus.x - viewport.width / 2) / scale,
    y: fixedPoint.y - (focus.y - viewport.height / 2) / scale,
    scale,
  };
}

function getAxisScrollVelocity(position: number, pickUpPosition: number, start: number, end: number): number {
  'worklet';
  const startDepth = Math.max(0, Math.min(start + EDGE_SCROLL.zoneSize, pickUpPosition) - position);
  const endDepth = Math.max(0, position - Math.max(end - EDGE_SCROLL.zoneSize, pickUpPosition));
  const ratio = Math.max(-1, Math.min(1, (endDepth - startDepth) / EDGE_SCROLL.zoneSize));
  return ratio * Math.abs(ratio) * EDGE_SCROLL.maxPointsPerSecond;
}

/**
 * Screen points per second by which a drag at `pointer` scrolls the canvas.
 * For a topic picked up near an edge, that edge's zone starts at `pickUpPoint`, so dragging inwards never scrolls.
 */
export function getEdgeScrollVelocity(pointer: Point, pickUpPoint: Point, viewport: Viewport): Point {
  'worklet';
  return {
    x: getAxisScrollVelocity(pointer.x, pickUpPoint.x, 0, viewport.width),
    y: getAxisScrollVelocity(
      pointer.y,
      pickUpPoint.y,
      viewport.insetTop,
      viewport.height - viewport.insetBottom,
    ),
  };
}

export function getVisibleRect({ x, y, scale }: CameraState, viewport: Size): Rect {
  return getFrameRect({ x, y, width: viewport.width / scale, height: viewport.height / scale });
}

/** The visible rectangle without the parts behind the insets. */
export function getUncoveredRect(camera: CameraState, viewport: Viewport): Rect {
  const rect = getVisibleRect(camera, viewport);
  const top = rect.top + viewport.insetTop / camera.scale;
  return { ...rect, top, bottom: rect.bottom - viewport.insetBottom / camera.scale };
}

export function getUncoveredSize({ width, height, insetTop, insetBottom }: Viewport): Size {
  return {
    width: Math.max(1, width - 2 * CONTENT_PADDING),
    height: Math.max(1, height - insetTop - insetBottom - 2 * CONTENT_PADDING),
  };
}

/** The scale at which `size` fills the uncovered area. It is not clamped to the zoom range. */
export function getFitScale(size: Size, viewport: Viewport): number {
  const { width, height } = getUncoveredSize(viewport);
  return Math.min(width / size.width, height / size.height);
}

/** The size of the smallest rectangle centred on `center` that contains `rect`. */
export function getSizeAround(center: Point, rect: Rect): Size {
  return {
    width: 2 * Math.max(center.x - rect.left, rect.right - center.x),
    height: 2 * Math.max(center.y - rect.top, rect.bottom - center.y),
  };
}

/** Puts `point` in the centre of the uncovered area. */
export function getCenteredCamera(point: Point, scale: number, viewport: Viewport): CameraState {
  return { x: point.x, y: point.y - (viewport.insetTop - viewport.insetBottom) / 2 / scale, scale };
}

/** The nearest camera that shows all of `rect`: `camera` itself when it already does. It zooms out only if it must. */
export function getRevealingCamera(rect: Rect, camera: CameraState, viewport: Viewport): CameraState {
  const frame = getRectFrame(rect);
  const scale = clampScale(Math.min(camera.scale, getFitScale(frame, viewport)));
  const centered = getCenteredCamera(frame, scale, viewport);
  const uncoveredSize = getUncoveredSize(viewport);
  const slackX = Math.max(0, uncoveredSize.width / scale - frame.width) / 2;
  const slackY = Math.max(0, uncoveredSize.height / scale - frame.height) / 2;
  const x = Math.min(centered.x + slackX, Math.max(centered.x - slackX, camera.x));
  const y = Math.min(centered.y + slackY, Math.max(centered.y - slackY, camera.y));
  const isAlreadyVisible = scale === camera.scale && Math.hypot(x - camera.x, y - camera.y) < 1;
  return isAlreadyVisible ? camera : { x, y, scale };
}
