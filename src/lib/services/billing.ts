import type { PaidPlan } from '@/src/lib/model/plans';

export interface BillingOffer {
  id: string;
  plan: PaidPlan;
  /** Formatted by the store in the user's currency. */
  price: string;
  period: 'month' | 'year';
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** The app store's billing. `accountId` is the user id that the store binds the purchase to. */
export interface Billing {
  getOffers(): Promise<BillingOffer[]>;
  /** Rejects when the payment fails. */
  purchase(offerId: string, accountId: string): Promise<PurchaseResult>;
  /** Resolves with the receipts of the store account's earlier purchases. */
  restore(accountId: string): Promise<string[]>;
}
