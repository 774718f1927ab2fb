import { NO_FOLD_OVERRIDES } from '@/src/lib/model/folding';
import { getContentBounds } from '@/src/lib/model/layout/contentBounds';
import { inflateRect } from '@/src/lib/model/layout/geometry';
import { MapLayout, type LayoutOptions } from '@/src/lib/model/layout/mapLayout';
import type { MapDocument } from '@/src/lib/model/mapDocument';

const SCENE_PADDING = 40;

/** In map units. (x, y) is the top left corner. */
export interface SceneRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type StaticLayoutOptions = Pick<LayoutOptions, 'today' | 'isKnownIcon'> &
  Partial<Pick<LayoutOptions, 'focusTopicId' | 'foldOverrides'>>;

/** A layout at font scale 1 that does not follow later changes to `document`. */
export function createStaticLayout(
  document: MapDocument,
  { today, isKnownIcon, focusTopicId = null, foldOverrides = NO_FOLD_OVERRIDES }: StaticLayoutOptions,
): MapLayout {
  return new MapLayout(document, {
    today,
    isKnownIcon,
    focusTopicId,
    foldOverrides,
    draft: null,
    fontScale: 1,
  });
}

/** The region in which StaticMapScene shows the whole map, or the whole focused branch, with a margin. */
export function getSceneBounds(document: MapDocument, options: StaticLayoutOptions): SceneRegion {
  const { left, top, right, bottom } = inflateRect(
    getContentBounds(createStaticLayout(document, options)),
    SCENE_PADDING,
  );
  return { x: left, y: top, width: right - left, height: bottom - top };
}
