import type { MapInfo } from '@/src/lib/model/mapInfo';

import type { EngineContext } from './engineContext';
import type { MapController } from './mapController';

export interface SyncSummary {
  /** Changes waiting to be sent, on all maps except those in `overLimitMaps`. */
  pendingCount: number;
  /** Recovered edits plus `overLimitMaps`. */
  recoveredCount: number;
  isOffline: boolean;
  /** Some changes exist only in memory. */
  isStorageFull: boolean;
  /** Maps created on this device that the server's list may not include yet. */
  pendingMaps: MapInfo[];
  /** Maps created on this device that wait until the plan allows another map. */
  overLimitMaps: MapInfo[];
}

export function computeSyncSummary(
  context: EngineContext,
  controllers: MapController[],
  isDisconnected: boolean,
): SyncSummary {
  const sendingControllers = controllers.filter(({ queue }) => !queue.isOverLimit);
  const overLimitMaps = controllers
    .filter(({ queue }) => queue.isOverLimit)
    .flatMap(({ status }) => status.map ?? []);
  return {
    pendingCount: sendingControllers.reduce((count, { queue }) => count + queue.waitingChangeCount, 0),
    recoveredCount: context.recovered.getEdits().length + overLimitMaps.length,
    isOffline: isDisconnected || controllers.some(({ status }) => status.isOffline),
    isStorageFull: context.writeBuffer.isStorageFull,
    pendingMaps: sendingControllers
      .filter(({ queue }) => queue.creationOp)
      .flatMap(({ status }) => status.map ?? []),
    overLimitMaps,
  };
}
