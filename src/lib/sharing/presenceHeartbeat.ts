import { PRESENCE_HEARTBEAT_MS } from '@/src/lib/model/sharing/presence';

/** Keeps the write out of the frame that draws the selection, and lets quick changes share one write. */
export const SELECTION_SEND_DELAY_MS = 100;

interface PresenceHeartbeat {
  setSelection(topicId: string | null): void;
  stop(): void;
}

/**
 * Sends the selection now, after every change and on every heartbeat. `write` must not reject.
 * At most one write is in flight, so a stalled connection builds no backlog.
 */
export function startPresenceHeartbeat(
  write: (selectedTopicId: string | null) => Promise<void>,
  initialTopicId: string | null,
): PresenceHeartbeat {
  let selectedTopicId = initialTopicId;
  let isWriting = false;
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendSelection(): Promise<void> {
    clearTimeout(sendTimer);
    sendTimer = undefined;
    if (isWriting) return;
    isWriting = true;
    let sentTopicId: string | null;
    do {
      sentTopicId = selectedTopicId;
      await write(sentTopicId);
    } while (sentTopicId !== selectedTopicId);
    isWriting = false;
  }

  function setSelection(topicId: string | null): void {
    if (topicId === selectedTopicId) return;
    selectedTopicId = topicId;
    sendTimer ??= setTimeout(sendSelection, SELECTION_SEND_DELAY_MS);
  }

  void sendSelection();
  const heartbeatTimer = setInterval(sendSelection, PRESENCE_HEARTBEAT_MS);
  return {
    setSelection,
    stop() {
      clearInterval(heartbeatTimer);
      setSelection(null);
      if (sendTimer !== undefined) void sendSelection();
    },
  };
}
