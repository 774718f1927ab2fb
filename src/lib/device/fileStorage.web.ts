import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import { BINARY_MIME } from '@/src/lib/model/mimeTypes';

import type { FileStorage } from './fileTypes';

interface FileDatabase extends DBSchema {
  files: { key: [userId: string, key: string]; value: Uint8Array };
}

let connection: Promise<IDBPDatabase<FileDatabase>> | undefined;

function connectDatabase(): Promise<IDBPDatabase<FileDatabase>> {
  connection ??= openDB<FileDatabase>('offshoot-files', 1, {
    upgrade: (database) => database.createObjectStore('files'),
  });
  return connection;
}

export function openFileStorage(userId: string): FileStorage {
  const objectUrls = new Map<string, string>();
  const read = async (key: string): Promise<Uint8Array | null> =>
    (await (await connectDatabase()).get('files', [userId, key])) ?? null;
  const revokeObjectUrl = (key: string): void => {
    URL.revokeObjectURL(objectUrls.get(key) ?? '');
    objectUrls.delete(key);
  };
  return {
    read,
    async write(key, bytes) {
      await (await connectDatabase()).put('files', bytes, [userId, key]);
    },
    async getUri(key) {
      const bytes = objectUrls.has(key) ? null : await read(key);
      // An object URL has the app's origin, so its type must be one that no browser renders as a page.
      if (bytes) objectUrls.set(key, URL.createObjectURL(new Blob([bytes.slice()], { type: BINARY_MIME })));
      return objectUrls.get(key) ?? null;
    },
    async remove(key) {
      revokeObjectUrl(key);
      await (await connectDatabase()).delete('files', [userId, key]);
    },
    async clear() {
      [...objectUrls.keys()].forEach(revokeObjectUrl);
      await (await connectDatabase()).delete('files', IDBKeyRange.bound([userId, ''], [userId, '\uffff']));
    },
  };
}
