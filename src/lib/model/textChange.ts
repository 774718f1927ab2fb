import { truncateText } from './text';

interface TextChange {
  prefix: string;
  inserted: string;
  suffix: string;
}

const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

/** Splits `next` around the part that differs from `previous`, never inside a surrogate pair. */
function diffText(previous: string, next: string): TextChange {
  const maxSharedLength = Math.min(previous.length, next.length);
  let start = 0;
  while (start < maxSharedLength && previous[start] === next[start]) start += 1;
  if (start > 0 && LOW_SURROGATE.test(next.charAt(start))) start -= 1;

  let suffixLength = 0;
  while (
    start + suffixLength < maxSharedLength &&
    previous.at(-suffixLength - 1) === next.at(-suffixLength - 1)
  ) {
    suffixLength += 1;
  }
  let end = next.length - suffixLength;
  if (LOW_SURROGATE.test(next.charAt(end))) end += 1;
  return { prefix: next.slice(0, start), inserted: next.slice(start, end), suffix: next.slice(end) };
}

/** Shortens the inserted part by whole graphemes until `next` fits. Text that was already there is kept. */
export function limitTextChange(previous: string, next: string, maxLength: number): string {
  if (next.length <= maxLength) return next;
  const { prefix, inserted, suffix } = diffText(previous, next);
  return prefix + truncateText(inserted, maxLength - prefix.length - suffix.length) + suffix;
}

/** Returns the pasted text when a change inserted two or more non-blank lines. */
export function findPastedLines(previous: string, next: string): string | null {
  const { prefix, inserted, suffix } = diffText(previous, next);
  if (!/[\r\n]/.test(inserted.trim())) return null;
  // When the paste replaced a selection, a shared prefix or suffix may be part of the pasted text.
  return prefix + suffix === previous ? inserted : next;
}
