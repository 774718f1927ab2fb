import { LIMITS } from '@/constants/limits';
import { addConnection, setConnectionLabel } from '@/src/lib/model/commands/connections';
import { deleteBranch, setTextField, styleTopic } from '@/src/lib/model/commands/editTopic';
import { extractBranch } from '@/src/lib/model/commands/extractBranch';
import { addTopic, insertBranch } from '@/src/lib/model/commands/insertBranch';
import { moveTopic, positionTopic } from '@/src/lib/model/commands/moveTopic';
import { prepareCopy } from '@/src/lib/model/commands/prepareCopy';
import { REFUSALS } from '@/src/lib/model/commands/refusals';
import { shiftTopic } from '@/src/lib/model/commands/stepTopic';
import { createBranchData, createTestDocument } from '@/tests/support/branchData';
import { createSequentialIds } from '@/tests/support/randomCommands';

const OUTLINE = ['Root', '  A', '    C', '  B'];

function createMaxDepthDocument() {
  const chain = Array.from(
    { length: LIMITS.topicDepth },
    (_, index) => `${'  '.repeat(index + 1)}L${index + 1}`,
  );
  return createTestDocument([...OUTLINE, ...chain]);
}

test.each([
  ['deleting the root', (document) => deleteBranch(document, 'root'), REFUSALS.rootUndeletable],
  [
    'reparenting the root',
    (document) => moveTopic(document, 'root', { parentId: 'A' }),
    REFUSALS.rootImmovable,
  ],
  [
    'moving a topic under itself',
    (document) => moveTopic(document, 'A', { parentId: 'A' }),
    REFUSALS.moveIntoOwnBranch,
  ],
  [
    'moving a topic under its descendant',
    (document) => moveTopic(document, 'A', { parentId: 'C' }),
    REFUSALS.moveIntoOwnBranch,
  ],
  [
    'text of 501 units',
    (document) => setTextField(document, 'A', 'text', 'x'.repeat(501)),
    REFUSALS.textTooLong,
  ],
  ['a topic at depth 201', (document) => addTopic(document, 'N', { parentId: 'L200' }), REFUSALS.tooDeep],
  [
    'a move that puts a descendant at depth 201',
    (document) => moveTopic(document, 'A', { parentId: 'L199' }),
    REFUSALS.tooDeep,
  ],
])('%s is refused', (_description, runCommand, expectedRefusal) => {
  expect(runCommand(createMaxDepthDocument())).toBe(expectedRefusal);
});

test('a paste that would make 20,001 topics is refused', () => {
  const document = createTestDocument(['Root']);
  const data = createBranchData(Array(LIMITS.topicsPerMap).fill('Topic'));
  expect(insertBranch(document, data, { parentId: 'root' }, createSequentialIds())).toBe(
    REFUSALS.tooManyTopics,
  );
});

test('100 inserts at one index keep their order after the gap between orders runs out', () => {
  const document = createTestDocument(['Root', '  A', '  B']);
  const insertedIds = Array.from({ length: 100 }, (_, index) => `N${index}`);
  for (const id of insertedIds)
    document.applyPatches(addTopic(document, id, { parentId: 'root', index: 1 }).patches);
  expect(document.getChildIds('root')).toEqual(['A', ...insertedIds.reverse(), 'B']);
});

test('a new main branch takes the side with fewer topics', () => {
  const document = createTestDocument(OUTLINE, { A: { side: 'right' }, B: { side: 'left' } });
  document.applyPatches(addTopic(document, 'N', { parentId: 'root' }).patches);
  expect(document.getBranchSide('N')).toBe('left');
});

test('an inserted outline whose last branch is the largest fills both sides', () => {
  const document = createTestDocument(['Root', '  A', '  B', '    B1', '    B2']);
  expect(['A', 'B'].map((topicId) => document.getBranchSide(topicId))).toEqual(['right', 'left']);
});

test('a main branch keeps its side when it is reordered', () => {
  const document = createTestDocument(OUTLINE, { A: { side: 'right' }, B: { side: 'left' } });
  document.applyPatches(shiftTopic(document, 'A', 'down').patches);
  expect(document.getChildIds('root')).toEqual(['B', 'A']);
  expect(document.getBranchSide('A')).toBe('right');
});

test('reparenting clears a free position', () => {
  const document = createTestDocument(OUTLINE);
  document.applyPatches(positionTopic(document, 'C', { x: 80, y: -40 }).patches);
  document.applyPatches(moveTopic(document, 'C', { parentId: 'B' }).patches);
  expect(document.getTopic('C')).toMatchObject({ parentId: 'B', x: 0, y: 0 });
});

test('a colour change writes only the colour, so an unknown shape and icon are preserved', () => {
  const document = createTestDocument(OUTLINE, { A: { shape: 'cloud', icon: 'custom:42' } });
  const { patches } = styleTopic(document, 'A', { fillColor: '#FF0000' }, 'topic');
  expect(patches.map(({ fields }) => fields)).toEqual([{ fillColor: '#FF0000' }]);
});

describe('connections', () => {
  test('a topic cannot connect to itself', () => {
    expect(addConnection(createTestDocument(OUTLINE), 'A', 'A').ok).toBe(false);
  });

  test('the reverse of an existing connection is a duplicate', () => {
    const document = createTestDocument(OUTLINE);
    document.applyPatches(addConnection(document, 'A', 'B').patches);
    expect(addConnection(document, 'B', 'A').message).toBe('These topics are already connected.');
  });

  test('a label of 61 units is refused', () => {
    const document = createTestDocument(OUTLINE);
    document.applyPatches(addConnection(document, 'A', 'B').patches);
    expect(setConnectionLabel(document, 'A_B', 'x'.repeat(61)).message).toBe(
      'A label holds up to 60 characters.',
    );
  });

  test('a copied branch includes only the connections inside it', () => {
    const document = createTestDocument(OUTLINE);
    document.applyPatches([
      ...addConnection(document, 'C', 'A').patches,
      ...addConnection(document, 'C', 'B').patches,
    ]);
    expect(extractBranch(document, 'map', 'A').connections).toEqual([
      { fromIndex: 1, toIndex: 0, label: '' },
    ]);
  });
});

test('a copy keeps only assignees who can edit the target map', () => {
  const data = createBranchData(['A', 'B', 'C'], {
    A: { task: { assigneeId: 'editor' } },
    B: { task: { assigneeId: 'viewer' } },
    C: { task: { assigneeId: 'stranger' } },
  });
  const { topics } = prepareCopy(data, { editor: 'editor', viewer: 'viewer' });
  expect(topics.map(({ task }) => task.assigneeId)).toEqual(['editor', null, null]);
});
