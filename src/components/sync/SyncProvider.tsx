import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { createDeviceEngine, startDeviceEngine } from '@/src/lib/mapSync/deviceEngine';
import { SyncContext } from '@/src/lib/mapSync/syncContext';
import { usePlanStatus } from '@/src/lib/plans/usePlanStatus';

interface SyncProviderProps {
  userId: string;
  children: ReactNode;
}

/** Runs the account's sync engine for as long as it is mounted. */
export function SyncProvider({ userId, children }: SyncProviderProps): ReactElement {
  const engine = useMemo(() => createDeviceEngine(userId), [userId]);
  useEffect(() => startDeviceEngine(engine), [engine]);

  const plan = usePlanStatus()?.plan;
  useEffect(() => {
    if (plan !== 'basic') engine.retryOverLimitMaps();
  }, [engine, plan]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}
