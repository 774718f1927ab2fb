import type { MapSession } from '@/src/lib/sync/mapSessionTypes';

/** Keeps map sessions open, and calls `onChange` when the status or the attachments of one change. */
export class SessionPool {
  private readonly entries = new Map<string, { session: MapSession; close: () => void }>();
  private readonly deniedMapIds = new Set<string>();

  constructor(
    private readonly openMap: (mapId: string) => MapSession,
    private readonly onChange: () => void,
  ) {}

  /** Undefined when access to the map was denied. */
  getSession(mapId: string): MapSession | undefined {
    return this.entries.get(mapId)?.session;
  }

  /** Opens these maps and closes all others. A denied session is closed too, since it never recovers. */
  setOpenMaps(mapIds: ReadonlySet<string>): void {
    for (const mapId of mapIds) {
      if (!this.entries.has(mapId) && !this.deniedMapIds.has(mapId)) this.openSession(mapId);
    }
    for (const [mapId, { session, close }] of this.entries) {
      if (session.getStatus().phase === 'denied') this.deniedMapIds.add(mapId);
      if (!mapIds.has(mapId) || this.deniedMapIds.has(mapId)) close();
    }
  }

  /** Lets the next setOpenMaps try the denied maps again. */
  resetDeniedMaps(): void {
    this.deniedMapIds.clear();
  }

  private openSession(mapId: string): void {
    const session = this.openMap(mapId);
    const unsubscribeFromStatus = session.subscribe(this.onChange);
    const unsubscribeFromDocument = session.document.subscribe(({ entities }) => {
      if (entities.has('attachments')) this.onChange();
    });
    const close = (): void => {
      this.entries.delete(mapId);
      unsubscribeFromStatus();
      unsubscribeFromDocument();
      session.release();
    };
    this.entries.set(mapId, { session, close });
  }
}
