import fc from 'fast-check';

import { addConnection } from '@/src/lib/model/commands/connections';
import { deleteBranch, setTextField, styleTopic } from '@/src/lib/model/commands/editTopic';
import { extractBranch } from '@/src/lib/model/commands/extractBranch';
import { addTopic, insertBranch } from '@/src/lib/model/commands/insertBranch';
import { moveTopic } from '@/src/lib/model/commands/moveTopic';
import { changeListPatch } from '@/src/lib/model/patch';
import { UndoHistory } from '@/src/lib/model/undo/undoHistory';
import { createBranchData, createTestDocument, getOutlineLines } from '@/tests/support/branchData';
import { buildCommandPatches, commandArbitrary, createSequentialIds } from '@/tests/support/randomCommands';

const OUTLINE = ['Root', '  A', '    C', '  B'];

function createHistory(fieldsByText = {}) {
  const document = createTestDocument(OUTLINE, fieldsByText);
  const history = new UndoHistory(document, (patches) => document.applyPatches(patches));
  return {
    document,
    history,
    commitMine: (result, groupKey?) => history.commit(result.patches, groupKey),
    applyTeammate: (result) => document.applyPatches(result.patches),
  };
}

function getSnapshot(document) {
  return extractBranch(document, 'map', 'root');
}

function commitCommands(commands) {
  const { document, history } = createHistory();
  const initialSnapshot = getSnapshot(document);
  const generateId = createSequentialIds();
  for (const command of commands) history.commit(buildCommandPatches(document, command, generateId));
  return { document, history, initialSnapshot };
}

const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 30, size: 'max' });

test('undoing any sequence of commands restores the map', () => {
  const property = fc.property(commandsArbitrary, (commands) => {
    const { document, history, initialSnapshot } = commitCommands(commands);
    while (history.canUndo) expect(history.undo().hasConflicts).toBe(false);
    expect(getSnapshot(document)).toEqual(initialSnapshot);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('redoing any undone sequence of commands restores its result', () => {
  const property = fc.property(commandsArbitrary, (commands) => {
    const { document, history } = commitCommands(commands);
    const finalSnapshot = getSnapshot(document);
    while (history.canUndo) history.undo();
    while (history.canRedo) history.redo();
    expect(getSnapshot(document)).toEqual(finalSnapshot);
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test('undoing a deletion restores the same ids with their tasks and connections', () => {
  const { document, history, commitMine } = createHistory({ C: { task: { priority: 1 } } });
  commitMine(addConnection(document, 'C', 'B'));
  commitMine(deleteBranch(document, 'A'));
  history.undo();
  expect(document.getChildIds('A')).toEqual(['C']);
  expect(document.getTask('C').priority).toBe(1);
  expect(document.getConnections().map(({ id }) => id)).toEqual(['B_C']);
});

test('commands with one group key are one step', () => {
  const { document, history, commitMine } = createHistory();
  commitMine(addTopic(document, 'D', { parentId: 'B' }), 'typing');
  commitMine(setTextField(document, 'D', 'text', 'Draft'), 'typing');
  history.undo();
  expect(getOutlineLines(document)).toEqual(OUTLINE);
});

test('adding a topic and deleting it in one group leaves no step', () => {
  const { document, history, commitMine } = createHistory();
  commitMine(addTopic(document, 'D', { parentId: 'B' }), 'typing');
  commitMine(deleteBranch(document, 'D'), 'typing');
  expect(history.canUndo).toBe(false);
});

test('a new command clears redo', () => {
  const { document, history, commitMine } = createHistory();
  commitMine(setTextField(document, 'A', 'text', 'First'));
  history.undo();
  commitMine(setTextField(document, 'B', 'text', 'Second'));
  expect(history.canRedo).toBe(false);
});

describe("after a teammate's edit", () => {
  test('undoing a colour keeps their new name', () => {
    const { document, history, commitMine, applyTeammate } = createHistory();
    commitMine(styleTopic(document, 'A', { fillColor: '#FF0000' }, 'topic'));
    applyTeammate(setTextField(document, 'A', 'text', 'Theirs'));
    history.undo();
    expect(document.getTopic('A')).toMatchObject({ text: 'Theirs', fillColor: null });
  });

  test('undoing a rename keeps their later rename', () => {
    const { document, history, commitMine, applyTeammate } = createHistory();
    commitMine(setTextField(document, 'A', 'text', 'Mine'));
    applyTeammate(setTextField(document, 'A', 'text', 'Theirs'));
    expect(history.undo()).toEqual({ patches: [], hasConflicts: true });
  });

  test('undoing an added topic keeps it when they gave it a child', () => {
    const { document, history, commitMine, applyTeammate } = createHistory();
    commitMine(addTopic(document, 'D', { parentId: 'B' }, 'D'));
    applyTeammate(addTopic(document, 'E', { parentId: 'D' }, 'E'));
    history.undo();
    expect(document.getAncestorIds('E')).toEqual(['D', 'B', 'root']);
  });

  test('undoing an added topic keeps it when they wrote its note during my typing', () => {
    const { document, history, commitMine, applyTeammate } = createHistory();
    commitMine(addTopic(document, 'D', { parentId: 'B' }), 'typing');
    applyTeammate(setTextField(document, 'D', 'note', '<p>Theirs</p>'));
    commitMine(setTextField(document, 'D', 'text', 'Mine'), 'typing');
    history.undo();
    expect(document.getTopic('D').note).toBe('<p>Theirs</p>');
  });

  test('undoing a pasted branch removes only the topics they did not edit', () => {
    const { document, history, commitMine, applyTeammate } = createHistory();
    commitMine(
      insertBranch(document, createBranchData(['P', '  Q', '  R']), { parentId: 'B' }, createSequentialIds()),
    );
    applyTeammate(setTextField(document, 'id3', 'text', 'Theirs'));
    history.undo();
    expect(getOutlineLines(document)).toEqual([...OUTLINE, '    P', '      Theirs']);
  });

  test('undoing a move is skipped when it would create a cycle', () => {
    const { document, history, commitMine, applyTeammate } = createHistory();
    commitMine(moveTopic(document, 'C', { parentId: 'B' }));
    applyTeammate(moveTopic(document, 'A', { parentId: 'C' }));
    history.undo();
    expect(document.getAncestorIds('A')).toEqual(['C', 'B', 'root']);
  });

  test('undoing a rename does not restore a topic they deleted', () => {
    const { document, history, commitMine, applyTeammate } = createHistory();
    commitMine(setTextField(document, 'B', 'text', 'Mine'));
    applyTeammate(deleteBranch(document, 'B'));
    history.undo();
    expect(document.getTopic('B')).toBeUndefined();
  });

  test('undoing an added link keeps their link', () => {
    const { document, history } = createHistory();
    history.commit([changeListPatch('A', { field: 'links', action: 'add', value: 'https://mine.example' })]);
    document.applyPatches([
      changeListPatch('A', { field: 'links', action: 'add', value: 'https://theirs.example' }),
    ]);
    history.undo();
    expect(document.getTopic('A').links).toEqual(['https://theirs.example']);
  });
});
