import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Returns the longest prefix of at most `maxLength` UTF-16 units that ends on a grapheme boundary. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (length + grapheme.length > maxLength) break;
    length += grapheme.length;
  }
  return text.slice(0, length);
}

/** Replaces each run of whitespace, line breaks included, with one space, and trims the result. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export const SEARCH_DEBOUNCE_MS = 150;

/** Removes letter case and Latin diacritics, so that "cafe" matches "Café". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** formatCount(1200, 'topic') returns "1,200 topics". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export const EMPTY_TOPIC_PLACEHOLDER = 'New topic';

export function getTopicLabel(text: string): string {
  return text.trim() === '' ? EMPTY_TOPIC_PLACEHOLDER : text;
}
