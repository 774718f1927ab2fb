import { createRecordPatch } from '@/src/lib/model/patch';
import { searchTopics } from '@/src/lib/model/searchTopics';
import { createTestDocument } from '@/tests/support/branchData';

const document = createTestDocument(['Root', '  A', '    Café menu', '  B', '  C', '  D', '  E'], {
  A: { collapsed: true },
  B: { note: '<p>Ask <b>R&amp;D</b> first</p>' },
  C: { links: ['https://example.com/pricing'] },
  D: { task: { assigneeId: 'ana' } },
});
document.applyPatches([createRecordPatch('attachments', 'file', { topicId: 'E', fileName: '회의록.pdf' })]);

test.each([
  ['folded text, ignoring case, accents and spaces', '  CAFE   MENU ', 'Café menu', 'text'],
  ['note text across markup', 'ask r&d', 'B', 'note'],
  ['a link', 'pricing', 'C', 'links'],
  ['a task', 'ana', 'D', 'task'],
  ['a file name', '회의', 'E', 'files'],
])('search finds %s', (_description, query, topicId, source) => {
  expect(searchTopics(document, query, (task) => task.assigneeId)).toEqual([{ topicId, source }]);
});

test('search does not match the markup of a note', () => {
  expect(searchTopics(document, '<b>', () => '')).toEqual([]);
});
