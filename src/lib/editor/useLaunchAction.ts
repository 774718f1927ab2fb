import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { ROOT_TOPIC_ID } from '@/src/lib/model/records';

import { useDocumentValue, useEditor, useSessionStatus } from './editorContext';

/** Acts once on the route's parameters: `topic` goes to that topic, and `new` starts typing in the root. */
export function useLaunchAction(): void {
  const editor = useEditor();
  const { topic: topicId, new: isNewMap } = useLocalSearchParams<{ topic?: string; new?: string }>();
  const isComplete = useSessionStatus((status) => status.isComplete);
  // The local copy can be older than the link, so the topic may arrive later.
  const hasTopic = useDocumentValue((document) => Boolean(topicId && document.getTopic(topicId)));

  useEffect(() => {
    if (!topicId) return;
    // Until the topic has loaded, the toolbar must not act on another one.
    if (hasTopic && isComplete) editor.goToTopic(topicId);
    else editor.selectTopic(null);
  }, [editor, topicId, hasTopic, isComplete]);

  useEffect(() => {
    if (!isNewMap) return;
    if (editor.canEdit && editor.document.topicCount === 1) editor.textEntry.editTopic(ROOT_TOPIC_ID);
    router.setParams({ new: undefined });
  }, [editor, isNewMap]);
}
