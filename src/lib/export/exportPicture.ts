import { createStaticLayout, getSceneBounds, MAX_MOUNTED_TOPIC_COUNT } from '@/src/lib/canvas/staticLayout';
import { getRectFrame } from '@/src/lib/model/layout/geometry';
import { formatCount } from '@/src/lib/model/text';

import { decodeDataUri } from './decodeDataUri';
import type { ExportContext, ExportResult } from './exportTypes';

/** Scales are pixels per map unit. */
const PREFERRED_SCALE = 3;
/** Gives a topic's 14-unit text a height of 9 pixels. */
const MIN_LEGIBLE_SCALE = 0.64;
/** Phones return a blank capture above 4,096 pixels a side. The difference covers rounding to whole pixels. */
const MAX_SIDE_PIXELS = 4_090;
/** A capture needs two bitmaps of this size at once, 48 MB each. */
const MAX_PIXEL_COUNT = 12_000_000;

export async function exportPicture({
  document,
  layoutOptions,
  captureDrawing,
  reportProgress,
}: ExportContext): Promise<ExportResult> {
  const layout = createStaticLayout(document, layoutOptions);
  const region = getSceneBounds(layout);
  const { width, height } = getRectFrame(region);
  const scale = Math.min(
    PREFERRED_SCALE,
    MAX_SIDE_PIXELS / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  const topicCount = layout.findTopics(region).length;
  const isLegible = scale >= MIN_LEGIBLE_SCALE && topicCount <= MAX_MOUNTED_TOPIC_COUNT;
  reportProgress(0.3);
  const uri = await captureDrawing({ kind: 'picture', layout, region, scale });
  return {
    bytes: decodeDataUri(uri),
    preview: { kind: 'picture', uri },
    summary: formatCount(topicCount, 'topic'),
    warning: isLegible ? undefined : { kind: 'illegible' },
  };
}
