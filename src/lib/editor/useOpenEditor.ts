import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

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
  // A store's change renders in the same task, whereas React state set after an await can wait a frame.
  const [store] = useState(() => createStore<{ editor: Editor | null }>(() => ({ editor: null })));

  useEffect(() => {
    let isOpen = true;
    const editor = new Editor(engine.openMap(mapId), userId, createSavedViewStorage(userId, mapId));
    void editor.restoreView().then(() => {
      if (isOpen) store.setState({ editor });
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
  }, [engine, mapId, userId, store]);

  return useStore(store, ({ editor }) => editor);
}
