import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { LIMITS } from '@/constants/limits';
import { MAP_LIMIT_REASON } from '@/src/lib/model/api/maps';
import { canCreateMap } from '@/src/lib/model/plans';

import type { ServerContext } from '../shared/context';
import { getUserPlan, type UserDocument } from '../shared/users';

/** Stops counting at the Basic limit. */
async function countOwnedMaps(db: Firestore, userId: string): Promise<number> {
  const ownedMaps = db.collection('maps').where('ownerId', '==', userId).where('deleted', '==', false);
  return (await ownedMaps.limit(LIMITS.basicMapCount).select().get()).size;
}

/**
 * Throws unless the owner's plan allows one more map. Writes, so it must follow the transaction's reads.
 *
 * `ownerSnapshot` must have been read in `transaction`. Reading and writing that document serialises one
 * owner's creates and restores, so the count needs no query lock, which would contend with other owners.
 */
export async function claimMapCapacity(
  { db, clock }: ServerContext,
  transaction: Transaction,
  ownerSnapshot: DocumentSnapshot<UserDocument>,
): Promise<void> {
  const owner = ownerSnapshot.data();
  if (!owner) throw new HttpsError('unauthenticated', `userId=${ownerSnapshot.id} has no account`);
  const plan = getUserPlan(owner, clock.now());
  if (plan !== 'basic') return;
  if (!canCreateMap(plan, await countOwnedMaps(db, ownerSnapshot.id))) {
    throw new HttpsError('resource-exhausted', `plan=${plan} allows ${LIMITS.basicMapCount} maps`, {
      reason: MAP_LIMIT_REASON,
    });
  }
  transaction.update(ownerSnapshot.ref, 'mapCountVersion', FieldValue.increment(1));
}
