import * as Clipboard from 'expo-clipboard';

import { reportError } from './errorReporting';
import { showToast } from './overlays/toasts';

/** Puts `text` on the system clipboard, and shows the outcome in a toast. */
export async function copyText(text: string, messages: { success: string; failure: string }): Promise<void> {
  const isCopied = await Clipboard.setStringAsync(text).catch(reportError);
  if (isCopied) showToast(messages.success, { tone: 'success' });
  else showToast(messages.failure, { tone: 'error' });
}

export function copyLink(link: string): Promise<void> {
  return copyText(link, { success: 'Link copied', failure: "Couldn't copy the link. Try again." });
}
