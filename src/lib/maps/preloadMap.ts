import { waitUntil } from '@/src/lib/sync/concurrency';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';

/** Bounds the wait for storage, but not the parsing of what it returned. A slower read continues in the editor. */
export const PRELOAD_TIMEOUT_MS = 50;
/** Covers the time until the editor opens its own session. */
export const PRELOAD_RELEASE_DELAY_MS = 500;

/** Reads the device's copy of a map. Await it before navigating, so that the editor mounts with the map. */
export async function preloadMap(engine: SyncEngine, mapId: string): Promise<void> {
  const session = engine.openMap(mapId);
  await Promise.race([
    waitUntil(session.subscribe, () => session.getStatus().phase !== 'loading'),
    new Promise((resolve) => setTimeout(resolve, PRELOAD_TIMEOUT_MS)),
  ]);
  setTimeout(session.release, PRELOAD_RELEASE_DELAY_MS);
}
