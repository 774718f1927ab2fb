import { Timestamp } from 'firebase-admin/firestore';

import { getTrialEnd } from '@/src/lib/model/plans';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { forEachDocument } from '../shared/forEachDocument';
import { getUserPlan, getUserRef } from '../shared/users';
import { createRefusal } from './refusals';

export async function startTrial({ db, clock }: ServerContext, { userId }: Caller): Promise<void> {
  const userRef = getUserRef(db, userId);
  await db.runTransaction(async (transaction) => {
    const user = (await transaction.get(userRef)).data();
    if (!user) return;
    if (user.trialEndsAt) throw createRefusal('trial-used');
    const now = clock.now();
    const trialEndsAt = Timestamp.fromMillis(getTrialEnd(user.createdAt.toMillis()));
    if (now >= trialEndsAt.toMillis()) throw createRefusal('trial-window-closed');
    transaction.update(userRef, { trialEndsAt, plan: getUserPlan({ ...user, trialEndsAt }, now) });
  });
}

/** Only updates the stored `plan` field. Access is derived from `trialEndsAt`, and has already ended. */
export async function expireTrials({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const expiredUsers = db
    .collection('users')
    .where('plan', '==', 'trial')
    .where('trialEndsAt', '<=', Timestamp.fromMillis(now));
  await forEachDocument(expiredUsers, ({ id }) =>
    db.runTransaction(async (transaction) => {
      const userRef = getUserRef(db, id);
      const user = (await transaction.get(userRef)).data();
      if (user) transaction.update(userRef, { plan: getUserPlan(user, now) });
    }),
  );
}
