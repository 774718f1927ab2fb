import type { User } from 'firebase/auth';

import { openFileStorage } from '@/src/lib/device/fileStorage';
import { getFirebase } from '@/src/lib/firebase/client';
import type { FileStore } from '@/src/lib/services/fileStore';

import { FILES_URL } from '../addresses';
import { ConnectionError, createHttpFileStore } from './httpFileStore';

function requireUser(): User {
  const user = getFirebase().auth.currentUser;
  if (!user) throw new Error('The FileStore requires a signed-in user');
  return user;
}

/**
 * Keeps each uploaded file on the device, in the storage that sign-out clears, and passes it through
 * the development file server so that teammates can open it.
 */
export function createLocalFileStore(): FileStore {
  const server = createHttpFileStore(FILES_URL, () => requireUser().getIdToken());
  return {
    async put(path, bytes, onProgress, signal) {
      await server.put(path, bytes, onProgress, signal);
      await openFileStorage(requireUser().uid).write(encodeURIComponent(path), bytes);
    },
    async getUrl(path) {
      try {
        return await server.getUrl(path);
      } catch (error) {
        // The device's copy is the fallback for an unreachable server, never for a refusal.
        if (!(error instanceof ConnectionError)) throw error;
        const deviceUri = await openFileStorage(requireUser().uid).getUri(encodeURIComponent(path));
        if (!deviceUri) throw error;
        return deviceUri;
      }
    },
    async remove(path) {
      await server.remove(path);
      await openFileStorage(requireUser().uid).remove(encodeURIComponent(path));
    },
  };
}
