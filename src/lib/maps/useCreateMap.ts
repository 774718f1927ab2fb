import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';

import { reportError } from '@/src/lib/errorReporting';
import { useAttachmentCopier } from '@/src/lib/files/useAttachmentCopier';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import type { BranchData } from '@/src/lib/model/branchData';
import { populateMap } from '@/src/lib/model/commands/populateMap';
import { createId } from '@/src/lib/model/ids';
import { deriveMapTitle } from '@/src/lib/model/mapTitle';
import { showToast } from '@/src/lib/overlays/toasts';

import { preloadMap } from './preloadMap';
import { useMapCapacity } from './useMapCapacity';

interface NewMap {
  /** Any text: it is shortened to a valid title. */
  title?: string;
  themeId?: string;
  content?: BranchData;
}

/** The returned function creates and opens a map. It resolves with the map's id, or null when none was created. */
export function useCreateMap(): (newMap?: NewMap) => Promise<string | null> {
  const engine = useSyncEngine();
  const requestMapCapacity = useMapCapacity();
  const copyAttachments = useAttachmentCopier();
  const isCreatingRef = useRef(false);
  const navigation = useNavigation();

  async function enqueueMap({ title = '', themeId, content }: NewMap): Promise<string | null> {
    const fields = { title: deriveMapTitle(title), themeId };
    if (!content) return engine.createMap(fields);
    const result = populateMap(content, createId);
    if (!result.ok) {
      showToast(result.message, { tone: 'error' });
      return null;
    }
    const mapId = await engine.createMap({ ...fields, patches: result.patches });
    await engine.submitPatches(mapId, copyAttachments(mapId, content, result.topicIds).patches);
    return mapId;
  }

  return async function createMap(newMap = {}) {
    if (isCreatingRef.current) return null;
    isCreatingRef.current = true;
    try {
      const mapId = (await requestMapCapacity()) ? await enqueueMap(newMap) : null;
      if (!mapId) return null;
      await preloadMap(engine, mapId);
      // From Import or another map's editor, the new map replaces that screen, so that Back leads to My Maps.
      const navigationMethod = navigation.getState()?.type === 'tab' ? 'push' : 'replace';
      router[navigationMethod](newMap.content ? `/map/${mapId}` : `/map/${mapId}?new=1`);
      return mapId;
    } catch (error) {
      reportError(error);
      showToast("Couldn't save the new map. Free up some space and try again.", { tone: 'error' });
      return null;
    } finally {
      isCreatingRef.current = false;
    }
  };
}
