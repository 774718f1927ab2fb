import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { createDeviceEngine, startDeviceEngine } from '@/src/lib/mapSync/deviceEngine';
import { SyncContext } from '@/src/lib/mapSync/syncContext';

interface SyncProviderProps {
  userId: string;
  children: ReactNode;
}

/** Runs the account's sync engine for as long as it is mounted. */
export function SyncProvider({ userId, children }: SyncProviderProps): ReactElement {
  const engine = useMemo(() => createDeviceEngine(userId), [userId]);
  useEffect(() => startDeviceEngine(engine), [engine]);
  return <SyncContext value={engine}>{children}</SyncContext>;
}
