import { applyPatchesToMyTasks, groupMyTasks } from '@/src/lib/model/myTasks';
import { createRecordPatch, deleteRecordPatch, updateRecordPatch } from '@/src/lib/model/patch';

const TODAY = '2027-01-08';

function createMyTask(topicId, fields = {}) {
  return {
    mapId: 'map',
    topicId,
    topicText: topicId,
    done: false,
    dueDate: null,
    priority: 2,
    ...fields,
  };
}

function getGroupedIds(tasks) {
  return groupMyTasks(tasks, TODAY).map((group) => [group.name, group.tasks.map(({ topicId }) => topicId)]);
}

function applyPatches(tasks, patches, findTask = () => undefined) {
  return applyPatchesToMyTasks(
    tasks,
    patches.map((patch) => ({ mapId: 'map', patch })),
    'sam',
    findTask,
  );
}

describe('groupMyTasks', () => {
  test('orders the four groups', () => {
    const tasks = [
      createMyTask('A', { dueDate: '2027-01-01', done: true }),
      createMyTask('B', { dueDate: '2027-01-09' }),
      createMyTask('C', { dueDate: TODAY }),
      createMyTask('D', { dueDate: '2027-01-07' }),
    ];
    expect(getGroupedIds(tasks)).toEqual([
      ['Overdue', ['D']],
      ['Today', ['C']],
      ['Upcoming', ['B']],
      ['Done', ['A']],
    ]);
  });

  test('sorts by date, then priority, with undated tasks last', () => {
    const tasks = [
      createMyTask('A', { priority: 1 }),
      createMyTask('B', { dueDate: '2027-02-01', priority: 2 }),
      createMyTask('C', { dueDate: '2027-02-01', priority: 1 }),
      createMyTask('D', { dueDate: '2027-01-20', priority: 3 }),
    ];
    expect(getGroupedIds(tasks)).toEqual([['Upcoming', ['D', 'C', 'B', 'A']]]);
  });
});

describe('applyPatchesToMyTasks', () => {
  const task = createMyTask('A', { dueDate: TODAY });

  test.each([
    ['a tick', updateRecordPatch('tasks', 'A', { done: true }), { done: true }],
    ['a cleared date', updateRecordPatch('tasks', 'A', { dueDate: null }), { dueDate: null }],
    ['a renamed topic', updateRecordPatch('topics', 'A', { text: 'Renamed' }), { topicText: 'Renamed' }],
  ])('applies %s', (_name, patch, expectedFields) => {
    expect(applyPatches([task], [patch])).toEqual([{ ...task, ...expectedFields }]);
  });

  test.each([
    ['removed', deleteRecordPatch('tasks', 'A')],
    ['on a deleted topic', deleteRecordPatch('topics', 'A')],
    ['reassigned', updateRecordPatch('tasks', 'A', { assigneeId: 'ana' })],
    ['unassigned', updateRecordPatch('tasks', 'A', { assigneeId: null })],
  ])('drops a task that is %s', (_name, patch) => {
    expect(applyPatches([task], [patch])).toEqual([]);
  });

  test('adds a new task from the lookup', () => {
    const patch = createRecordPatch('tasks', 'A', { assigneeId: 'sam' });
    expect(applyPatches([], [patch], () => task)).toEqual([task]);
  });

  test('ignores a patch for the same topic id in another map', () => {
    const otherTask = { ...task, mapId: 'other' };
    expect(applyPatches([otherTask], [deleteRecordPatch('tasks', 'A')])).toEqual([otherTask]);
  });
});
