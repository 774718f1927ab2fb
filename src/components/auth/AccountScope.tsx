import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { UserIdContext } from '@/src/lib/account/session';
import { handleSessionEnd } from '@/src/lib/account/sessionEnd';
import { reportError } from '@/src/lib/errorReporting';
import { createAccountQueryCache } from '@/src/lib/queries/queryClient';

import { FilesProvider } from '../files/FilesProvider';
import { MapListSync } from '../maps/MapListSync';
import { SyncProvider } from '../sync/SyncProvider';
import { MyTasksSync } from '../tasks/MyTasksSync';

/** Holds all in-memory state of one account. Give it `key={userId}`, so that no other account sees that state. */
export function AccountScope({ userId, children }: { userId: string; children: ReactNode }): ReactElement {
  const [queryCache] = useState(() => createAccountQueryCache(userId));
  const { persister } = queryCache.persistOptions;
  useEffect(() => {
    return () => void handleSessionEnd(userId, persister).catch(reportError);
  }, [userId, persister]);

  return (
    <UserIdContext value={userId}>
      <PersistQueryClientProvider {...queryCache}>
        <SyncProvider userId={userId}>
          <FilesProvider userId={userId}>
            <MapListSync />
            <MyTasksSync />
            {children}
          </FilesProvider>
        </SyncProvider>
      </PersistQueryClientProvider>
    </UserIdContext>
  );
}
