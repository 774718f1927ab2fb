import { LIMITS } from '@/constants/limits';

import { DEFAULT_MAP_TITLE } from './mapInfo';
import { collapseWhitespace, truncateText } from './text';

const COPY_SUFFIX = ' (copy)';

/** Turns any text into a valid title: one line, within `maxLength`, and never empty. */
export function deriveMapTitle(text: string, maxLength: number = LIMITS.titleLength): string {
  return truncateText(collapseWhitespace(text), maxLength).trim() || DEFAULT_MAP_TITLE;
}

export function getCopyTitle(title: string): string {
  return deriveMapTitle(title, LIMITS.titleLength - COPY_SUFFIX.length) + COPY_SUFFIX;
}
