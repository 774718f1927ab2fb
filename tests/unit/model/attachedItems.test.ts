import { listAttachedItems, searchAttachedItems } from '@/src/lib/model/attachedItems';
import { deleteBranch } from '@/src/lib/model/commands/editTopic';
import { createRecordPatch } from '@/src/lib/model/patch';
import { createTestDocument } from '@/tests/support/branchData';

function createDocumentWithItems() {
  const document = createTestDocument(['Root', '  Venue', '    Deposit', '  Empty'], {
    Venue: { note: '<p><b>Café</b> upstairs</p>', links: ['https://example.com/rooms'], collapsed: true },
    Deposit: { task: {} },
  });
  document.applyPatches([
    createRecordPatch('attachments', 'file', { topicId: 'Deposit', fileName: 'Invoice.pdf' }),
  ]);
  return document;
}

function describeItems(items) {
  return items.map(({ kind, topic }) => `${topic.text} ${kind}`);
}

test('lists every item in topic order, folded topics included', () => {
  const items = listAttachedItems(createDocumentWithItems());
  expect(describeItems(items)).toEqual(['Venue note', 'Venue links', 'Deposit task', 'Deposit files']);
});

test('omits the items of a deleted topic', () => {
  const document = createDocumentWithItems();
  document.applyPatches(deleteBranch(document, 'Deposit').patches);
  expect(describeItems(listAttachedItems(document))).toEqual(['Venue note', 'Venue links']);
});

test.each([
  [' CAFE up', ['Venue note']],
  ['rooms', ['Venue links']],
  ['invoice', ['Deposit files']],
  ['deposit', ['Deposit task', 'Deposit files']],
  ['<b>', []],
])('searching for %j finds %j', (query, expected) => {
  const items = listAttachedItems(createDocumentWithItems());
  expect(describeItems(searchAttachedItems(items, query))).toEqual(expected);
});
