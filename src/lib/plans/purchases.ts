import { describeCallError, showCallError } from '@/src/lib/callErrors';
import { playHaptic } from '@/src/lib/device/haptics';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { CallError } from '@/src/lib/model/api/callError';
import { recordPurchaseEndpoint } from '@/src/lib/model/api/plans';
import { PLAN_NAMES } from '@/src/lib/model/plans';
import { confirmAction } from '@/src/lib/overlays/dialogs';
import { showToast } from '@/src/lib/overlays/toasts';
import type { Billing, BillingOffer } from '@/src/lib/services/billing';

import { PLAN_REFUSAL_MESSAGES } from './planMessages';

/** The user has paid at this point, so a failure gets a dialog with a retry instead of a toast. */
async function recordPaidReceipt(receipt: string): Promise<boolean> {
  try {
    await callFunction(recordPurchaseEndpoint, { receipt });
    return true;
  } catch (error) {
    const shouldRetry = await confirmAction({
      title: "Your plan isn't active yet",
      message: `${describeCallError(error, PLAN_REFUSAL_MESSAGES)} You won't be charged twice, and Restore purchases works later too.`,
      confirmLabel: 'Retry',
      cancelLabel: 'Later',
    });
    return shouldRetry && recordPaidReceipt(receipt);
  }
}

export async function purchaseOffer(billing: Billing, offer: BillingOffer, userId: string): Promise<void> {
  const result = await billing.purchase(offer.id, userId).catch(() => ({ status: 'failed' as const }));
  if (result.status === 'failed') {
    showToast("The payment didn't go through. Check your payment method and try again.", { tone: 'error' });
  } else if (result.status === 'purchased' && (await recordPaidReceipt(result.receipt))) {
    playHaptic('success');
    showToast(`You're on ${PLAN_NAMES[offer.plan]}. Thank you!`, { tone: 'success' });
  }
}

function isExpiredReceiptError(error: unknown): boolean {
  return error instanceof CallError && error.reason === 'receipt-expired';
}

export async function restorePurchases(billing: Billing, userId: string): Promise<void> {
  const receipts = await billing.restore(userId).catch(() => null);
  if (!receipts) {
    showToast("Couldn't reach the store. Check your connection and try again.", { tone: 'error' });
    return;
  }
  const errors: unknown[] = [];
  for (const receipt of receipts) {
    await callFunction(recordPurchaseEndpoint, { receipt }).catch((error) => errors.push(error));
  }
  // A store's history normally includes expired purchases.
  const failure = errors.find((error) => !isExpiredReceiptError(error));
  if (errors.length < receipts.length) showToast('Your subscription is restored.', { tone: 'success' });
  else if (failure) showCallError(failure, PLAN_REFUSAL_MESSAGES);
  else showToast('The store has no active subscription to restore.');
}
