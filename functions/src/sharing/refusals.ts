import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { SharingRefusalReason } from '@/src/lib/model/api/sharing';

const ERROR_CODES: Record<SharingRefusalReason, FunctionsErrorCode> = {
  'own-address': 'invalid-argument',
  'other-account': 'permission-denied',
  'member-limit': 'resource-exhausted',
  'invitation-missing': 'not-found',
  'member-missing': 'not-found',
};

export function createRefusal(reason: SharingRefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}
