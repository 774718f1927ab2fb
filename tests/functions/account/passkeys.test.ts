import { millisecondsInHour } from 'date-fns/constants';

import { APP_URL } from '@/dev/addresses';
import { seedAccount } from '@/dev/seed/seedAccount';
import { createDevSettings } from '@/dev/serverSettings';
import { CHALLENGE_LIFETIME_MS } from '@/functions/src/account/passkeyChallenges';
import { MAX_PASSKEY_COUNT } from '@/src/lib/model/api/account';

import { expectRefusal } from '../support/expectRefusal';
import { getTokenUserId } from '../support/signIn';
import { createSoftwareAuthenticator, registerPasskey } from '../support/softwareAuthenticator';
import { createTestServer } from '../support/testServer';

jest.mock('firebase-functions/logger');

const ANDROID_ORIGIN = 'android:apk-key-hash:configured-key';
const server = createTestServer({
  settings: { ...createDevSettings(), passkeyOrigins: [APP_URL, ANDROID_ORIGIN] },
});
const { clock, callFunction } = server;

let account;
let authenticator;
beforeEach(async () => {
  account = await seedAccount(server);
  authenticator = await registerPasskey(server, account);
});

async function createSignInRequest(signer = authenticator, overrides = {}) {
  const { challenge } = await callFunction('startPasskeySignIn', null);
  return { challenge, assertion: signer.createAssertion(challenge, overrides) };
}

const finishSignIn = (request) => callFunction('finishPasskeySignIn', null, request);

describe('signing in', () => {
  test('works without an address', async () => {
    expect(getTokenUserId(await finishSignIn(await createSignInRequest()))).toBe(account.userId);
  });

  test("works with the account's address", async () => {
    const request = { ...(await createSignInRequest()), email: account.email.toUpperCase() };
    expect(getTokenUserId(await finishSignIn(request))).toBe(account.userId);
  });

  test('works from the configured Android origin', async () => {
    const request = await createSignInRequest(authenticator, { origin: ANDROID_ORIGIN });
    expect(getTokenUserId(await finishSignIn(request))).toBe(account.userId);
  });

  test('fails with another address', async () => {
    const request = { ...(await createSignInRequest()), email: 'other@example.com' };
    await expectRefusal(finishSignIn(request), 'passkey-of-other-account');
  });

  test('fails with a replayed assertion', async () => {
    const request = await createSignInRequest();
    await finishSignIn(request);
    await expectRefusal(finishSignIn(request), 'passkey-rejected');
  });

  test('fails with an old assertion and a new challenge', async () => {
    const { assertion } = await createSignInRequest();
    const { challenge } = await createSignInRequest();
    await expectRefusal(finishSignIn({ challenge, assertion }), 'passkey-rejected');
  });

  test('fails with an expired challenge', async () => {
    const request = await createSignInRequest();
    clock.advance(CHALLENGE_LIFETIME_MS);
    await expectRefusal(finishSignIn(request), 'passkey-rejected');
  });

  test("fails with another key's signature", async () => {
    const request = await createSignInRequest(createSoftwareAuthenticator(authenticator.credentialId));
    await expectRefusal(finishSignIn(request), 'passkey-rejected');
  });

  test.each([
    { isUserVerified: false },
    { origin: 'https://other.example' },
    { origin: 'android:apk-key-hash:other-key' },
    { rpId: 'other.example' },
  ])('fails with %j', async (overrides) => {
    await expectRefusal(
      finishSignIn(await createSignInRequest(authenticator, overrides)),
      'passkey-rejected',
    );
  });
});

describe('adding', () => {
  test('needs a recent sign-in', async () => {
    const token = { auth_time: (clock.now() - millisecondsInHour) / 1000 };
    await expectRefusal(
      callFunction('startPasskeyRegistration', account, {}, { token }),
      'recent-sign-in-required',
    );
  });

  test('needs user verification', async () => {
    const registration = registerPasskey(server, account, createSoftwareAuthenticator(), {
      isUserVerified: false,
    });
    await expectRefusal(registration, 'passkey-rejected');
  });

  test('does not accept a sign-in challenge', async () => {
    const { challenge } = await callFunction('startPasskeySignIn', null);
    const attestation = createSoftwareAuthenticator().createAttestation(challenge);
    await expectRefusal(
      callFunction('finishPasskeyRegistration', account, { challenge, attestation, platform: 'web' }),
      'passkey-rejected',
    );
  });

  test("cannot replace another account's passkey", async () => {
    const duplicate = createSoftwareAuthenticator(authenticator.credentialId);
    await expectRefusal(registerPasskey(server, await seedAccount(server), duplicate), 'passkey-rejected');
  });

  test('stops at the limit', async () => {
    for (let count = 1; count < MAX_PASSKEY_COUNT; count += 1) await registerPasskey(server, account);
    await expectRefusal(registerPasskey(server, account), 'passkey-limit');
  });

  test('stops at a limit that is reached after the registration started', async () => {
    const { challenge } = await callFunction('startPasskeyRegistration', account);
    const attestation = createSoftwareAuthenticator().createAttestation(challenge);
    for (let count = 1; count < MAX_PASSKEY_COUNT; count += 1) await registerPasskey(server, account);
    await expectRefusal(
      callFunction('finishPasskeyRegistration', account, { challenge, attestation, platform: 'web' }),
      'passkey-limit',
    );
  });
});

describe('managing', () => {
  test("the list holds only the caller's passkeys, with their last use", async () => {
    await registerPasskey(server, await seedAccount(server));
    await finishSignIn(await createSignInRequest());
    expect(await callFunction('listPasskeys', account)).toEqual([
      {
        id: expect.any(String),
        platform: 'ios',
        createdAt: expect.any(Number),
        lastUsedAt: expect.any(Number),
      },
    ]);
  });

  test('a removed passkey no longer signs in', async () => {
    const [{ id }] = await callFunction('listPasskeys', account);
    await callFunction('removePasskey', account, { id });
    await expectRefusal(finishSignIn(await createSignInRequest()), 'passkey-unknown');
  });

  test('another account cannot remove a passkey', async () => {
    const [{ id }] = await callFunction('listPasskeys', account);
    await callFunction('removePasskey', await seedAccount(server), { id });
    expect(await callFunction('listPasskeys', account)).toHaveLength(1);
  });
});
