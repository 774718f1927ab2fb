import fc from 'fast-check';

import { measureText } from '@/src/lib/model/layout/textWidth';
import { isRightToLeftText, wrapText } from '@/src/lib/model/layout/wrapText';

const FONT = { weight: 'medium', size: 10 } as const;
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('measureText', () => {
  test('uses the advance of each glyph', () => {
    expect(measureText('WWW', FONT)).toBeGreaterThan(3 * measureText('iii', FONT));
  });

  test('uses the table of the requested weight', () => {
    expect(measureText('Launch', { ...FONT, weight: 'extraBold' })).toBeGreaterThan(
      measureText('Launch', FONT),
    );
  });

  test.each(['Исследование', 'استراتيجية'])('measures %s well under one em a letter', (text) => {
    expect(measureText(text, FONT)).toBeLessThan(0.7 * FONT.size * text.length);
  });

  test('measures a joined emoji as one glyph', () => {
    expect(measureText(FAMILY_EMOJI, FONT)).toBe(measureText('🙂', FONT));
  });

  test('gives a combining mark no width', () => {
    expect(measureText('e\u0301', FONT)).toBe(measureText('e', FONT));
  });
});

describe('wrapText', () => {
  test('breaks between words', () => {
    expect(wrapText('Plan the spring launch', FONT, 70).lines).toEqual(['Plan the spring', 'launch']);
  });

  test('keeps explicit line breaks of any convention', () => {
    expect(wrapText('a\r\nb\nc', FONT, 100).lines).toEqual(['a', 'b', 'c']);
  });

  test('breaks between CJK characters, but not before closing punctuation', () => {
    expect(wrapText('春夏秋。冬', FONT, 30).lines).toEqual(['春夏', '秋。冬']);
  });

  test('never splits an emoji', () => {
    expect(wrapText(FAMILY_EMOJI.repeat(2), FONT, 5).lines).toEqual([FAMILY_EMOJI, FAMILY_EMOJI]);
  });

  const anyText = fc.oneof(
    fc.string({ unit: 'grapheme', size: 'medium' }),
    fc.lorem({ maxCount: 60 }),
    fc.webUrl(),
  );

  test('never exceeds the maximum width', () => {
    fc.assert(
      fc.property(anyText, fc.integer({ min: 20, max: 200 }), (text, maxWidth) => {
        expect(wrapText(text, FONT, maxWidth).width).toBeLessThan(maxWidth + 0.001);
      }),
      { seed: 1 },
    );
  });

  test('drops nothing but white space', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(wrapText(text, FONT, 60).lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      { seed: 2 },
    );
  });
});

test.each([
  ['שלום world', true],
  ['1. مرحبا', true],
  ['Hello עולם', false],
  ['123', false],
])('isRightToLeftText(%j) follows the first letter', (text, expected) => {
  expect(isRightToLeftText(text)).toBe(expected);
});
