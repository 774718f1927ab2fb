import { truncateText } from '@/src/lib/model/text';

import type { ExportPreviewContent } from './exportTypes';

const MAX_PREVIEW_LENGTH = 4_000;

export function createTextPreview(text: string): ExportPreviewContent {
  return {
    kind: 'text',
    text: text.length > MAX_PREVIEW_LENGTH ? `${truncateText(text, MAX_PREVIEW_LENGTH)}…` : text,
  };
}
