import { listMyTasksEndpoint } from '@/src/lib/model/api/tasks';

import { createCallable } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import type { FunctionsByName } from '../shared/functionTypes';
import { listMyTasks } from './listMyTasks';

export function createTaskFunctions(context: ServerContext): FunctionsByName {
  // An idle instance uses half of the default 256 MiB, and 5,000 tasks add about 30 MiB.
  return { listMyTasks: createCallable(context, listMyTasksEndpoint, listMyTasks, { memory: '512MiB' }) };
}
