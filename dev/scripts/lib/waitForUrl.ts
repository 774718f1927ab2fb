import { setTimeout as sleep } from 'node:timers/promises';

import { ScriptError } from './processes';

const TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 500;

export async function waitForUrl(url: string, request?: RequestInit): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { ...request, signal }).catch(() => undefined);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new ScriptError(`${url} did not respond within ${TIMEOUT_MS / 1000} s; see .build/logs.`);
}
