import { getOutlineLines } from './branchData';

/** Asserts the content of the map that every sample in tests/fixtures/formats holds. */
export function expectSampleContent(document) {
  expect(getOutlineLines(document)).toEqual(['Plan', '  A', '  B']);
  expect(document.getTopic('A')).toMatchObject({
    x: 180,
    y: -40,
    collapsed: true,
    icon: 'star',
    fillColor: '#5AC8FA',
    textColor: '#061006',
    shape: 'rectangle',
    side: 'right',
    note: '<p>Book <b>early</b></p>',
    links: ['https://example.com/venue'],
    slideOrder: 1,
  });
  expect(document.getTopic('B')).toMatchObject({ note: '', links: [], fillColor: null, collapsed: false });
  expect(document.getTask('A')).toMatchObject({
    done: true,
    dueDate: '2026-03-01',
    assigneeId: 'owner',
    priority: 1,
  });
  expect(document.getAttachments('A')).toMatchObject([
    { fileName: 'quote.pdf', sizeBytes: 2048, status: 'ready' },
  ]);
  expect(document.getConnections()).toMatchObject([{ fromTopicId: 'B', toTopicId: 'A', label: 'feeds' }]);
  expect(document.getRecoveredTexts('A')).toMatchObject([{ field: 'note', value: '<p>Book late</p>' }]);
}
