import type { ServerContext } from '../shared/context';

export function createPlanFunctions(_context: ServerContext) {
  return {};
}
