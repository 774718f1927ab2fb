import { z } from 'zod';

import { formatCount } from '../text';
import { defineEndpoint, emptySchema } from './endpoint';

const MAX_RECEIPT_LENGTH = 100_000;
const MAX_SUPPORT_MESSAGE_LENGTH = 5_000;

export type PlanRefusalReason =
  | 'trial-used'
  | 'trial-window-closed'
  | 'billing-unavailable'
  | 'receipt-invalid'
  | 'receipt-other-account'
  | 'receipt-expired';

export const getServerTimeEndpoint = defineEndpoint(
  'getServerTime',
  emptySchema,
  z.object({ serverTime: z.number() }),
);

export const startTrialEndpoint = defineEndpoint('startTrial', emptySchema, emptySchema);

export const recordPurchaseEndpoint = defineEndpoint(
  'recordPurchase',
  z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
  emptySchema,
);

export const supportRequestSchema = z.object({
  message: z
    .string()
    .trim()
    .min(1, 'Tell us what you need help with')
    .max(
      MAX_SUPPORT_MESSAGE_LENGTH,
      `A message holds up to ${formatCount(MAX_SUPPORT_MESSAGE_LENGTH, 'character')}`,
    ),
});

export const contactSupportEndpoint = defineEndpoint('contactSupport', supportRequestSchema, emptySchema);
