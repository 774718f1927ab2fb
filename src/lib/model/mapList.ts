import { daysInWeek, millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatDayAndMonth } from './dueDates';
import type { MapInfo } from './mapInfo';
import { normalizeForSearch } from './text';

export const MAP_SORT_ORDERS = ['recent', 'title'] as const;
export type MapSortOrder = (typeof MAP_SORT_ORDERS)[number];

const titleCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function sortMaps(maps: readonly MapInfo[], sortOrder: MapSortOrder): MapInfo[] {
  return [...maps].sort((first, second) =>
    sortOrder === 'title'
      ? titleCollator.compare(first.title, second.title)
      : second.updatedAt - first.updatedAt,
  );
}

/** Keeps the maps whose title, or a shared map's owner, contains every word of `query`. */
export function searchMaps(maps: readonly MapInfo[], query: string, userId: string): readonly MapInfo[] {
  const words = normalizeForSearch(query).match(/\S+/g);
  if (!words) return maps;
  return maps.filter(({ title, ownerId, ownerName }) => {
    const text = normalizeForSearch(ownerId === userId ? title : `${title} ${ownerName}`);
    return words.every((word) => text.includes(word));
  });
}

/** "just now", "2 min ago", "1 h ago", "yesterday", "Monday", "2 Jan" or "2 Jan 2025". */
export function formatEditTime(editedAt: number, now: number): string {
  const minuteCount = Math.floor((now - editedAt) / millisecondsInMinute);
  if (minuteCount < 2) return 'just now';
  if (minuteCount < minutesInHour) return `${minuteCount} min ago`;
  const dayCount = differenceInCalendarDays(now, editedAt);
  if (dayCount === 0) return `${Math.floor(minuteCount / minutesInHour)} h ago`;
  if (dayCount === 1) return 'yesterday';
  if (dayCount < daysInWeek) return format(editedAt, 'EEEE');
  return formatDayAndMonth(editedAt, now);
}
