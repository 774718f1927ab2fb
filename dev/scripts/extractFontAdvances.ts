/** Writes constants/fontAdvances.json from the bundled TrueType files. Run it after changing the font. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fontFamilies } from '@/constants/tokens';

import { ROOT_DIRECTORY } from './lib/paths';

/** Latin, Greek and Cyrillic; Latin Extended Additional; punctuation and currency signs. */
const CODE_POINT_RANGES = [
  [0x20, 0x4ff],
  [0x1e00, 0x1eff],
  [0x2010, 0x20bf],
] as const;
const OUTPUT_UNITS_PER_EM = 1000;

function findTable(font: Buffer, tag: string): Buffer {
  for (let index = 0; index < font.readUInt16BE(4); index += 1) {
    const entry = font.subarray(12 + index * 16);
    if (entry.toString('ascii', 0, 4) === tag) return font.subarray(entry.readUInt32BE(8));
  }
  throw new Error(`The font has no "${tag}" table`);
}

function findCharacterMap(font: Buffer): Buffer {
  const table = findTable(font, 'cmap');
  for (let index = 0; index < table.readUInt16BE(2); index += 1) {
    const subtable = table.subarray(table.readUInt32BE(8 + index * 8));
    if (subtable.readUInt16BE(0) === 4) return subtable;
  }
  throw new Error('The font has no cmap subtable of format 4');
}

/** Returns 0 when the font has no glyph for `codePoint`. */
function getGlyphIndex(characterMap: Buffer, codePoint: number): number {
  const arrayBytes = characterMap.readUInt16BE(6);
  let segmentOffset = 0;
  while (characterMap.readUInt16BE(14 + segmentOffset) < codePoint) segmentOffset += 2;
  const startCode = characterMap.readUInt16BE(16 + arrayBytes + segmentOffset);
  if (codePoint < startCode) return 0;
  const delta = characterMap.readUInt16BE(16 + 2 * arrayBytes + segmentOffset);
  const rangeAddress = 16 + 3 * arrayBytes + segmentOffset;
  const rangeOffset = characterMap.readUInt16BE(rangeAddress);
  if (rangeOffset === 0) return (codePoint + delta) & 0xffff;
  const glyphIndex = characterMap.readUInt16BE(rangeAddress + rangeOffset + 2 * (codePoint - startCode));
  return glyphIndex === 0 ? 0 : (glyphIndex + delta) & 0xffff;
}

function readAdvanceRanges(fontFamily: string): { start: number; advances: number[] }[] {
  const variant = fontFamily.replace('NunitoSans_', '');
  const font = readFileSync(require.resolve(`@expo-google-fonts/nunito-sans/${variant}/${fontFamily}.ttf`));
  const characterMap = findCharacterMap(font);
  const unitsPerEm = findTable(font, 'head').readUInt16BE(18);
  const lastMetricIndex = findTable(font, 'hhea').readUInt16BE(34) - 1;
  const metrics = findTable(font, 'hmtx');
  return CODE_POINT_RANGES.map(([start, end]) => ({
    start,
    advances: Array.from({ length: end - start + 1 }, (_, index) => {
      const glyphIndex = getGlyphIndex(characterMap, start + index);
      const advance = glyphIndex === 0 ? 0 : metrics.readUInt16BE(4 * Math.min(glyphIndex, lastMetricIndex));
      return Math.round((advance * OUTPUT_UNITS_PER_EM) / unitsPerEm);
    }),
  }));
}

const rangesByWeight = Object.fromEntries(
  Object.entries(fontFamilies).map(([weight, fontFamily]) => [weight, readAdvanceRanges(fontFamily)]),
);
writeFileSync(path.join(ROOT_DIRECTORY, 'constants/fontAdvances.json'), JSON.stringify(rangesByWeight));
