const INITIAL_DELAY_MS = 250;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. `attempt` is the zero-based count of consecutive failures. */
export function getBackoffDelayMs(attempt: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** attempt, MAX_DELAY_MS);
}
