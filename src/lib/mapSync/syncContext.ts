import { createContext, use, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { RecoveredEdit } from '@/src/lib/sync/recovered/recoveredStore';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';
import type { SyncSummary } from '@/src/lib/sync/syncSummary';

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider');
  return engine;
}

/** The summary changes with every edit. This re-renders when the selected value changes by shallow comparison. */
export function useSyncSummary<Value>(select: (summary: SyncSummary) => Value): Value {
  const engine = useSyncEngine();
  const selectShallow = useShallow(select);
  return useSyncExternalStore(engine.subscribe, () => selectShallow(engine.getSummary()));
}

export function useRecoveredEdits(): readonly RecoveredEdit[] {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.getRecoveredEdits);
}
