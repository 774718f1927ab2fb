import type { ServerContext } from '../shared/context';

export function createMapFunctions(_context: ServerContext) {
  return {};
}
