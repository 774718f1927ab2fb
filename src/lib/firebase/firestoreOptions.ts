/** Without this, a listener is not told when the server confirms a cached snapshot. */
export const WITH_METADATA = { includeMetadataChanges: true };

/** For a transaction whose caller handles retries. */
export const SINGLE_ATTEMPT = { maxAttempts: 1 };
