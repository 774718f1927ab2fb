import { replaceEqualDeep, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';

import { callFunction } from '@/src/lib/firebase/callFunction';
import { listMyTasksEndpoint, type MyTask } from '@/src/lib/model/api/tasks';
import { applyPatchesToMyTasks, getTaskKey, indexMyTasks } from '@/src/lib/model/myTasks';
import type { MapPatch } from '@/src/lib/model/patch';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';

/** Holds the server's list with this device's patches applied on top. */
const MY_TASKS_KEY = ['myTasks'];
const MIN_REFRESH_INTERVAL_MS = 10_000;
const REFRESH_INTERVAL_PER_TASK_MS = 100;

/** A refresh costs the server two reads per task, so a longer list refreshes less often. */
export function getRefreshIntervalMs(tasks: MyTask[] = []): number {
  return Math.max(MIN_REFRESH_INTERVAL_MS, tasks.length * REFRESH_INTERVAL_PER_TASK_MS);
}

/** Calls `listener` now with every pending patch, and then with each new one. */
function subscribeToPendingPatches(engine: SyncEngine, listener: (patches: MapPatch[]) => void): () => void {
  listener(
    [...engine.getPendingPatches()].flatMap(([mapId, patches]) => patches.map((patch) => ({ mapId, patch }))),
  );
  return engine.subscribeToQueuedPatches(listener);
}

/** The reply can predate any patch that was pending during the call, so those patches are applied to it. */
async function fetchMyTasks(client: QueryClient, engine: SyncEngine, userId: string): Promise<MyTask[]> {
  const patchBatches: MapPatch[][] = [];
  const unsubscribe = subscribeToPendingPatches(engine, (patches) => patchBatches.push(patches));
  const { tasks } = await callFunction(listMyTasksEndpoint, {}).finally(unsubscribe);
  const cachedTasks = indexMyTasks(client.getQueryData<MyTask[]>(MY_TASKS_KEY) ?? []);
  return applyPatchesToMyTasks(tasks, patchBatches.flat(), userId, (mapId, topicId) =>
    cachedTasks.get(getTaskKey(mapId, topicId)),
  );
}

export function getMyTasksQueryOptions(engine: SyncEngine, userId: string): UseQueryOptions<MyTask[]> {
  return {
    queryKey: MY_TASKS_KEY,
    queryFn: ({ client }) => fetchMyTasks(client, engine, userId),
    retry: 1,
    meta: { persist: true },
  };
}

/** Applies this device's edits to the cached list at once, and refetches it when they have been sent or refused. */
export function subscribeToLocalTaskChanges(
  client: QueryClient,
  engine: SyncEngine,
  userId: string,
): () => void {
  function findTaskInOpenMap(mapId: string, topicId: string): MyTask | undefined {
    const document = engine.getOpenDocument(mapId);
    const topic = document?.getTopic(topicId);
    const task = document?.getTask(topicId);
    if (!topic || task?.assigneeId !== userId) return undefined;
    const { done, dueDate, priority } = task;
    return { mapId, topicId, topicText: topic.text, done, dueDate, priority };
  }

  let hasUnconfirmedChanges = false;
  const unsubscribeFromPatches = subscribeToPendingPatches(engine, (patches) => {
    const cachedTasks = client.getQueryData<MyTask[]>(MY_TASKS_KEY) ?? [];
    const listedTopicIds = new Set(cachedTasks.map(({ topicId }) => topicId));
    // Most patches concern no task of this user, and need not rebuild and compare the list.
    const taskPatches = patches.filter(
      ({ mapId, patch }) => listedTopicIds.has(patch.id) || findTaskInOpenMap(mapId, patch.id),
    );
    if (taskPatches.length === 0) return;
    const tasks = applyPatchesToMyTasks(cachedTasks, taskPatches, userId, findTaskInOpenMap);
    // An equal list needs no confirming request.
    if (replaceEqualDeep(cachedTasks, tasks) === cachedTasks) return;
    client.setQueryData(MY_TASKS_KEY, tasks);
    hasUnconfirmedChanges = true;
  });
  const unsubscribeFromEngine = engine.subscribe(() => {
    if (!hasUnconfirmedChanges || engine.getSummary().pendingCount > 0) return;
    hasUnconfirmedChanges = false;
    void client.invalidateQueries({ queryKey: MY_TASKS_KEY });
  });
  return () => {
    unsubscribeFromPatches();
    unsubscribeFromEngine();
  };
}
