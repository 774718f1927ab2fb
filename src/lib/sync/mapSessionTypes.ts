import type { MapDocument } from '@/src/lib/model/mapDocument';
import type { MapInfo, Role } from '@/src/lib/model/mapInfo';
import type { Patch } from '@/src/lib/model/patch';

export interface MapSessionStatus {
  /**
   * "ready": the root topic is in the document. "unavailable": offline with no local copy.
   * "denied": the user is not an active member, or the map was deleted.
   */
  phase: 'loading' | 'ready' | 'unavailable' | 'denied';
  /** False while the pages of a first load are still arriving. */
  isComplete: boolean;
  /** Includes pending title and theme changes. */
  map: MapInfo | null;
  role: Role | null;
  pendingCount: number;
  isOffline: boolean;
}

/** One open map: the server's copy with this device's pending ops applied on top. */
export interface MapSession {
  readonly mapId: string;
  /** The same instance for the lifetime of the session. */
  readonly document: MapDocument;
  /** Returns the same object until the status changes. */
  getStatus: () => MapSessionStatus;
  subscribe: (listener: () => void) => () => void;
  /** Applies the patches to `document` synchronously, then persists and sends them. */
  submit(patches: readonly Patch[]): void;
  /** Owner only. Queued like any other edit. */
  updateMap(fields: Partial<Pick<MapInfo, 'title' | 'themeId'>>): void;
  /** Resolves true once the server has every op submitted so far, false if it refused any of them. */
  waitUntilSaved(): Promise<boolean>;
  release(): void;
}
