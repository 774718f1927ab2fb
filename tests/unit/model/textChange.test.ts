import { findPastedLines, limitTextChange } from '@/src/lib/model/textChange';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('limitTextChange', () => {
  test('keeps an emoji that fits exactly', () => {
    expect(limitTextChange('a', `a${FAMILY_EMOJI}`, 12)).toBe(`a${FAMILY_EMOJI}`);
  });

  test('refuses the whole of an emoji that crosses the limit', () => {
    expect(limitTextChange('ab', `ab${FAMILY_EMOJI}`, 12)).toBe('ab');
  });

  test('shortens an insertion in the middle and keeps the text after it', () => {
    expect(limitTextChange('start end', 'start 12345end', 11)).toBe('start 12end');
  });

  test('keeps a surrogate pair whole when one emoji replaces another', () => {
    expect(limitTextChange('ab😀', 'ab😁😁', 5)).toBe('ab😁');
  });
});

describe('findPastedLines', () => {
  test('ignores a typed line break', () => {
    expect(findPastedLines('one', 'one\n')).toBeNull();
  });

  test('ignores typing in text that already has several lines', () => {
    expect(findPastedLines('one\ntw', 'one\ntwo')).toBeNull();
  });

  test('returns only the inserted lines', () => {
    expect(findPastedLines('Plan', 'Plan- a\n- b')).toBe('- a\n- b');
  });

  test('returns all the lines when they replace text with the same first letters', () => {
    expect(findPastedLines('Untitled map', 'Unit 1\nUnit 2 recap')).toBe('Unit 1\nUnit 2 recap');
  });
});
