import { createInvitationsSource } from '@/src/lib/firebase/sharing';
import type { Invitation } from '@/src/lib/model/sharing/invitations';
import { useLiveQuery } from '@/src/lib/queries/useLiveQuery';

import { getSharingQueryKey } from './sharingCache';

/** The open invitations. Only the owner can read them. */
export function useInvitations(mapId: string): Invitation[] {
  const { data } = useLiveQuery({
    queryKey: getSharingQueryKey(mapId, 'invitations'),
    createSource: () => createInvitationsSource(mapId),
  });
  return data ?? [];
}
