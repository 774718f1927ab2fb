import type { ServerContext } from '../shared/context';

export function createSharingFunctions(_context: ServerContext) {
  return {};
}
