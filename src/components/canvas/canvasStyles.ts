import { StyleSheet, type ViewStyle } from 'react-native';

import type { Frame } from '@/src/lib/model/layout/geometry';

export const DIMMED_OPACITY = 0.22;
export const GLIDE_DURATION_MS = 220;

export const canvasStyles = StyleSheet.create({
  /** A view whose top left corner is its parent's. Without a size, it is the origin of a coordinate system. */
  origin: { position: 'absolute', left: 0, top: 0 },
});

/** Sizes and positions a view that has the `origin` style. */
export function getFrameStyle(
  { x, y, width, height }: Frame,
  renderScale: number,
): Pick<ViewStyle, 'transform'> & { width: number; height: number } {
  return {
    width: width * renderScale,
    height: height * renderScale,
    transform: [
      { translateX: (x - width / 2) * renderScale },
      { translateY: (y - height / 2) * renderScale },
    ],
  };
}
