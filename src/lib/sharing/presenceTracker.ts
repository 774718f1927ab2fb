import { PRESENCE_TIMEOUT_MS, type PresenceRecord } from '@/src/lib/model/sharing/presence';

/** The selected topic id of every other user who is present, by user id. */
export type PeerTopicIds = ReadonlyMap<string, string | null>;

/**
 * Decides who is present without reading the device's wall clock: server time is the lastSeen of this
 * user's latest heartbeat, plus the monotonic time since it arrived.
 */
export class PresenceTracker {
  private serverOffsetMs: number | undefined;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly ownUserId: string,
    private readonly onUpdate: (peers: PeerTopicIds) => void,
  ) {}

  /** Calls `onUpdate` now and whenever one of `records` expires. An empty list stops the timer. */
  setRecords(records: PresenceRecord[]): void {
    clearTimeout(this.expiryTimer);
    const ownRecord = records.find(({ userId }) => userId === this.ownUserId);
    if (ownRecord) {
      // A snapshot can repeat an old heartbeat, so the largest offset is the most accurate one.
      this.serverOffsetMs = Math.max(
        this.serverOffsetMs ?? -Infinity,
        ownRecord.lastSeen - performance.now(),
      );
    }
    if (this.serverOffsetMs === undefined) return;

    const cutoff = performance.now() + this.serverOffsetMs - PRESENCE_TIMEOUT_MS;
    const peers = records.filter((record) => record !== ownRecord && record.lastSeen > cutoff);
    this.onUpdate(new Map(peers.map(({ userId, selectedTopicId }) => [userId, selectedTopicId])));
    if (peers.length > 0) {
      const oldestLastSeen = Math.min(...peers.map(({ lastSeen }) => lastSeen));
      this.expiryTimer = setTimeout(() => this.setRecords(peers), oldestLastSeen - cutoff);
    }
  }
}
