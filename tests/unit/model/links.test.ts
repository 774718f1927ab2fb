import { LIMITS } from '@/constants/limits';
import { removeLink, saveLink } from '@/src/lib/model/commands/links';
import { describeLink, isSafeLink, linkSchema, normalizeLink } from '@/src/lib/model/links';
import { UndoHistory } from '@/src/lib/model/undo/undoHistory';
import { createTestDocument } from '@/tests/support/branchData';

const TEN_LINKS = Array.from({ length: 10 }, (_, index) => `https://example.com/${index}`);

function createDocumentWithLinks(links) {
  return createTestDocument(['Root', '  A'], { A: { links } });
}

describe('normalizeLink', () => {
  test.each([
    ['example.com', 'https://example.com'],
    ['example.com/Path?a=1&b=2#c', 'https://example.com/Path?a=1&b=2#c'],
    ['  example.com\r\n', 'https://example.com'],
    ['example.com:8080/x', 'https://example.com:8080/x'],
    ['localhost:3000', 'https://localhost:3000'],
    ['example.com/?next=https://example.org', 'https://example.com/?next=https://example.org'],
    ['example.com/@ana', 'https://example.com/@ana'],
    ['예시.example/문서', 'https://예시.example/문서'],
    ['HTTP://Example.com/%7e', 'HTTP://Example.com/%7e'],
    ['https://example.com/my file.pdf', 'https://example.com/my%20file.pdf'],
    ['ana@example.com', 'mailto:ana@example.com'],
    ['mailto:ana@example.com?subject=Hi there', 'mailto:ana@example.com?subject=Hi%20there'],
    ['+44 20 7946 0958', 'tel:+442079460958'],
    ['(202) 555-0142', 'tel:(202)555-0142'],
    ['tel:+1 202 555 0142', 'tel:+12025550142'],
  ])('turns %j into %j', (input, expected) => {
    expect(normalizeLink(input)).toBe(expected);
  });

  test.each([
    '',
    'hello',
    'see example.com',
    'https://',
    'https://exa mple.com',
    'https://example.com\nhttps://example.org',
    'javascript:alert(1)',
    ' JaVaScRiPt:alert(1)//example.com',
    'java\tscript:alert(1)',
    'data:text/html,<b>x</b>',
    'file:///notes.txt',
    'ftp://example.com',
    'intent://example.com#Intent;end',
  ])('rejects %j', (input) => {
    expect(normalizeLink(input)).toBeNull();
  });

  test('accepts a link of exactly the maximum length', () => {
    const link = 'https://example.com/'.padEnd(LIMITS.linkLength, 'a');
    expect(normalizeLink(link)).toBe(link);
  });

  test('names the limit when the supplied scheme makes the link too long', () => {
    const { error } = linkSchema.safeParse('example.com/'.padEnd(LIMITS.linkLength, 'a'));
    expect(error.issues[0].message).toBe('A link holds up to 2,048 characters.');
  });
});

test('isSafeLink rejects a control character', () => {
  expect(isSafeLink('https://example.com/\u0000')).toBe(false);
});

describe('describeLink', () => {
  test.each([
    ['https://docs.example.com/a?b#c', { kind: 'web', title: 'docs.example.com', caption: '/a?b#c' }],
    ['https://example.com@example.org/', { kind: 'web', title: 'example.org', caption: '' }],
    ['mailto:ana@example.com', { kind: 'mail', title: 'ana@example.com' }],
    ['tel:+12025550142', { kind: 'phone', title: '+12025550142' }],
    ['javascript:alert(1)', { kind: 'unsafe' }],
  ])('describes %j', (link, expected) => {
    expect(describeLink(link)).toMatchObject(expected);
  });
});

describe('link commands', () => {
  test('the 11th link is refused with the limit', () => {
    const result = saveLink(createDocumentWithLinks(TEN_LINKS), 'A', 'https://example.org');
    expect(result).toEqual({ ok: false, message: expect.stringContaining('10 links') });
  });

  test('a duplicate is refused', () => {
    expect(saveLink(createDocumentWithLinks([TEN_LINKS[0]]), 'A', TEN_LINKS[0]).ok).toBe(false);
  });

  test('an unsafe link is refused', () => {
    expect(saveLink(createDocumentWithLinks([]), 'A', 'javascript:alert(1)').ok).toBe(false);
  });

  test('an edited link keeps its index in a full list', () => {
    const document = createDocumentWithLinks(TEN_LINKS);
    document.applyPatches(saveLink(document, 'A', 'https://example.org', TEN_LINKS[3]).patches);
    expect(document.getTopic('A').links).toEqual(TEN_LINKS.with(3, 'https://example.org'));
  });

  test('two concurrent additions both survive', () => {
    const document = createDocumentWithLinks([]);
    const results = TEN_LINKS.slice(0, 2).map((link) => saveLink(document, 'A', link));
    results.forEach(({ patches }) => document.applyPatches(patches));
    expect(document.getTopic('A').links).toEqual(TEN_LINKS.slice(0, 2));
  });

  test('undo restores a removed link at its index', () => {
    const document = createDocumentWithLinks(TEN_LINKS);
    const history = new UndoHistory(document, (patches) => document.applyPatches(patches));
    history.commit(removeLink(document, 'A', TEN_LINKS[3]).patches);
    expect(document.getTopic('A').links).toHaveLength(9);
    history.undo();
    expect(document.getTopic('A').links).toEqual(TEN_LINKS);
  });
});
