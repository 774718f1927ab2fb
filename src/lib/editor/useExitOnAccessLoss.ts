import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { showToast } from '@/src/lib/overlays/toasts';

import { useSessionStatus } from './editorContext';

/** Returns to My Maps when a map that was open is deleted or the user is removed from it. */
export function useExitOnAccessLoss(): void {
  const phase = useSessionStatus((status) => status.phase);
  const wasOpenRef = useRef(false);
  useEffect(() => {
    if (phase === 'ready') wasOpenRef.current = true;
    if (phase !== 'denied' || !wasOpenRef.current) return;
    showToast('You no longer have access to this map.', { tone: 'error' });
    router.dismissTo('/');
  }, [phase]);
}
