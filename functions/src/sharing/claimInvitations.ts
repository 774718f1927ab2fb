import { FieldPath, FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { buildStoredMember, getMapRef, getMemberRef, type Identity } from '../shared/maps';
import { getInvitationId, getInvitationRef, type StoredInvitation } from './invitationStore';
import { createRefusal } from './refusals';

/** Replaces `invitation` with an active membership. Only writes, so it must follow the transaction's reads. */
export function activateMembership(
  db: Firestore,
  transaction: Transaction,
  invitation: StoredInvitation,
  identity: Identity,
): void {
  const { mapId, inviteEmail, role, invitedAt } = invitation;
  const { userId } = identity;
  transaction.delete(getInvitationRef(db, mapId, inviteEmail));
  transaction.set(
    getMemberRef(db, mapId, userId),
    buildStoredMember(mapId, identity, role, invitedAt.toMillis()),
  );
  transaction.update(
    getMapRef(db, mapId),
    'memberIds',
    FieldValue.arrayUnion(userId),
    new FieldPath('roles', userId),
    role,
  );
}

/** Returns whether `identity` is a member afterwards. An invitation to a map in the Trash stays open. */
function claimInvitation(db: Firestore, mapId: string, identity: Identity): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const map = (await transaction.get(getMapRef(db, mapId))).data();
    if (!map || map.deleted) return false;
    const invitationRef = getInvitationRef(db, mapId, identity.email);
    if (map.memberIds.includes(identity.userId)) {
      // A member who changes to an invited address keeps their role.
      transaction.delete(invitationRef);
      return true;
    }
    const invitation = (await transaction.get(invitationRef)).data();
    if (invitation) activateMembership(db, transaction, invitation, identity);
    return invitation !== undefined;
  });
}

/** Joins every map to which `identity.email` is invited. The user must have proved that address. */
export async function claimInvitations({ db }: ServerContext, identity: Identity): Promise<void> {
  const invitations = await db.collectionGroup('invites').where('inviteEmail', '==', identity.email).get();
  await Promise.all(
    invitations.docs.map((invitation) => claimInvitation(db, invitation.get('mapId'), identity)),
  );
}

/** Checks the address first, so that a link tells other accounts nothing about the map. */
export async function acceptInvitation(
  { db }: ServerContext,
  { userId, user }: Caller,
  { link }: { link: { invitationId: string; mapId: string } },
): Promise<{ mapId: string }> {
  const { invitationId, mapId } = link;
  if (invitationId !== getInvitationId(mapId, user.email)) {
    throw createRefusal('other-account', `invitationId=${invitationId} belongs to another address`);
  }
  const isMember = await claimInvitation(db, mapId, {
    userId,
    email: user.email,
    displayName: user.displayName,
  });
  if (!isMember) throw createRefusal('invitation-missing', `invitationId=${invitationId} is not open`);
  return { mapId };
}
