import { NO_FOLD_OVERRIDES } from '@/src/lib/model/folding';
import { getContentBounds } from '@/src/lib/model/layout/contentBounds';
import { inflateRect, type Rect } from '@/src/lib/model/layout/geometry';
import { MapLayout, type LayoutOptions } from '@/src/lib/model/layout/mapLayout';
import type { MapDocument } from '@/src/lib/model/mapDocument';

const SCENE_PADDING = 40;

/** One capture cannot show the text of more topics than this, so they are drawn as boxes. */
export const MAX_MOUNTED_TOPIC_COUNT = 1_200;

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

/** The region that shows all of `layout` with a margin, in map units. */
export function getSceneBounds(layout: MapLayout): Rect {
  return inflateRect(getContentBounds(layout), SCENE_PADDING);
}
