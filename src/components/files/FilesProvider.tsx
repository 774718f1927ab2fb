import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { reportError } from '@/src/lib/errorReporting';
import { AccountFiles } from '@/src/lib/files/accountFiles';
import { FilesContext } from '@/src/lib/files/filesContext';
import { useServerMaps } from '@/src/lib/maps/useMaps';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import { useServices } from '@/src/lib/services/services';

/** Runs the account's uploads whichever screen is open, and removes the files of maps that it has lost. */
export function FilesProvider({ userId, children }: { userId: string; children: ReactNode }): ReactElement {
  const { fileStore } = useServices();
  const engine = useSyncEngine();
  const files = useMemo(
    () => new AccountFiles(userId, fileStore, (mapId) => engine.openMap(mapId)),
    [userId, fileStore, engine],
  );
  useEffect(() => files.start(), [files]);

  const { data: maps, status } = useServerMaps();
  useEffect(() => {
    if (!maps || status !== 'live') return;
    files.uploads.refresh();
    files.cache.retainMaps(new Set(maps.map(({ id }) => id))).catch(reportError);
  }, [files, maps, status]);

  return <FilesContext value={files}>{children}</FilesContext>;
}
