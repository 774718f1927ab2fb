import type { MyTask } from './api/tasks';
import { isTaskOverdue } from './dueDates';
import type { MapPatch, Patch } from './patch';

const TASK_GROUP_NAMES = ['Overdue', 'Today', 'Upcoming', 'Done'] as const;
export type TaskGroupName = (typeof TASK_GROUP_NAMES)[number];

export interface TaskGroup<Item extends MyTask> {
  name: TaskGroupName;
  tasks: Item[];
}

/** Returns the task of a topic when it is known and assigned to the current user. */
export type MyTaskLookup = (mapId: string, topicId: string) => MyTask | undefined;

export function getTaskKey(mapId: string, topicId: string): string {
  return `${mapId}/${topicId}`;
}

export function indexMyTasks(tasks: readonly MyTask[]): Map<string, MyTask> {
  return new Map(tasks.map((task) => [getTaskKey(task.mapId, task.topicId), task]));
}

export function getTaskGroupName(task: Pick<MyTask, 'done' | 'dueDate'>, today: string): TaskGroupName {
  if (task.done) return 'Done';
  if (isTaskOverdue(task, today)) return 'Overdue';
  return task.dueDate === today ? 'Today' : 'Upcoming';
}

/** Compares UTF-16 code units, because localeCompare is a native call for each comparison on Hermes. */
function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** By date with undated tasks last, then by priority. Text and id keep ties in a stable order. */
function compareTasks(first: MyTask, second: MyTask): number {
  return (
    Number(first.dueDate === null) - Number(second.dueDate === null) ||
    compareStrings(first.dueDate ?? '', second.dueDate ?? '') ||
    first.priority - second.priority ||
    compareStrings(first.topicText, second.topicText) ||
    compareStrings(first.topicId, second.topicId)
  );
}

/** Returns the non-empty groups in display order. */
export function groupMyTasks<Item extends MyTask>(tasks: readonly Item[], today: string): TaskGroup<Item>[] {
  return TASK_GROUP_NAMES.map((name) => ({
    name,
    tasks: tasks.filter((task) => getTaskGroupName(task, today) === name).sort(compareTasks),
  })).filter((group) => group.tasks.length > 0);
}

/** Returns undefined when `patch` takes the task out of the list of `userId`. */
function patchMyTask(task: MyTask, patch: Patch, userId: string): MyTask | undefined {
  if (patch.fields.deleted) return undefined;
  if (patch.entity === 'topics') return { ...task, topicText: patch.fields.text ?? task.topicText };
  if (patch.entity !== 'tasks') return task;
  const {
    assigneeId = userId,
    done = task.done,
    dueDate = task.dueDate,
    priority = task.priority,
  } = patch.fields;
  return assigneeId === userId ? { ...task, done, dueDate, priority } : undefined;
}

/**
 * Applies this device's patches to the task list of `userId`. Applying them twice gives the same result.
 * A patch holds only changed fields, so `findTask` supplies a task that is not in the list yet.
 */
export function applyPatchesToMyTasks(
  tasks: readonly MyTask[],
  patches: readonly MapPatch[],
  userId: string,
  findTask: MyTaskLookup,
): MyTask[] {
  const tasksByKey = indexMyTasks(tasks);
  for (const { mapId, patch } of patches) {
    if (patch.entity !== 'tasks' && patch.entity !== 'topics') continue;
    const key = getTaskKey(mapId, patch.id);
    const task = tasksByKey.get(key) ?? findTask(mapId, patch.id);
    const patchedTask = task && patchMyTask(task, patch, userId);
    if (patchedTask) tasksByKey.set(key, patchedTask);
    else tasksByKey.delete(key);
  }
  return [...tasksByKey.values()];
}
