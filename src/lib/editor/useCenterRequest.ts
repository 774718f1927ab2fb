import { useEffect, useEffectEvent } from 'react';

import { useEditor, useEditorState } from './editorContext';

/** Calls `centerTopic` once for each Editor.goToTopic, after the render that unfolded the topic. */
export function useCenterRequest(centerTopic: (topicId: string) => void): void {
  const { store } = useEditor();
  const centerRequest = useEditorState((state) => state.centerRequest);
  const handleRequest = useEffectEvent(centerTopic);
  useEffect(() => {
    if (!centerRequest) return;
    handleRequest(centerRequest.topicId);
    store.setState({ centerRequest: null });
  }, [centerRequest, store]);
}
