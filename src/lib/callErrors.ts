import { reportError } from './errorReporting';
import { CallError } from './model/api/callError';
import { showToast } from './overlays/toasts';

/**
 * Returns the message for the user, and reports the error if it is unexpected.
 * `messages` is keyed by CallError.reason, or by CallError.code for an error without a reason.
 */
export function describeCallError(error: unknown, messages: Record<string, string> = {}): string {
  if (error instanceof CallError) {
    const message = messages[error.reason ?? error.code];
    if (message) return message;
    if (error.isTransient) return "Couldn't reach Offshoot. Check your connection and try again.";
  }
  reportError(error);
  return "That didn't work. Try again in a moment.";
}

export function showCallError(error: unknown, messages?: Record<string, string>): void {
  showToast(describeCallError(error, messages), { tone: 'error' });
}
