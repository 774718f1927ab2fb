import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { MapInfo } from '@/src/lib/model/mapInfo';

const QUERY_SCOPE = 'sharing';

export function getSharingQueryKey(mapId: string, listName: 'members' | 'invitations'): QueryKey {
  return [QUERY_SCOPE, mapId, listName];
}

/** Removes the stored members and invitations of every map that is not in `maps`. */
export function pruneSharingCache(client: QueryClient, maps: readonly MapInfo[]): void {
  const mapIds = new Set<unknown>(maps.map(({ id }) => id));
  client.removeQueries({
    queryKey: [QUERY_SCOPE],
    predicate: ({ queryKey: [, mapId] }) => !mapIds.has(mapId),
  });
}
