import { createAccountFunctions } from './account';
import { createMapFunctions } from './maps';
import { createPlanFunctions } from './plans';
import type { ServerContext } from './shared/context';
import type { FunctionsByName } from './shared/functionTypes';
import { createSharingFunctions } from './sharing';
import { createTaskFunctions } from './tasks';

export function createFunctions(context: ServerContext): FunctionsByName {
  return {
    ...createAccountFunctions(context),
    ...createMapFunctions(context),
    ...createPlanFunctions(context),
    ...createSharingFunctions(context),
    ...createTaskFunctions(context),
  };
}
