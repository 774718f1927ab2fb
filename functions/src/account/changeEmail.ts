import { millisecondsInHour } from 'date-fns/constants';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';
import { findUserByEmail, getUserRef } from '../shared/users';
import { claimInvitations } from '../sharing/claimInvitations';
import { buildEmailChangeCodeMail, buildEmailChangedMail, sendNotification } from './accountMail';
import { redeemCode, sendCode, type CodeScope } from './emailCodes';
import { createRefusal } from './refusals';
import { requireRecentSignIn } from './sessions';

const EMAIL_CHANGE_LIMIT: RateLimit = { name: 'emailChange', maxCount: 10, windowMs: millisecondsInHour };

function getCodeScope(userId: string, email: string): CodeScope {
  return { email, purpose: `change-email/${userId}` };
}

export async function requestEmailChange(
  context: ServerContext,
  caller: Caller,
  { email }: { email: string },
): Promise<void> {
  requireRecentSignIn(context, caller);
  await consumeRateLimit(context, EMAIL_CHANGE_LIMIT, caller.userId);
  await sendCode(context, getCodeScope(caller.userId, email), buildEmailChangeCodeMail);
}

export async function confirmEmailChange(
  context: ServerContext,
  { userId, user }: Caller,
  { email, code }: { email: string; code: string },
): Promise<void> {
  await redeemCode(context, getCodeScope(userId, email), code, async (transaction) => {
    // Checked only after the code, so that only the owner of `email` learns that it has an account.
    if (await findUserByEmail(context.db, email, transaction)) throw createRefusal('email-in-use');
    transaction.update(getUserRef(context.db, userId), { email });
  });
  await sendNotification(context, user.email, buildEmailChangedMail(email, context.settings));
  await claimInvitations(context, { userId, email, displayName: user.displayName });
}
