import { addTask, removeTask, setTaskDone, updateTask } from '@/src/lib/model/commands/tasks';
import { addCalendarDays, formatDueDate, formatFullDueDate, isTaskOverdue } from '@/src/lib/model/dueDates';
import { UndoHistory } from '@/src/lib/model/undo/undoHistory';
import { createTestDocument } from '@/tests/support/branchData';

const TODAY = '2027-01-08';
const TASK_FIELDS = { done: false, dueDate: TODAY, assigneeId: 'ana', priority: 1 };

function createDocumentWithTask() {
  return createTestDocument(['Root', '  A', '  B'], { A: { task: TASK_FIELDS } });
}

describe('due dates', () => {
  test.each([
    [null, 'No date'],
    ['2026-12-31', '31 Dec 2026'],
    ['2027-01-05', '5 Jan'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-08', 'Today'],
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-14', 'Thu'],
    ['2027-01-15', '15 Jan'],
  ])('%s is labelled %s', (dueDate, expected) => {
    expect(formatDueDate(dueDate, TODAY)).toBe(expected);
  });

  test('the full label has the weekday', () => {
    expect(formatFullDueDate('2027-01-15', TODAY)).toBe('Fri 15 Jan');
  });

  test('adding a day reaches a leap day', () => {
    expect(addCalendarDays('2028-02-28', 1)).toBe('2028-02-29');
  });

  test.each([
    [{ done: false, dueDate: '2027-01-07' }, true],
    [{ done: true, dueDate: '2027-01-07' }, false],
    [{ done: false, dueDate: TODAY }, false],
    [{ done: false, dueDate: null }, false],
  ])('isTaskOverdue(%j) is %s', (task, expected) => {
    expect(isTaskOverdue(task, TODAY)).toBe(expected);
  });
});

describe('task commands', () => {
  test('a new task is open, undated and of normal priority', () => {
    const document = createDocumentWithTask();
    document.applyPatches(addTask(document, 'B', 'sam').patches);
    expect(document.getTask('B')).toMatchObject({
      done: false,
      dueDate: null,
      priority: 2,
      assigneeId: 'sam',
    });
  });

  test('adding leaves an existing task unchanged', () => {
    expect(addTask(createDocumentWithTask(), 'A', 'sam').patches).toEqual([]);
  });

  test('an update writes only the changed fields', () => {
    const { patches } = updateTask(createDocumentWithTask(), 'A', { done: false, priority: 3 });
    expect(patches.map(({ fields }) => fields)).toEqual([{ priority: 3 }]);
  });

  test('an impossible date is refused', () => {
    expect(updateTask(createDocumentWithTask(), 'A', { dueDate: '2027-02-31' }).ok).toBe(false);
  });

  test('ticking a topic without a task is refused', () => {
    expect(setTaskDone(createDocumentWithTask(), 'B', true).ok).toBe(false);
  });

  test('undo restores a removed task with its fields', () => {
    const document = createDocumentWithTask();
    const history = new UndoHistory(document, (patches) => document.applyPatches(patches));
    history.commit(removeTask(document, 'A').patches);
    expect(document.getTask('A')).toBeUndefined();
    history.undo();
    expect(document.getTask('A')).toMatchObject(TASK_FIELDS);
  });
});
