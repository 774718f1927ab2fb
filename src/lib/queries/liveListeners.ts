import { hashKey, notifyManager, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { LiveSource } from '@/src/lib/firebase/listen';

import { subscribeWithRetry } from './subscribeWithRetry';

/** Only with "live" is the data known to be the server's current state. */
export type LiveStatus = 'connecting' | 'live' | 'offline' | 'error';

interface SharedListener {
  referenceCount: number;
  stop: () => void;
}

const listenersByClient = new WeakMap<QueryClient, Map<string, SharedListener>>();

export function getLiveStatusKey(queryKey: QueryKey): QueryKey {
  return ['liveStatus', ...queryKey];
}

function startListener<Data>(client: QueryClient, queryKey: QueryKey, source: LiveSource<Data>): () => void {
  const setStatus = (status: LiveStatus): void =>
    void client.setQueryData(getLiveStatusKey(queryKey), status);
  const unsubscribe = subscribeWithRetry(source, {
    onData: (data) =>
      notifyManager.batch(() => {
        client.setQueryData(queryKey, data);
        setStatus('live');
      }),
    onDisconnect: () => setStatus('offline'),
    onError: () => setStatus('error'),
  });
  return () => {
    unsubscribe();
    setStatus('connecting');
  };
}

/** Starts the listener of `queryKey` unless it is running. Returns the function that releases it. */
export function retainListener<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  createSource: () => LiveSource<Data>,
): () => void {
  const listeners = listenersByClient.get(client) ?? new Map<string, SharedListener>();
  listenersByClient.set(client, listeners);

  const queryHash = hashKey(queryKey);
  const listener = listeners.get(queryHash) ?? {
    referenceCount: 0,
    stop: startListener(client, queryKey, createSource()),
  };
  listeners.set(queryHash, listener);
  listener.referenceCount += 1;

  return () => {
    listener.referenceCount -= 1;
    if (listener.referenceCount > 0) return;
    listeners.delete(queryHash);
    listener.stop();
  };
}
