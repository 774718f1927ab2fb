import { subscribeToForeground } from '@/src/lib/device/appState';
import { clearTemporaryFiles } from '@/src/lib/device/fileOutput';
import { openFileStorage } from '@/src/lib/device/fileStorage';
import { getIsOnline, subscribeToNetwork } from '@/src/lib/device/network';
import { reportError } from '@/src/lib/errorReporting';
import { getAccountKeyPrefix } from '@/src/lib/model/storageKeys';
import type { FileStore } from '@/src/lib/services/fileStore';
import type { MapSession } from '@/src/lib/sync/mapSessionTypes';

import { downloadFile } from './downloadFile';
import { cacheEntrySchema, FileCache } from './fileCache';
import type { FileRef } from './fileRef';
import { createStoredTable } from './storedTable';
import { uploadJobSchema } from './uploadJob';
import { UploadQueue } from './uploadQueue';

const FORMAT_VERSION = 1;
const MAX_CACHE_SIZE_BYTES = 200 * 1024 * 1024;

/** One account's attachments on this device: the cache and the upload queue, connected to the platform. */
export class AccountFiles {
  readonly cache: FileCache;
  readonly uploads: UploadQueue;

  constructor(userId: string, fileStore: FileStore | undefined, openMap: (mapId: string) => MapSession) {
    const keyPrefix = `${getAccountKeyPrefix(userId)}files/`;
    this.cache = new FileCache({
      storage: openFileStorage(userId),
      table: createStoredTable(`${keyPrefix}cache/`, FORMAT_VERSION, cacheEntrySchema),
      maxSizeBytes: MAX_CACHE_SIZE_BYTES,
      download: (file) => downloadFile(fileStore, file),
      getPinnedKeys: () => this.uploads.getSourceKeys(),
      reportError,
    });
    this.uploads = new UploadQueue({
      fileStore,
      table: createStoredTable(`${keyPrefix}uploads/`, FORMAT_VERSION, uploadJobSchema),
      openMap,
      loadBytes: ({ source, file }) => this.cache.copy(source, file),
      getIsOnline,
      reportError,
    });
  }

  /** Returns the function that stops all transfers. */
  start(): () => void {
    clearTemporaryFiles();
    this.cache.setClosed(false);
    this.uploads.start();
    const unsubscribeFromNetwork = subscribeToNetwork(this.uploads.refresh);
    const unsubscribeFromForeground = subscribeToForeground(this.uploads.refresh);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
      this.uploads.stop();
      this.cache.setClosed(true);
    };
  }

  /** Rejects with FileUnavailableError when the file is not on this device and cannot be downloaded. */
  getBytes(file: FileRef): Promise<Uint8Array> {
    return this.cache.getBytes(this.uploads.resolveSource(file));
  }

  /** Null when the file is not on this device. */
  findUri(file: FileRef): Promise<string | null> {
    return this.cache.findUri(this.uploads.resolveSource(file));
  }
}

/** Removes the bytes. The cache's index and the upload jobs are removed with the account's AsyncStorage keys. */
export async function clearAccountFiles(userId: string): Promise<void> {
  await openFileStorage(userId).clear();
  clearTemporaryFiles();
}
