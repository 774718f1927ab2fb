import { millisecondsInHour } from 'date-fns/constants';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { getMapRef, getMemberRef } from '@/functions/src/shared/maps';
import { getUserRef } from '@/functions/src/shared/users';
import { createBranchData } from '@/tests/support/branchData';

import { createEmail } from '../support/createEmail';
import { expectRefusal } from '../support/expectRefusal';
import { getWrongCode, readLastCode, signInWithCode, verifyCode } from '../support/signIn';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
const { db, clock, sentMail, callFunction } = server;
const content = createBranchData(['Launch']);

let account;
let newEmail;
beforeEach(async () => {
  account = await seedAccount(server);
  newEmail = createEmail();
});

async function requestChangeCode(email) {
  await callFunction('requestEmailChange', account, { email });
  return readLastCode(server);
}

async function changeEmail(email) {
  return callFunction('confirmEmailChange', account, { email, code: await requestChangeCode(email) });
}

/** Triggers do not fire for a test server, so this delivers the event itself. */
async function updateUser(fields) {
  const userRef = getUserRef(db, account.userId);
  const before = await userRef.get();
  await userRef.update(fields);
  await server.functions.propagateProfile.run({
    data: { before, after: await userRef.get() },
    params: { userId: account.userId },
  });
}

describe('changing the address', () => {
  test('needs a recent sign-in', async () => {
    const token = { auth_time: (clock.now() - millisecondsInHour) / 1000 };
    await expectRefusal(
      callFunction('requestEmailChange', account, { email: newEmail }, { token }),
      'recent-sign-in-required',
    );
  });

  test('needs the code that was sent to the new address', async () => {
    const code = getWrongCode(await requestChangeCode(newEmail));
    await expectRefusal(callFunction('confirmEmailChange', account, { email: newEmail, code }), 'wrong-code');
  });

  test('makes the new address sign in to the account', async () => {
    await changeEmail(newEmail);
    expect(await signInWithCode(server, newEmail)).toBe(account.userId);
  });

  test('stops the old address from signing in to the account', async () => {
    await changeEmail(newEmail);
    expect(await signInWithCode(server, account.email)).not.toBe(account.userId);
  });

  test('notifies the old address', async () => {
    await changeEmail(newEmail);
    expect(sentMail).toMatchObject([
      { to: newEmail },
      { to: account.email, text: expect.stringContaining(newEmail) },
    ]);
  });

  test("refuses another account's address", async () => {
    await expectRefusal(changeEmail((await seedAccount(server)).email), 'email-in-use');
  });

  test('joins the maps to which the new address is invited', async () => {
    const owner = await seedAccount(server);
    const { mapId } = await seedMap(db, { owner, content });
    await callFunction('inviteMember', owner, { mapId, email: newEmail, role: 'viewer' });
    await changeEmail(newEmail);
    expect((await getMapRef(db, mapId).get()).get('memberIds')).toContain(account.userId);
  });

  test('uses a code that cannot sign in', async () => {
    await expectRefusal(verifyCode(server, newEmail, await requestChangeCode(newEmail)), 'wrong-code');
  });

  test('uses a code that another account cannot confirm', async () => {
    const code = await requestChangeCode(newEmail);
    await expectRefusal(
      callFunction('confirmEmailChange', await seedAccount(server), { email: newEmail, code }),
      'wrong-code',
    );
  });
});

describe('a profile change', () => {
  test('reaches the owner name of owned maps', async () => {
    const { mapId } = await seedMap(db, { owner: account, content });
    await updateUser({ displayName: 'Samira' });
    expect((await getMapRef(db, mapId).get()).get('ownerName')).toBe('Samira');
  });

  test("reaches memberships of other people's maps", async () => {
    const { mapId } = await seedMap(db, { owner: await seedAccount(server), editors: [account], content });
    await updateUser({ displayName: 'Samira', email: newEmail });
    const member = await getMemberRef(db, mapId, account.userId).get();
    expect(member.data()).toMatchObject({ displayName: 'Samira', inviteEmail: newEmail });
  });

  test('does not reach a map that the user has left', async () => {
    const { mapId } = await seedMap(db, { owner: await seedAccount(server), editors: [account], content });
    await callFunction('removeMember', account, { mapId, userId: account.userId });
    await updateUser({ email: newEmail });
    expect((await getMemberRef(db, mapId, account.userId).get()).get('inviteEmail')).toBe('');
  });
});
