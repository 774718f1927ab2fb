import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { LiveSource } from '@/src/lib/firebase/listen';

import { getLiveStatusKey, retainListener, type LiveStatus } from './liveListeners';

interface LiveQueryOptions<Data> {
  queryKey: QueryKey;
  /** Called when the first user of `queryKey` mounts. `Data` must be serialisable as JSON. */
  createSource: () => LiveSource<Data>;
}

export interface LiveQueryResult<Data> {
  /** The last data from the server, which can be from an earlier launch. */
  data: Data | undefined;
  status: LiveStatus;
}

/** A Firestore listener that feeds the persisted query cache. All users of one key share one listener. */
export function useLiveQuery<Data>({
  queryKey,
  createSource,
}: LiveQueryOptions<Data>): LiveQueryResult<Data> {
  const client = useQueryClient();
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken, meta: { persist: true } });
  const { data: status = 'connecting' } = useQuery<LiveStatus>({
    queryKey: getLiveStatusKey(queryKey),
    queryFn: skipToken,
  });

  const queryHash = hashKey(queryKey);
  const retainCurrentListener = useEffectEvent(() => retainListener(client, queryKey, createSource));
  useEffect(() => retainCurrentListener(), [queryHash]);

  return { data, status };
}
