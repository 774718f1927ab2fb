import type { MapInfo } from '@/src/lib/model/mapInfo';

import type { EngineContext } from './engineContext';
import type { MapController } from './mapController';
import { applyOpsToMap, MAP_TARGET, type MapFields } from './queue/pendingOp';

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
  /** Titles and themes that the server's list may not have yet, by map id. */
  pendingMapFields: Record<string, MapFields>;
  /** Maps created on this device that wait until the plan allows another map. */
  overLimitMaps: MapInfo[];
}

function getPendingMapFields(controllers: MapController[]): Record<string, MapFields> {
  const fieldsByMapId: Record<string, MapFields> = {};
  for (const { mapId, queue } of controllers) {
    const ops = queue.getOps(MAP_TARGET);
    if (ops.length > 0) fieldsByMapId[mapId] = applyOpsToMap({}, ops);
  }
  return fieldsByMapId;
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
    pendingMapFields: getPendingMapFields(controllers),
    overLimitMaps,
  };
}
