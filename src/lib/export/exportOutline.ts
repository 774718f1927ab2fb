import { extractBranch } from '@/src/lib/model/commands/extractBranch';
import { writeMarkdownOutline } from '@/src/lib/model/outline/writeMarkdownOutline';
import { writeOpml } from '@/src/lib/model/outline/writeOpml';
import { writeTextOutline } from '@/src/lib/model/outline/writeTextOutline';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { formatCount } from '@/src/lib/model/text';

import type { ExportContext, ExportResult } from './exportTypes';
import { createTextPreview } from './textPreview';

const OUTLINE_WRITERS = { text: writeTextOutline, markdown: writeMarkdownOutline, opml: writeOpml };

export function exportOutline(
  { document, mapId }: ExportContext,
  format: keyof typeof OUTLINE_WRITERS,
): ExportResult {
  const text = OUTLINE_WRITERS[format](extractBranch(document, mapId, ROOT_TOPIC_ID));
  return {
    bytes: new TextEncoder().encode(text),
    preview: createTextPreview(text),
    summary: formatCount(document.topicCount, 'topic'),
  };
}
