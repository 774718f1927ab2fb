import type { PaidPlan, SubscriptionStatus } from '@/src/lib/model/plans';

export interface VerifiedPurchase {
  /** The store's stable id of the subscription, unchanged by renewals. */
  providerRef: string;
  /** The user id that the purchase was made for. */
  accountId: string;
  plan: PaidPlan;
  status: SubscriptionStatus;
  /** Epoch milliseconds. */
  periodEnd: number;
}

/** The server's side of Billing. */
export interface ReceiptChecker {
  /**
   * Resolves with the purchase's current state, or null when the store does not recognise `receipt`.
   * Rejects when the store cannot be reached.
   */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}
