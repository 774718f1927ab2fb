import { useEffect, useState } from 'react';

import { useUserId } from '@/src/lib/account/session';
import { subscribeToForeground } from '@/src/lib/device/appState';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';

import { Editor } from './editor';
import { subscribeToStaleState } from './reconcileState';
import { createSavedViewStorage } from './savedView';

/** Opens a map for as long as the calling component is mounted. Null until its saved view has been read. */
export function useOpenEditor(mapId: string): Editor | null {
  const engine = useSyncEngine();
  const userId = useUserId();
  const [openEditor, setOpenEditor] = useState<Editor | null>(null);

  useEffect(() => {
    let isOpen = true;
    const editor = new Editor(engine.openMap(mapId), userId, createSavedViewStorage(userId, mapId));
    void editor.restoreView().then(() => {
      if (isOpen) setOpenEditor(editor);
    });
    const unsubscribeFromStaleState = subscribeToStaleState(editor);
    const unsubscribeFromForeground = subscribeToForeground((isForeground) => {
      if (isForeground) return;
      editor.textEntry.saveDraft();
      editor.saveView();
    });
    return () => {
      isOpen = false;
      unsubscribeFromStaleState();
      unsubscribeFromForeground();
      editor.textEntry.finishEntry();
      editor.dismissUndoToast();
      editor.saveView();
      // Deferred, because children's cleanups run after this one and may still save typed text.
      queueMicrotask(() => editor.session.release());
    };
  }, [engine, mapId, userId]);

  return openEditor;
}
