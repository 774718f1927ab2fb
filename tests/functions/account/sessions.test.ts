import { seedAccount } from '@/dev/seed/seedAccount';

import { createTestServer } from '../support/testServer';

const server = createTestServer();
const { auth, clock, functions, callFunction } = server;

const PUBLIC_CALLABLE_NAMES = [
  'requestSignInCode',
  'verifySignInCode',
  'startPasskeySignIn',
  'finishPasskeySignIn',
  'getPublicMap',
];
const privateCallableNames = Object.keys(functions).filter(
  (name) => functions[name].__endpoint.callableTrigger && !PUBLIC_CALLABLE_NAMES.includes(name),
);

const expectUnauthenticated = (call) => expect(call).rejects.toMatchObject({ code: 'unauthenticated' });

describe.each(privateCallableNames)('%s', (name) => {
  test('refuses a signed-out caller', () => expectUnauthenticated(callFunction(name, null)));

  test('refuses an Auth user without a user document', () =>
    expectUnauthenticated(callFunction(name, { userId: 'unknown' })));

  test('refuses a session from another Auth provider', async () => {
    const token = { firebase: { sign_in_provider: 'password' } };
    await expectUnauthenticated(callFunction(name, await seedAccount(server), {}, { token }));
  });
});

describe('revokeSessions', () => {
  test("revokes the account's refresh tokens", async () => {
    const account = await seedAccount(server);
    const revokeRefreshTokens = jest.spyOn(auth, 'revokeRefreshTokens');
    await callFunction('revokeSessions', account);
    expect(revokeRefreshTokens).toHaveBeenCalledWith(account.userId);
  });

  test('makes callables refuse an earlier session at once', async () => {
    const account = await seedAccount(server);
    const token = { auth_time: Math.floor(clock.now() / 1000) - 1 };
    await callFunction('revokeSessions', account);
    await expectUnauthenticated(callFunction('listPasskeys', account, {}, { token }));
  });

  test('does not affect a later sign-in', async () => {
    const account = await seedAccount(server);
    await callFunction('revokeSessions', account);
    expect(await callFunction('listPasskeys', account)).toEqual([]);
  });
});
