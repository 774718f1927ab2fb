import { useQueryClient } from '@tanstack/react-query';

import { canExport } from '@/src/lib/model/plans';

import { requestUpgrade } from './upgradeRequest';
import { readPlan } from './usePlanStatus';

/** The returned function opens Plans on Basic, and resolves with whether the user may now export. */
export function useExportAccess(): () => Promise<boolean> {
  const client = useQueryClient();
  return async () => canExport(readPlan(client)) || requestUpgrade('export');
}
