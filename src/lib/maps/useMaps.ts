import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useUserId } from '@/src/lib/account/session';
import { createMapListSource } from '@/src/lib/firebase/mapList';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import type { MapInfo } from '@/src/lib/model/mapInfo';
import { useLiveQuery, type LiveQueryResult } from '@/src/lib/queries/useLiveQuery';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';

export interface ListedMap extends MapInfo {
  /** True for a map created on this device that the server does not have yet. */
  isPending?: boolean;
}

/** The server's list, Trash included. */
export function useServerMaps(): LiveQueryResult<MapInfo[]> {
  const userId = useUserId();
  return useLiveQuery({ queryKey: ['maps'], createSource: () => createMapListSource(userId) });
}

/** The engine notifies on every edit, so the selector returns the same array until its content changes. */
function createMapsSelector(engine: SyncEngine, serverMaps: MapInfo[] = []): () => ListedMap[] {
  const serverMapIds = new Set(serverMaps.map(({ id }) => id));
  const liveMaps = serverMaps.filter(({ deleted }) => !deleted);
  let maps: ListedMap[] = [];
  return () => {
    const pendingMaps = engine
      .getSummary()
      .pendingMaps.filter(({ id }) => !serverMapIds.has(id))
      .map((map) => ({ ...map, isPending: true }));
    maps = replaceEqualDeep(maps, [
      ...liveMaps.map((map) => engine.applyPendingMapChanges(map)),
      ...pendingMaps,
    ]);
    return maps;
  };
}

/** Undeleted maps, with this device's unsent maps and renames. */
export function useMaps(): ListedMap[] {
  const engine = useSyncEngine();
  const { data: serverMaps } = useServerMaps();
  const selectMaps = useMemo(() => createMapsSelector(engine, serverMaps), [engine, serverMaps]);
  return useSyncExternalStore(engine.subscribe, selectMaps);
}

/** The count that the Basic limit applies to. */
export function useOwnedMapCount(): number {
  const userId = useUserId();
  return useMaps().filter(({ ownerId }) => ownerId === userId).length;
}
