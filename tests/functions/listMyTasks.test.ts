import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { createTestServer } from './support/testServer';

const server = createTestServer();
let sam;
let ana;

beforeEach(async () => {
  [sam, ana] = await Promise.all([seedAccount(server), seedAccount(server)]);
});

/** A map whose topic "Venue" has a task assigned to sam. */
async function seedMapWithTask(options) {
  const task = { assigneeId: sam.userId, dueDate: '2027-01-15', priority: 1 };
  const content = createBranchData(['Offsite', '  Venue'], { Venue: { task } });
  const { mapId, topicIdsByText } = await seedMap(server.db, { content, ...options });
  return { mapId, topicId: topicIdsByText.Venue };
}

async function listTasks(caller, data = null) {
  return (await server.callFunction('listMyTasks', caller, data)).tasks;
}

test('returns a task with its topic text, and no other field', async () => {
  const { mapId, topicId } = await seedMapWithTask({ owner: sam });
  expect(await listTasks(sam)).toEqual([
    {
      mapId,
      topicId,
      topicText: 'Venue',
      done: false,
      dueDate: '2027-01-15',
      priority: 1,
    },
  ]);
});

test('covers owned and shared maps', async () => {
  const ownedMap = await seedMapWithTask({ owner: sam });
  const sharedMap = await seedMapWithTask({ owner: ana, editors: [sam] });
  expect((await listTasks(sam)).map(({ mapId }) => mapId).sort()).toEqual(
    [ownedMap.mapId, sharedMap.mapId].sort(),
  );
});

test("never returns another member's tasks, whatever the request names", async () => {
  await seedMapWithTask({ owner: ana, editors: [sam] });
  expect(await listTasks(ana, { userId: sam.userId })).toEqual([]);
});

test('omits a map on which the assignee is not a member', async () => {
  await seedMapWithTask({ owner: ana });
  expect(await listTasks(sam)).toEqual([]);
});

test('omits a map on which the assignee is a viewer', async () => {
  await seedMapWithTask({ owner: ana, viewers: [sam] });
  expect(await listTasks(sam)).toEqual([]);
});

test('omits a deleted map', async () => {
  await seedMapWithTask({ owner: sam, mapFields: { deleted: true } });
  expect(await listTasks(sam)).toEqual([]);
});

test.each(['topics', 'tasks'])('omits a task whose record in %s is deleted', async (entity) => {
  const { mapId, topicId } = await seedMapWithTask({ owner: sam });
  await server.db.doc(`maps/${mapId}/${entity}/${topicId}`).update({ deleted: true });
  expect(await listTasks(sam)).toEqual([]);
});

test('reads malformed stored fields as their defaults', async () => {
  const { mapId, topicId } = await seedMapWithTask({ owner: sam });
  await server.db.doc(`maps/${mapId}/tasks/${topicId}`).update({ dueDate: '2027-02-31', priority: 9 });
  expect(await listTasks(sam)).toMatchObject([{ dueDate: null, priority: 2 }]);
});

test('refuses a signed-out caller', async () => {
  await expect(listTasks(null)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('refuses malformed input', async () => {
  await expect(listTasks(sam, 'all')).rejects.toMatchObject({ code: 'invalid-argument' });
});
