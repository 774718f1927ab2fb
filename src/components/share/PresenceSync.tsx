import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import { useEditor } from '@/src/lib/editor/editorContext';
import { usePresence } from '@/src/lib/sharing/usePresence';

/** Sends this user's selection, and keeps the teammates' in the editor's state. */
export function PresenceSync(): null {
  const { store } = useEditor();
  const peers = usePresence();
  useEffect(() => {
    if (!shallow(peers, store.getState().peers)) store.setState({ peers });
  }, [store, peers]);
  return null;
}
