import { Editor } from '@/src/lib/editor/editor';
import { subscribeToStaleState } from '@/src/lib/editor/reconcileState';
import { deleteBranch, setTextField } from '@/src/lib/model/commands/editTopic';
import { addTopic } from '@/src/lib/model/commands/insertBranch';
import { createTestDocument, getOutlineLines } from '@/tests/support/branchData';
import { createTestSession } from '@/tests/support/testSession';

function createEditor(lines = ['Root', '  A'], title = 'Plan') {
  const document = createTestDocument(lines);
  const { session, submittedPatches } = createTestSession(document, { map: { title } });
  const editor = new Editor(session, 'user');
  subscribeToStaleState(editor);
  return { editor, document, session, submittedPatches, textEntry: editor.textEntry };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Child, Return and Outdent each start the next topic with one action', () => {
  const { document, textEntry } = createEditor();
  textEntry.addRelative('A', 'child');
  textEntry.changeText('B');
  textEntry.continueEntry('child');
  textEntry.changeText('C');
  textEntry.submitEntry();
  textEntry.changeText('D');
  textEntry.continueEntry('outdent');
  textEntry.changeText('E');
  textEntry.finishEntry();
  expect(getOutlineLines(document)).toEqual(['Root', '  A', '    B', '      C', '      D', '    E']);
});

test('Child on a blank new topic moves it under the topic above', () => {
  const { document, textEntry } = createEditor();
  textEntry.addRelative('A', 'sibling');
  textEntry.continueEntry('child');
  textEntry.changeText('B');
  textEntry.finishEntry();
  expect(getOutlineLines(document)).toEqual(['Root', '  A', '    B']);
});

test('a blank new topic outdented past the last main branch takes the lighter side', () => {
  const { editor, document, textEntry } = createEditor();
  textEntry.addRelative('A', 'child');
  textEntry.continueEntry('outdent');
  expect(document.getBranchSide(editor.state.draft.topicId)).toBe('left');
});

test('Return on a blank new topic leaves no topic and no undo step', () => {
  const { editor, document, textEntry } = createEditor();
  textEntry.addRelative('A', 'sibling');
  textEntry.changeText('  ');
  textEntry.submitEntry();
  expect(getOutlineLines(document)).toEqual(['Root', '  A']);
  expect(editor.state).toMatchObject({ draft: null, canUndo: false, selectedTopicId: 'A' });
});

test('text is saved during continuous typing', () => {
  const { document, textEntry } = createEditor();
  textEntry.editTopic('A');
  for (const text of ['A1', 'A12', 'A123']) {
    textEntry.changeText(text);
    jest.advanceTimersByTime(200);
  }
  expect(document.getTopic('A').text).toBe('A123');
});

test("closing an untouched field does not overwrite a teammate's rename", () => {
  const { document, textEntry } = createEditor();
  textEntry.editTopic('A');
  document.applyPatches(setTextField(document, 'A', 'text', 'Theirs').patches);
  textEntry.finishEntry();
  expect(document.getTopic('A').text).toBe('Theirs');
});

test("a save after a teammate's rename records the text that the field started from", () => {
  const { document, textEntry, submittedPatches } = createEditor();
  textEntry.editTopic('A');
  textEntry.changeText('Mine');
  document.applyPatches(setTextField(document, 'A', 'text', 'Theirs').patches);
  textEntry.finishEntry();
  expect(submittedPatches).toMatchObject([{ fields: { text: 'Mine' }, replacedText: { text: 'A' } }]);
});

test('unsaved text is submitted when a teammate deletes the topic', () => {
  const { editor, document, textEntry, submittedPatches } = createEditor();
  textEntry.editTopic('A');
  textEntry.changeText('Mine');
  document.applyPatches(deleteBranch(document, 'A').patches);
  jest.runAllTicks();
  expect(submittedPatches).toMatchObject([{ id: 'A', fields: { text: 'Mine' } }]);
  expect(editor.state.draft).toBeNull();
});

test('a blank new topic is kept when a teammate has added a child to it', () => {
  const { editor, document, textEntry } = createEditor();
  textEntry.addRelative('A', 'child');
  const { topicId } = editor.state.draft;
  document.applyPatches(addTopic(document, 'N', { parentId: topicId }, 'N').patches);
  textEntry.finishEntry();
  expect(document.getParentId('N')).toBe(topicId);
});

test.each([
  ['names an untitled map', 'Untitled map', [[{ title: 'Garden' }]]],
  ['leaves a chosen title unchanged', 'Plan', []],
])('typing in the root %s', (_description, title, expectedCalls) => {
  const { session, textEntry } = createEditor([title], title);
  textEntry.editTopic('root');
  textEntry.changeText('Garden');
  textEntry.finishEntry();
  expect(session.updateMap.mock.calls).toEqual(expectedCalls);
});
