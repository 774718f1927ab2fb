import { splitGraphemes } from 'unicode-segmenter/grapheme';

import fontAdvances from '@/constants/fontAdvances.json';

export type FontWeight = keyof typeof fontAdvances;

export interface Font {
  weight: FontWeight;
  size: number;
}

const UNITS_PER_EM = 1000;
const ADVANCE_TABLE_LENGTH = 0x2100;
const EMOJI_WIDTH_EM = 1.4;
const EMOJI_VARIATION_SELECTOR = '\ufe0f';
const BOLD_FALLBACK_FACTOR = 1.12;

/** Estimated grapheme widths for scripts that a system font draws, by the last code point of each range. */
const FALLBACK_WIDTHS = [
  { end: 0x058f, widthEm: 0.68 }, // Greek, Armenian
  { end: 0x08ff, widthEm: 0.58 }, // Hebrew, Arabic
  { end: 0x0b7f, widthEm: 0.95 }, // Devanagari to Oriya
  { end: 0x0dff, widthEm: 1.3 }, // Tamil to Sinhala
  { end: 0x0fff, widthEm: 0.7 }, // Thai, Lao, Tibetan
  { end: 0x22ff, widthEm: 1 },
  { end: 0x2bff, widthEm: EMOJI_WIDTH_EM }, // Symbols and dingbats
  { end: 0x1efff, widthEm: 1 }, // CJK, Hangul
  { end: 0x1ffff, widthEm: EMOJI_WIDTH_EM },
];

function buildAdvanceTable(weight: FontWeight): Uint16Array {
  const table = new Uint16Array(ADVANCE_TABLE_LENGTH);
  fontAdvances[weight].forEach(({ start, advances }) => table.set(advances, start));
  return table;
}

/** Indexed by code point. 0 marks a combining mark or a character that the bundled font lacks. */
const ADVANCE_TABLES: Record<FontWeight, Uint16Array> = {
  medium: buildAdvanceTable('medium'),
  bold: buildAdvanceTable('bold'),
  extraBold: buildAdvanceTable('extraBold'),
};

export function measureGrapheme(grapheme: string, font: Font): number {
  if (grapheme.includes(EMOJI_VARIATION_SELECTOR)) return EMOJI_WIDTH_EM * font.size;
  const codePoint = grapheme.codePointAt(0) ?? 0;
  const advance = ADVANCE_TABLES[font.weight][codePoint];
  if (advance) return (advance * font.size) / UNITS_PER_EM;
  const widthEm = FALLBACK_WIDTHS.find(({ end }) => codePoint <= end)?.widthEm ?? 1;
  const growsWithWeight = widthEm < 1 && font.weight !== 'medium';
  return widthEm * font.size * (growsWithWeight ? BOLD_FALLBACK_FACTOR : 1);
}

function measureGraphemes(text: string, font: Font): number {
  let width = 0;
  for (const grapheme of splitGraphemes(text)) width += measureGrapheme(grapheme, font);
  return width;
}

/** The width of `text` on one line. Text that the bundled font covers needs no grapheme segmentation. */
export function measureText(text: string, font: Font): number {
  const table = ADVANCE_TABLES[font.weight];
  let totalAdvance = 0;
  for (let index = 0; index < text.length; index += 1) {
    const advance = table[text.charCodeAt(index)];
    if (!advance) return measureGraphemes(text, font);
    totalAdvance += advance;
  }
  return (totalAdvance * font.size) / UNITS_PER_EM;
}
