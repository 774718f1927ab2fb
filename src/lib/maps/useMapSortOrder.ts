import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { MapSortOrder } from '@/src/lib/model/mapList';

const QUERY_KEY = ['mapSortOrder'];

/** Kept in the persisted query cache, so that it is restored in the same render as the list that it sorts. */
export function useMapSortOrder(): [MapSortOrder, (sortOrder: MapSortOrder) => void] {
  const client = useQueryClient();
  const { data = 'recent' } = useQuery<MapSortOrder>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    meta: { persist: true },
  });
  return [data, (sortOrder) => client.setQueryData(QUERY_KEY, sortOrder)];
}
