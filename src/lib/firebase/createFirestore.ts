import type { FirebaseApp } from 'firebase/app';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';

/**
 * The default cache keeps the results of ended listeners, even after a sign-out. A listener that is attached
 * again would then start with a cached snapshot, which is how the app detects that it is offline.
 */
export function createFirestore(app: FirebaseApp): Firestore {
  return initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
}
