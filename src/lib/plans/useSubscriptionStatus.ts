import { useUserId } from '@/src/lib/account/session';
import { createSubscriptionStatusSource } from '@/src/lib/firebase/subscription';
import type { SubscriptionStatus } from '@/src/lib/model/plans';
import { useLiveQuery } from '@/src/lib/queries/useLiveQuery';

export function useSubscriptionStatus(): SubscriptionStatus | null {
  const userId = useUserId();
  const { data } = useLiveQuery({
    queryKey: ['subscriptionStatus'],
    createSource: () => createSubscriptionStatusSource(userId),
  });
  return data ?? null;
}
