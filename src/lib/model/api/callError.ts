/** Codes that say nothing about the request itself: it may or may not have been processed. */
const TRANSIENT_CODES = ['unavailable', 'deadline-exceeded', 'internal', 'unknown', 'aborted', 'cancelled'];

/** A failed call of a Cloud Function. Its message is for logs, never for the user. */
export class CallError extends Error {
  override readonly name = 'CallError';

  constructor(
    /** An HttpsError code, such as "permission-denied". */
    readonly code: string,
    /** The server's machine-readable `details.reason`. */
    readonly reason: string | undefined,
    message: string,
  ) {
    super(message);
  }

  get isTransient(): boolean {
    return TRANSIENT_CODES.includes(this.code);
  }
}
