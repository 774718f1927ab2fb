import { Timestamp, type CollectionReference, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { ServerContext } from './context';

export interface RateLimit {
  /** Unique among all limits. Part of the counter's document id. */
  name: string;
  maxCount: number;
  windowMs: number;
}

/** The document rateLimits/{name}_{subject}. Its window starts with the first use. */
interface RateLimitCounter {
  subject: string;
  count: number;
  expiresAt: Timestamp;
}

export function getRateLimitCollection(db: Firestore): CollectionReference<RateLimitCounter> {
  return db.collection('rateLimits') as CollectionReference<RateLimitCounter>;
}

/**
 * Counts `cost` uses by `subject`, or throws "resource-exhausted" with reason "rate-limited" and counts none.
 * `subject` is the user id wherever there is one, so that account deletion finds the counter.
 */
export async function consumeRateLimit(
  { db, clock }: ServerContext,
  { name, maxCount, windowMs }: RateLimit,
  subject: string,
  cost = 1,
): Promise<void> {
  const counterRef = getRateLimitCollection(db).doc(`${name}_${subject}`);
  await db.runTransaction(async (transaction) => {
    const now = clock.now();
    const stored = (await transaction.get(counterRef)).data();
    const counter =
      stored && now < stored.expiresAt.toMillis()
        ? stored
        : { subject, count: 0, expiresAt: Timestamp.fromMillis(now + windowMs) };
    if (counter.count + cost > maxCount) {
      throw new HttpsError('resource-exhausted', `Rate limit ${name} exceeded: maxCount=${maxCount}`, {
        reason: 'rate-limited',
      });
    }
    transaction.set(counterRef, { ...counter, count: counter.count + cost });
  });
}
