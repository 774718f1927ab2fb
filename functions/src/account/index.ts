import type { ServerContext } from '../shared/context';

export function createAccountFunctions(_context: ServerContext) {
  return {};
}
