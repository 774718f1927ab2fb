import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { PlanRefusalReason } from '@/src/lib/model/api/plans';

const REFUSALS: Record<PlanRefusalReason, [FunctionsErrorCode, string]> = {
  'trial-used': ['failed-precondition', 'trialEndsAt is already set'],
  'trial-window-closed': ['failed-precondition', 'The trial period after createdAt has ended'],
  'billing-unavailable': ['failed-precondition', 'context.receiptChecker is not configured'],
  'receipt-invalid': ['permission-denied', 'The store does not recognise the receipt'],
  'receipt-other-account': ['permission-denied', "The purchase's accountId is not the caller's user id"],
  'receipt-expired': ['failed-precondition', "The purchase's periodEnd has passed"],
};

export function createRefusal(reason: PlanRefusalReason): HttpsError {
  const [code, message] = REFUSALS[reason];
  return new HttpsError(code, message, { reason });
}
