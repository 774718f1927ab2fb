import { findDeletedTexts, restoreDeletedText } from '@/src/lib/model/commands/deletedTexts';
import { deleteBranch } from '@/src/lib/model/commands/editTopic';
import { discardTextVersions, restoreTextVersion } from '@/src/lib/model/commands/textVersions';
import { changeListPatch, createRecordPatch, updateRecordPatch } from '@/src/lib/model/patch';
import { describeChanges } from '@/src/lib/sync/recovered/describeChanges';
import { restoreEdit } from '@/src/lib/sync/recovered/restoreEdit';
import { getOutlineLines } from '@/tests/support/branchData';

import { addChild, createSyncFixture, INITIAL_LINES, MAP_ID, typeText } from './syncFixture';

const INVALID_PATCH = updateRecordPatch('topics', 'A', { text: 'x'.repeat(501) });

let sync;
let owner;
let editor;
beforeEach(async () => {
  sync = await createSyncFixture();
  owner = await sync.launchClient('owner');
  editor = await sync.launchOfflineClient('editor');
});

function listVersions(client) {
  return client.document.getRecoveredTexts('A').map(({ value }) => value);
}

function restoreFirstEdit(client) {
  return sync.runUntilIdle(
    restoreEdit(client.engine, client.engine.getRecoveredEdits()[0], sync.random.nextId),
  );
}

describe.each(['text', 'note'])('a %s that replaces a version its author had not seen', (field) => {
  beforeEach(async () => {
    typeText(editor, 'A', 'Offline', field);
    typeText(owner, 'A', 'Online', field);
    await sync.setOnline(editor, true);
  });

  test('wins, and both authors see the displaced version', () => {
    expect(owner.document.getTopic('A')[field]).toBe('Offline');
    expect([listVersions(owner), listVersions(editor)]).toEqual([['Online'], ['Online']]);
  });

  test('is itself kept when the displaced version is restored', async () => {
    owner.execute(
      restoreTextVersion(owner.document, owner.document.getRecoveredTexts('A')[0], sync.random.nextId),
    );
    await sync.runUntilIdle();
    expect(editor.document.getTopic('A')[field]).toBe('Online');
    expect(listVersions(editor)).toEqual(['Offline']);
  });

  test('is the only version once the other is discarded', async () => {
    owner.execute(discardTextVersions(owner.document.getRecoveredTexts('A')));
    await sync.runUntilIdle();
    expect(listVersions(editor)).toEqual([]);
  });
});

test('replacing a version that the author had seen keeps nothing', async () => {
  typeText(owner, 'A', 'Seen');
  await sync.setOnline(editor, true);
  typeText(editor, 'A', 'Replacement');
  await sync.runUntilIdle();
  expect(listVersions(owner)).toEqual([]);
});

describe('text typed into a topic that a teammate deleted', () => {
  beforeEach(() => {
    typeText(editor, 'A', 'Agenda');
    owner.execute(deleteBranch(owner.document, 'A'));
  });

  test('is kept for its author, and the topic stays deleted', async () => {
    await sync.setOnline(editor, true);
    expect(await sync.readServerLines()).toEqual(['Plan', '  B']);
    expect(editor.engine.getRecoveredEdits()).toMatchObject([
      { reason: 'topic-deleted', changes: [{ fields: { text: 'Agenda' } }] },
    ]);
    expect(editor.notices).toEqual(['topic-deleted']);
  });

  test('is kept when the reply to its commit is lost', async () => {
    editor.faults.lostReplyRate = 1;
    await sync.setOnline(editor, true);
    editor.faults.lostReplyRate = 0;
    await sync.restartClient(editor);
    expect(editor.engine.getRecoveredEdits()).toHaveLength(1);
  });

  test('is restored as a new topic', async () => {
    await sync.setOnline(editor, true);
    expect(await restoreFirstEdit(editor)).toMatchObject({ ok: true });
    expect(await sync.readServerLines()).toEqual(['Plan', '  B', '  Agenda']);
    expect(editor.engine.getRecoveredEdits()).toEqual([]);
  });
});

describe('a deletion that reaches the server after a teammate typed into the topic', () => {
  beforeEach(async () => {
    editor.execute(deleteBranch(editor.document, 'A'));
    typeText(owner, 'A', 'Agenda');
    await sync.setOnline(editor, true);
  });

  test('keeps the text for its author', () => {
    expect(findDeletedTexts(owner.document)).toMatchObject([{ topic: { text: 'Agenda', deleted: true } }]);
  });

  test('lets the author restore the text as a new topic', async () => {
    owner.execute(
      restoreDeletedText(owner.document, findDeletedTexts(owner.document)[0], sync.random.nextId),
    );
    await sync.runUntilIdle();
    expect(await sync.readServerLines()).toEqual(['Plan', '  B', '  Agenda']);
    expect(findDeletedTexts(editor.document)).toEqual([]);
  });
});

test('deleting text that the deleter had seen keeps nothing', async () => {
  typeText(owner, 'A', 'Agenda');
  await sync.setOnline(editor, true);
  editor.execute(deleteBranch(editor.document, 'A'));
  await sync.runUntilIdle();
  expect(findDeletedTexts(owner.document)).toEqual([]);
});

describe('one refused op', () => {
  beforeEach(() => {
    addChild(editor, 'Before');
    editor.session.submit([INVALID_PATCH]);
    addChild(editor, 'After');
  });

  test('takes no other op with it', async () => {
    await sync.setOnline(editor, true);
    expect(await sync.readServerLines()).toEqual([...INITIAL_LINES, '  Before', '  After']);
  });

  test('is reported, and leaves the screen', async () => {
    await sync.setOnline(editor, true);
    expect(editor.notices).toEqual(['changes-refused']);
    expect(editor.document.getTopic('A').text).toBe('A');
  });

  test('makes waitUntilSaved resolve false', async () => {
    const isSaved = editor.session.waitUntilSaved();
    await sync.setOnline(editor, true);
    expect(await isSaved).toBe(false);
  });

  test('stays discarded after a restart', async () => {
    await sync.setOnline(editor, true);
    await sync.runUntilIdle(editor.engine.discardRecoveredEdit(editor.engine.getRecoveredEdits()[0].id));
    await sync.restartClient(editor);
    expect(editor.engine.getRecoveredEdits()).toEqual([]);
  });
});

test('a replay does not reload the map for each refused op', async () => {
  const refusedOpCount = 50;
  editor.session.submit(Array(refusedOpCount).fill(INVALID_PATCH));
  sync.backend.recordReadCount = 0;
  await sync.setOnline(editor, true);
  expect(sync.backend.recordReadCount).toBeLessThan(refusedOpCount);
});

describe('edits of a member who was removed meanwhile', () => {
  beforeEach(async () => {
    addChild(editor, 'Catering');
    await sync.backend.setRole(MAP_ID, 'editor', null);
    await sync.setOnline(editor, true);
  });

  test("are kept with the map's title after a restart", async () => {
    await sync.restartClient(editor, null);
    expect(editor.engine.getRecoveredEdits()).toMatchObject([
      { reason: 'access-lost', mapTitle: 'Plan', changes: [{ id: 'Catering' }] },
    ]);
  });

  test('stay under Recovered when a restore fails', async () => {
    expect(await restoreFirstEdit(editor)).toMatchObject({ message: expect.stringContaining("can't edit") });
    expect(editor.engine.getRecoveredEdits()).toHaveLength(1);
  });

  test('can be restored once access returns', async () => {
    editor.closeMap();
    await sync.backend.setRole(MAP_ID, 'editor', 'editor');
    await restoreFirstEdit(editor);
    expect(getOutlineLines(owner.document)).toEqual([...INITIAL_LINES, '  Catering']);
  });
});

test.each([
  ['is cleared if they have left the map', 'former', null],
  ['is kept if they can still edit', 'owner', 'owner'],
])("a restored task's assignee %s", async (_outcome, assigneeId, expectedAssigneeId) => {
  editor.session.submit([
    createRecordPatch('tasks', 'A', { topicId: 'A', dueDate: '2027-02-01', assigneeId }),
  ]);
  await sync.backend.setRole(MAP_ID, 'editor', 'viewer');
  await sync.setOnline(editor, true);
  editor.closeMap();
  await sync.backend.setRole(MAP_ID, 'editor', 'editor');
  await restoreFirstEdit(editor);
  expect(owner.document.getTask('A')).toMatchObject({
    dueDate: '2027-02-01',
    assigneeId: expectedAssigneeId,
  });
});

describe('a new map that the server refuses for the limit', () => {
  let mapId;
  beforeEach(async () => {
    sync.backend.mapLimit = 0;
    const patches = [createRecordPatch('topics', 'T', { parentId: 'root', text: 'Tickets' })];
    mapId = await sync.runUntilIdle(editor.engine.createMap({ title: 'Trip', patches }));
    await sync.setOnline(editor, true);
  });

  test('waits under Recovered, also after an offline restart', async () => {
    editor.setOnline(false);
    await sync.restartClient(editor, null);
    expect(editor.engine.getSummary()).toMatchObject({
      pendingCount: 0,
      pendingMaps: [],
      recoveredCount: 1,
      overLimitMaps: [{ title: 'Trip' }],
    });
  });

  test('is created with its content once the map limit allows it', async () => {
    sync.backend.mapLimit = 1;
    editor.engine.reconcileMaps([]);
    await sync.runUntilIdle();
    expect(await sync.readServerLines(mapId)).toEqual(['Trip', '  Tickets']);
    expect(editor.engine.getSummary().recoveredCount).toBe(0);
  });

  test('is created when the limit is raised while a refusal is still in flight', async () => {
    editor.faults.maxLatencyMs = 1;
    editor.engine.retryOverLimitMaps();
    await sync.backend.clock.advance(1);
    sync.backend.mapLimit = 1;
    editor.engine.retryOverLimitMaps();
    await sync.runUntilIdle();
    expect(await sync.backend.readMap(mapId)).toBeDefined();
  });

  test('is reported only once', async () => {
    await sync.restartClient(editor, null);
    expect(editor.notices).toEqual(['map-limit']);
  });

  test('is never created after it was discarded', async () => {
    await sync.runUntilIdle(editor.engine.discardMap(mapId));
    sync.backend.mapLimit = 1;
    await sync.restartClient(editor, null);
    expect(await sync.backend.readMap(mapId)).toBeUndefined();
  });
});

test('describeChanges lists the final typed values and counts the other records', () => {
  const description = describeChanges([
    updateRecordPatch('topics', 'A', { text: 'Draft' }),
    updateRecordPatch('topics', 'A', { text: 'Final', note: '<p>Tea &amp; cake</p>' }),
    changeListPatch('A', { field: 'links', action: 'add', value: 'https://example.com' }),
    updateRecordPatch('topics', 'B', { collapsed: true }),
  ]);
  expect(description).toEqual({
    texts: [
      { kind: 'text', value: 'Final' },
      { kind: 'note', value: 'Tea & cake' },
      { kind: 'link', value: 'https://example.com' },
    ],
    otherChangeCount: 1,
  });
});
