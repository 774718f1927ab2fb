import { deleteApp } from 'firebase-admin/app';

import { buildWriteStamp } from '@/functions/src/shared/maps';
import { addTask } from '@/src/lib/model/commands/tasks';
import { updateRecordPatch } from '@/src/lib/model/patch';
import { assumeSnapshot } from '@/src/lib/sync/queue/assumeSnapshot';
import { planCommit } from '@/src/lib/sync/queue/planCommit';
import { selectBatch } from '@/src/lib/sync/queue/selectBatch';
import firestoreSampleV1 from '@/tests/fixtures/formats/firestore-v1.json';
import { EmulatorBackend } from '@/tests/simulation/emulatorBackend';
import { Random } from '@/tests/simulation/random';
import { SimulatedClient } from '@/tests/simulation/simulatedClient';
import { connectAdmin } from '@/dev/adminClient';
import { createBranchData } from '@/tests/support/branchData';
import { expectSampleContent } from '@/tests/support/formatSamples';
import { createWideLines, INITIAL_LINES } from '@/tests/unit/sync/syncFixture';

const admin = connectAdmin();
const backend = new EmulatorBackend(admin);
const clients = [];

afterAll(async () => {
  clients.forEach((client) => client.crash());
  await backend.close();
  await deleteApp(admin.app);
});

async function loadMap(userId: string, mapId: string) {
  const server = await backend.connectUser(userId);
  const client = new SimulatedClient({
    userId,
    server,
    baseClock: backend.clock,
    random: new Random(clients.length),
  });
  clients.push(client);
  client.launch();
  return { engine: client.engine, session: await client.engine.loadMap(mapId) };
}

async function loadSeededMap(lines = INITIAL_LINES) {
  const userId = await backend.createUser('Sam Reyes');
  const mapId = await backend.seedMap(userId, createBranchData(lines));
  return { userId, mapId, ...(await loadMap(userId, mapId)) };
}

test.each([{ version: 1, sample: firestoreSampleV1 }])(
  'Firestore format $version opens',
  async ({ sample }) => {
    for (const [path, fields] of Object.entries(sample)) {
      const entries = Object.entries(fields).map(([name, value]) => [
        name,
        name.endsWith('At') && value ? new Date(value) : value,
      ]);
      await admin.db.doc(path).set(Object.fromEntries(entries));
    }
    const { session } = await loadMap('owner', 'map1');
    expect(session.getStatus()).toMatchObject({
      role: 'owner',
      map: { title: 'Plan', createdAt: Date.UTC(2026, 0, 1) },
    });
    expectSampleContent(session.document);
  },
);

test('a first load pages through records that share one timestamp', async () => {
  const { session } = await loadSeededMap(createWideLines(700));
  expect(session.document.topicCount).toBe(700);
});

test('a connection reset is not reported as an outage', async () => {
  const server = await backend.connectUser(await backend.createUser('Sam Reyes'));
  const readFirstConnectionState = () =>
    new Promise((resolve) => {
      const unsubscribe = server.watchConnection((isConnected) => {
        unsubscribe();
        resolve(isConnected);
      });
    });
  await readFirstConnectionState();
  await server.resetConnection();
  expect(await readFirstConnectionState()).toBe(true);
});

test("making a deleted task again keeps another client's fields", async () => {
  const { userId, mapId, session } = await loadSeededMap();
  const taskRef = admin.db.doc(`maps/${mapId}/tasks/root`);
  await taskRef.set({
    mapId,
    topicId: 'root',
    done: true,
    priority: 1,
    deleted: true,
    effort: 5,
    ...buildWriteStamp(userId),
  });
  session.submit(addTask(session.document, 'root', userId).patches);
  await session.waitUntilSaved();
  expect((await taskRef.get()).data()).toMatchObject({ deleted: false, done: false, effort: 5 });
});

test.each([
  ['breaks a rule', updateRecordPatch('topics', 'root', { text: 'x'.repeat(501) })],
  ['updates a missing document', updateRecordPatch('topics', 'missing', { collapsed: true })],
  [
    'types into a missing document',
    { ...updateRecordPatch('topics', 'missing', { text: 'b' }), replacedText: { text: 'a' } },
  ],
])('an op that %s is the only one moved to Recovered', async (_description, refusedPatch) => {
  const { mapId, engine, session } = await loadSeededMap();
  session.submit([
    updateRecordPatch('topics', 'root', { icon: 'star' }),
    refusedPatch,
    updateRecordPatch('topics', 'root', { shape: 'line' }),
  ]);
  expect(await session.waitUntilSaved()).toBe(false);
  expect((await admin.db.doc(`maps/${mapId}/topics/root`).get()).data()).toMatchObject({
    icon: 'star',
    shape: 'line',
  });
  expect(engine.getRecoveredEdits()).toMatchObject([{ reason: 'refused', changes: [refusedPatch] }]);
});

describe('the commit of a rename', () => {
  const SEEN_TEXT = 'Café 计划 😀';
  let topicRef;
  let commitRename;

  beforeEach(async () => {
    const userId = await backend.createUser('Sam Reyes');
    const mapId = await backend.seedMap(userId, createBranchData(['Plan', `  ${SEEN_TEXT}`]));
    const server = await backend.connectUser(userId);
    const { id } = (await backend.readRecords(mapId, 'topics')).find((topic) => topic.id !== 'root');
    const change = {
      ...updateRecordPatch('topics', id, { text: 'Mine' }),
      replacedText: { text: SEEN_TEXT },
    };
    const batch = selectBatch([{ writerId: 'writer', sequence: 1, createdAt: 0, change }], 1);
    const assumedSnapshot = assumeSnapshot(batch);
    topicRef = admin.db.doc(`maps/${mapId}/topics/${id}`);
    commitRename = () =>
      server.commit({
        mapId,
        queueId: 'queue',
        recordsToRead: batch.recordsToRead,
        assumedSnapshot,
        createPlan: (snapshot) => ({
          ...planCommit(batch.ops, snapshot),
          hasRead: snapshot !== assumedSnapshot,
        }),
      });
  });

  test('reads nothing when the topic has the text that its author saw', async () => {
    const { hasRead } = await commitRename();
    expect([hasRead, (await topicRef.get()).get('text')]).toEqual([false, 'Mine']);
  });

  test('keeps a text that its author had not seen', async () => {
    await topicRef.update({ text: 'Theirs' });
    expect((await commitRename()).writes).toMatchObject([
      { entity: 'topics', fields: { text: 'Mine' } },
      { entity: 'recovered', fields: { value: 'Theirs' } },
    ]);
  });

  test('reports a topic that was deleted meanwhile', async () => {
    await topicRef.update({ deleted: true });
    expect((await commitRename()).deletedTopicOps).toHaveLength(1);
  });

  test('is not applied again after a teammate restored the earlier text', async () => {
    await commitRename();
    await topicRef.update({ text: SEEN_TEXT });
    await commitRename();
    expect((await topicRef.get()).get('text')).toBe(SEEN_TEXT);
  });
});
