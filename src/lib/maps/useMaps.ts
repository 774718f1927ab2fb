import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useUserId } from '@/src/lib/account/session';
import { createMapListSource } from '@/src/lib/firebase/mapList';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import type { MapInfo } from '@/src/lib/model/mapInfo';
import { useLiveQuery, type LiveQueryResult } from '@/src/lib/queries/useLiveQuery';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';
import type { SyncSummary } from '@/src/lib/sync/syncSummary';

const MAPS_KEY = ['maps'];

export interface ListedMap extends MapInfo {
  /** True for a map created on this device that the server does not have yet. */
  isPending?: boolean;
}

/** The server's list, Trash included. */
export function useServerMaps(): LiveQueryResult<MapInfo[]> {
  const userId = useUserId();
  return useLiveQuery({ queryKey: MAPS_KEY, createSource: () => createMapListSource(userId) });
}

type LocalMapChanges = Pick<SyncSummary, 'pendingMaps' | 'pendingMapFields'>;

function listMaps(
  { pendingMaps, pendingMapFields }: LocalMapChanges,
  serverMaps: MapInfo[] = [],
): ListedMap[] {
  const serverMapIds = new Set(serverMaps.map(({ id }) => id));
  return [
    ...serverMaps
      .filter(({ deleted }) => !deleted)
      .map((map) => (pendingMapFields[map.id] ? { ...map, ...pendingMapFields[map.id] } : map)),
    ...pendingMaps.filter(({ id }) => !serverMapIds.has(id)).map((map) => ({ ...map, isPending: true })),
  ];
}

/** The engine notifies on every edit. The selector rebuilds the list only when a change concerns it. */
function createMapsSelector(engine: SyncEngine, serverMaps: MapInfo[] | undefined): () => ListedMap[] {
  let listedChanges: LocalMapChanges | undefined;
  let maps: ListedMap[] = [];
  return () => {
    const { pendingMaps, pendingMapFields } = engine.getSummary();
    const changes = replaceEqualDeep(listedChanges, { pendingMaps, pendingMapFields });
    if (changes !== listedChanges) maps = replaceEqualDeep(maps, listMaps(changes, serverMaps));
    listedChanges = changes;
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

/** The value of useMaps, for an event handler whose component need not render when it changes. */
export function readMaps(client: QueryClient, engine: SyncEngine): ListedMap[] {
  return listMaps(engine.getSummary(), client.getQueryData<MapInfo[]>(MAPS_KEY));
}

/** The count that the Basic limit applies to. */
export function countOwnedMaps(maps: readonly ListedMap[], userId: string): number {
  return maps.filter(({ ownerId }) => ownerId === userId).length;
}

export function useOwnedMapCount(): number {
  return countOwnedMaps(useMaps(), useUserId());
}
