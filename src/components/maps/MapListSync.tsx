import { useEffect } from 'react';

import { useServerMaps } from '@/src/lib/maps/useMaps';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import { useServerClockSync } from '@/src/lib/plans/serverClock';
import { usePlan } from '@/src/lib/plans/usePlanStatus';

/** Keeps the map list and the server clock current on every screen, and hands the list to the sync engine. */
export function MapListSync(): null {
  const engine = useSyncEngine();
  const { data: maps, status } = useServerMaps();
  const isUnlimited = usePlan() !== 'basic';
  useServerClockSync();
  useEffect(() => {
    if (maps && status === 'live') engine.reconcileMaps(maps.filter(({ deleted }) => !deleted));
  }, [engine, maps, status]);
  useEffect(() => {
    if (isUnlimited) void engine.retryOverLimitMaps();
  }, [engine, isUnlimited]);
  return null;
}
