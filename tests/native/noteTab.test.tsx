import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, Linking } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { NoteTab } from '@/src/components/topic/note/NoteTab';
import { deleteRecordPatch, updateRecordPatch } from '@/src/lib/model/patch';
import { createTestDocument } from '@/tests/support/branchData';

import { renderInEditor } from './support/renderInEditor';

const OVERSIZED_NOTE = `<p>${'a'.repeat(LIMITS.noteLength)}</p>`;

function renderNoteTab(note = '<p>Old</p>', role = 'owner') {
  const ref = createRef();
  const document = createTestDocument(['Root', '  A', '  B'], { A: { note } });
  return { ref, ...renderInEditor(<NoteTab ref={ref} topicId="A" />, document, role) };
}

function getInput() {
  return screen.getByLabelText('Note text');
}

function emitInputEvent(name, nativeEvent = {}) {
  fireEvent(getInput(), name, { nativeEvent });
}

function typeNote(html) {
  emitInputEvent('inputFocus');
  emitInputEvent('changeHtml', { value: `<html>\n${html}\n</html>` });
}

function applyTeammateNote(document, note) {
  act(() => document.applyPatches([updateRecordPatch('topics', 'A', { note })]));
}

function advanceTime(durationMs = 1_000) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('the native input receives sanitised markup', () => {
  renderNoteTab('<p onclick="run()">Safe<img src="https://example.com/a.png"></p>');
  expect(getInput()).toHaveProp('defaultValue', '<html><p>Safe</p></html>');
});

test("the input's own normalisation while it loads writes nothing", () => {
  const { submittedPatches } = renderNoteTab('<p>www.example.com</p>');
  emitInputEvent('changeHtml', { value: '<html><p></p></html>' });
  advanceTime();
  emitInputEvent('changeHtml', {
    value: '<html><p><a href="www.example.com">www.example.com</a></p></html>',
  });
  emitInputEvent('inputFocus');
  screen.unmount();
  expect(submittedPatches).toEqual([]);
});

test('continuous typing is saved without a pause', () => {
  const { document } = renderNoteTab();
  for (let length = 1; length <= 25; length += 1) {
    typeNote(`<p>${'a'.repeat(length)}</p>`);
    advanceTime(100);
  }
  expect(document.getTopic('A').note).toMatch(/^<p>a+<\/p>$/);
});

test.each([
  ['unmounting', () => screen.unmount()],
  ['changing topic', () => screen.rerender(<NoteTab topicId="B" />)],
  [
    'backgrounding',
    () => act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'))),
  ],
])('%s right after a keystroke saves to the edited topic only', (_name, leaveNote) => {
  const { submittedPatches } = renderNoteTab();
  typeNote('<p>New</p>');
  leaveNote();
  expect(submittedPatches).toMatchObject([{ id: 'A', fields: { note: '<p>New</p>' } }]);
});

test('an open IME composition is read from the input before leaving', async () => {
  const { ref, document } = renderNoteTab();
  emitInputEvent('inputFocus');
  const editingFinished = ref.current.finishEditing();
  emitInputEvent('requestHtmlResult', { requestId: 1, html: '<html><p>にほん</p></html>' });
  await act(() => editingFinished);
  screen.unmount();
  expect(document.getTopic('A').note).toBe('<p>にほん</p>');
});

test('typing into a topic that a teammate deletes is still submitted', () => {
  const { document, submittedPatches } = renderNoteTab();
  typeNote('<p>New</p>');
  act(() => document.applyPatches([deleteRecordPatch('topics', 'A')]));
  screen.unmount();
  expect(submittedPatches).toMatchObject([{ fields: { note: '<p>New</p>' } }]);
});

test('several saves of one editing run are one undo step', () => {
  const { editor, document, submittedPatches } = renderNoteTab();
  typeNote('<p>One</p>');
  advanceTime();
  typeNote('<p>One two</p>');
  screen.unmount();
  expect(submittedPatches).toHaveLength(2);
  editor.undo();
  expect(document.getTopic('A').note).toBe('<p>Old</p>');
});

test("a save over a teammate's unseen change names the note that was being edited", () => {
  const { document, submittedPatches } = renderNoteTab();
  typeNote('<p>Mine</p>');
  applyTeammateNote(document, '<p>Theirs</p>');
  advanceTime();
  expect(submittedPatches).toMatchObject([{ replacedText: { note: '<p>Old</p>' } }]);
});

test("a teammate's change waits until the input loses the focus", () => {
  const { document } = renderNoteTab();
  emitInputEvent('inputFocus');
  applyTeammateNote(document, '<p>Theirs</p>');
  advanceTime();
  expect(getInput()).toHaveProp('defaultValue', '<html><p>Old</p></html>');
  emitInputEvent('inputBlur');
  advanceTime();
  expect(getInput()).toHaveProp('defaultValue', '<html><p>Theirs</p></html>');
});

test("a teammate's change can be shown on request while the input has the focus", () => {
  const { document } = renderNoteTab();
  emitInputEvent('inputFocus');
  applyTeammateNote(document, '<p>Theirs</p>');
  fireEvent.press(screen.getByRole('button', { name: "Show teammate's edit" }));
  expect(getInput()).toHaveProp('defaultValue', '<html><p>Theirs</p></html>');
});

test('a note over the limit is not saved, and the limit is named', () => {
  const { submittedPatches } = renderNoteTab();
  typeNote(OVERSIZED_NOTE);
  advanceTime();
  expect(screen.getByText('A note holds up to 100,000 characters.')).toBeOnTheScreen();
  expect(submittedPatches).toEqual([]);
});

test('a note over the limit is still there when the topic is reopened', () => {
  renderNoteTab();
  typeNote(OVERSIZED_NOTE);
  screen.rerender(<NoteTab topicId="B" />);
  screen.rerender(<NoteTab topicId="A" />);
  expect(getInput()).toHaveProp('defaultValue', `<html>${OVERSIZED_NOTE}</html>`);
});

test('a note over the limit is saved once it is shortened', () => {
  const { document } = renderNoteTab();
  typeNote(OVERSIZED_NOTE);
  advanceTime();
  typeNote('<p>Short</p>');
  advanceTime();
  expect(document.getTopic('A').note).toBe('<p>Short</p>');
});

test('a viewer gets no formatting controls', () => {
  renderNoteTab('<p>Old</p>', 'viewer');
  expect(screen.queryByRole('switch', { name: 'Bold' })).toBeNull();
});

test('a viewer opens a link of the note unchanged', () => {
  const url = 'https://example.com/?a=1&b=2#c';
  const note = `<p><a href="${url}">Rooms</a></p>`;
  Linking.openURL.mockResolvedValue(true);
  renderNoteTab(note, 'viewer');
  fireEvent(screen.UNSAFE_getByProps({ text: `<html>${note}</html>` }), 'linkPress', {
    nativeEvent: { url },
  });
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});
