import type { ServerContext } from '../shared/context';

export function createTaskFunctions(_context: ServerContext) {
  return {};
}
