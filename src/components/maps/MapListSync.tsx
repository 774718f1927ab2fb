import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServerMaps } from '@/src/lib/maps/useMaps';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import { useServerClockSync } from '@/src/lib/plans/serverClock';
import { usePlan } from '@/src/lib/plans/usePlanStatus';
import { pruneSharingCache } from '@/src/lib/sharing/sharingCache';

/** Keeps the map list and the plan current on every screen, and hands their changes to the sync engine. */
export function MapListSync(): null {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const { data: maps, status } = useServerMaps();
  const plan = usePlan();
  useServerClockSync();

  useEffect(() => {
    if (!maps || status !== 'live') return;
    const liveMaps = maps.filter(({ deleted }) => !deleted);
    engine.reconcileMaps(liveMaps);
    pruneSharingCache(queryClient, liveMaps);
  }, [engine, queryClient, maps, status]);

  useEffect(() => {
    if (plan !== 'basic') engine.retryOverLimitMaps();
  }, [engine, plan]);
  return null;
}
