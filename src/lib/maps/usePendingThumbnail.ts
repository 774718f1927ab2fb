import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import { createRootDocument } from '@/src/lib/model/commands/populateMap';
import { createThumbnail } from '@/src/lib/model/thumbnail';

import type { ListedMap } from './useMaps';

/** A pending map has no stored thumbnail, so it is drawn from its unsent patches whenever the list gains focus. */
export function usePendingThumbnail({ id, thumbnail }: ListedMap): string {
  const engine = useSyncEngine();
  const isFocused = useIsFocused();
  return useMemo(() => {
    if (!isFocused) return thumbnail;
    const document = createRootDocument('');
    document.applyPatches(engine.getPendingPatches().get(id) ?? []);
    return createThumbnail(document);
  }, [engine, id, isFocused, thumbnail]);
}
