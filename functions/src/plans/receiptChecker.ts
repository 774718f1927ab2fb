export interface VerifiedPurchase {
  /** The store's stable id of the subscription, unchanged by renewals. */
  providerRef: string;
  /** The user id that the purchase was made for. */
  accountId: string;
  plan: 'personal' | 'pro';
  status: 'active' | 'cancelled' | 'expired';
  /** Epoch milliseconds. */
  periodEnd: number;
}

/** The server's side of Billing. */
export interface ReceiptChecker {
  /** Resolves with the purchase's current state, or null when the store does not recognise `receipt`. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}
