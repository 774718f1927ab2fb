import { useQuery } from '@tanstack/react-query';

import { callFunction } from '@/src/lib/firebase/callFunction';
import { CallError } from '@/src/lib/model/api/callError';
import { acceptInvitationEndpoint } from '@/src/lib/model/api/sharing';

import { describeSharingError } from './sharingErrors';

type InvitationLinkState =
  | { phase: 'loading' | 'other-account' | 'unavailable' }
  | { phase: 'failed'; message: string }
  | { phase: 'accepted'; mapId: string };

async function acceptInvitation(link: string): Promise<InvitationLinkState> {
  try {
    const { mapId } = await callFunction(acceptInvitationEndpoint, { link });
    return { phase: 'accepted', mapId };
  } catch (error) {
    if (error instanceof CallError) {
      if (error.reason === 'other-account') return { phase: 'other-account' };
      if (error.reason === 'invitation-missing' || error.code === 'invalid-argument')
        return { phase: 'unavailable' };
    }
    return { phase: 'failed', message: describeSharingError(error) };
  }
}

/** Accepts the invitation of a mailed link. Accepting is idempotent, so it runs as a query on mount. */
export function useInvitationLink(link: string): { state: InvitationLinkState; retry: () => void } {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['invitationLink', link],
    queryFn: () => acceptInvitation(link),
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  return { state: data && !isFetching ? data : { phase: 'loading' }, retry: refetch };
}
