import { acceptCommand, refuseCommand, type CommandResult } from '../commandResult';
import { calendarDateSchema } from '../dueDates';
import type { MapDocument } from '../mapDocument';
import { createRecordPatch, deleteRecordPatch, updateRecordPatch } from '../patch';
import type { Task } from '../records';
import { REFUSALS } from './refusals';

export type TaskFields = Partial<Pick<Task, 'done' | 'dueDate' | 'assigneeId' | 'priority'>>;

const TASK_MISSING = refuseCommand('That task has been removed.');

/** Does nothing when the topic already has a task. */
export function addTask(document: MapDocument, topicId: string, assigneeId: string): CommandResult {
  if (!document.getTopic(topicId)) return REFUSALS.topicMissing;
  if (document.getTask(topicId)) return acceptCommand([]);
  return acceptCommand([createRecordPatch('tasks', topicId, { topicId, assigneeId })]);
}

/** Writes only the `fields` that differ from the stored task. */
export function updateTask(document: MapDocument, topicId: string, fields: TaskFields): CommandResult {
  const task = document.getTask(topicId);
  if (!task) return TASK_MISSING;
  if (!calendarDateSchema.nullish().safeParse(fields.dueDate).success) {
    return refuseCommand("That date isn't in the calendar. Pick another one.");
  }
  const changes = Object.entries(fields).filter(
    ([field, value]) => task[field as keyof TaskFields] !== value,
  );
  return acceptCommand(
    changes.length === 0 ? [] : [updateRecordPatch('tasks', topicId, Object.fromEntries(changes))],
  );
}

export function setTaskDone(document: MapDocument, topicId: string, done: boolean): CommandResult {
  return updateTask(document, topicId, { done });
}

export function removeTask(document: MapDocument, topicId: string): CommandResult {
  if (!document.getTask(topicId)) return TASK_MISSING;
  return acceptCommand([deleteRecordPatch('tasks', topicId)]);
}
