import { createHash } from 'node:crypto';

import type { CollectionReference, DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import { INVITATION_ID_LENGTH, type Invitation } from '@/src/lib/model/sharing/invitations';

import { getMapRef } from '../shared/maps';

/** The document maps/{mapId}/invites/{invitationId}: a membership whose address nobody has proved yet. */
export interface StoredInvitation extends Invitation {
  mapId: string;
  userId: null;
  status: 'invited';
  invitedAt: Timestamp;
}

/**
 * One id per map and address. A mailed link carries it, so the server can tell whether the link was meant
 * for the caller. It is not a secret: access always requires an account with that address.
 */
export function getInvitationId(mapId: string, email: string): string {
  return createHash('sha256').update(`${mapId}/${email}`).digest('hex').slice(0, INVITATION_ID_LENGTH);
}

export function getInvitationsRef(db: Firestore, mapId: string): CollectionReference<StoredInvitation> {
  return getMapRef(db, mapId).collection('invites') as CollectionReference<StoredInvitation>;
}

export function getInvitationRef(
  db: Firestore,
  mapId: string,
  email: string,
): DocumentReference<StoredInvitation> {
  return getInvitationsRef(db, mapId).doc(getInvitationId(mapId, email));
}
