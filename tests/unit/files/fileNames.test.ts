import fc from 'fast-check';

import { createNameAllocator, sanitizeFileName } from '@/src/lib/model/fileNames';

test.each(['Q1 plan #2 100%.pdf', '회의록.txt', '.gitignore', 'archive.tar.gz', 'README'])(
  'sanitizeFileName keeps %s unchanged',
  (name) => expect(sanitizeFileName(name)).toBe(name),
);

test.each([
  ['../../notes.txt', '.._.._notes.txt'],
  ['Q1/Q2: plan?.png', 'Q1_Q2_ plan_.png'],
  ['two\r\nlines.md', 'two lines.md'],
  ['..', 'Untitled'],
  ['CON.txt', 'CON_.txt'],
])('sanitizeFileName turns %j into %j', (name, expected) => expect(sanitizeFileName(name)).toBe(expected));

test('sanitizeFileName shortens a long name between emoji and keeps its extension', () => {
  expect(sanitizeFileName(`${'👩‍🚀'.repeat(50)}.png`)).toBe(`${'👩‍🚀'.repeat(20)}.png`);
});

test('sanitizeFileName always gives one path segment of at most 255 bytes', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
    const sanitized = sanitizeFileName(name);
    expect(sanitized).toMatch(/^(?!\.+$)[^/\\]+$/);
    expect(Buffer.byteLength(sanitized)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1 });
});

test('createNameAllocator numbers names that differ only in letter case', () => {
  const names = ['a.txt', 'A.TXT', 'a (2).txt', 'a.txt'].map(createNameAllocator());
  expect(names).toEqual(['a.txt', 'A (2).TXT', 'a (2) (2).txt', 'a (3).txt']);
});
