export const PRESENCE_HEARTBEAT_MS = 10_000;
export const PRESENCE_TIMEOUT_MS = 30_000;

/** The document maps/{mapId}/presence/{userId}. */
export interface PresenceRecord {
  userId: string;
  selectedTopicId: string | null;
  /** Server time, in epoch milliseconds. */
  lastSeen: number;
}
