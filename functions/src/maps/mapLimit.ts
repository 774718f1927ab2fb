import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { LIMITS } from '@/constants/limits';
import { MAP_LIMIT_REASON } from '@/src/lib/model/api/maps';
import { canCreateMap } from '@/src/lib/model/plans';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { getUserPlan } from '../shared/users';

/** Counts inside `transaction`, which serialises concurrent creates and restores of one owner. */
export async function requireMapCapacity(
  { db, clock }: ServerContext,
  transaction: Transaction,
  { userId, user }: Caller,
): Promise<void> {
  const plan = getUserPlan(user, clock.now());
  if (plan !== 'basic') return;
  const ownedMaps = await transaction.get(
    db
      .collection('maps')
      .where('ownerId', '==', userId)
      .where('deleted', '==', false)
      .limit(LIMITS.basicMapCount)
      .select(),
  );
  if (!canCreateMap(plan, ownedMaps.size)) {
    throw new HttpsError('resource-exhausted', `plan=${plan} allows ${LIMITS.basicMapCount} maps`, {
      reason: MAP_LIMIT_REASON,
    });
  }
}
