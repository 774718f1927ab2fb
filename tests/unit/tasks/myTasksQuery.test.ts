import { QueryClient } from '@tanstack/react-query';

import { callFunction } from '@/src/lib/firebase/callFunction';
import { ChangeEmitter } from '@/src/lib/model/changeEmitter';
import { setTextField } from '@/src/lib/model/commands/editTopic';
import { addTask, removeTask, setTaskDone } from '@/src/lib/model/commands/tasks';
import { getMyTasksQueryOptions, subscribeToLocalTaskChanges } from '@/src/lib/tasks/myTasksQuery';
import { createTestDocument } from '@/tests/support/branchData';

jest.mock('@/src/lib/firebase/callFunction', () => ({ callFunction: jest.fn() }));

const SERVER_TASK = { mapId: 'map', topicId: 'A', topicText: 'A', done: false, dueDate: null, priority: 2 };

/** A cache that holds SERVER_TASK, on an engine whose pending patches the test controls. */
function createTaskCache() {
  const document = createTestDocument(['Root', '  A', '  B'], { A: { task: { assigneeId: 'sam' } } });
  const changes = new ChangeEmitter();
  const queuedPatches = new ChangeEmitter();
  const pendingPatches = [];
  const engine = {
    subscribe: changes.subscribe,
    subscribeToQueuedPatches: queuedPatches.subscribe,
    getOpenDocument: () => document,
    getPendingPatches: () => new Map([['map', pendingPatches]]),
    getSummary: () => ({ pendingCount: pendingPatches.length }),
  };
  const client = new QueryClient();
  const options = getMyTasksQueryOptions(engine, 'sam');
  client.setQueryData(options.queryKey, [SERVER_TASK]);
  subscribeToLocalTaskChanges(client, engine, 'sam');
  callFunction.mockResolvedValue({ tasks: [SERVER_TASK] });
  return {
    document,
    getQueryState: () => client.getQueryState(options.queryKey),
    fetchTasks: () => client.fetchQuery(options),
    submitCommand({ patches }) {
      document.applyPatches(patches);
      pendingPatches.push(...patches);
      queuedPatches.emit(patches.map((patch) => ({ mapId: 'map', patch })));
      changes.emit();
    },
    drainQueue() {
      pendingPatches.length = 0;
      changes.emit();
    },
  };
}

test('an unsent new task is in the list at once', () => {
  const { document, submitCommand, getQueryState } = createTaskCache();
  submitCommand(addTask(document, 'B', 'sam'));
  expect(getQueryState().data).toMatchObject([{ topicText: 'A' }, { topicText: 'B' }]);
});

test("an unsent rename of a task's topic is in the list at once", () => {
  const { document, submitCommand, getQueryState } = createTaskCache();
  submitCommand(setTextField(document, 'A', 'text', 'Renamed', 'A'));
  expect(getQueryState().data).toMatchObject([{ topicText: 'Renamed' }]);
});

test("a rename reaches a listed task that the map's copy does not have yet", () => {
  const { document, submitCommand, getQueryState } = createTaskCache();
  document.setRecords([{ entity: 'tasks', id: 'A', record: undefined }]);
  submitCommand(setTextField(document, 'A', 'text', 'Renamed', 'A'));
  expect(getQueryState().data).toMatchObject([{ topicText: 'Renamed' }]);
});

test('an unsent new task survives a reply that lacks it', async () => {
  const { document, submitCommand, fetchTasks } = createTaskCache();
  submitCommand(addTask(document, 'B', 'sam'));
  expect(await fetchTasks()).toHaveLength(2);
});

test('an unsent removal survives a reply that has the task', async () => {
  const { document, submitCommand, fetchTasks } = createTaskCache();
  submitCommand(removeTask(document, 'A'));
  expect(await fetchTasks()).toEqual([]);
});

test('a tick made and sent during a request survives its stale reply', async () => {
  const { document, submitCommand, drainQueue, fetchTasks } = createTaskCache();
  callFunction.mockImplementationOnce(async () => {
    submitCommand(setTaskDone(document, 'A', true));
    drainQueue();
    return { tasks: [SERVER_TASK] };
  });
  expect(await fetchTasks()).toMatchObject([{ done: true }]);
});

test('a sent tick stays in the list while it is invalidated', () => {
  const { document, submitCommand, drainQueue, getQueryState } = createTaskCache();
  submitCommand(setTaskDone(document, 'A', true));
  drainQueue();
  expect(getQueryState()).toMatchObject({ isInvalidated: true, data: [{ done: true }] });
});

test('a tick that the server refused is gone after the next request', async () => {
  const { document, submitCommand, drainQueue, fetchTasks } = createTaskCache();
  submitCommand(setTaskDone(document, 'A', true));
  drainQueue();
  expect(await fetchTasks()).toEqual([SERVER_TASK]);
});
