import { canExport } from '@/src/lib/model/plans';

import { requestUpgrade } from './upgradeRequest';
import { usePlan } from './usePlanStatus';

/** The returned function opens Plans on Basic, and resolves with whether the user may now export. */
export function useExportAccess(): () => Promise<boolean> {
  const plan = usePlan();
  return async () => canExport(plan) || requestUpgrade('export');
}
