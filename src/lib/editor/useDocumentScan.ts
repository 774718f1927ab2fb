import { useMemo, useSyncExternalStore } from 'react';

import type { MapDocument } from '@/src/lib/model/mapDocument';

function memoizeByRevision<Value>(
  document: MapDocument,
  scan: (document: MapDocument) => Value,
): () => Value {
  let cached: { revision: number; value: Value } | undefined;
  return () => {
    if (cached?.revision !== document.revision)
      cached = { revision: document.revision, value: scan(document) };
    return cached.value;
  };
}

/** For values that read the whole map: runs `scan` once per revision. `scan` must keep its identity between renders. */
export function useDocumentScan<Value>(document: MapDocument, scan: (document: MapDocument) => Value): Value {
  const getSnapshot = useMemo(() => memoizeByRevision(document, scan), [document, scan]);
  return useSyncExternalStore(document.subscribe, getSnapshot);
}
