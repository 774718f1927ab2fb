import { useEffect } from 'react';

import { useEditor } from '@/src/lib/editor/editorContext';
import { usePresence } from '@/src/lib/sharing/usePresence';

/** Sends this user's selection, and keeps the teammates' in the editor's state. */
export function PresenceSync(): null {
  const { store } = useEditor();
  const peers = usePresence();
  useEffect(() => {
    // Replacing one empty list with another would re-render the scene.
    if (peers.length > 0 || store.getState().peers.length > 0) store.setState({ peers });
  }, [store, peers]);
  return null;
}
