import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { startOfSecond } from 'date-fns/startOfSecond';
import { Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { getCallerNetworkId, type Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { consumeRateLimit } from '../shared/rateLimit';
import { getUserRef, isDeletionDue, type Account } from '../shared/users';
import { createRefusal } from './refusals';

const RECENT_SIGN_IN_MS = 5 * millisecondsInMinute;

/** Counts one attempt to start a sign-in against the caller's network address. */
export function limitSignInRequests(
  context: ServerContext,
  request: CallableRequest<unknown>,
): Promise<void> {
  const limit = {
    name: 'signIn',
    maxCount: context.settings.signInRequestsPerHour,
    windowMs: millisecondsInHour,
  };
  return consumeRateLimit(context, limit, getCallerNetworkId(context, request));
}

export async function issueToken({ auth, clock }: ServerContext, { userId, user }: Account): Promise<string> {
  if (isDeletionDue(user, clock.now())) throw createRefusal('account-deleted');
  return auth.createCustomToken(userId);
}

/** Guards the changes with which a stolen session could take over the account. */
export function requireRecentSignIn({ clock }: ServerContext, { signedInAt }: Caller): void {
  if (clock.now() - signedInAt > RECENT_SIGN_IN_MS) throw createRefusal('recent-sign-in-required');
}

/** Callables refuse the revoked sessions at once. Firestore accepts their ID tokens for up to an hour. */
export async function revokeSessions({ db, auth, clock }: ServerContext, { userId }: Caller): Promise<void> {
  await auth.revokeRefreshTokens(userId);
  // auth_time has a resolution of one second.
  await getUserRef(db, userId).update({ sessionsRevokedAt: Timestamp.fromDate(startOfSecond(clock.now())) });
}
