import { createProfileSource } from '@/src/lib/firebase/profile';
import type { Profile } from '@/src/lib/model/profile';
import { useLiveQuery, type LiveQueryResult } from '@/src/lib/queries/useLiveQuery';

import { useUserId } from './session';

/** `data` is null when the account no longer exists. */
export function useProfileQuery(): LiveQueryResult<Profile | null> {
  const userId = useUserId();
  return useLiveQuery({ queryKey: ['profile'], createSource: () => createProfileSource(userId) });
}

export function useProfile(): Profile | undefined {
  return useProfileQuery().data ?? undefined;
}
