import { doc, runTransaction, type DocumentReference } from 'firebase/firestore';
import { z } from 'zod';

import { PLANS } from '@/src/lib/model/plans';
import type { Profile } from '@/src/lib/model/profile';

import { getFirebase } from './client';
import { SINGLE_ATTEMPT } from './firestoreOptions';
import { createDocumentSource, type LiveSource } from './listen';
import { timestampSchema } from './timestampSchema';

const optionalTimestampSchema = timestampSchema.nullable().catch(null);

const userDocumentSchema = z.object({
  email: z.string().catch(''),
  displayName: z.string().catch(''),
  plan: z.enum(PLANS).catch('basic'),
  trialEndsAt: optionalTimestampSchema,
  periodEnd: optionalTimestampSchema,
  createdAt: timestampSchema.catch(0),
  deleteAt: optionalTimestampSchema,
});

function getUserRef(userId: string): DocumentReference {
  return doc(getFirebase().db, 'users', userId);
}

/** Emits null when the account no longer exists. */
export function createProfileSource(userId: string): LiveSource<Profile | null> {
  return createDocumentSource(getUserRef(userId), (snapshot) =>
    snapshot.exists() ? { userId, ...userDocumentSchema.parse(snapshot.data()) } : null,
  );
}

/** A transaction rejects while offline, whereas updateDoc would wait in memory and be lost on restart. */
export async function writeDisplayName(userId: string, displayName: string): Promise<void> {
  await runTransaction(
    getFirebase().db,
    async (transaction) => transaction.update(getUserRef(userId), { displayName }),
    SINGLE_ATTEMPT,
  );
}
