import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useUserId } from '@/src/lib/account/session';
import { useMaps, useServerMaps } from '@/src/lib/maps/useMaps';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import type { MyTask } from '@/src/lib/model/api/tasks';
import { canEditContent } from '@/src/lib/model/mapInfo';

import { getMyTasksQueryOptions, getRefreshIntervalMs } from './myTasksQuery';

export interface ListedTask extends MyTask {
  mapTitle: string;
}

interface MyTasksResult {
  /** Undefined until the list has been loaded once on this device. */
  tasks: ListedTask[] | undefined;
  /** Whether the last completed request failed. */
  hasFailed: boolean;
  isFetching: boolean;
  refreshTasks: () => void;
}

/** The tasks assigned to the current user. With `isPolling`, the list refreshes now and then periodically. */
export function useMyTasks({ isPolling }: { isPolling: boolean }): MyTasksResult {
  const userId = useUserId();
  const maps = useMaps();
  const hasMapList = useServerMaps().data !== undefined || maps.length > 0;
  const { data, dataUpdatedAt, errorUpdatedAt, isFetching, refetch } = useQuery({
    ...getMyTasksQueryOptions(useSyncEngine(), userId),
    refetchOnMount: false,
    refetchInterval: ({ state }) => isPolling && getRefreshIntervalMs(state.data),
  });
  useEffect(() => {
    if (isPolling) void refetch({ cancelRefetch: false });
  }, [isPolling, refetch]);

  // The map list is live, so a renamed, deleted or lost map takes effect without a request.
  const tasks = useMemo(() => {
    const mapsById = new Map(maps.map((map) => [map.id, map]));
    return data?.flatMap((task) => {
      const map = mapsById.get(task.mapId);
      return map && canEditContent(map.roles[userId]) ? { ...task, mapTitle: map.title } : [];
    });
  }, [data, maps, userId]);

  return {
    tasks: hasMapList ? tasks : undefined,
    hasFailed: errorUpdatedAt > dataUpdatedAt,
    isFetching,
    refreshTasks: () => void refetch(),
  };
}
