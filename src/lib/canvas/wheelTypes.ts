import type { Point } from '@/src/lib/model/layout/geometry';

/** One step of a mouse wheel or trackpad, in screen points. */
export interface WheelInput {
  pointer: Point;
  panDelta: Point;
  zoomFactor: number;
}
