import { PRELOAD_RELEASE_DELAY_MS, PRELOAD_TIMEOUT_MS, preloadMap } from '@/src/lib/maps/preloadMap';

import { createSyncFixture, MAP_ID } from './syncFixture';

let sync;
let owner;
beforeEach(async () => {
  sync = await createSyncFixture();
  owner = await sync.launchOfflineClient('owner');
  await sync.restartClient(owner, null);
  // The fixture has a clock of its own, and waits with setImmediate.
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
});
afterEach(() => jest.useRealTimers());

test('a preloaded map is ready when it is opened', async () => {
  await sync.runUntilIdle(preloadMap(owner.engine, MAP_ID));
  expect(owner.engine.openMap(MAP_ID).getStatus().phase).toBe('ready');
});

test('a slow read is not awaited past the timeout', async () => {
  const preload = preloadMap(owner.engine, MAP_ID);
  await jest.advanceTimersByTimeAsync(PRELOAD_TIMEOUT_MS);
  await preload;
  expect(owner.engine.openMap(MAP_ID).getStatus().phase).toBe('loading');
});

test('a preloaded map that is never opened is unloaded', async () => {
  await sync.runUntilIdle(preloadMap(owner.engine, MAP_ID));
  jest.advanceTimersByTime(PRELOAD_RELEASE_DELAY_MS);
  expect(owner.engine.getOpenDocument(MAP_ID)).toBeUndefined();
});
