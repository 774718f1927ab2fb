import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';

import {
  createMapEndpoint,
  deleteMapEndpoint,
  deleteMapPermanentlyEndpoint,
  restoreMapEndpoint,
  touchMapEndpoint,
} from '@/src/lib/model/api/maps';

import { createCallable } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import type { FunctionsByName } from '../shared/functionTypes';
import { createMap } from './createMap';
import { deleteMap } from './deleteMap';
import { purgeExpiredMaps, purgeExpiredRecords } from './purgeExpired';
import { deleteMapPermanently } from './purgeMap';
import { restoreMap } from './restoreMap';
import { touchMap } from './touchMap';

/** 1,800 s is the longest timeout of a scheduled function. The next run continues where one timed out. */
const PURGE_SCHEDULE: ScheduleOptions = { schedule: 'every 6 hours', timeoutSeconds: 1_800 };

export function createMapFunctions(context: ServerContext): FunctionsByName {
  return {
    createMap: createCallable(context, createMapEndpoint, createMap),
    touchMap: createCallable(context, touchMapEndpoint, touchMap),
    deleteMap: createCallable(context, deleteMapEndpoint, deleteMap),
    restoreMap: createCallable(context, restoreMapEndpoint, restoreMap),
    deleteMapPermanently: createCallable(context, deleteMapPermanentlyEndpoint, deleteMapPermanently, {
      timeoutSeconds: 540,
    }),
    purgeExpiredMaps: onSchedule(PURGE_SCHEDULE, () => purgeExpiredMaps(context)),
    purgeExpiredRecords: onSchedule(PURGE_SCHEDULE, () => purgeExpiredRecords(context)),
  };
}
