import { createAccountFunctions } from './account';
import { createMapFunctions } from './maps';
import { createPlanFunctions } from './plans';
import type { ServerContext } from './shared/context';
import { createSharingFunctions } from './sharing';
import { createTaskFunctions } from './tasks';

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(context: ServerContext) {
  return {
    ...createAccountFunctions(context),
    ...createMapFunctions(context),
    ...createPlanFunctions(context),
    ...createSharingFunctions(context),
    ...createTaskFunctions(context),
  };
}
