import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import type { ReceiptChecker, VerifiedPurchase } from './receiptChecker';
import { createRefusal } from './refusals';
import { getSubscriptionRef, saveSubscription, type StoredSubscription } from './subscriptions';

/** False when `purchase` is already recorded, or when `stored` is another purchase that runs at least as long. */
async function shouldReplaceSubscription(
  receiptChecker: ReceiptChecker,
  stored: StoredSubscription,
  purchase: VerifiedPurchase,
): Promise<boolean> {
  if (stored.providerRef === purchase.providerRef) {
    return (
      stored.plan !== purchase.plan ||
      stored.status !== purchase.status ||
      stored.periodEnd.toMillis() !== purchase.periodEnd
    );
  }
  // A store ends the earlier purchase when the user switches plans, so the stored dates can be stale.
  const earlierPurchase = await receiptChecker.verify(stored.receipt);
  return (
    !earlierPurchase || earlierPurchase.status === 'expired' || earlierPurchase.periodEnd < purchase.periodEnd
  );
}

export async function recordPurchase(
  context: ServerContext,
  { userId }: Caller,
  { receipt }: { receipt: string },
): Promise<void> {
  const { db, clock, receiptChecker } = context;
  if (!receiptChecker) throw createRefusal('billing-unavailable');
  const purchase = await receiptChecker.verify(receipt);
  if (!purchase) throw createRefusal('receipt-invalid');
  if (purchase.accountId !== userId) throw createRefusal('receipt-other-account');
  if (purchase.status === 'expired' || purchase.periodEnd <= clock.now())
    throw createRefusal('receipt-expired');

  await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(getSubscriptionRef(db, userId))).data();
    if (!stored || (await shouldReplaceSubscription(receiptChecker, stored, purchase))) {
      await saveSubscription(context, transaction, purchase, receipt);
    }
  });
}
