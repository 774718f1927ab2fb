import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { AccountFiles } from '@/src/lib/files/accountFiles';
import { FilesContext } from '@/src/lib/files/filesContext';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import { useServices } from '@/src/lib/services/services';

/** Runs the account's uploads while mounted, whichever screen is open. */
export function FilesProvider({ userId, children }: { userId: string; children: ReactNode }): ReactElement {
  const { fileStore } = useServices();
  const engine = useSyncEngine();
  const files = useMemo(
    () => new AccountFiles(userId, fileStore, (mapId) => engine.openMap(mapId)),
    [userId, fileStore, engine],
  );
  useEffect(() => files.start(), [files]);
  return <FilesContext value={files}>{children}</FilesContext>;
}
