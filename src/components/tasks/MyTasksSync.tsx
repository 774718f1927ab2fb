import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useUserId } from '@/src/lib/account/session';
import { useServerMaps } from '@/src/lib/maps/useMaps';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import {
  getMyTasksQueryOptions,
  getRefreshIntervalMs,
  subscribeToLocalTaskChanges,
} from '@/src/lib/tasks/myTasksQuery';

/** Keeps the cached task list current on every screen, for the tab's overdue count and for offline use. */
export function MyTasksSync(): null {
  const client = useQueryClient();
  const engine = useSyncEngine();
  const userId = useUserId();
  const isRestoring = useIsRestoring();
  const { data: tasks, refetch } = useQuery(getMyTasksQueryOptions(engine, userId));
  const refreshTasks = useThrottledCallback(
    () => void refetch({ cancelRefetch: false }),
    getRefreshIntervalMs(tasks),
  );
  // An edit from any device increases its map's version, which changes this list.
  const { data: serverMaps } = useServerMaps();

  useEffect(
    () => (isRestoring ? undefined : subscribeToLocalTaskChanges(client, engine, userId)),
    [client, engine, userId, isRestoring],
  );
  useEffect(() => {
    if (serverMaps) refreshTasks();
  }, [serverMaps, refreshTasks]);
  return null;
}
