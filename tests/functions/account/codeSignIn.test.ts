import { seedAccount } from '@/dev/seed/seedAccount';
import { createDevSettings } from '@/dev/serverSettings';
import { getCodeStateRef } from '@/functions/src/account/emailCodes';
import { getUserRef } from '@/functions/src/shared/users';
import { CODE_RULES } from '@/src/lib/model/api/account';

import { createEmail } from '../support/createEmail';
import { expectRefusal } from '../support/expectRefusal';
import { getWrongCode, requestCode, signInWithCode, verifyCode } from '../support/signIn';
import { createTestServer } from '../support/testServer';

jest.mock('firebase-functions/logger');

const CALLER_LIMIT = 3;
const server = createTestServer({
  settings: { ...createDevSettings(), signInRequestsPerHour: CALLER_LIMIT },
});
const { db, auth, clock, context, sentMail, callFunction } = server;

let email;
beforeEach(() => {
  email = createEmail();
});

function requestCodeThroughProxy(forwardedFor) {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  return server.functions.requestSignInCode.run({ data: { email: createEmail() }, rawRequest });
}

describe('accounts', () => {
  test('the first sign-in creates a nameless account on Basic', async () => {
    const user = await getUserRef(db, await signInWithCode(server, email)).get();
    expect(user.data()).toMatchObject({ email, displayName: '', plan: 'basic', trialEndsAt: null });
  });

  test('letter case and stray spaces lead to the same account', async () => {
    const userId = await signInWithCode(server, email);
    expect(await signInWithCode(server, ` ${email.toUpperCase()}\n`)).toBe(userId);
  });

  test('an address registered with another Auth provider does not lead to that Auth user', async () => {
    const passwordUser = await auth.createUser({ email, password: 'registered-first' });
    expect(await signInWithCode(server, email)).not.toBe(passwordUser.uid);
  });

  test('the reply and the mail are the same with and without an account', async () => {
    const account = await seedAccount(server);
    const existingReply = await callFunction('requestSignInCode', null, { email: account.email });
    const newReply = await callFunction('requestSignInCode', null, { email });
    const [existingText, newText] = sentMail.map(({ text }) => text.replace(/\d{6}/, ''));
    expect([existingReply, existingText]).toEqual([newReply, newText]);
  });
});

describe('codes', () => {
  test('the mail carries the code in its subject, text and HTML', async () => {
    const containsCode = expect.stringContaining(await requestCode(server, email));
    expect(sentMail).toEqual([{ to: email, subject: containsCode, text: containsCode, html: containsCode }]);
  });

  test('neither the code nor the address is stored in plain text', async () => {
    const code = await requestCode(server, email);
    const snapshot = await getCodeStateRef(context, email).get();
    expect(snapshot.get('codes')).toHaveLength(1);
    expect(JSON.stringify([snapshot.id, snapshot.data()])).not.toMatch(new RegExp(`\\b${code}\\b|@`));
  });

  test('a used code fails', async () => {
    const code = await requestCode(server, email);
    await verifyCode(server, email, code);
    await expectRefusal(verifyCode(server, email, code), 'code-expired');
  });

  test('an expired code fails', async () => {
    const code = await requestCode(server, email);
    clock.advance(CODE_RULES.lifetimeMs);
    await expectRefusal(verifyCode(server, email, code), 'code-expired');
  });

  test('a code fails for another address', async () => {
    await expectRefusal(verifyCode(server, createEmail(), await requestCode(server, email)), 'code-expired');
  });

  test('a guess for an address without codes stores nothing', async () => {
    await expectRefusal(verifyCode(server, email, '409712'), 'code-expired');
    expect((await getCodeStateRef(context, email).get()).exists).toBe(false);
  });

  test('the right code fails after five wrong ones', async () => {
    const code = await requestCode(server, email);
    for (let count = 0; count < 5; count += 1)
      await expect(verifyCode(server, email, getWrongCode(code))).rejects.toThrow();
    await expectRefusal(verifyCode(server, email, code), 'too-many-tries');
  });

  test('20 simultaneous entries of the right code give one token', async () => {
    const code = await requestCode(server, email);
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => verifyCode(server, email, code)),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('20 simultaneous wrong guesses are all counted or refused', async () => {
    const wrongCode = getWrongCode(await requestCode(server, email));
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => verifyCode(server, email, wrongCode)),
    );
    const state = await getCodeStateRef(context, email).get();

    expect(results.filter(({ status }) => status === 'rejected')).toHaveLength(20);
    expect(results.filter(({ reason: error }) => error.details?.reason === 'wrong-code')).toHaveLength(4);
    expect(state.data()).toMatchObject({ failureCount: 5, codes: [] });
  });

  test('a mail failure is reported, and does not delay the next request', async () => {
    jest.spyOn(context.mailer, 'send').mockRejectedValueOnce(new Error('Simulated SMTP failure'));
    await expectRefusal(requestCode(server, email), 'mail-failed');
    await expect(signInWithCode(server, email)).resolves.toEqual(expect.any(String));
  });
});

describe('the per-caller limit', () => {
  test('counts requests for different addresses, whatever the caller prepends to X-Forwarded-For', async () => {
    for (let count = 0; count < CALLER_LIMIT; count += 1)
      await requestCodeThroughProxy(`192.0.2.${count}, 203.0.113.1`);
    await expectRefusal(requestCodeThroughProxy('203.0.113.1'), 'rate-limited');
  });

  test('treats an IPv6 /64 network as one caller', async () => {
    for (let count = 0; count < CALLER_LIMIT; count += 1)
      await requestCodeThroughProxy(`2001:db8:1:2::${count}`);
    await expectRefusal(requestCodeThroughProxy('2001:db8:1:2:a:b:c:d'), 'rate-limited');
  });
});

test.each([
  ['requestSignInCode', null],
  ['requestSignInCode', { email: 'sam@example.com\nBcc: ana@example.com' }],
  ['requestSignInCode', { email: `${'a'.repeat(250)}@example.com` }],
  ['verifySignInCode', { email: 'sam@example.com', code: 123456 }],
  ['verifySignInCode', { email: 'sam@example.com', code: '12345' }],
  ['finishPasskeySignIn', { challenge: 'abc', assertion: {} }],
  ['finishPasskeyRegistration', { challenge: 'abc' }],
  ['removePasskey', { id: '../users/sam' }],
  ['requestEmailChange', { email: 'sam' }],
  ['confirmEmailChange', { email: 'sam@example.com' }],
])('%s refuses malformed input (case %#)', async (name, data) => {
  await expect(callFunction(name, await seedAccount(server), data)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
