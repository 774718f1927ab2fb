import { collection, query, where } from 'firebase/firestore';

import type { MapInfo } from '@/src/lib/model/mapInfo';

import { getFirebase } from './client';
import { createQuerySource, type LiveSource } from './listen';
import { parseMapInfo } from './parseMapInfo';

/** Every map that `userId` is a member of, and their own maps in the Trash. */
export function createMapListSource(userId: string): LiveSource<MapInfo[]> {
  const memberMaps = query(
    collection(getFirebase().db, 'maps'),
    where('memberIds', 'array-contains', userId),
  );
  return createQuerySource(memberMaps, ({ docs }) => docs.map((map) => parseMapInfo(map.id, map.data())));
}
