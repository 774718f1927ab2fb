import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../shared/context';
import { buildUserDocument, findUserByEmail, getUserCollection, type Account } from '../shared/users';
import { claimInvitations } from '../sharing/claimInvitations';
import { buildSignInCodeMail } from './accountMail';
import { redeemCode, sendCode } from './emailCodes';
import { issueToken } from './sessions';

const PURPOSE = 'sign-in';

async function findOrCreateAccount(
  { db, clock }: ServerContext,
  transaction: Transaction,
  email: string,
): Promise<Account> {
  const account = await findUserByEmail(db, email, transaction);
  if (account) return account;
  const userRef = getUserCollection(db).doc();
  const user = buildUserDocument(email, clock.now());
  transaction.create(userRef, user);
  return { userId: userRef.id, user };
}

/** Reads no account, so neither the reply nor its timing reveals whether one exists. */
export function requestSignInCode(context: ServerContext, email: string): Promise<void> {
  return sendCode(context, { email, purpose: PURPOSE }, buildSignInCodeMail);
}

export async function verifySignInCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
): Promise<{ token: string }> {
  const account = await redeemCode(context, { email, purpose: PURPOSE }, code, (transaction) =>
    findOrCreateAccount(context, transaction, email),
  );
  const token = await issueToken(context, account);
  await claimInvitations(context, { userId: account.userId, email, displayName: account.user.displayName });
  return { token };
}
