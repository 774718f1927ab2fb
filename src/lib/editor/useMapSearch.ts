import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { MapDocument } from '@/src/lib/model/mapDocument';
import type { Task } from '@/src/lib/model/records';
import { searchTopics, type TopicMatch } from '@/src/lib/model/searchTopics';
import { PRIORITY_LABELS } from '@/src/lib/model/taskPriority';
import { SEARCH_DEBOUNCE_MS } from '@/src/lib/model/text';
import { useMembers } from '@/src/lib/sharing/useMembers';

import { useEditor, useEditorState } from './editorContext';
import { useDocumentScan } from './useDocumentScan';

export interface MapSearch {
  query: string;
  setQuery: (query: string) => void;
  hasQuery: boolean;
  matches: TopicMatch[];
  matchIndex: number;
  stepMatch: (step: 1 | -1) => void;
}

/** The current match is the selected topic, so a teammate's edit that adds or removes matches never moves it. */
export function useMapSearch(): MapSearch {
  const editor = useEditor();
  const members = useMembers(editor.mapId);
  const selectedTopicId = useEditorState((state) => state.selectedTopicId);
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query.trim(), SEARCH_DEBOUNCE_MS);

  const findMatches = useCallback(
    (document: MapDocument) => {
      const describeTask = ({ assigneeId, priority, dueDate }: Task): string =>
        [
          members.find(({ userId }) => userId === assigneeId)?.displayName,
          PRIORITY_LABELS[priority],
          dueDate,
        ].join(' ');
      return searchTopics(document, debouncedQuery, describeTask);
    },
    [debouncedQuery, members],
  );
  const matches = useDocumentScan(editor.document, findMatches);
  const matchIndex = Math.max(
    0,
    matches.findIndex(({ topicId }) => topicId === selectedTopicId),
  );

  function goToMatch(index: number): void {
    const match = matches.at(index % matches.length);
    if (match) editor.goToTopic(match.topicId);
  }
  const goToFirstMatch = useEffectEvent(() => goToMatch(0));
  useEffect(() => goToFirstMatch(), [debouncedQuery]);

  return {
    query,
    setQuery,
    hasQuery: debouncedQuery !== '',
    matches,
    matchIndex,
    stepMatch: (step) => goToMatch(matchIndex + step),
  };
}
