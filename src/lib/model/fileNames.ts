import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** File systems allow 255 bytes, and the rest is reserved for an extension and a " (2)" suffix. */
const MAX_STEM_BYTES = 230;
const FALLBACK_STEM = 'Untitled';
/** Separators, control characters, what Windows and FAT reject, and overrides that disguise an extension. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** `extension` includes its dot, and is empty when there is none. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const extension = /.(\.[a-z0-9]{1,12})$/i.exec(fileName)?.[1] ?? '';
  return { stem: fileName.slice(0, fileName.length - extension.length), extension };
}

function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    byteCount += 1 + [0x80, 0x800, 0x10000].filter((threshold) => codePoint >= threshold).length;
  }
  return byteCount;
}

/** Makes any text one valid path segment. Text that already is one comes back unchanged. */
export function sanitizePathSegment(text: string): string {
  let segment = '';
  let byteCount = 0;
  for (const grapheme of splitGraphemes(text.replace(/[\r\n\t]+/g, ' ').replace(UNSAFE_CHARACTERS, '_'))) {
    byteCount += countUtf8Bytes(grapheme);
    if (byteCount > MAX_STEM_BYTES) break;
    segment += grapheme;
  }
  segment = segment.trim().replace(/[. ]+$/, '');
  if (segment === '') return FALLBACK_STEM;
  return WINDOWS_DEVICE_NAME.test(segment) ? `${segment}_` : segment;
}

/** Like sanitizePathSegment, but a long name keeps its extension. */
export function sanitizeFileName(fileName: string): string {
  const { stem, extension } = splitFileName(fileName);
  return sanitizePathSegment(stem) + extension;
}

/** Returns a function that numbers repeated names, as "a.txt" and "a (2).txt", ignoring letter case. */
export function createNameAllocator(existingNames: readonly string[] = []): (name: string) => string {
  const getKey = (name: string): string => name.normalize().toLowerCase();
  const nextNumberByKey = new Map(existingNames.map((name) => [getKey(name), 2]));
  return (name) => {
    const { stem, extension } = splitFileName(name);
    let uniqueName = name;
    let number = nextNumberByKey.get(getKey(name)) ?? 2;
    while (nextNumberByKey.has(getKey(uniqueName))) {
      uniqueName = `${stem} (${number})${extension}`;
      number += 1;
    }
    nextNumberByKey.set(getKey(uniqueName), 2).set(getKey(name), number);
    return uniqueName;
  };
}
