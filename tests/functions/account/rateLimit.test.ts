import { millisecondsInDay } from 'date-fns/constants';

import { consumeRateLimit } from '@/functions/src/shared/rateLimit';

import { createEmail } from '../support/createEmail';
import { expectRefusal } from '../support/expectRefusal';
import { requestCode } from '../support/signIn';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
const { db, clock, context } = server;
const LIMIT = { name: 'test', maxCount: 3, windowMs: millisecondsInDay };

test('a refused cost is not counted', async () => {
  await consumeRateLimit(context, LIMIT, 'ana', 2);
  await expectRefusal(consumeRateLimit(context, LIMIT, 'ana', 2), 'rate-limited');
  await expect(consumeRateLimit(context, LIMIT, 'ana', 1)).resolves.toBeUndefined();
});

test('the count starts again after the window', async () => {
  await consumeRateLimit(context, LIMIT, 'jo', 3);
  clock.advance(LIMIT.windowMs);
  await expect(consumeRateLimit(context, LIMIT, 'jo', 3)).resolves.toBeUndefined();
});

test('the cleanup job keeps a counter whose window is open', async () => {
  await consumeRateLimit(context, LIMIT, 'sam', 3);
  await server.runScheduledJob('purgeExpiredSignInData');
  await expectRefusal(consumeRateLimit(context, LIMIT, 'sam'), 'rate-limited');
});

test('the cleanup job removes expired counters, codes and challenges', async () => {
  await requestCode(server, createEmail());
  await server.callFunction('startPasskeySignIn', null);
  clock.advance(2 * millisecondsInDay);
  await server.runScheduledJob('purgeExpiredSignInData');
  expect((await db.listCollections()).map(({ id }) => id)).toEqual([]);
});
