import { Linking } from 'react-native';

import { isSafeLink } from '@/src/lib/model/links';
import { showToast } from '@/src/lib/overlays/toasts';

/** Checks the scheme again, because a stored link can come from any client. */
export function openLink(link: string): void {
  if (!isSafeLink(link)) {
    showToast('Only web, e-mail and phone links can be opened.', { tone: 'error' });
    return;
  }
  Linking.openURL(link).catch(() =>
    showToast("Couldn't open this link. Copy it and try another app.", { tone: 'error' }),
  );
}
