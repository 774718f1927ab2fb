import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../shared/context';
import { forEachDocument } from '../shared/forEachDocument';
import type { ReceiptChecker, VerifiedPurchase } from './receiptChecker';
import { saveSubscription, type StoredSubscription } from './subscriptions';

/** A purchase that the store no longer recognises, or has moved to another account, counts as expired. */
async function fetchPurchase(
  receiptChecker: ReceiptChecker,
  stored: StoredSubscription,
): Promise<VerifiedPurchase> {
  const { userId, plan, providerRef, periodEnd, receipt } = stored;
  const purchase = await receiptChecker.verify(receipt);
  if (purchase?.accountId === userId) return purchase;
  return { accountId: userId, plan, providerRef, status: 'expired', periodEnd: periodEnd.toMillis() };
}

/** Records renewals, cancellations, refunds and expiries. */
export async function recheckSubscriptions(context: ServerContext): Promise<void> {
  const { db, clock, receiptChecker } = context;
  if (!receiptChecker) return;
  const dueSubscriptions = db
    .collection('subscriptions')
    .where('nextCheckAt', '<=', Timestamp.fromMillis(clock.now()));
  await forEachDocument(dueSubscriptions, async (snapshot) => {
    const stored = snapshot.data() as StoredSubscription;
    const purchase = await fetchPurchase(receiptChecker, stored);
    await db.runTransaction(async (transaction) => {
      // The user can record another purchase while the store is being queried.
      const currentReceipt = (await transaction.get(snapshot.ref)).get('receipt');
      if (currentReceipt === stored.receipt)
        await saveSubscription(context, transaction, purchase, stored.receipt);
    });
  });
}
