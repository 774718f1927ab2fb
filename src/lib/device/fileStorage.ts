import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './fileTypes';

/** Uses the document directory, because the system may empty the cache directory at any time. */
export function openFileStorage(userId: string): FileStorage {
  const directory = new Directory(Paths.document, 'attachments', userId);
  return {
    async write(key, bytes) {
      const file = new File(directory, key);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    async read(key) {
      const file = new File(directory, key);
      return file.exists ? file.bytes() : null;
    },
    async getUri(key) {
      const file = new File(directory, key);
      return file.exists ? file.uri : null;
    },
    async remove(key) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
    },
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}
