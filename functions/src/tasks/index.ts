import { listMyTasksEndpoint } from '@/src/lib/model/api/tasks';

import { createCallable } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import type { FunctionsByName } from '../shared/functionTypes';
import { listMyTasks } from './listMyTasks';

export function createTaskFunctions(context: ServerContext): FunctionsByName {
  return { listMyTasks: createCallable(context, listMyTasksEndpoint, listMyTasks) };
}
