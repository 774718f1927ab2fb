import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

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
  /** End of the grace period of a requested deletion. */
  deleteAt?: Timestamp;
  /** Callables refuse sessions that signed in before this time. */
  sessionsRevokedAt?: Timestamp;
}

export interface Account {
  userId: string;
  user: UserDocument;
}

export function getUserCollection(db: Firestore): CollectionReference<UserDocument> {
  return db.collection('users') as CollectionReference<UserDocument>;
}

export function getUserRef(db: Firestore, userId: string): DocumentReference<UserDocument> {
  return getUserCollection(db).doc(userId);
}

/**
 * `email` must be normalised by emailSchema. Firebase Auth's own e-mail field is never consulted,
 * because anyone can register any address there through another provider.
 */
export async function findUserByEmail(
  db: Firestore,
  email: string,
  transaction?: Transaction,
): Promise<Account | null> {
  const query = getUserCollection(db).where('email', '==', email).limit(1);
  const [snapshot] = (await (transaction ? transaction.get(query) : query.get())).docs;
  return snapshot ? { userId: snapshot.id, user: snapshot.data() } : null;
}

/** Past its grace period an account is unusable, whether or not the scheduled job has removed it yet. */
export function isDeletionDue(user: UserDocument, now: number): boolean {
  return user.deleteAt !== undefined && user.deleteAt.toMillis() <= now;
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
