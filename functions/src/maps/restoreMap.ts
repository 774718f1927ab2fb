import { HttpsError } from 'firebase-functions/https';

import type { Role } from '@/src/lib/model/mapInfo';
import { TRASH_RETENTION_MS } from '@/src/lib/model/trash';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { getMapRef } from '../shared/maps';
import { getUserRef } from '../shared/users';
import { requireOwnedMap } from './deleteMap';
import { claimMapCapacity } from './mapLimit';

/** Takes the map out of the Trash with its members. It stays unpublished. */
export async function restoreMap(
  context: ServerContext,
  caller: Caller,
  { mapId }: { mapId: string },
): Promise<void> {
  const { db, clock } = context;
  const mapRef = getMapRef(db, mapId);
  await db.runTransaction(async (transaction) => {
    const ownerSnapshot = await transaction.get(getUserRef(db, caller.userId));
    const { deletedAt } = requireOwnedMap((await transaction.get(mapRef)).data(), caller.userId);
    if (!deletedAt) return;
    if (clock.now() >= deletedAt.toMillis() + TRASH_RETENTION_MS) {
      throw new HttpsError('not-found', `mapId=${mapId} is past its retention period`);
    }
    // Needs no lock: roles and statuses cannot change while the map is in the Trash.
    const members = await mapRef.collection('members').where('status', '==', 'suspended').get();
    const users = await Promise.all(members.docs.map(({ id }) => transaction.get(getUserRef(db, id))));
    await claimMapCapacity(context, transaction, ownerSnapshot);

    const roles: Record<string, Role> = {};
    members.docs.forEach((member, index) => {
      // An account can be renamed or deleted while the map is in the Trash.
      const user = users[index]?.data();
      if (!user) {
        transaction.delete(member.ref);
        return;
      }
      roles[member.id] = member.get('role');
      transaction.update(member.ref, {
        status: 'active',
        displayName: user.displayName,
        inviteEmail: user.email,
      });
    });
    transaction.update(mapRef, {
      deleted: false,
      deletedAt: null,
      ownerName: caller.user.displayName,
      memberIds: Object.keys(roles),
      roles,
    });
  });
}
