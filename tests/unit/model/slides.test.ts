import { deleteBranch, setTopicCollapsed } from '@/src/lib/model/commands/editTopic';
import { clearSlides, moveSlide, toggleSlide } from '@/src/lib/model/commands/slides';
import { updateRecordPatch } from '@/src/lib/model/patch';
import { getSlideIds, startPresentation, stepPresentation } from '@/src/lib/model/slides';
import { UndoHistory } from '@/src/lib/model/undo/undoHistory';
import { createTestDocument } from '@/tests/support/branchData';

const LINES = ['Root', '  A', '    A1', '  B', '  C'];
const PICKED_FIELDS = { C: { slideOrder: 0 }, A1: { slideOrder: 2 }, B: { slideOrder: 7 } };

describe('slide order', () => {
  test('is depth-first, folded topics included, when nothing is picked', () => {
    expect(getSlideIds(createTestDocument(LINES, { A: { collapsed: true } }))).toEqual([
      'root',
      'A',
      'A1',
      'B',
      'C',
    ]);
  });

  test('holds only the picked topics, by slideOrder', () => {
    expect(getSlideIds(createTestDocument(LINES, PICKED_FIELDS))).toEqual(['C', 'A1', 'B']);
  });

  test.each([
    ['picking a topic appends it', (document) => toggleSlide(document, 'A'), ['C', 'A1', 'B', 'A']],
    ['picking a slide again removes it', (document) => toggleSlide(document, 'C'), ['A1', 'B']],
    ['a slide moves earlier', (document) => moveSlide(document, 'B', 0), ['B', 'C', 'A1']],
    ['a slide moves later', (document) => moveSlide(document, 'C', 1), ['A1', 'C', 'B']],
    ['clearing restores the default', clearSlides, ['root', 'A', 'A1', 'B', 'C']],
  ])('%s', (title, runCommand, expectedIds) => {
    const document = createTestDocument(LINES, PICKED_FIELDS);
    document.applyPatches(runCommand(document).patches);
    expect(getSlideIds(document)).toEqual(expectedIds);
  });

  test('slides that two editors gave the same slideOrder can be swapped', () => {
    const document = createTestDocument(LINES, { A: { slideOrder: 1 }, B: { slideOrder: 1 } });
    document.applyPatches(moveSlide(document, 'B', 0).patches);
    expect(getSlideIds(document)).toEqual(['B', 'A']);
  });

  test('a move is one undo step', () => {
    const document = createTestDocument(LINES, PICKED_FIELDS);
    const history = new UndoHistory(document, (patches) => document.applyPatches(patches));
    history.commit(moveSlide(document, 'B', 0).patches);
    history.undo();
    expect(getSlideIds(document)).toEqual(['C', 'A1', 'B']);
  });
});

describe('a running presentation', () => {
  function presentSlide(slideIndex, fieldsByText) {
    const document = createTestDocument(LINES, fieldsByText);
    return { document, state: stepPresentation(document, startPresentation(document), slideIndex) };
  }

  function applyRemoteCommand({ document, state }, runCommand) {
    document.applyPatches(runCommand(document).patches);
    return stepPresentation(document, state, 0);
  }

  test('stops at the first slide', () => {
    expect(presentSlide(-1).state).toMatchObject({ topicId: 'root', slideIndex: 0 });
  });

  test('stops at the last slide', () => {
    expect(presentSlide(9).state).toMatchObject({ topicId: 'C', slideIndex: 4 });
  });

  test("unfolds the slide's topic locally", () => {
    const { state } = presentSlide(1, { A: { collapsed: true } });
    expect([...state.foldOverrides]).toEqual([['A', false]]);
  });

  test('keeps its topic visible when a teammate folds the parent', () => {
    const state = applyRemoteCommand(presentSlide(2), (document) => setTopicCollapsed(document, 'A', true));
    expect([...state.foldOverrides]).toEqual([['A', false]]);
  });

  test('stays on its topic when earlier slides are deleted', () => {
    const state = applyRemoteCommand(presentSlide(3), (document) => deleteBranch(document, 'A'));
    expect(state).toMatchObject({ topicId: 'B', slideIndex: 1, slideCount: 3 });
  });

  test('shows the next slide when its topic is deleted', () => {
    expect(applyRemoteCommand(presentSlide(1), (document) => deleteBranch(document, 'A')).topicId).toBe('B');
  });

  test('shows the root when its only slide is deleted', () => {
    const state = applyRemoteCommand(presentSlide(0, { B: { slideOrder: 1 } }), (document) =>
      deleteBranch(document, 'B'),
    );
    expect(state).toMatchObject({ topicId: 'root', slideIndex: 0, slideCount: 1 });
  });

  test('does not jump back when a deletion is undone', () => {
    const { document, state } = presentSlide(3);
    const afterDeletion = applyRemoteCommand({ document, state }, () => deleteBranch(document, 'B'));
    document.applyPatches([updateRecordPatch('topics', 'B', { deleted: false })]);
    expect(stepPresentation(document, afterDeletion, 0)).toMatchObject({ topicId: 'C', slideCount: 5 });
  });

  test('keeps its slides when a teammate picks others', () => {
    const state = applyRemoteCommand(presentSlide(1), (document) => toggleSlide(document, 'C'));
    expect(state).toMatchObject({ topicId: 'A', slideIndex: 1, slideCount: 5 });
  });
});
