import { millisecondsInDay } from 'date-fns/constants';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { buildWriteStamp } from '@/functions/src/shared/maps';
import { getAttachmentPath } from '@/src/lib/model/records';
import { createBranchData } from '@/tests/support/branchData';

import { createTestServer } from './support/testServer';

const server = createTestServer();
const { db, clock, context, removedFilePaths, callFunction, runScheduledJob } = server;

afterEach(() => jest.restoreAllMocks());

/** Topic A has a child, a task, a file, a recovered text and a connection in each direction. */
async function seedFullMap() {
  const owner = await seedAccount(server);
  const content = createBranchData(['Plan', '  A', '    Child', '  B'], { A: { task: {} } });
  content.connections.push({ fromIndex: 1, toIndex: 3, label: '' }, { fromIndex: 0, toIndex: 1, label: '' });
  const { mapId, topicIdsByText } = await seedMap(db, { owner, content });
  const mapRef = db.doc(`maps/${mapId}`);
  const fields = { topicId: topicIdsByText.A, deleted: false, ...buildWriteStamp(owner.userId) };
  await db
    .doc(`${mapRef.path}/attachments/photo`)
    .set({ ...fields, storagePath: 'maps/other/attachments/photo' });
  await db.doc(`${mapRef.path}/recovered/note`).set(fields);
  const markDeleted = (path) =>
    db.doc(`${mapRef.path}/${path}`).update({ deleted: true, ...buildWriteStamp(owner.userId) });
  return { owner, mapId, mapRef, topicIdsByText, markDeleted, filePath: getAttachmentPath(mapId, 'photo') };
}

async function seedTrashedMap() {
  const map = await seedFullMap();
  await callFunction('deleteMap', map.owner, { mapId: map.mapId });
  return map;
}

const listCollectionIds = async (mapRef) => (await mapRef.listCollections()).map(({ id }) => id).sort();

async function expectMapPurged({ mapRef, filePath }) {
  expect((await mapRef.get()).exists).toBe(false);
  expect(await listCollectionIds(mapRef)).toEqual([]);
  expect(removedFilePaths).toContain(filePath);
}

function mockFileRemovalFailure() {
  return jest.spyOn(context.fileRemover, 'remove').mockRejectedValue(new Error('File store unavailable'));
}

describe('deleteMapPermanently', () => {
  test('removes the map, its records and its files', async () => {
    const map = await seedTrashedMap();
    await callFunction('deleteMapPermanently', map.owner, { mapId: map.mapId });
    await expectMapPurged(map);
  });

  test("ignores a storagePath that points at another map's file", async () => {
    const { owner, mapId, filePath } = await seedTrashedMap();
    await callFunction('deleteMapPermanently', owner, { mapId });
    expect(removedFilePaths).toEqual([filePath]);
  });

  test('refuses a map that is not in the Trash', async () => {
    const { owner, mapId } = await seedFullMap();
    await expect(callFunction('deleteMapPermanently', owner, { mapId })).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  describe('after failing halfway', () => {
    let map;
    beforeEach(async () => {
      map = await seedTrashedMap();
      const removeFile = mockFileRemovalFailure();
      await expect(callFunction('deleteMapPermanently', map.owner, { mapId: map.mapId })).rejects.toThrow();
      removeFile.mockRestore();
    });

    test('the map cannot be restored', async () => {
      await expect(callFunction('restoreMap', map.owner, { mapId: map.mapId })).rejects.toMatchObject({
        code: 'not-found',
      });
    });

    test('the scheduled job finishes the purge', async () => {
      await runScheduledJob('purgeExpiredMaps');
      await expectMapPurged(map);
    });
  });
});

describe('purgeExpiredMaps', () => {
  test('keeps a deleted map on day 29', async () => {
    const { mapRef, filePath } = await seedTrashedMap();
    clock.advance(29 * millisecondsInDay);
    await runScheduledJob('purgeExpiredMaps');
    expect((await mapRef.get()).exists).toBe(true);
    expect(removedFilePaths).not.toContain(filePath);
  });

  test('removes a deleted map on day 30', async () => {
    const map = await seedTrashedMap();
    clock.advance(30 * millisecondsInDay);
    await runScheduledJob('purgeExpiredMaps');
    await expectMapPurged(map);
  });

  test('keeps a restored map', async () => {
    const { owner, mapId, mapRef } = await seedTrashedMap();
    await callFunction('restoreMap', owner, { mapId });
    clock.advance(31 * millisecondsInDay);
    await runScheduledJob('purgeExpiredMaps');
    expect((await mapRef.get()).get('deleted')).toBe(false);
  });
});

describe('purgeExpiredRecords', () => {
  const listTopicTexts = async (mapRef) =>
    (await mapRef.collection('topics').get()).docs.map((topic) => topic.get('text')).sort();

  test('keeps a deleted topic on day 29', async () => {
    const { mapRef, topicIdsByText, markDeleted } = await seedFullMap();
    await markDeleted(`topics/${topicIdsByText.A}`);
    clock.advance(29 * millisecondsInDay);
    await runScheduledJob('purgeExpiredRecords');
    expect(await listTopicTexts(mapRef)).toContain('A');
  });

  test('removes a deleted topic with its unmarked records and files, but not its live child', async () => {
    const { mapRef, topicIdsByText, markDeleted, filePath } = await seedFullMap();
    await markDeleted(`topics/${topicIdsByText.A}`);
    clock.advance(31 * millisecondsInDay);
    await runScheduledJob('purgeExpiredRecords');

    expect(await listTopicTexts(mapRef)).toEqual(['B', 'Child', 'Plan']);
    expect(await listCollectionIds(mapRef)).toEqual(['members', 'topics']);
    expect(removedFilePaths).toContain(filePath);
  });

  test("keeps an attachment's record until its file has been removed", async () => {
    const { mapRef, markDeleted, filePath } = await seedFullMap();
    await markDeleted('attachments/photo');
    clock.advance(31 * millisecondsInDay);
    const removeFile = mockFileRemovalFailure();
    await expect(runScheduledJob('purgeExpiredRecords')).rejects.toThrow();
    removeFile.mockRestore();
    await runScheduledJob('purgeExpiredRecords');

    expect(removedFilePaths).toContain(filePath);
    expect(await listCollectionIds(mapRef)).not.toContain('attachments');
  });

  test('removes more records than one page holds', async () => {
    const owner = await seedAccount(server);
    const texts = Array.from({ length: 60 }, (_, index) => `Topic ${index}`);
    const content = createBranchData(['Plan', ...texts.map((text) => `  ${text}`)]);
    const { mapId, topicIdsByText } = await seedMap(db, { owner, content });
    const batch = db.batch();
    texts.forEach((text) =>
      batch.update(db.doc(`maps/${mapId}/topics/${topicIdsByText[text]}`), { deleted: true }),
    );
    await batch.commit();
    clock.advance(31 * millisecondsInDay);
    await runScheduledJob('purgeExpiredRecords');
    expect(await listTopicTexts(db.doc(`maps/${mapId}`))).toEqual(['Plan']);
  });
});
