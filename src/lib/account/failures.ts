import { z } from 'zod';

import { getIsOnline } from '@/src/lib/device/network';
import type { PasskeyPromptFailure } from '@/src/lib/device/passkeys';
import { MAX_PASSKEY_COUNT, type AccountRefusal } from '@/src/lib/model/api/account';
import { CallError } from '@/src/lib/model/api/callError';

type TransportFailure = 'offline' | 'timeout' | 'unreachable' | 'signed-out' | 'unexpected';
export type FailureReason = AccountRefusal | PasskeyPromptFailure | TransportFailure | 'rate-limited';

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  'wrong-code': "That code isn't right. Check the mail and enter it again.",
  'code-expired': 'That code has expired or was already used. Send a new one.',
  'too-many-tries': 'Too many tries. Send a new code to carry on.',
  'codes-paused': 'Too many tries today, so codes for this address are paused. Try again in 24 hours.',
  'resend-too-soon': 'We just sent a code. Wait half a minute before asking for another.',
  'too-many-codes': "We've sent as many codes as we can for now. Try again in an hour.",
  'rate-limited': "You've tried this too often. Try again later.",
  'mail-failed': 'The mail could not be sent. Check the address and try again.',
  'passkey-rejected': "That passkey couldn't be verified. Try again, or use an e-mailed code.",
  'passkey-unknown': 'That passkey was removed from its account. Use an e-mailed code instead.',
  'passkey-of-other-account': 'That passkey belongs to another address. Pick a different one, or use a code.',
  'passkey-limit': `An account holds up to ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
  'no-passkey-on-device': 'This device has no Offshoot passkey yet. Use an e-mailed code instead.',
  'passkey-already-on-device': 'This device already has a passkey for your account.',
  'biometrics-disabled':
    'Passkeys need Face ID or Touch ID. Turn it on in Settings, or use an e-mailed code.',
  'recent-sign-in-required': "Confirm it's you first, then try again.",
  'email-in-use': 'That address already has an Offshoot account. Use another one.',
  'account-deleted': 'This account is being deleted. In an hour you can start a new one with this address.',
  'signed-out': 'This session has ended. Sign out, then sign in again.',
  offline: "You're offline. Connect and try again.",
  timeout: 'The server took too long to answer. Try again.',
  unreachable: "We couldn't reach Offshoot. Check your connection and try again.",
  unexpected: 'Something went wrong. Try again.',
};

/** Failures after which the same request can succeed. */
export const RETRYABLE_FAILURES: readonly FailureReason[] = [
  'offline',
  'timeout',
  'unreachable',
  'unexpected',
  'mail-failed',
];

/** Keyed by the error codes of the Functions, Firestore and Auth SDKs. */
const REASONS_BY_CODE: Record<string, FailureReason> = {
  'deadline-exceeded': 'timeout',
  unauthenticated: 'signed-out',
  unavailable: 'unreachable',
  'auth/network-request-failed': 'unreachable',
};

const errorSchema = z
  .object({ code: z.string().catch(''), reason: z.string().catch('') })
  .catch({ code: '', reason: '' });

function isFailureReason(reason: string): reason is FailureReason {
  return reason in FAILURE_MESSAGES;
}

export function getFailureReason(error: unknown): FailureReason {
  const { code, reason } = errorSchema.parse(error);
  if (isFailureReason(reason)) return reason;
  if (!getIsOnline()) return 'offline';
  return (
    REASONS_BY_CODE[code] ?? (error instanceof CallError && error.isTransient ? 'unreachable' : 'unexpected')
  );
}
