import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { AccountRefusal } from '@/src/lib/model/api/account';

const REFUSALS: Record<AccountRefusal, [FunctionsErrorCode, string]> = {
  'wrong-code': ['permission-denied', 'code matches no outstanding code'],
  'code-expired': ['permission-denied', 'code has expired or was already used'],
  'too-many-tries': ['resource-exhausted', 'maxFailures reached; the outstanding codes are invalid'],
  'codes-paused': ['resource-exhausted', 'maxFailuresPerDay reached for email'],
  'resend-too-soon': ['resource-exhausted', 'resendDelayMs has not elapsed for email'],
  'too-many-codes': ['resource-exhausted', 'maxSendsPerHour reached for email'],
  'mail-failed': ['unavailable', 'The SMTP server did not accept the message'],
  'passkey-rejected': ['permission-denied', 'The WebAuthn response or its challenge failed verification'],
  'passkey-unknown': ['permission-denied', 'assertion.id is not a registered credential'],
  'passkey-of-other-account': ['permission-denied', 'The credential does not belong to email'],
  'passkey-limit': ['resource-exhausted', 'MAX_PASSKEY_COUNT reached'],
  'recent-sign-in-required': ['failed-precondition', 'auth_time is older than RECENT_SIGN_IN_MS'],
  'email-in-use': ['already-exists', 'email belongs to another account'],
  'account-deleted': ['failed-precondition', 'deleteAt has passed'],
};

export function createRefusal(reason: AccountRefusal): HttpsError {
  const [code, message] = REFUSALS[reason];
  return new HttpsError(code, message, { reason });
}
