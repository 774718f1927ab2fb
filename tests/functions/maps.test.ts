import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createId } from '@/src/lib/model/ids';
import { createBranchData } from '@/tests/support/branchData';

import { createTestServer } from './support/testServer';

const server = createTestServer();
const { db, clock, callFunction } = server;
const MAP_LIMIT_ERROR = { code: 'resource-exhausted', details: { reason: 'map-limit' } };

const readDocument = async (path) => (await db.doc(path).get()).data();

async function createMap(owner, title = 'Plan') {
  const id = createId();
  await callFunction('createMap', owner, { id, title });
  return id;
}

async function createThreeMaps(owner) {
  return [await createMap(owner), await createMap(owner), await createMap(owner)];
}

async function seedSharedMap() {
  const [owner, editor, viewer, stranger] = await Promise.all([1, 2, 3, 4].map(() => seedAccount(server)));
  const content = createBranchData(['Plan', '  A']);
  const { mapId } = await seedMap(db, { owner, editors: [editor], viewers: [viewer], content });
  return { mapId, owner, editor, viewer, stranger };
}

describe('createMap', () => {
  test("writes the map, the owner's membership and the root topic", async () => {
    const owner = await seedAccount(server);
    const mapId = await createMap(owner, '  Spring\r\nlaunch ');

    expect(await readDocument(`maps/${mapId}`)).toMatchObject({
      title: 'Spring launch',
      ownerId: owner.userId,
      memberIds: [owner.userId],
    });
    expect(await readDocument(`maps/${mapId}/members/${owner.userId}`)).toMatchObject({
      role: 'owner',
      status: 'active',
    });
    expect(await readDocument(`maps/${mapId}/topics/root`)).toMatchObject({
      text: 'Spring launch',
      parentId: null,
    });
  });

  test('eight simultaneous creates on Basic make three maps', async () => {
    const owner = await seedAccount(server);
    const results = await Promise.allSettled(Array.from({ length: 8 }, () => createMap(owner)));

    const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
    expect(errors).toMatchObject(Array(5).fill(MAP_LIMIT_ERROR));
    expect((await db.collection('maps').where('ownerId', '==', owner.userId).get()).size).toBe(3);
  });

  test('simultaneous creates of different owners all succeed', async () => {
    const owners = await Promise.all(Array.from({ length: 6 }, () => seedAccount(server)));
    expect((await Promise.all(owners.map(createThreeMaps))).flat()).toHaveLength(18);
  });

  test("accepts the owner's retry at the limit, without a write", async () => {
    const owner = await seedAccount(server);
    const [mapId] = await createThreeMaps(owner);
    await callFunction('createMap', owner, { id: mapId, title: 'Retried' });
    expect(await readDocument(`maps/${mapId}`)).toMatchObject({ title: 'Plan' });
  });

  test("refuses the id of another account's map", async () => {
    const { mapId, editor } = await seedSharedMap();
    await expect(callFunction('createMap', editor, { id: mapId, title: 'Mine' })).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test('does not count maps shared with the caller', async () => {
    const { editor } = await seedSharedMap();
    await expect(createThreeMaps(editor)).resolves.toHaveLength(3);
  });

  test('does not count maps in the Trash', async () => {
    const { mapId, owner } = await seedSharedMap();
    await callFunction('deleteMap', owner, { mapId });
    await expect(createThreeMaps(owner)).resolves.toHaveLength(3);
  });

  test('applies the limit as soon as the trial ends, before the scheduled job has run', async () => {
    const trialEndsAt = Timestamp.fromMillis(Date.now() + millisecondsInDay);
    const owner = await seedAccount(server, { plan: 'trial', trialEndsAt });
    await createThreeMaps(owner);
    await createMap(owner);
    clock.advance(millisecondsInDay);
    await expect(createMap(owner)).rejects.toMatchObject(MAP_LIMIT_ERROR);
  });

  test.each([
    ['an empty title', { id: 'a', title: ' ' }],
    ['a title of 122 UTF-16 units', { id: 'a', title: '🌱'.repeat(61) }],
    ['an id with a slash', { id: 'a/topics/b', title: 'Plan' }],
    ['no data', null],
  ])('refuses %s', async (_description, data) => {
    await expect(callFunction('createMap', await seedAccount(server), data)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});

describe('touchMap', () => {
  test('lets an editor update the edit time, version and thumbnail', async () => {
    const { mapId, editor } = await seedSharedMap();
    clock.advance(millisecondsInDay);
    await callFunction('touchMap', editor, { mapId, thumbnail: '{}' });

    const map = await readDocument(`maps/${mapId}`);
    expect(map).toMatchObject({ version: 2, thumbnail: '{}' });
    expect(map.updatedAt.toMillis()).toBeGreaterThan(Date.now());
  });

  test('keeps the thumbnail when none is sent', async () => {
    const { mapId, owner } = await seedSharedMap();
    const { thumbnail } = await readDocument(`maps/${mapId}`);
    await callFunction('touchMap', owner, { mapId, thumbnail: null });
    expect(await readDocument(`maps/${mapId}`)).toMatchObject({ version: 2, thumbnail });
  });

  test('refuses a map in the Trash', async () => {
    const { mapId, owner } = await seedSharedMap();
    await callFunction('deleteMap', owner, { mapId });
    await expect(callFunction('touchMap', owner, { mapId })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('deleteMap', () => {
  test('suspends every membership and lists the map for its owner only', async () => {
    const { mapId, owner } = await seedSharedMap();
    await callFunction('deleteMap', owner, { mapId });

    const members = await db.collection(`maps/${mapId}/members`).get();
    expect(members.docs.map((member) => member.get('status'))).toEqual(Array(3).fill('suspended'));
    expect(await readDocument(`maps/${mapId}`)).toMatchObject({ deleted: true, memberIds: [owner.userId] });
  });

  test('a retry keeps the first deletion time', async () => {
    const { mapId, owner } = await seedSharedMap();
    await callFunction('deleteMap', owner, { mapId });
    const expectedMap = await readDocument(`maps/${mapId}`);
    clock.advance(millisecondsInDay);
    await callFunction('deleteMap', owner, { mapId });
    expect(await readDocument(`maps/${mapId}`)).toEqual(expectedMap);
  });
});

describe('restoreMap', () => {
  test('restores the members with their roles on day 29', async () => {
    const { mapId, owner, editor, viewer } = await seedSharedMap();
    await callFunction('deleteMap', owner, { mapId });
    clock.advance(29 * millisecondsInDay);
    await callFunction('restoreMap', owner, { mapId });

    const expectedRoles = { [owner.userId]: 'owner', [editor.userId]: 'editor', [viewer.userId]: 'viewer' };
    const map = await readDocument(`maps/${mapId}`);
    expect(map).toMatchObject({ deleted: false, deletedAt: null, roles: expectedRoles });
    expect(map.memberIds.sort()).toEqual(Object.keys(expectedRoles).sort());
    expect(await readDocument(`maps/${mapId}/members/${viewer.userId}`)).toMatchObject({ status: 'active' });
  });

  test('leaves a published map unpublished', async () => {
    const { mapId, owner } = await seedSharedMap();
    const { slug } = await callFunction('publishMap', owner, { mapId });
    await callFunction('deleteMap', owner, { mapId });
    await callFunction('restoreMap', owner, { mapId });

    expect(await readDocument(`maps/${mapId}`)).toMatchObject({ isPublished: false, publicSlug: null });
    await expect(callFunction('getPublicMap', null, { slug })).rejects.toMatchObject({ code: 'not-found' });
  });

  test('does not restore a removed member', async () => {
    const { mapId, owner, editor } = await seedSharedMap();
    await callFunction('removeMember', owner, { mapId, userId: editor.userId });
    await callFunction('deleteMap', owner, { mapId });
    await callFunction('restoreMap', owner, { mapId });
    expect((await readDocument(`maps/${mapId}`)).memberIds).not.toContain(editor.userId);
  });

  test('does not restore a member whose account was deleted', async () => {
    const { mapId, owner, editor } = await seedSharedMap();
    await callFunction('deleteMap', owner, { mapId });
    await db.doc(`users/${editor.userId}`).delete();
    await callFunction('restoreMap', owner, { mapId });
    expect((await readDocument(`maps/${mapId}`)).memberIds).not.toContain(editor.userId);
  });

  test('is refused at the Basic limit', async () => {
    const { mapId, owner } = await seedSharedMap();
    await callFunction('deleteMap', owner, { mapId });
    await createThreeMaps(owner);
    await expect(callFunction('restoreMap', owner, { mapId })).rejects.toMatchObject(MAP_LIMIT_ERROR);
  });

  test('is refused after 30 days, before the scheduled job has run', async () => {
    const { mapId, owner } = await seedSharedMap();
    await callFunction('deleteMap', owner, { mapId });
    clock.advance(30 * millisecondsInDay);
    await expect(callFunction('restoreMap', owner, { mapId })).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe.each([
  ['touchMap', ['viewer', 'stranger']],
  ['deleteMap', ['editor', 'viewer', 'stranger']],
  ['restoreMap', ['editor', 'viewer', 'stranger']],
  ['deleteMapPermanently', ['editor', 'viewer', 'stranger']],
])('%s refuses', (name, refusedRoles) => {
  let sharedMap;
  beforeAll(async () => {
    sharedMap = await seedSharedMap();
  });

  test.each(refusedRoles)('the role %s', async (role) => {
    await expect(callFunction(name, sharedMap[role], { mapId: sharedMap.mapId })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('a signed-out caller', async () => {
    await expect(callFunction(name, null, { mapId: sharedMap.mapId })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('a malformed mapId', async () => {
    await expect(callFunction(name, sharedMap.owner, { mapId: '../users' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
