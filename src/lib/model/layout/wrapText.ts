import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { measureGrapheme, measureText, type Font } from './textWidth';

export interface WrappedText {
  lines: string[];
  /** The width of the longest line. */
  width: number;
}

const LINE_TERMINATOR = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const CJK_CHARACTER = /^[\u2e80-\u9fff\uf900-\ufaff\uff00-\uffef]/;
const BREAK_AFTER_CHARACTERS = ' -/–—';
const NO_BREAK_BEFORE_CHARACTERS = '/、。，．！？：；）」』】ー';
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u065f\u066e-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_LETTER = /[A-Za-z\u00c0-\u02af\u0370-\u058f\u0900-\u1fff\u3040-\ud7af]/;

/** The direction of the first strongly directional letter, as in the Unicode bidirectional algorithm. */
export function isRightToLeftText(text: string): boolean {
  const letterIndex = text.search(RIGHT_TO_LEFT_LETTER);
  return letterIndex >= 0 && !LEFT_TO_RIGHT_LETTER.test(text.slice(0, letterIndex));
}

function canBreakBetween(previous: string, next: string): boolean {
  if (NO_BREAK_BEFORE_CHARACTERS.includes(next)) return false;
  return (
    BREAK_AFTER_CHARACTERS.includes(previous) || CJK_CHARACTER.test(previous) || CJK_CHARACTER.test(next)
  );
}

/** Greedy line breaking. A word wider than `maxWidth` breaks between graphemes. */
function wrapParagraph(paragraph: string, font: Font, maxWidth: number): string[] {
  const lines: string[] = [];
  let lineStart = 0;
  let lineWidth = 0;
  let wordStart = 0;
  let wordWidth = 0;
  let index = 0;
  let previous = ' ';
  for (const grapheme of splitGraphemes(paragraph)) {
    const width = measureGrapheme(grapheme, font);
    if (canBreakBetween(previous, grapheme)) {
      wordStart = index;
      wordWidth = 0;
    }
    while (grapheme !== ' ' && index > lineStart && lineWidth + width > maxWidth) {
      if (wordStart === lineStart) {
        wordStart = index;
        wordWidth = 0;
      }
      lines.push(paragraph.slice(lineStart, wordStart).trimEnd());
      lineStart = wordStart;
      lineWidth = wordWidth;
    }
    lineWidth += width;
    wordWidth += width;
    index += grapheme.length;
    previous = grapheme;
  }
  lines.push(paragraph.slice(lineStart).trimEnd());
  return lines;
}

export function wrapText(text: string, font: Font, maxWidth: number): WrappedText {
  const unwrappedWidth = measureText(text, font);
  if (unwrappedWidth <= maxWidth && !LINE_TERMINATOR.test(text) && !text.includes('\t')) {
    return { lines: [text], width: unwrappedWidth };
  }
  const lines = text
    .replace(/\t/g, ' ')
    .split(LINE_TERMINATOR)
    .flatMap((paragraph) => wrapParagraph(paragraph, font, maxWidth));
  return { lines, width: Math.max(...lines.map((line) => measureText(line, font))) };
}
