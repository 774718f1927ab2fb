import type { Firestore } from 'firebase-admin/firestore';

import type { ReceiptChecker, VerifiedPurchase } from '@/functions/src/plans/receiptChecker';
import type { Clock } from '@/functions/src/shared/context';
import { documentIdSchema } from '@/src/lib/model/api/endpoint';

import { addPeriod, getFakePurchaseCollection, type FakePurchase } from './fakeStore';

function getCurrentPeriod(
  { purchasedAt, period, endsAt }: FakePurchase,
  now: number,
): Pick<VerifiedPurchase, 'status' | 'periodEnd'> {
  if (endsAt !== null) return { status: now < endsAt ? 'cancelled' : 'expired', periodEnd: endsAt };
  let periodEnd = addPeriod(purchasedAt, period);
  while (periodEnd <= now) periodEnd = addPeriod(periodEnd, period);
  return { status: 'active', periodEnd };
}

export function createFakeReceiptChecker(db: Firestore, clock: Clock): ReceiptChecker {
  return {
    async verify(receipt) {
      if (!documentIdSchema.safeParse(receipt).success) return null;
      const purchase = (await getFakePurchaseCollection(db).doc(receipt).get()).data();
      if (!purchase) return null;
      const { accountId, plan } = purchase;
      return { providerRef: `fake-${receipt}`, accountId, plan, ...getCurrentPeriod(purchase, clock.now()) };
    },
  };
}
