import type { CDPSession, Page } from '@playwright/test';

import { BACKEND_HOST } from '@/dev/addresses';

const sessionsByPage = new WeakMap<Page, Promise<CDPSession>>();

export function getCdpSession(page: Page) {
  const session = sessionsByPage.get(page) ?? page.context().newCDPSession(page);
  sessionsByPage.set(page, session);
  return session;
}

export async function setNavigatorOnline(page: Page, isOnline: boolean) {
  const session = await getCdpSession(page);
  await session.send('Network.enable');
  await session.send('Network.overrideNetworkState', {
    offline: !isOnline,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: -1,
    connectionType: isOnline ? 'wifi' : 'none',
  });
}

/** Fails new requests to the backend. The app's own files still load, as they would on a phone. */
export async function setBackendReachable(page: Page, isReachable: boolean) {
  const session = await getCdpSession(page);
  await session.send('Network.setBlockedURLs', { urls: isReachable ? [] : [`http://${BACKEND_HOST}:*`] });
}

/** Stays in effect across page.reload(). */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  await setBackendReachable(page, !isEnabled);
  await setNavigatorOnline(page, !isEnabled);
}
