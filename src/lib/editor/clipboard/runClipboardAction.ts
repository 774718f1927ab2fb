import { reportError } from '@/src/lib/errorReporting';
import { showToast } from '@/src/lib/overlays/toasts';

export function runClipboardAction(action: Promise<void>): void {
  action.catch((error: unknown) => {
    reportError(error);
    showToast("Couldn't use the clipboard. Check that Offshoot may use it, then try again.", {
      tone: 'error',
    });
  });
}
