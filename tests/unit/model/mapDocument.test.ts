import fc from 'fast-check';

import { deleteBranch } from '@/src/lib/model/commands/editTopic';
import { moveTopic } from '@/src/lib/model/commands/moveTopic';
import { createRootDocument } from '@/src/lib/model/commands/populateMap';
import { MapDocument } from '@/src/lib/model/mapDocument';
import { createRecordPatch, updateRecordPatch } from '@/src/lib/model/patch';
import { createTestDocument, getOutlineLines } from '@/tests/support/branchData';

const TOPIC_IDS = ['A', 'B', 'C', 'D', 'E', 'F'];

const patchBatchesArbitrary = fc.array(
  fc.array(
    fc
      .record({
        id: fc.constantFrom(...TOPIC_IDS),
        parentId: fc.constantFrom('root', 'missing', ...TOPIC_IDS),
        order: fc.nat(2),
        deleted: fc.constantFrom(false, false, true),
      })
      .map(({ id, ...fields }) => createRecordPatch('topics', id, { ...fields, text: id })),
    { maxLength: 3 },
  ),
  { maxLength: 20, size: 'max' },
);

function applyBatches(batches) {
  const document = createRootDocument('Root');
  for (const batch of batches) {
    document.applyPatches(batch);
    document.getBranchStats('root');
  }
  return document;
}

test('every live topic reaches the root exactly once, whatever the stored parents', () => {
  const property = fc.property(patchBatchesArbitrary, (batches) => {
    const document = applyBatches(batches);
    const liveTexts = [...document.getRecords('topics')]
      .filter(({ deleted }) => !deleted)
      .map(({ text }) => text);
    expect(
      getOutlineLines(document)
        .map((line) => line.trim())
        .sort(),
    ).toEqual(liveTexts.sort());
    expect(document.getBranchStats('root').topicCount).toBe(document.topicCount);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the incrementally updated tree equals one built from the same records at once', () => {
  const property = fc.property(patchBatchesArbitrary, (batches) => {
    const document = applyBatches(batches);
    const rebuilt = new MapDocument();
    rebuilt.setRecords(
      [...document.getRecords('topics')]
        .reverse()
        .map((record) => ({ entity: 'topics', id: record.id, record })),
    );
    expect(getOutlineLines(document)).toEqual(getOutlineLines(rebuilt));
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});

function createCyclicDocument() {
  const document = createTestDocument(['Root', '  A', '  B', '  C']);
  document.applyPatches([
    updateRecordPatch('topics', 'A', { parentId: 'B' }),
    updateRecordPatch('topics', 'B', { parentId: 'A' }),
  ]);
  return document;
}

test('the smallest id of a cycle becomes a child of the root', () => {
  expect(getOutlineLines(createCyclicDocument())).toEqual(['Root', '  A', '    B', '  C']);
});

test('moving a topic out of a cycle leaves the repaired topic under the root', () => {
  const document = createCyclicDocument();
  document.applyPatches(moveTopic(document, 'B', { parentId: 'C' }).patches);
  expect(getOutlineLines(document)).toEqual(['Root', '  A', '  C', '    B']);
});

test('a child that the deleter never saw survives under the root', () => {
  const document = createTestDocument(['Root', '  A']);
  const deletion = deleteBranch(document, 'A');
  document.applyPatches([createRecordPatch('topics', 'N', { parentId: 'A', text: 'N' })]);
  document.applyPatches(deletion.patches);
  expect(getOutlineLines(document)).toEqual(['Root', '  N']);
});

test('an orphan stays hidden until the first load is complete', () => {
  const document = createRootDocument('Root');
  document.setPartial(true);
  document.applyPatches([createRecordPatch('topics', 'N', { parentId: 'unloaded', text: 'N' })]);
  expect(getOutlineLines(document)).toEqual(['Root']);
  document.setPartial(false);
  expect(getOutlineLines(document)).toEqual(['Root', '  N']);
});

test('a move during the first load does not reparent an ancestor whose parent has not loaded', () => {
  const document = createTestDocument(['Root', '  A', '    B', '    C']);
  document.setPartial(true);
  document.applyPatches([updateRecordPatch('topics', 'A', { parentId: 'unloaded' })]);
  document.applyPatches(moveTopic(document, 'C', { parentId: 'B' }).patches);
  expect(document.getTopic('A').parentId).toBe('unloaded');
});

test('branch statistics follow a task change in a descendant', () => {
  const document = createTestDocument(['Root', '  A', '    B', '    C'], {
    B: { task: {} },
    C: { task: {} },
  });
  expect(document.getBranchStats('root')).toEqual({ topicCount: 4, taskCount: 2, doneTaskCount: 0 });
  document.applyPatches([updateRecordPatch('tasks', 'B', { done: true })]);
  expect(document.getBranchStats('root').doneTaskCount).toBe(1);
});

test.each([
  { deletedValues: [false, true], expectedIds: [] },
  { deletedValues: [true, false], expectedIds: ['A'] },
])('the last update to a topic in one batch wins: $deletedValues', ({ deletedValues, expectedIds }) => {
  const topic = createTestDocument(['Root', '  A']).getTopic('A');
  const document = createRootDocument('Root');
  document.setRecords(
    deletedValues.map((deleted) => ({ entity: 'topics', id: 'A', record: { ...topic, deleted } })),
  );
  expect(document.getChildIds('root')).toEqual(expectedIds);
});
