import { useEffect, useEffectEvent } from 'react';

import { useEditor, useEditorState } from './editorContext';
import type { CenterRequest } from './editorState';

/** Calls `centerTopic` once for each Editor.goToTopic, after the render that unfolded the topic. */
export function useCenterRequest(centerTopic: (request: CenterRequest) => void): void {
  const { store } = useEditor();
  const centerRequest = useEditorState((state) => state.centerRequest);
  const handleRequest = useEffectEvent(centerTopic);
  useEffect(() => {
    if (!centerRequest) return;
    handleRequest(centerRequest);
    store.setState({ centerRequest: null });
  }, [centerRequest, store]);
}
