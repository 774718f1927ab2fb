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

export function useSyncSummary(): SyncSummary {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.getSummary);
}

export function useRecoveredEdits(): readonly RecoveredEdit[] {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.getRecoveredEdits);
}
