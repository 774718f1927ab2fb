import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { getMapRef, getMemberRef, type StoredMap } from '../shared/maps';
import { revokePublicLink } from '../sharing/publicLinks';

/** Unlike requireMapRole, also accepts a map in the Trash. */
export function requireOwnedMap(map: StoredMap | undefined, userId: string): StoredMap {
  if (map?.ownerId !== userId) throw new HttpsError('permission-denied', 'The caller does not own the map');
  return map;
}

/** Suspends every membership, keeping its role for a restore, and revokes the public link. */
export function suspendMapAccess(
  transaction: Transaction,
  mapRef: DocumentReference<StoredMap>,
  map: StoredMap,
): void {
  for (const memberId of map.memberIds) {
    transaction.set(
      getMemberRef(mapRef.firestore, mapRef.id, memberId),
      { status: 'suspended' },
      { merge: true },
    );
  }
  revokePublicLink(transaction, mapRef, map);
}

/** Moves the map to the Trash. A retry after a lost reply changes nothing. */
export async function deleteMap(
  { db, clock }: ServerContext,
  { userId }: Caller,
  { mapId }: { mapId: string },
): Promise<void> {
  const mapRef = getMapRef(db, mapId);
  await db.runTransaction(async (transaction) => {
    const map = requireOwnedMap((await transaction.get(mapRef)).data(), userId);
    if (map.deleted) return;
    suspendMapAccess(transaction, mapRef, map);
    const now = Timestamp.fromMillis(clock.now());
    // The owner stays in memberIds, so that the query behind My Maps also returns the Trash.
    transaction.update(mapRef, {
      deleted: true,
      deletedAt: now,
      updatedAt: now,
      memberIds: [userId],
      roles: { [userId]: 'owner' },
    });
  });
}
