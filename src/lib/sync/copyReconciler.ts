import type { MapInfo } from '@/src/lib/model/mapInfo';

import { SerialExecutor } from './concurrency';
import type { EngineContext } from './engineContext';
import { ServerError } from './syncServer';
import { withTimeout } from './timing';

const RECENT_MAP_COUNT = 5;

/** Matches the local copies to the user's list of maps: refreshes recent maps and wipes lost ones. */
export class CopyReconciler {
  private maps: readonly MapInfo[] | undefined;
  /** Keeps a map that does not fit on the disk from being downloaded repeatedly. */
  private readonly refreshedVersions = new Map<string, number>();
  private readonly runs = new SerialExecutor();

  /** `refreshCopy` resolves true when it brought the map up to date. */
  constructor(
    private readonly context: EngineContext,
    private readonly refreshCopy: (mapId: string) => Promise<boolean>,
  ) {}

  setMaps(maps: readonly MapInfo[]): void {
    this.maps = maps;
  }

  findMap(mapId: string): MapInfo | undefined {
    return this.maps?.find(({ id }) => id === mapId);
  }

  scheduleRun(): void {
    const { maps } = this;
    this.runs
      .run(async () => {
        if (maps && maps === this.maps) await this.reconcileCopies(maps);
      })
      .catch((error: unknown) => {
        // After a ServerError, the next reconnect schedules another run.
        if (!(error instanceof ServerError)) this.context.reportError(error);
      });
  }

  private async reconcileCopies(maps: readonly MapInfo[]): Promise<void> {
    const { clock, copies, server } = this.context;
    const storedCopies = await copies.listCopies();
    for (const { mapId } of storedCopies.filter((copy) => !this.findMap(copy.mapId))) {
      // The list can be older than the copy, so only the server's answer wipes it.
      if ((await withTimeout(clock, server.fetchRole(mapId))) === null) await copies.removeCopy(mapId);
    }
    const recentMaps = [...maps]
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .slice(0, RECENT_MAP_COUNT);
    for (const { id, version } of recentMaps) {
      const state = storedCopies.find(({ mapId }) => mapId === id)?.state;
      const storedVersion = state?.isComplete ? state.map?.version : this.refreshedVersions.get(id);
      const isCurrent = storedVersion !== undefined && storedVersion >= version;
      if (!isCurrent && (await this.refreshCopy(id))) this.refreshedVersions.set(id, version);
    }
  }
}
