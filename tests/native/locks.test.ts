import { tryAcquireLock } from '@/src/lib/device/locks';

test('a lock is exclusive until it is released', async () => {
  const releaseLock = await tryAcquireLock('queue');
  expect(await tryAcquireLock('queue')).toBeNull();
  releaseLock();
  expect(await tryAcquireLock('queue')).not.toBeNull();
});
