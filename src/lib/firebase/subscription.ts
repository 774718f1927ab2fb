import { doc } from 'firebase/firestore';
import { z } from 'zod';

import { SUBSCRIPTION_STATUSES, type SubscriptionStatus } from '@/src/lib/model/plans';

import { getFirebase } from './client';
import { createDocumentSource, type LiveSource } from './listen';

const statusSchema = z.enum(SUBSCRIPTION_STATUSES).nullable().catch(null);

/** Emits null when the user has never subscribed. */
export function createSubscriptionStatusSource(userId: string): LiveSource<SubscriptionStatus | null> {
  return createDocumentSource(doc(getFirebase().db, 'subscriptions', userId), (snapshot) =>
    statusSchema.parse(snapshot.get('status')),
  );
}
