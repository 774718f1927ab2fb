import { canCreateMap } from '@/src/lib/model/plans';
import { requestUpgrade } from '@/src/lib/plans/upgradeRequest';
import { usePlan } from '@/src/lib/plans/usePlanStatus';

import { useOwnedMapCount } from './useMaps';

/** The returned function opens Plans at the Basic limit, and resolves with whether one more map fits. */
export function useMapCapacity(): () => Promise<boolean> {
  const plan = usePlan();
  const ownedMapCount = useOwnedMapCount();
  return async () => canCreateMap(plan, ownedMapCount) || requestUpgrade('map-limit');
}
