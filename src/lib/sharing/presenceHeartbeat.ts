import { PRESENCE_HEARTBEAT_MS } from '@/src/lib/model/sharing/presence';

interface PresenceHeartbeat {
  setSelection(topicId: string | null): void;
  stop(): void;
}

/**
 * Sends the selection now, on every change and on every heartbeat. `write` must not reject.
 * At most one write is in flight, so a stalled connection builds no backlog.
 */
export function startPresenceHeartbeat(
  write: (selectedTopicId: string | null) => Promise<void>,
  initialTopicId: string | null,
): PresenceHeartbeat {
  let selectedTopicId = initialTopicId;
  let isWriting = false;

  async function sendSelection(): Promise<void> {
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
    void sendSelection();
  }

  void sendSelection();
  const timer = setInterval(sendSelection, PRESENCE_HEARTBEAT_MS);
  return {
    setSelection,
    stop() {
      clearInterval(timer);
      setSelection(null);
    },
  };
}
