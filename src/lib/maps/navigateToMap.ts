import { router } from 'expo-router';

import { waitUntil } from '@/src/lib/sync/concurrency';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';

/** Short enough to go unnoticed. A map that takes longer keeps loading behind the editor's spinner. */
const PRELOAD_TIMEOUT_MS = 50;
/** By then the editor has opened a session of its own. */
const RELEASE_DELAY_MS = 500;

/** Opens the editor, at `topicId` if given. The device's copy is read first, so the editor mounts with the map. */
export async function navigateToMap(engine: SyncEngine, mapId: string, topicId?: string): Promise<void> {
  const session = engine.openMap(mapId);
  await Promise.race([
    waitUntil(session.subscribe, () => session.getStatus().phase !== 'loading'),
    new Promise((resolve) => setTimeout(resolve, PRELOAD_TIMEOUT_MS)),
  ]);
  router.navigate({ pathname: '/map/[id]', params: { id: mapId, topic: topicId } });
  setTimeout(session.release, RELEASE_DELAY_MS);
}
