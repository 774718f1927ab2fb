import { millisecondsInDay } from 'date-fns/constants';

import { TRASH_RETENTION_DAYS } from '@/constants/limits';

import type { MapInfo } from './mapInfo';
import { getDaysLeft } from './plans';

/** How long a deleted map or record is kept before the server purges it. */
export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * millisecondsInDay;

/** The `updatedAt` of a deleted map is its deletion time, because nothing can edit it afterwards. */
export function getTrashDaysLeft(deletedMap: Pick<MapInfo, 'updatedAt'>, now: number): number {
  return Math.min(TRASH_RETENTION_DAYS, getDaysLeft(deletedMap.updatedAt + TRASH_RETENTION_MS, now));
}
