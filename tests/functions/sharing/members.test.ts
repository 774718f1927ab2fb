import { Timestamp } from 'firebase-admin/firestore';

import { endMembership } from '@/functions/src/sharing/endMembership';

import { createTestServer } from '../support/testServer';
import { seedSharedMap } from './sharedMap';

const server = createTestServer();

let map;

beforeEach(async () => {
  map = await seedSharedMap(server);
});

test('a role change reaches both the membership and the map', async () => {
  await map.callAsOwner('changeRole', { userId: map.viewer.userId, role: 'editor' });
  expect((await map.readMember(map.viewer)).role).toBe('editor');
  expect((await map.readMap()).roles[map.viewer.userId]).toBe('editor');
});

test('a role change does not reactivate a removed member', async () => {
  const { userId } = map.viewer;
  await map.callAsOwner('removeMember', { userId });
  await expect(map.callAsOwner('changeRole', { userId, role: 'editor' })).rejects.toMatchObject({
    details: { reason: 'member-missing' },
  });
});

test.each(['changeRole', 'removeMember'])('%s refuses the owner as its target', (name) =>
  expect(map.callAsOwner(name, { userId: map.owner.userId, role: 'viewer' })).rejects.toMatchObject({
    code: 'failed-precondition',
  }),
);

test.each([
  ['owner', 'editor'],
  ['editor', 'editor'],
  ['viewer', 'viewer'],
])("the %s can end the %s's membership", async (callerRole, memberRole) => {
  const { userId } = map[memberRole];
  await map.mapRef.collection('presence').doc(userId).set({ userId });
  await server.callFunction('removeMember', map[callerRole], { mapId: map.mapId, userId });
  expect((await map.readMember({ userId })).status).toBe('removed');
  expect(JSON.stringify(await map.readMap())).not.toContain(userId);
  expect(await map.readCollection('presence')).toEqual([]);
});

test("an ended membership keeps neither the member's name nor their address", async () => {
  await map.callAsOwner('removeMember', { userId: map.editor.userId });
  expect(await map.readMember(map.editor)).toMatchObject({ displayName: '', inviteEmail: '' });
});

test('a membership that ends while the map is in the Trash is not restored with it', async () => {
  await map.callAsOwner('deleteMap');
  await endMembership(server.context, map.mapId, map.editor.userId);
  await map.callAsOwner('restoreMap');
  expect((await map.readMap()).memberIds.sort()).toEqual([map.owner.userId, map.viewer.userId].sort());
});

test.each(['changeRole', 'removeMember'])("%s unassigns only that member's open tasks", async (name) => {
  const { userId } = map.editor;
  const tasks = map.mapRef.collection('tasks');
  await tasks.doc('a-open').set({ assigneeId: userId, done: false, deleted: false });
  await tasks.doc('b-deleted').set({ assigneeId: userId, done: false, deleted: true });
  await tasks.doc('c-done').set({ assigneeId: userId, done: true, deleted: false });
  await tasks.doc('d-other').set({ assigneeId: map.owner.userId, done: false, deleted: false });
  await map.callAsOwner(name, { userId, role: 'viewer' });
  expect(await map.readCollection('tasks')).toMatchObject([
    { assigneeId: null, updatedBy: map.owner.userId, updatedAt: expect.any(Timestamp) },
    { assigneeId: null },
    { assigneeId: userId },
    { assigneeId: map.owner.userId },
  ]);
});

test('removal unassigns more tasks than one transaction can write', async () => {
  const { userId } = map.editor;
  const batch = server.db.batch();
  for (let index = 0; index < 450; index += 1) {
    batch.set(map.mapRef.collection('tasks').doc(), { assigneeId: userId, done: false });
  }
  await batch.commit();
  await map.callAsOwner('removeMember', { userId });
  const assigneeIds = (await map.readCollection('tasks')).map(({ assigneeId }) => assigneeId);
  expect(new Set(assigneeIds)).toEqual(new Set([null]));
});
