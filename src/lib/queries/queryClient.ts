import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { subscribeToForeground } from '@/src/lib/device/appState';
import { getIsOnline, subscribeToNetwork } from '@/src/lib/device/network';
import { getAccountKeyPrefix } from '@/src/lib/model/storageKeys';

import { createChunkedStorage } from './chunkedStorage';

/** Increase it when the data of a persisted query changes shape. A cache of another version is discarded. */
const CACHE_FORMAT_VERSION = '1';
const PERSIST_THROTTLE_MS = 200;

const persistedClientSchema = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({
    mutations: z.array(z.never()),
    queries: z.array(
      z.looseObject({
        queryKey: z.array(z.unknown()),
        queryHash: z.string(),
        dehydratedAt: z.number(),
        state: z.unknown(),
      }),
    ),
  }),
});

export type AccountQueryCache = Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'>;

/** React Query's default signals are browser events, which a phone does not have. */
export function connectQueryManagers(): void {
  focusManager.setEventListener(subscribeToForeground);
  onlineManager.setEventListener((setOnline) => {
    setOnline(getIsOnline());
    return subscribeToNetwork(setOnline);
  });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Garbage collection would also drop a query from storage.
      queries: { gcTime: Infinity },
      // By default a mutation waits while offline, and its button would show a spinner indefinitely.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function createPersister(userId: string): Persister {
  let persistedValues: unknown[] | undefined;
  const persister = createAsyncStoragePersister({
    storage: createChunkedStorage(AsyncStorage),
    key: `${getAccountKeyPrefix(userId)}queries`,
    throttleTime: PERSIST_THROTTLE_MS,
    deserialize: (text) => persistedClientSchema.parse(JSON.parse(text)) as PersistedClient,
    // Called after a failed write, which the next change to any query then repeats.
    retry: () => {
      persistedValues = undefined;
      return undefined;
    },
  });
  return {
    ...persister,
    // Called for a change to any query, also one that is not stored, and each write serialises all of them.
    async persistClient(client) {
      const values = client.clientState.queries.flatMap(({ queryHash, state }) => [
        queryHash,
        state.status,
        state.data,
      ]);
      if (shallow(values, persistedValues)) return;
      persistedValues = values;
      await persister.persistClient(client);
    },
  };
}

/** Queries with `meta: { persist: true }` are stored under the account's key prefix. */
export function createAccountQueryCache(userId: string): AccountQueryCache {
  return {
    client: createQueryClient(),
    persistOptions: {
      persister: createPersister(userId),
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    },
  };
}
