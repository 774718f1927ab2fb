import type { Firestore, Query } from 'firebase-admin/firestore';

import type { ServerContext } from '../shared/context';
import { forEachDocument } from '../shared/forEachDocument';
import { getMapRef, getMemberRef } from '../shared/maps';
import { getUserRef } from '../shared/users';

/** The fields of users/{userId} that memberships and maps keep copies of. */
export const PROPAGATED_FIELDS = ['displayName', 'email'];

/** Includes removed memberships and those of maps in the Trash. */
export function queryMemberships(db: Firestore, userId: string): Query {
  return db.collectionGroup('members').where('userId', '==', userId);
}

export function propagateProfile({ db }: ServerContext, userId: string): Promise<void> {
  return forEachDocument(queryMemberships(db, userId), (membership) =>
    db.runTransaction(async (transaction) => {
      const memberRef = getMemberRef(db, membership.get('mapId'), userId);
      // Events can arrive out of order, so the current profile is read instead of the event's.
      const user = (await transaction.get(getUserRef(db, userId))).data();
      const member = (await transaction.get(memberRef)).data();
      if (!user || !member || member.status === 'removed') return;
      transaction.update(memberRef, { displayName: user.displayName, inviteEmail: user.email });
      if (member.role === 'owner')
        transaction.update(getMapRef(db, member.mapId), { ownerName: user.displayName });
    }),
  );
}
