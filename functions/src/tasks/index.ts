import { listMyTasksEndpoint } from '@/src/lib/model/api/tasks';

import { createCallable } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { listMyTasks } from './listMyTasks';

export function createTaskFunctions(context: ServerContext) {
  return { listMyTasks: createCallable(context, listMyTasksEndpoint, listMyTasks) };
}
