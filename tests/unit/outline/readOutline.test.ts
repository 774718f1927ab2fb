import { readOutline } from '@/src/lib/model/outline/readOutline';

import { formatLines } from '../import/importHelpers';

const readTopics = (text) => readOutline(text).data.topics;
const readLines = (text) => formatLines(readTopics(text));

describe('indentation', () => {
  const EXPECTED_LINES = ['A', '  B', '    C', '      D', '    E', '  F'];
  const DEPTHS = [0, 1, 2, 3, 2, 1];
  const INDENT_STYLES = {
    tabs: (depth) => '\t'.repeat(depth),
    'one space': (depth) => ' '.repeat(depth),
    'two spaces': (depth) => '  '.repeat(depth),
    'eight spaces': (depth) => ' '.repeat(depth * 8),
    'no-break spaces': (depth) => '\u00a0\u00a0'.repeat(depth),
    'a common margin': (depth) => '  '.repeat(depth + 3),
    'tabs and two spaces on alternate lines': (depth, index) => (index % 2 ? '\t' : '  ').repeat(depth),
    'two spaces and tabs on alternate lines': (depth, index) => (index % 2 ? '  ' : '\t').repeat(depth),
    'tabs and four spaces on alternate lines': (depth, index) => (index % 2 ? '\t' : '    ').repeat(depth),
    'a tab followed by spaces': (depth) => (depth === 0 ? '' : `\t${'  '.repeat(depth - 1)}`),
    'a tab for every eight spaces': (depth) => '    '.repeat(depth).replaceAll(' '.repeat(8), '\t'),
  };

  describe.each(['', '- '])('with the line prefix "%s"', (prefix) => {
    test.each(Object.entries(INDENT_STYLES))('%s', (styleName, getIndent) => {
      const lines = DEPTHS.map((depth, index) => getIndent(depth, index) + prefix + 'ABCDEF'[index]);
      expect(readLines(lines.join('\n'))).toEqual(EXPECTED_LINES);
    });
  });

  test('a line that skips levels is a direct child', () => {
    expect(readLines('A\n\t\t\tB\n\tC')).toEqual(['A', '  B', '  C']);
  });
});

describe('plain text', () => {
  test('unindented lines are separate top-level topics', () => {
    expect(readLines('A\nB')).toEqual(['A', 'B']);
  });

  test('text is literal', () => {
    expect(readLines('__init__\n\t2 * 3 * 4 <b>\n\t\\\\server\\share')).toEqual([
      '__init__',
      '  2 * 3 * 4 <b>',
      '  \\\\server\\share',
    ]);
  });

  test('a list nests under the line that introduces it', () => {
    expect(readLines('Shop\n• Milk\n• Eggs\nChores\n- Sweep')).toEqual([
      'Shop',
      '  Milk',
      '  Eggs',
      'Chores',
      '  Sweep',
    ]);
  });

  test('a stray "#" does not make the text Markdown', () => {
    expect(readLines('Venue\n\t# of seats\n\tParking')).toEqual(['Venue', '  # of seats', '  Parking']);
  });

  test('unmarked lines indented under numbered ones are topics', () => {
    expect(readLines('1. Plan\n\tBudget\n\tDates\n2. Build')).toEqual([
      '1. Plan',
      '  Budget',
      '  Dates',
      '2. Build',
    ]);
  });

  test('blank text is refused', () => {
    expect(readOutline(' \n\t\n')).toEqual({ ok: false, message: 'There are no topics in that text.' });
  });
});

describe('Markdown', () => {
  test.each([
    ['lists nest under headings', '# A\n## B\n- C\n  - D\n## E', ['A', '  B', '    C', '      D', '  E']],
    ['heading levels may be skipped', '## A\n#### B\n### C', ['A', '  B', '  C']],
    ['closing hashes are removed', '# A #\n## C#', ['A', '  C#']],
    ['underlined headings are headings', 'A\n===\n\nB\n---\n- C', ['A', '  B', '    C']],
    ['front matter is skipped', '---\ntags:\n  - one\n---\n# A', ['A']],
    ['a wrapped title is one topic', '# A\n- one\ntwo\n  three\n- B', ['A', '  one two three', '  B']],
    ['"* 1) text" is one topic', '# A\n* 1) B', ['A', '  1) B']],
    ['numbers are list markers', '# A\n1. B\n   1) C', ['A', '  B', '    C']],
    ['horizontal rules are not topics', '# A\n\n* * *\n\n- B\n\n---', ['A', '  B']],
    ['inline markup is removed', '# **A** `b` _c_ &amp; <u>d</u>', ['A b c & d']],
    ['text in angle brackets is kept', '# List<String>', ['List<String>']],
    ['a list in a code block is not topics', '# A\n```\n# B\n- C\n```\n- D', ['A', '  D']],
    ['a list in a comment is not topics', '# A\n<!--\n- B\n-->\n- C', ['A', '  C']],
    ['an unterminated comment hides nothing', '# A\n<!-- B\n- C', ['A', '  C']],
  ])('%s', (title, text, expectedLines) => {
    expect(readLines(text)).toEqual(expectedLines);
  });

  test('paragraphs and quotes become the note', () => {
    expect(readTopics('# A\n\nFirst **bold**\n\n> Second')[0].note).toBe(
      '<p>First <b>bold</b></p><p>Second</p>',
    );
  });

  test('text above the first topic joins its note', () => {
    expect(readTopics('Preface\n\n# A\n- B')[0].note).toBe('<p>Preface</p>');
  });

  test('an Xmind note item belongs to the topic before it, whose children follow', () => {
    expect(readTopics('# A\n* B\n    * C\n* > About C\n\n        * D').slice(2)).toMatchObject([
      { text: 'C', depth: 2, note: '<p>About C</p>' },
      { text: 'D', depth: 3 },
    ]);
  });

  test("Xmind's trial footer is neither a topic nor a note", () => {
    expect(readTopics('# A\n\n*XMind - Trial Version*\n')).toEqual([{ text: 'A', depth: 0 }]);
  });

  test.each([
    ['inline', '- [Docs](https://example.com/é?a=1&b=2)'],
    ['reference', '- [Docs][site]\n\n[site]: https://example.com/é?a=1&b=2'],
  ])('an %s link is kept exactly', (linkStyle, text) => {
    expect(readTopics(text)).toEqual([{ text: 'Docs', depth: 0, links: ['https://example.com/é?a=1&b=2'] }]);
  });

  test('a script link is kept only as text', () => {
    expect(readTopics('- [A](javascript:run)')).toEqual([
      { text: 'A', depth: 0, note: '<p>javascript:run</p>' },
    ]);
  });

  test('checkboxes become tasks', () => {
    expect(readTopics('- [ ] A\n- [X] B\n- C').map(({ task }) => task)).toEqual([
      { done: false },
      { done: true },
      undefined,
    ]);
  });

  test("markmap's fold comment folds the topic", () => {
    expect(readTopics('- A <!-- markmap: fold -->\n  - B')[0]).toMatchObject({ text: 'A', collapsed: true });
  });
});
