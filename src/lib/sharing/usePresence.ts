import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { PeerSelection } from '@/src/lib/canvas/canvasView';
import { subscribeToForeground } from '@/src/lib/device/appState';
import type { Editor } from '@/src/lib/editor/editor';
import { useEditor, useSessionStatus } from '@/src/lib/editor/editorContext';
import { reportError } from '@/src/lib/errorReporting';
import { createPresenceSource, writePresence } from '@/src/lib/firebase/sharing';
import { getMemberColor } from '@/src/lib/model/people';
import { subscribeWithRetry } from '@/src/lib/queries/subscribeWithRetry';

import { startPresenceHeartbeat } from './presenceHeartbeat';
import { PresenceTracker, type PeerTopicIds } from './presenceTracker';
import { useMembers } from './useMembers';

function connectPresence(editor: Editor, onUpdate: (peers: PeerTopicIds) => void): () => void {
  const { mapId, userId } = editor;
  // The heartbeat starts first: its pending write hides this user's stale record from the tracker.
  const heartbeat = startPresenceHeartbeat(
    (topicId) => writePresence(mapId, userId, topicId).catch(reportError),
    editor.state.selectedTopicId,
  );
  const unsubscribeFromSelection = editor.store.subscribe(({ selectedTopicId }) =>
    heartbeat.setSelection(selectedTopicId),
  );
  const tracker = new PresenceTracker(userId, onUpdate);
  const unsubscribeFromRecords = subscribeWithRetry(createPresenceSource(mapId), {
    onData: (records) => tracker.setRecords(records),
  });
  return () => {
    unsubscribeFromSelection();
    unsubscribeFromRecords();
    heartbeat.stop();
    tracker.setRecords([]);
  };
}

/** The other members who have the map open. Also sends this user's selection, so call it once per editor. */
export function usePresence(): readonly PeerSelection[] {
  const editor = useEditor();
  const members = useMembers(editor.mapId);
  const memberIds = useSessionStatus(({ map }) => map?.memberIds);
  const isConnected = useSessionStatus(({ phase, isOffline }) => phase === 'ready' && !isOffline);
  const [isForeground, setIsForeground] = useState(true);
  const [topicIds, setTopicIds] = useState<PeerTopicIds>(new Map());

  useEffect(() => subscribeToForeground(setIsForeground), []);
  useEffect(() => {
    if (!isConnected || !isForeground) return undefined;
    // Keeping an equal value means that heartbeats do not re-render the editor.
    return connectPresence(editor, (next) =>
      setTopicIds((previous) => (shallow(previous, next) ? previous : next)),
    );
  }, [editor, isConnected, isForeground]);

  return useMemo(
    () =>
      members
        .filter(({ userId }) => topicIds.has(userId))
        .map(({ userId, displayName }) => ({
          userId,
          name: displayName,
          color: getMemberColor(userId, memberIds ?? [], editor.userId),
          topicId: topicIds.get(userId) ?? null,
        })),
    [editor.userId, memberIds, members, topicIds],
  );
}
