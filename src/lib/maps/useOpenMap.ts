import { router, useNavigation } from 'expo-router';

import { useSyncEngine } from '@/src/lib/mapSync/syncContext';

import { preloadMap } from './preloadMap';

/** The returned function opens a map's editor, at `topicId` if given. */
export function useOpenMap(): (mapId: string, topicId?: string) => Promise<void> {
  const engine = useSyncEngine();
  const navigation = useNavigation();
  return async (mapId, topicId) => {
    await preloadMap(engine, mapId);
    // Another tap during the preload can have opened a different screen.
    if (navigation.isFocused())
      router.navigate({ pathname: '/map/[id]', params: { id: mapId, topic: topicId } });
  };
}
