import fc from 'fast-check';

import { addConnection } from '@/src/lib/model/commands/connections';
import { addTopic } from '@/src/lib/model/commands/insertBranch';
import { moveTopic, positionTopic } from '@/src/lib/model/commands/moveTopic';
import { createRootDocument } from '@/src/lib/model/commands/populateMap';
import { getConnectionCurves } from '@/src/lib/model/layout/connectionCurve';
import { getContentBounds } from '@/src/lib/model/layout/contentBounds';
import { doRectsIntersect, getFrameRect } from '@/src/lib/model/layout/geometry';
import { createRecordPatch, deleteRecordPatch, updateRecordPatch } from '@/src/lib/model/patch';
import { createTestDocument } from '@/tests/support/branchData';
import { createTestLayout, EVERYWHERE, LAYOUT_OPTIONS } from '@/tests/support/layout';

const OUTLINE = ['Root', '  A', '    A1', '      A11', '    A2', '  B', '    B1'];
const SIDES = { A: { side: 'right' }, B: { side: 'left' } } as const;

const accept = (patch) => ({ ok: true, patches: [patch] });
const AUTOMATIC_EDITS = {
  add: (document, { topicId, text, newId }) => addTopic(document, newId, { parentId: topicId }, text),
  move: (document, { topicId, otherId }) => moveTopic(document, topicId, { parentId: otherId, index: 0 }),
  rename: (_, { topicId, text }) => accept(updateRecordPatch('topics', topicId, { text })),
  fold: (_, { topicId, flag }) => accept(updateRecordPatch('topics', topicId, { collapsed: flag })),
  addTask: (_, { topicId, flag }) => accept(createRecordPatch('tasks', topicId, { topicId, done: flag })),
  remove: (_, { topicId }) =>
    topicId === 'root' ? { ok: false } : accept(deleteRecordPatch('topics', topicId)),
};
const ALL_EDITS = {
  ...AUTOMATIC_EDITS,
  position: (document, { topicId, flag }) =>
    positionTopic(document, topicId, { x: flag ? 300 : -300, y: 90 }),
};

function generateEdits(editsByName) {
  const edit = fc.record({
    name: fc.oneof(fc.constant('add'), fc.constantFrom(...Object.keys(editsByName))),
    topicIndex: fc.nat(),
    otherIndex: fc.nat(),
    text: fc.oneof(fc.lorem({ maxCount: 25 }), fc.string({ unit: 'grapheme' })),
    flag: fc.boolean(),
  });
  return fc.array(edit, { minLength: 20, maxLength: 90, size: 'max' });
}

function applyEdit(document, edit) {
  const ids = [...document.getRecords('topics')].filter((topic) => !topic.deleted).map((topic) => topic.id);
  const result = ALL_EDITS[edit.name](document, {
    ...edit,
    topicId: ids[edit.topicIndex % ids.length],
    otherId: ids[edit.otherIndex % ids.length],
    newId: `topic${document.revision}`,
  });
  if (result.ok) document.applyPatches(result.patches);
}

function listFrames(layout) {
  return layout.findTopics(EVERYWHERE).map(({ id, x, y, width, height }) => [id, x, y, width, height].join());
}

test('automatic layout never overlaps', () => {
  fc.assert(
    fc.property(generateEdits(AUTOMATIC_EDITS), fc.constantFrom(1, 1.3, 2), (edits, fontScale) => {
      const document = createRootDocument('Root');
      edits.forEach((edit) => applyEdit(document, edit));
      const rects = createTestLayout(document, { fontScale }).findTopics(EVERYWHERE).map(getFrameRect);
      const overlappingRects = rects.filter((rect, index) =>
        rects.slice(0, index).some((other) => doRectsIntersect(rect, other)),
      );
      expect(overlappingRects).toEqual([]);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('the incremental layout equals a fresh one after every edit', () => {
  fc.assert(
    fc.property(generateEdits(ALL_EDITS), (edits) => {
      const document = createRootDocument('Root');
      const layout = createTestLayout(document);
      for (const edit of edits) {
        applyEdit(document, edit);
        expect(listFrames(layout)).toEqual(listFrames(createTestLayout(document)));
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('an edit recomputes only the topic and its ancestors', () => {
  const document = createTestDocument(OUTLINE, SIDES);
  const layout = createTestLayout(document);
  const previousNodes = new Set(layout.findTopics(EVERYWHERE).map(({ node }) => node));
  document.applyPatches([updateRecordPatch('topics', 'A1', { text: 'Renamed' })]);
  const recomputed = layout.findTopics(EVERYWHERE).filter(({ node }) => !previousNodes.has(node));
  expect(recomputed.map(({ id }) => id)).toEqual(['root', 'A', 'A1']);
});

test('descendants grow away from the root, on the side of their main branch', () => {
  const layout = createTestLayout(createTestDocument(OUTLINE, SIDES));
  const positions = ['B1', 'B', 'root', 'A', 'A1', 'A11'].map((id) => layout.getPlacedTopic(id).x);
  expect(positions).toEqual([...positions].sort((first, second) => first - second));
});

test('a folded topic hides and counts its descendants', () => {
  const layout = createTestLayout(createTestDocument(OUTLINE, { A: { collapsed: true } }));
  expect(layout.getPlacedTopic('A').node.hiddenCount).toBe(3);
  expect(layout.getPlacedTopic('A11')).toBeUndefined();
});

test('a fold override hides topics that were already laid out', () => {
  const layout = createTestLayout(createTestDocument(OUTLINE));
  layout.getTopTopic();
  layout.setOptions({ ...LAYOUT_OPTIONS, foldOverrides: new Map([['A', true]]) });
  expect(layout.getPlacedTopic('A11')).toBeUndefined();
});

test('a focused branch is laid out alone and keeps its colour index', () => {
  const topics = createTestLayout(createTestDocument(OUTLINE), { focusTopicId: 'B' }).findTopics(EVERYWHERE);
  expect(topics).toMatchObject([
    { id: 'B', branchIndex: 1 },
    { id: 'B1', branchIndex: 1 },
  ]);
});

test('a draft replaces the stored text until it ends', () => {
  const layout = createTestLayout(createTestDocument(OUTLINE), { draft: { topicId: 'B', text: 'Typing' } });
  expect(layout.getPlacedTopic('B').node.box.lines).toEqual(['Typing']);
  layout.setOptions(LAYOUT_OPTIONS);
  expect(layout.getPlacedTopic('B').node.box.lines).toEqual(['B']);
});

test('empty text is laid out as the placeholder', () => {
  expect(createTestLayout(createRootDocument(' ')).getTopTopic().node.box.lines).toEqual(['New topic']);
});

test('the font scale enlarges topics', () => {
  const document = createRootDocument('Root');
  expect(createTestLayout(document, { fontScale: 2 }).getTopTopic().width).toBe(
    2 * createTestLayout(document).getTopTopic().width,
  );
});

test('an unknown icon takes no room', () => {
  const getWidth = (icon) =>
    createTestLayout(createTestDocument(['Root'], { Root: { icon } })).getTopTopic().width;
  expect(getWidth('from-the-web-product')).toBe(getWidth(null));
  expect(getWidth('star')).toBeGreaterThan(getWidth(null));
});

test('a region query finds a manually positioned topic far from its parent', () => {
  const layout = createTestLayout(createTestDocument(OUTLINE, { A11: { x: 10, y: 5_000 } }));
  const topics = layout.findTopics({ ...EVERYWHERE, top: 4_000 });
  expect(topics.map(({ id }) => id)).toEqual(['A11']);
});

describe('badges', () => {
  const getBadges = (fieldsByText, topicId) =>
    createTestLayout(createTestDocument(OUTLINE, fieldsByText)).getPlacedTopic(topicId).node.box.badges;

  test('progress counts the tasks of descendants only', () => {
    const tasks = { A: { task: { done: true } }, A11: { task: { done: true } }, A2: { task: {} } };
    expect(getBadges(tasks, 'A')).toMatchObject([{ kind: 'progress', label: '1/2' }]);
  });

  test.each([
    [{ dueDate: '2027-01-07' }, ['overdue']],
    [{ dueDate: '2027-01-08' }, ['dueDate']],
    [{ dueDate: '2027-01-07', done: true }, []],
  ])('task %j shows %j', (task, expectedKinds) => {
    expect(getBadges({ A2: { task } }, 'A2').map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

describe('connections', () => {
  function createConnectedLayout(options = {}) {
    const document = createTestDocument(['Root', '  A', '    A1', '    A2'], SIDES);
    document.applyPatches([
      createRecordPatch('connections', 'A1_A2', { fromTopicId: 'A1', toTopicId: 'A2', label: 'feeds' }),
    ]);
    return createTestLayout(document, options);
  }

  test('count in the content bounds', () => {
    const layout = createConnectedLayout();
    const [{ label }] = getConnectionCurves(layout);
    expect(getContentBounds(layout).right).toBeGreaterThanOrEqual(getFrameRect(label.frame).right);
  });

  test('keep their label clear of the siblings that they join', () => {
    const layout = createConnectedLayout();
    const [{ label }] = getConnectionCurves(layout);
    expect(layout.findTopics(getFrameRect(label.frame))).toEqual([]);
  });

  test('are hidden with a folded endpoint', () => {
    expect(getConnectionCurves(createConnectedLayout({ foldOverrides: new Map([['A', true]]) }))).toEqual([]);
  });
});

test('an edit keeps the box of an ancestor whose content is unchanged', () => {
  const document = createTestDocument(OUTLINE);
  const layout = createTestLayout(document);
  const { box } = layout.getPlacedTopic('A').node;
  document.applyPatches([updateRecordPatch('topics', 'A11', { text: 'Renamed' })]);
  expect(layout.getPlacedTopic('A').node.box).toBe(box);
});

test('a focused branch with fewer topics than the map has connections draws its own connection once', () => {
  const document = createTestDocument(OUTLINE);
  for (const [fromId, toId] of [
    ['B', 'B1'],
    ['B', 'A'],
    ['A1', 'B1'],
    ['A1', 'A2'],
  ])
    document.applyPatches(addConnection(document, fromId, toId).patches);
  const curves = getConnectionCurves(createTestLayout(document, { focusTopicId: 'B' }));
  expect(curves).toMatchObject([{ connection: { fromTopicId: 'B', toTopicId: 'B1' } }]);
});
