import type { BrowserContext } from '@playwright/test';

/**
 * A browser that closes never ends its Firestore streams, and the emulator keeps serving their listeners.
 * After a few hundred it slows down enough to fail tests. Returns a function that ends the context's streams.
 */
export function trackFirestoreChannels(context: BrowserContext): () => Promise<void> {
  const urlsBySessionId = new Map<string, URL>();
  context.on('request', (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (sessionId && url.pathname.endsWith('/channel')) urlsBySessionId.set(sessionId, url);
  });

  return async function terminateChannels() {
    for (const url of urlsBySessionId.values()) {
      url.searchParams.set('TYPE', 'terminate');
      url.searchParams.set('RID', '0');
      // The emulator can close the socket without a response, which must not fail the finished test.
      await fetch(url).catch(() => undefined);
    }
  };
}
