import { FirebaseError } from 'firebase/app';

import { CallError } from '@/src/lib/model/api/callError';
import { MAP_LIMIT_REASON } from '@/src/lib/model/api/maps';
import { ServerError } from '@/src/lib/sync/syncServer';

/** Every other code, such as a failed precondition or an expired token, says nothing about the write itself. */
const FIRESTORE_REFUSAL_CODES = ['permission-denied', 'not-found', 'invalid-argument', 'out-of-range'];
const CALLABLE_REFUSAL_CODES = [
  'permission-denied',
  'already-exists',
  'invalid-argument',
  'failed-precondition',
];

/** Converts an SDK failure to a ServerError. Any other error is a bug, and is returned as it is. */
export function convertToServerError(error: unknown): unknown {
  if (error instanceof CallError) {
    if (error.reason === MAP_LIMIT_REASON) return new ServerError('map-limit', error.message);
    return new ServerError(
      CALLABLE_REFUSAL_CODES.includes(error.code) ? 'refused' : 'transient',
      error.message,
    );
  }
  if (error instanceof FirebaseError) {
    return new ServerError(
      FIRESTORE_REFUSAL_CODES.includes(error.code) ? 'refused' : 'transient',
      error.message,
    );
  }
  return error;
}

export function throwServerError(error: unknown): never {
  throw convertToServerError(error);
}
