import { z } from 'zod';

import { defineEndpoint } from '@/src/lib/model/api/endpoint';
import type { BillingOffer } from '@/src/lib/services/billing';

export const FAKE_OFFERS: BillingOffer[] = [
  { id: 'personal-monthly', plan: 'personal', price: '$4.99', period: 'month' },
  { id: 'personal-yearly', plan: 'personal', price: '$49.99', period: 'year' },
  { id: 'pro-monthly', plan: 'pro', price: '$9.99', period: 'month' },
  { id: 'pro-yearly', plan: 'pro', price: '$99.99', period: 'year' },
];

export const createFakePurchaseEndpoint = defineEndpoint(
  'createFakePurchase',
  z.object({ offerId: z.string(), accountId: z.string(), autoRenews: z.boolean() }),
  z.object({ receipt: z.string() }),
);

export const listFakeReceiptsEndpoint = defineEndpoint(
  'listFakeReceipts',
  z.object({ accountId: z.string() }),
  z.object({ receipts: z.array(z.string()) }),
);
