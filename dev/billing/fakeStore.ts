import { addMonths } from 'date-fns/addMonths';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/shared/context';
import type { BillingOffer } from '@/src/lib/services/billing';

import { FAKE_OFFERS } from './fakeStoreApi';

const MONTHS_PER_PERIOD = { month: 1, year: 12 };

/** The document fakeStorePurchases/{receipt}. Times are epoch milliseconds. */
export interface FakePurchase extends Pick<BillingOffer, 'plan' | 'period'> {
  accountId: string;
  purchasedAt: number;
  /** Null while the subscription renews. */
  endsAt: number | null;
}

export function getFakePurchaseCollection(db: Firestore): CollectionReference<FakePurchase> {
  return db.collection('fakeStorePurchases') as CollectionReference<FakePurchase>;
}

export function addPeriod(time: number, period: BillingOffer['period']): number {
  return addMonths(time, MONTHS_PER_PERIOD[period]).getTime();
}

export async function listFakeReceipts(db: Firestore, accountId: string): Promise<string[]> {
  const purchases = await getFakePurchaseCollection(db).where('accountId', '==', accountId).get();
  return purchases.docs.map(({ id }) => id);
}

/** Resolves with the receipt. As in a real store, a new subscription ends the account's earlier ones. */
export async function createFakePurchase(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  { offerId, accountId, autoRenews }: { offerId: string; accountId: string; autoRenews: boolean },
): Promise<string> {
  const offer = FAKE_OFFERS.find(({ id }) => id === offerId);
  if (!offer) throw new RangeError(`Unknown offerId=${offerId}`);
  const { plan, period } = offer;
  const purchasedAt = clock.now();
  const purchases = getFakePurchaseCollection(db);
  for (const receipt of await listFakeReceipts(db, accountId)) {
    await purchases.doc(receipt).update({ endsAt: purchasedAt });
  }
  const endsAt = autoRenews ? null : addPeriod(purchasedAt, period);
  return (await purchases.add({ accountId, plan, period, purchasedAt, endsAt })).id;
}
