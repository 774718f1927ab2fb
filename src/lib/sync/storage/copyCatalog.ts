import type { RowStore, SerializedRow } from './rowStore';
import { copyHeaderSchema, type CopyHeader, type CopyState } from './storedFormats';

const COPIES_PREFIX = 'copies/';
const HEADER_NAME = 'header';

export function getCopyPrefix(mapId: string): string {
  return `${COPIES_PREFIX}${mapId}/`;
}

export function getHeaderKey(mapId: string): string {
  return getCopyPrefix(mapId) + HEADER_NAME;
}

export interface CopyListing {
  mapId: string;
  /** Undefined when an interrupted save left buckets without a header. */
  state: CopyState | undefined;
}

/** Lists, removes and evicts the local copies of maps. */
export class CopyCatalog {
  constructor(private readonly rows: RowStore) {}

  async readHeader(mapId: string): Promise<CopyHeader | undefined> {
    const key = getHeaderKey(mapId);
    return (await this.rows.readRows([key], copyHeaderSchema)).get(key);
  }

  /** Least recently opened first. */
  async listCopies(): Promise<CopyListing[]> {
    const keys = await this.rows.listKeys(COPIES_PREFIX);
    const mapIds = [...new Set(keys.flatMap((key) => key.split('/')[1] ?? []))];
    const headers = await this.rows.readRows(mapIds.map(getHeaderKey), copyHeaderSchema);
    return mapIds
      .map((mapId) => ({ mapId, state: headers.get(getHeaderKey(mapId))?.state }))
      .sort((first, second) => getOpenedAt(first) - getOpenedAt(second));
  }

  async removeCopy(mapId: string): Promise<void> {
    await this.rows.removeRows(await this.rows.listKeys(getCopyPrefix(mapId)));
  }

  /**
   * Writes `rows`, evicting whole copies that were last opened before `openedBefore` until they fit.
   * Returns false when they do not fit.
   */
  async writeWithEviction(rows: SerializedRow[], openedBefore = Infinity): Promise<boolean> {
    for (;;) {
      try {
        await this.rows.writeRows(rows);
        return true;
      } catch {
        // Each platform reports a full disk with a different error, so any failed write counts as one.
        if (!(await this.evictOldestCopy(openedBefore))) return false;
      }
    }
  }

  private async evictOldestCopy(openedBefore: number): Promise<boolean> {
    const candidates = (await this.listCopies()).filter((copy) => getOpenedAt(copy) < openedBefore);
    for (const { mapId } of candidates) {
      // An open map holds its copy's lock.
      const releaseLock = await this.rows.tryLockRows(getCopyPrefix(mapId));
      if (!releaseLock) continue;
      await this.removeCopy(mapId).finally(releaseLock);
      return true;
    }
    return false;
  }
}

function getOpenedAt({ state }: CopyListing): number {
  return state?.openedAt ?? -1;
}
