import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { LIMITS } from '@/constants/limits';
import type { InviteOutcome } from '@/src/lib/model/api/sharing';
import { INVITATION_LIMITS, type MemberRole } from '@/src/lib/model/sharing/invitations';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { getMapRef, requireMapRole } from '../shared/maps';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';
import { findUserByEmail, isDeletionDue } from '../shared/users';
import { activateMembership } from './claimInvitations';
import { sendInvitationMail } from './invitationMail';
import { getInvitationRef, getInvitationsRef, type StoredInvitation } from './invitationStore';
import { createRefusal } from './refusals';

const SENDER_RATE_LIMIT: RateLimit = {
  name: 'invitations',
  maxCount: INVITATION_LIMITS.mailsPerSenderPerDay,
  windowMs: millisecondsInDay,
};

interface InvitationRequest {
  mapId: string;
  email: string;
}

type StoreResult =
  { outcome: 'stored'; mapTitle: string } | { outcome: 'already-invited' | 'already-member' };

/** An account has already proved its address, so it becomes a member at once. */
function storeInvitation(
  { db, clock }: ServerContext,
  caller: Caller,
  invitation: StoredInvitation,
): Promise<StoreResult> {
  const { mapId, inviteEmail } = invitation;
  const invitationRef = getInvitationRef(db, mapId, inviteEmail);
  return db.runTransaction(async (transaction) => {
    const map = await requireMapRole(transaction, getMapRef(db, mapId), caller.userId, ['owner']);
    if (inviteEmail === caller.user.email)
      throw createRefusal('own-address', "email is the caller's own address");
    const account = await findUserByEmail(db, inviteEmail, transaction);
    if (account && map.memberIds.includes(account.userId)) return { outcome: 'already-member' };

    const openInvitations = await transaction.get(getInvitationsRef(db, mapId).select());
    const isAlreadyInvited = openInvitations.docs.some(({ id }) => id === invitationRef.id);
    if (!isAlreadyInvited && map.memberIds.length + openInvitations.size >= LIMITS.membersPerMap) {
      throw createRefusal(
        'member-limit',
        `mapId=${mapId} has ${LIMITS.membersPerMap} members and invitations`,
      );
    }
    // A membership that is created while its account is being purged would never be removed.
    if (account && !isDeletionDue(account.user, clock.now())) {
      const identity = { userId: account.userId, email: inviteEmail, displayName: account.user.displayName };
      activateMembership(db, transaction, invitation, identity);
    } else {
      transaction.set(invitationRef, invitation);
    }
    return isAlreadyInvited ? { outcome: 'already-invited' } : { outcome: 'stored', mapTitle: map.title };
  });
}

export async function inviteMember(
  context: ServerContext,
  caller: Caller,
  { mapId, email, role }: InvitationRequest & { role: MemberRole },
): Promise<{ outcome: InviteOutcome }> {
  await consumeRateLimit(context, SENDER_RATE_LIMIT, caller.userId);
  const invitation: StoredInvitation = {
    mapId,
    userId: null,
    inviteEmail: email,
    role,
    status: 'invited',
    invitedAt: Timestamp.fromMillis(context.clock.now()),
  };
  const result = await storeInvitation(context, caller, invitation);
  if (result.outcome !== 'stored') return result;
  try {
    await sendInvitationMail(context, caller, invitation, result.mapTitle);
    return { outcome: 'sent' };
  } catch (error) {
    logger.warn(`Invitation mail for mapId=${mapId} was not sent`, error);
    return { outcome: 'mail-failed' };
  }
}

export async function resendInvitation(
  context: ServerContext,
  caller: Caller,
  { mapId, email }: InvitationRequest,
): Promise<void> {
  const { db } = context;
  const { map, invitation } = await db.runTransaction(
    async (transaction) => ({
      map: await requireMapRole(transaction, getMapRef(db, mapId), caller.userId, ['owner']),
      invitation: (await transaction.get(getInvitationRef(db, mapId, email))).data(),
    }),
    { readOnly: true },
  );
  if (!invitation)
    throw createRefusal('invitation-missing', `mapId=${mapId} has no open invitation for email`);
  await consumeRateLimit(context, SENDER_RATE_LIMIT, caller.userId);
  await sendInvitationMail(context, caller, invitation, map.title);
}

/** Refuses a missing invitation, because it may have been accepted, in which case access is not revoked. */
export function cancelInvitation(
  { db }: ServerContext,
  caller: Caller,
  { mapId, email }: InvitationRequest,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await requireMapRole(transaction, getMapRef(db, mapId), caller.userId, ['owner']);
    const invitation = await transaction.get(getInvitationRef(db, mapId, email));
    if (!invitation.exists)
      throw createRefusal('invitation-missing', `mapId=${mapId} has no open invitation for email`);
    transaction.delete(invitation.ref);
  });
}
