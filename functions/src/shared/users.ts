import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { FIRESTORE_FORMAT_VERSION } from '@/src/lib/model/formatVersion';
import { getEffectivePlan, type Plan } from '@/src/lib/model/plans';

/** The document users/{userId}. */
export interface UserDocument {
  formatVersion: number;
  email: string;
  /** Empty until the first-run screen has asked for it. */
  displayName: string;
  plan: Plan;
  trialEndsAt: Timestamp | null;
  /** Mirrors subscriptions/{userId}.periodEnd, so that one document determines the plan. */
  periodEnd: Timestamp | null;
  createdAt: Timestamp;
}

export function getUserRef(db: Firestore, userId: string): DocumentReference<UserDocument> {
  return db.collection('users').doc(userId) as DocumentReference<UserDocument>;
}

export function buildUserDocument(email: string, now: number): UserDocument {
  return {
    formatVersion: FIRESTORE_FORMAT_VERSION,
    email,
    displayName: '',
    plan: 'basic',
    trialEndsAt: null,
    periodEnd: null,
    createdAt: Timestamp.fromMillis(now),
  };
}

export function getUserPlan(user: UserDocument, now: number): Plan {
  const trialEndsAt = user.trialEndsAt?.toMillis() ?? null;
  return getEffectivePlan(
    { plan: user.plan, trialEndsAt, periodEnd: user.periodEnd?.toMillis() ?? null },
    now,
  );
}
