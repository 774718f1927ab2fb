import { useEffect, useEffectEvent } from 'react';

import { useEditor, useEditorState } from './editorContext';
import type { RevealRequest } from './editorState';

/** Calls `onRequest` once for each Editor.revealTopic, after the render that unfolded the topic. */
export function useRevealRequest(onRequest: (request: RevealRequest) => void): void {
  const { store } = useEditor();
  const revealRequest = useEditorState((state) => state.revealRequest);
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (!revealRequest) return;
    handleRequest(revealRequest);
    store.setState({ revealRequest: null });
  }, [revealRequest, store]);
}
