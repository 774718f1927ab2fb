import { randomInt } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { CODE_RULES } from '@/src/lib/model/api/account';

import type { ServerContext } from '../shared/context';
import { computeKeyedHash } from '../shared/keyedHash';
import { composeMail, type MailContent } from '../shared/mailTemplate';
import { addCode, checkCode, INITIAL_CODE_STATE, removeCode, type CodeState } from './codeState';
import { createRefusal } from './refusals';

export const CODE_COLLECTION = 'signInCodes';

/** A code is valid only for the address and the purpose that it was sent for. */
export interface CodeScope {
  email: string;
  purpose: string;
}

export function getCodeStateRef(context: ServerContext, email: string): DocumentReference {
  return context.db.collection(CODE_COLLECTION).doc(computeKeyedHash(context.settings, [email]));
}

async function readState(transaction: Transaction, stateRef: DocumentReference): Promise<CodeState> {
  return { ...INITIAL_CODE_STATE, ...(await transaction.get(stateRef)).data() };
}

function writeState(
  transaction: Transaction,
  stateRef: DocumentReference,
  state: CodeState,
  now: number,
): void {
  transaction.set(stateRef, { ...state, expiresAt: Timestamp.fromMillis(now + millisecondsInDay) });
}

export async function sendCode(
  context: ServerContext,
  { email, purpose }: CodeScope,
  buildMail: (code: string) => MailContent,
): Promise<void> {
  const { db, clock, mailer } = context;
  const stateRef = getCodeStateRef(context, email);
  const code = String(randomInt(10 ** CODE_RULES.length)).padStart(CODE_RULES.length, '0');
  const hash = computeKeyedHash(context.settings, [email, purpose, code]);
  const now = clock.now();

  await db.runTransaction(async (transaction) => {
    const { state, refusal } = addCode(await readState(transaction, stateRef), hash, now);
    if (refusal) throw createRefusal(refusal);
    writeState(transaction, stateRef, state, now);
  });

  try {
    await mailer.send(composeMail(email, buildMail(code)));
  } catch (error) {
    logger.error('Sending a code failed', error);
    await db.runTransaction(async (transaction) => {
      writeState(transaction, stateRef, removeCode(await readState(transaction, stateRef), now), now);
    });
    throw createRefusal('mail-failed');
  }
}

/** Consumes `code` and runs `applyVerified` in one transaction, so that either both happen or neither. */
export async function redeemCode<Result>(
  context: ServerContext,
  { email, purpose }: CodeScope,
  code: string,
  applyVerified: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const stateRef = getCodeStateRef(context, email);
  const hash = computeKeyedHash(context.settings, [email, purpose, code]);

  const outcome = await context.db.runTransaction(async (transaction) => {
    const now = context.clock.now();
    const storedState = await readState(transaction, stateRef);
    const { state, refusal } = checkCode(storedState, hash, now);
    const checked = refusal ? { refusal } : { result: await applyVerified(transaction) };
    // Without codes nothing is counted, and a write would let anyone create documents without limit.
    if (storedState.codes.length > 0) writeState(transaction, stateRef, state, now);
    return checked;
  });
  // Throwing inside the transaction would roll back the failure counters.
  if (outcome.refusal) throw createRefusal(outcome.refusal);
  return outcome.result;
}
