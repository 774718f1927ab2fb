import { millisecondsInMinute } from 'date-fns/constants';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../shared/context';
import { computeKeyedHash } from '../shared/keyedHash';
import { createRefusal } from './refusals';

export const CHALLENGE_COLLECTION = 'passkeyChallenges';
export const CHALLENGE_LIFETIME_MS = 5 * millisecondsInMinute;

interface StoredChallenge {
  /** The account that is adding a passkey, or null for a sign-in. */
  userId: string | null;
  expiresAt: Timestamp;
}

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

function getChallengeRef(
  { db, settings }: ServerContext,
  challenge: string,
): DocumentReference<StoredChallenge> {
  return db
    .collection(CHALLENGE_COLLECTION)
    .doc(computeKeyedHash(settings, [challenge])) as DocumentReference<StoredChallenge>;
}

export async function storeChallenge(
  context: ServerContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = Timestamp.fromMillis(context.clock.now() + CHALLENGE_LIFETIME_MS);
  await getChallengeRef(context, challenge).create({ userId, expiresAt });
}

/** Consumes `challenge`, whatever the outcome, and returns the result of `verify` if it succeeded. */
export async function redeemChallenge<Result extends { verified: boolean }>(
  context: ServerContext,
  challenge: string,
  userId: string | null,
  verify: (expectations: Expectations) => Promise<Result>,
): Promise<Result & { verified: true }> {
  const { db, clock, settings } = context;
  const challengeRef = getChallengeRef(context, challenge);
  const stored = await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(challengeRef);
    if (snapshot.exists) transaction.delete(challengeRef);
    return snapshot.data();
  });
  if (!stored || stored.userId !== userId || stored.expiresAt.toMillis() <= clock.now()) {
    throw createRefusal('passkey-rejected');
  }

  const result = await verify({
    expectedChallenge: challenge,
    expectedOrigin: settings.passkeyOrigins,
    expectedRPID: settings.passkeyRpId,
    requireUserVerification: true,
  }).catch((error: unknown) => logger.warn('Passkey verification failed', String(error)));
  if (!result?.verified) throw createRefusal('passkey-rejected');
  return { ...result, verified: true };
}
