import { createMembersSource } from '@/src/lib/firebase/sharing';
import type { Member } from '@/src/lib/model/mapInfo';
import { useLiveQuery } from '@/src/lib/queries/useLiveQuery';

import { getSharingQueryKey } from './sharingCache';

const NO_MEMBERS: Member[] = [];

/** The active members, owner first. Empty until they have been loaded once on this device. */
export function useMembers(mapId: string): Member[] {
  const { data } = useLiveQuery({
    queryKey: getSharingQueryKey(mapId, 'members'),
    createSource: () => createMembersSource(mapId),
  });
  return data ?? NO_MEMBERS;
}
