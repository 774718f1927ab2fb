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
  let sentTopicId = initialTopicId;
  let isWriting = false;
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendSelection(): Promise<void> {
    if (isWriting) return;
    isWriting = true;
    do {
      sentTopicId = selectedTopicId;
      await write(sentTopicId);
    } while (sentTopicId !== selectedTopicId);
    isWriting = false;
  }

  function sendChangedSelection(): void {
    clearTimeout(sendTimer);
    sendTimer = undefined;
    if (selectedTopicId !== sentTopicId) void sendSelection();
  }

  void sendSelection();
  const heartbeatTimer = setInterval(sendSelection, PRESENCE_HEARTBEAT_MS);
  return {
    setSelection(topicId) {
      selectedTopicId = topicId;
      sendTimer ??= setTimeout(sendChangedSelection, SELECTION_SEND_DELAY_MS);
    },
    stop() {
      clearInterval(heartbeatTimer);
      selectedTopicId = null;
      sendChangedSelection();
    },
  };
}
