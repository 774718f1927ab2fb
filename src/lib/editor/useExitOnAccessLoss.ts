import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import { showToast } from '@/src/lib/overlays/toasts';

import { useEditor, useSessionStatus } from './editorContext';

/** Returns to My Maps when a map that was open is deleted or the user is removed from it. */
export function useExitOnAccessLoss(): void {
  const engine = useSyncEngine();
  const { mapId } = useEditor();
  const phase = useSessionStatus((status) => status.phase);
  const wasOpenRef = useRef(false);
  useEffect(() => {
    if (phase === 'ready') wasOpenRef.current = true;
    if (phase !== 'denied' || !wasOpenRef.current) return;
    // The toast about refused edits matters more, so this one must not replace it.
    const hasRefusedEdits = engine
      .getRecoveredEdits()
      .some((edit) => edit.mapId === mapId && edit.reason === 'access-lost');
    if (!hasRefusedEdits) showToast('You no longer have access to this map.', { tone: 'error' });
    router.dismissTo('/');
  }, [engine, mapId, phase]);
}
