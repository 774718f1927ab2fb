import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import type { PaidPlan, SubscriptionStatus } from '@/src/lib/model/plans';

import type { ServerContext } from '../shared/context';
import { getUserPlan, getUserRef } from '../shared/users';
import type { VerifiedPurchase } from './receiptChecker';

/** Bounds how long a cancellation or a refund goes unnoticed. */
const RECHECK_INTERVAL_MS = millisecondsInDay;
/** Within this time of `periodEnd`, every run of the job checks for the renewal. */
const RENEWAL_WINDOW_MS = millisecondsInHour;

/** The document subscriptions/{userId}. */
export interface StoredSubscription {
  userId: string;
  plan: PaidPlan;
  status: SubscriptionStatus;
  providerRef: string;
  periodEnd: Timestamp;
  receipt: string;
  /** When the scheduled job next verifies `receipt`. Null once the subscription has expired. */
  nextCheckAt: Timestamp | null;
}

export function getSubscriptionRef(db: Firestore, userId: string): DocumentReference<StoredSubscription> {
  return db.collection('subscriptions').doc(userId) as DocumentReference<StoredSubscription>;
}

/** Writes the subscription and mirrors it on the user document. Does nothing for a deleted account. */
export async function saveSubscription(
  { db, clock }: ServerContext,
  transaction: Transaction,
  purchase: VerifiedPurchase,
  receipt: string,
): Promise<void> {
  const { accountId: userId, plan, status, providerRef } = purchase;
  const userRef = getUserRef(db, userId);
  const user = (await transaction.get(userRef)).data();
  if (!user) return;

  const now = clock.now();
  const isExpired = status === 'expired';
  // A refund expires a purchase before the end of its period.
  const periodEnd = Timestamp.fromMillis(isExpired ? Math.min(purchase.periodEnd, now) : purchase.periodEnd);
  const nextCheckAt = isExpired
    ? null
    : Timestamp.fromMillis(Math.min(now + RECHECK_INTERVAL_MS, purchase.periodEnd - RENEWAL_WINDOW_MS));
  transaction.set(getSubscriptionRef(db, userId), {
    userId,
    plan,
    status,
    providerRef,
    periodEnd,
    receipt,
    nextCheckAt,
  });
  transaction.update(userRef, { periodEnd, plan: getUserPlan({ ...user, plan, periodEnd }, now) });
}
