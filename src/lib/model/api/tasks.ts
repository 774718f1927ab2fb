import { z } from 'zod';

import { calendarDateSchema } from '../dueDates';
import { RECORD_DEFAULTS } from '../records';
import { TASK_PRIORITIES } from '../taskPriority';
import { defineEndpoint, emptySchema } from './endpoint';

/** A malformed field that another client stored reads as its default, so it cannot fail the whole list. */
export const myTaskSchema = z.object({
  mapId: z.string(),
  topicId: z.string(),
  topicText: z.string().catch(RECORD_DEFAULTS.topics.text),
  done: z.boolean().catch(RECORD_DEFAULTS.tasks.done),
  dueDate: calendarDateSchema.nullable().catch(RECORD_DEFAULTS.tasks.dueDate),
  priority: z.literal(TASK_PRIORITIES).catch(RECORD_DEFAULTS.tasks.priority),
});

export type MyTask = z.output<typeof myTaskSchema>;

export const listMyTasksEndpoint = defineEndpoint(
  'listMyTasks',
  emptySchema,
  z.object({ tasks: z.array(myTaskSchema) }),
);
