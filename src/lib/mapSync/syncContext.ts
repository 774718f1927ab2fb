import { createContext, use, useSyncExternalStore } from 'react';

import type { RecoveredEdit } from '@/src/lib/sync/recovered/recoveredStore';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';
import type { SyncSummary } from '@/src/lib/sync/syncSummary';

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider');
  return engine;
}

/** `select` must return a primitive or a part of the summary, not a new object. */
export function useSyncSummary<Value>(select: (summary: SyncSummary) => Value): Value {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, () => select(engine.getSummary()));
}

export function useRecoveredEdits(): readonly RecoveredEdit[] {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.getRecoveredEdits);
}
