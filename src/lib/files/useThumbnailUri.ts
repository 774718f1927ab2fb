import { useEffect, useState } from 'react';

import { useIsOnline } from '@/src/lib/device/network';
import { reportError } from '@/src/lib/errorReporting';
import { isImageMime } from '@/src/lib/model/mimeTypes';
import type { Attachment } from '@/src/lib/model/records';
import { SerialExecutor } from '@/src/lib/sync/concurrency';

import { FileUnavailableError } from './downloadFile';
import { getFileRef } from './fileRef';
import { useAccountFiles } from './filesContext';

/** Thumbnails download one after another: twenty at once could hold 200 MB in memory. */
const downloads = new SerialExecutor();

/** Null for a document, and for an image until it is on this device. */
export function useThumbnailUri(mapId: string, { id, mime, sizeBytes, status }: Attachment): string | null {
  const files = useAccountFiles();
  const canDownload = useIsOnline() && status === 'ready';
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    if (!isImageMime(mime)) return undefined;
    const file = getFileRef(mapId, { id, sizeBytes });
    let isCurrent = true;
    async function loadThumbnail(): Promise<void> {
      let localUri = await files.findUri(file);
      if (!localUri && canDownload) {
        await downloads.run(async () => {
          if (isCurrent) await files.getBytes(file);
        });
        localUri = await files.findUri(file);
      }
      if (isCurrent) setUri(localUri);
    }
    loadThumbnail().catch((error: unknown) => {
      // The row keeps its icon, and opening the file explains the failure.
      if (!(error instanceof FileUnavailableError)) reportError(error);
    });
    return () => {
      isCurrent = false;
    };
  }, [files, mapId, id, mime, sizeBytes, canDownload]);

  return uri;
}
