import { getAttachmentPath } from '@/src/lib/model/records';
import type { FileStore } from '@/src/lib/services/fileStore';
import { systemClock, withTimeout } from '@/src/lib/sync/timing';

import type { FileRef } from './fileRef';

const DOWNLOAD_TIMEOUT_MS = 180_000;

/** An expected failure: the file is not on this device and the FileStore did not deliver it. */
export class FileUnavailableError extends Error {
  constructor(path: string, cause: unknown) {
    super(`Download of path=${path} failed`, { cause });
    this.name = 'FileUnavailableError';
  }
}

export async function downloadFile(fileStore: FileStore | undefined, file: FileRef): Promise<Uint8Array> {
  const path = getAttachmentPath(file.mapId, file.attachmentId);
  if (!fileStore) throw new FileUnavailableError(path, 'No FileStore was passed to startApp()');
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const url = await withTimeout(systemClock, fileStore.getUrl(path));
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) throw new Error(`Unexpected HTTP status ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (bytes.length !== file.sizeBytes)
      throw new Error(`Expected ${file.sizeBytes} bytes, got ${bytes.length}`);
    return bytes;
  } catch (error) {
    throw new FileUnavailableError(path, error);
  } finally {
    clearTimeout(timer);
  }
}
