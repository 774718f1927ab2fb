import { millisecondsInDay } from 'date-fns/constants';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { getCodeStateRef } from '@/functions/src/account/emailCodes';
import { buildStoredRecord, getMapRef } from '@/functions/src/shared/maps';
import { getUserRef } from '@/functions/src/shared/users';
import { getAttachmentPath, RECORD_DEFAULTS } from '@/src/lib/model/records';
import { createBranchData } from '@/tests/support/branchData';

import { createEmail } from '../support/createEmail';
import { expectRefusal } from '../support/expectRefusal';
import { requestCode, signInWithCode } from '../support/signIn';
import { registerPasskey } from '../support/softwareAuthenticator';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
const { db, auth, clock, context, sentMail, removedFilePaths, callFunction } = server;
const content = createBranchData(['Launch']);

let account;
let teammate;
beforeEach(async () => {
  for (const collection of await db.listCollections()) await db.recursiveDelete(collection);
  account = await seedAccount(server, { displayName: 'Leaving User' });
  teammate = await seedAccount(server, { displayName: 'Ana Lee' });
});

const requestDeletion = () => callFunction('requestAccountDeletion', account);

function runJobAfterDays(dayCount) {
  clock.advance(dayCount * millisecondsInDay);
  return server.runScheduledJob('purgeDeletedAccounts');
}

/** Every document under `parent`, as its path followed by its JSON. */
async function dumpDocuments(parent = db) {
  const lines = [];
  for (const collection of await parent.listCollections()) {
    for (const documentRef of await collection.listDocuments()) {
      lines.push(
        `${documentRef.path} ${JSON.stringify((await documentRef.get()).data())}`,
        ...(await dumpDocuments(documentRef)),
      );
    }
  }
  return lines;
}

function seedRecord(mapId, entity, fields) {
  const record = buildStoredRecord(mapId, { ...RECORD_DEFAULTS[entity], ...fields }, account.userId);
  return getMapRef(db, mapId).collection(entity).doc(fields.id).set(record);
}

/** Stores one of everything that the product keeps about a user. Extend it when something new is stored. */
async function seedUserData() {
  const { userId, email } = account;
  const seedTeammateMap = async (editors) => (await seedMap(db, { owner: teammate, editors, content })).mapId;
  const seedOwnedMap = async () =>
    (await seedMap(db, { owner: account, editors: [teammate], content })).mapId;

  const ownedMapId = await seedOwnedMap();
  await seedRecord(ownedMapId, 'attachments', { id: 'photo', uploaderId: userId });
  await callFunction('publishMap', account, { mapId: ownedMapId });
  await callFunction('inviteMember', account, { mapId: ownedMapId, email: createEmail(), role: 'viewer' });
  const trashedMapId = await seedOwnedMap();
  await callFunction('deleteMap', account, { mapId: trashedMapId });

  const sharedMapId = await seedTeammateMap([account]);
  await seedRecord(sharedMapId, 'topics', { id: 'idea', parentId: 'root', text: 'Contributed idea' });
  await seedRecord(sharedMapId, 'tasks', { id: 'root', assigneeId: userId });
  await seedRecord(sharedMapId, 'tasks', { id: 'idea', assigneeId: userId, done: true });
  await seedRecord(sharedMapId, 'attachments', { id: 'brief', uploaderId: userId });
  await seedRecord(sharedMapId, 'connections', { id: 'idea_root' });
  await seedRecord(sharedMapId, 'recovered', { id: 'draft' });
  await db.doc(`maps/${sharedMapId}/presence/${userId}`).set({ userId });
  await callFunction('removeMember', account, { mapId: await seedTeammateMap([account]), userId });
  await callFunction('deleteMap', teammate, { mapId: await seedTeammateMap([account]) });
  await db.doc(`maps/${await seedTeammateMap([])}/invites/open`).set({ inviteEmail: email });

  await db.doc(`users/${userId}/cursors/queue`).set({ sequence: 1 });
  await db.doc(`subscriptions/${userId}`).set({ userId, receipt: 'receipt' });
  await registerPasskey(server, account);
  await callFunction('startPasskeyRegistration', account);
  await callFunction('contactSupport', account, { message: 'How do I export a map?' });
  await requestCode(server, email);

  const identifiers = [
    userId,
    email,
    account.displayName,
    ownedMapId,
    trashedMapId,
    getCodeStateRef(context, email).id,
  ];
  const findUserDocuments = async () =>
    (await dumpDocuments()).filter((line) => identifiers.some((identifier) => line.includes(identifier)));
  return { ownedMapId, sharedMapId, findUserDocuments };
}

describe('the request', () => {
  test('mails a confirmation', async () => {
    await requestDeletion();
    expect(sentMail).toMatchObject([{ to: account.email, subject: 'Your Offshoot account will be deleted' }]);
  });

  test('warns each member once, naming all their shared maps', async () => {
    await seedMap(db, { owner: account, editors: [teammate], content, title: 'Roadmap' });
    await seedMap(db, { owner: account, viewers: [teammate], content, title: 'Budget' });
    await seedMap(db, { owner: account, content, title: 'Diary' });
    await requestDeletion();
    const warnings = sentMail.filter(({ to }) => to === teammate.email);
    expect(warnings.map(({ text }) => text.match(/^• .*/gm).sort())).toEqual([['• Budget', '• Roadmap']]);
  });

  test('keeps its date when repeated', async () => {
    await requestDeletion();
    clock.advance(6 * millisecondsInDay);
    await requestDeletion();
    await runJobAfterDays(1);
    expect((await getUserRef(db, account.userId).get()).exists).toBe(false);
  });

  test('can be cancelled after signing in on day 6', async () => {
    await requestDeletion();
    await runJobAfterDays(6);
    await callFunction('cancelAccountDeletion', { userId: await signInWithCode(server, account.email) });
    await runJobAfterDays(30);
    expect((await getUserRef(db, account.userId).get()).exists).toBe(true);
  });

  test('cannot be cancelled on day 7, even before the job has run', async () => {
    await requestDeletion();
    clock.advance(7 * millisecondsInDay);
    await expect(callFunction('cancelAccountDeletion', account)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('blocks sign-in on day 7 until the job has run', async () => {
    await requestDeletion();
    clock.advance(7 * millisecondsInDay);
    await expectRefusal(signInWithCode(server, account.email), 'account-deleted');
  });
});

describe('the job', () => {
  let seeded;
  beforeEach(async () => {
    seeded = await seedUserData();
    await requestDeletion();
  });

  test('leaves everything at day 6', async () => {
    const documents = await dumpDocuments();
    await runJobAfterDays(6);
    expect(await dumpDocuments()).toEqual(documents);
    expect(removedFilePaths).toEqual([]);
    await expect(auth.getUser(account.userId)).resolves.toBeDefined();
  });

  test('leaves nothing of the user at day 7', async () => {
    await runJobAfterDays(7);
    expect(await seeded.findUserDocuments()).toEqual([]);
    expect(removedFilePaths).toEqual([getAttachmentPath(seeded.ownedMapId, 'photo')]);
    await expect(auth.getUser(account.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test("keeps what the user contributed to a teammate's map", async () => {
    await runJobAfterDays(7);
    expect((await db.doc(`maps/${seeded.sharedMapId}/topics/idea`).get()).get('text')).toBe(
      'Contributed idea',
    );
  });

  test('finishes on the next run after failing halfway', async () => {
    jest.spyOn(context.fileRemover, 'remove').mockRejectedValueOnce(new Error('Simulated storage failure'));
    await expect(runJobAfterDays(7)).rejects.toThrow();
    await runJobAfterDays(0);
    expect(await seeded.findUserDocuments()).toEqual([]);
    expect(removedFilePaths).toEqual([getAttachmentPath(seeded.ownedMapId, 'photo')]);
  });
});
