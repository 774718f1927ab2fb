import { writeMarkdownOutline } from '@/src/lib/model/outline/writeMarkdownOutline';
import { writeOpml } from '@/src/lib/model/outline/writeOpml';
import { writeTextOutline } from '@/src/lib/model/outline/writeTextOutline';
import { createBranchData } from '@/tests/support/branchData';

const DATA = createBranchData(['Launch', '  Venue', '    Deposit', '  Press'], {
  Venue: { note: '<p>Seats <b>80</b></p><ul><li>Parking</li></ul>', links: ['https://example.com/hall'] },
  Deposit: { task: { done: false, dueDate: '2030-01-15', priority: 1 } },
  Press: { task: { done: true, dueDate: null, priority: 2 }, note: '<p>One</p><p>Two</p>' },
});

test('the text outline holds notes, links and tasks', () => {
  expect(writeTextOutline(DATA).split('\n')).toEqual([
    'Launch',
    '\tVenue',
    '\t\t<https://example.com/hall>',
    '\t\t> Seats 80',
    '\t\t> - Parking',
    '\t\t[ ] Deposit (due 2030-01-15, high priority)',
    '\t[x] Press',
    '\t\t> One',
    '\t\t> Two',
    '',
  ]);
});

test('the Markdown outline holds notes, links and tasks', () => {
  expect(writeMarkdownOutline(DATA).split('\n')).toEqual([
    '# Launch',
    '',
    '- Venue',
    '  <https://example.com/hall>',
    '  > Seats **80**',
    '  >',
    '  > - Parking',
    '  - [ ] Deposit (due 2030-01-15, high priority)',
    '- [x] Press',
    '  > One',
    '  >',
    '  > Two',
    '',
  ]);
});

test('Markdown escapes markup in topic text', () => {
  expect(writeMarkdownOutline(createBranchData(['<img src=x> [a](b)']))).toBe(
    '# \\<img src=x> \\[a\\](b)\n\n',
  );
});

test('OPML writes an unformatted note as plain text', () => {
  expect(writeOpml(DATA)).toContain('<outline text="Press" _note="One&#10;Two" _status="checked"');
});

test('OPML omits characters that XML forbids', () => {
  expect(writeOpml(createBranchData(['a\u0000b\u001b🌱']))).toContain('text="ab🌱"');
});
