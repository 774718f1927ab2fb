import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { callFunction } from '@/src/lib/firebase/callFunction';
import { CallError } from '@/src/lib/model/api/callError';
import { getPublicMapEndpoint } from '@/src/lib/model/api/sharing';
import { MapDocument } from '@/src/lib/model/mapDocument';
import { loadPublicMap, slugSchema, type PublicMap } from '@/src/lib/model/sharing/publicMap';

import { describeSharingError } from './sharingErrors';

/** A page of a large map is several megabytes. */
const PAGE_TIMEOUT_MS = 60_000;

type PublicMapState =
  | { phase: 'loading' | 'unavailable' }
  | { phase: 'failed'; message: string; retry: () => void }
  | { phase: 'ready'; map: PublicMap };

/** Resolves with null when `slug` leads to no published map. */
async function fetchPublicMap(slug: string, document: MapDocument): Promise<PublicMap | null> {
  if (!slugSchema.safeParse(slug).success) return null;
  try {
    return await loadPublicMap(document, (cursor) =>
      callFunction(getPublicMapEndpoint, { slug, ...cursor }, PAGE_TIMEOUT_MS),
    );
  } catch (error) {
    if (error instanceof CallError && error.code === 'not-found') return null;
    throw new Error(describeSharingError(error), { cause: error });
  }
}

/** Reloads when the app returns to the foreground, so an open viewer follows edits and unpublishing. */
export function usePublicMap(slug: string): PublicMapState {
  const [document] = useState(() => new MapDocument());
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['publicMap', slug],
    queryFn: () => fetchPublicMap(slug, document),
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    gcTime: 0,
  });
  if (data) return { phase: 'ready', map: data };
  if (data === null) return { phase: 'unavailable' };
  return error && !isFetching
    ? { phase: 'failed', message: error.message, retry: refetch }
    : { phase: 'loading' };
}
