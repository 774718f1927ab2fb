import { useQueryClient } from '@tanstack/react-query';

import { useUserId } from '@/src/lib/account/session';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import { canCreateMap } from '@/src/lib/model/plans';
import { requestUpgrade } from '@/src/lib/plans/upgradeRequest';
import { readPlan } from '@/src/lib/plans/usePlanStatus';

import { countOwnedMaps, readMaps } from './useMaps';

/** The returned function opens Plans at the Basic limit, and resolves with whether one more map fits. */
export function useMapCapacity(): () => Promise<boolean> {
  const client = useQueryClient();
  const engine = useSyncEngine();
  const userId = useUserId();
  return async () => {
    const ownedMapCount = countOwnedMaps(readMaps(client, engine), userId);
    return canCreateMap(readPlan(client), ownedMapCount) || requestUpgrade('map-limit');
  };
}
