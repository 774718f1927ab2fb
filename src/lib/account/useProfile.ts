import type { QueryClient } from '@tanstack/react-query';

import { createProfileSource } from '@/src/lib/firebase/profile';
import type { Profile } from '@/src/lib/model/profile';
import { useLiveQuery, type LiveQueryResult } from '@/src/lib/queries/useLiveQuery';

import { useUserId } from './session';

const PROFILE_KEY = ['profile'];

/** `data` is null when the account no longer exists. */
export function useProfileQuery(): LiveQueryResult<Profile | null> {
  const userId = useUserId();
  return useLiveQuery({ queryKey: PROFILE_KEY, createSource: () => createProfileSource(userId) });
}

export function useProfile(): Profile | undefined {
  return useProfileQuery().data ?? undefined;
}

export function readProfile(client: QueryClient): Profile | undefined {
  return client.getQueryData<Profile | null>(PROFILE_KEY) ?? undefined;
}
