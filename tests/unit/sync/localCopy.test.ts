import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { LIMITS } from '@/constants/limits';
import { styleTopic } from '@/src/lib/model/commands/editTopic';
import { updateRecordPatch } from '@/src/lib/model/patch';
import { MAX_ROW_LENGTH } from '@/src/lib/sync/storage/storedFormats';
import { createBranchData, getOutlineLines } from '@/tests/support/branchData';

import { addChild, createSyncFixture, createWideLines, INITIAL_LINES, MAP_ID, typeText } from './syncFixture';

/** A map whose last write is older than the watermark's margin. */
async function createIdleMapFixture(topicCount: number) {
  const sync = await createSyncFixture(createWideLines(topicCount));
  await sync.backend.clock.advance(millisecondsInHour);
  return sync;
}

describe('opening a map', () => {
  test('offline shows the whole local copy', async () => {
    const sync = await createIdleMapFixture(1_200);
    const owner = await sync.restartClient(await sync.launchOfflineClient('owner'));
    expect(owner.status).toMatchObject({ phase: 'ready', isComplete: true, isOffline: true, role: 'owner' });
    expect(getOutlineLines(owner.document)).toEqual(createWideLines(1_200));
  });

  test('offline without a copy is unavailable until the connection returns', async () => {
    const sync = await createSyncFixture();
    const owner = await sync.launchClient('owner', { isOnline: false });
    expect(owner.status.phase).toBe('unavailable');
    await sync.setOnline(owner, true);
    expect(owner.status).toMatchObject({ phase: 'ready', isOffline: false });
  });

  test('for the first time draws it before the last page arrives', async () => {
    const sync = await createIdleMapFixture(2_000);
    const owner = await sync.launchClient('owner', { mapId: null });
    owner.openMap(MAP_ID);
    while (owner.status.phase !== 'ready') await sync.backend.clock.advance(1);
    expect(owner.status.isComplete).toBe(false);
    expect(owner.document.topicCount).toBeLessThan(2_000);
  });

  test('on a hung listen stream resets the connection', async () => {
    const sync = await createSyncFixture();
    const owner = await sync.launchClient('owner', { mapId: null });
    owner.faults.isStreamHung = true;
    owner.openMap(MAP_ID);
    await sync.backend.clock.advance(20_000);
    expect(owner.status).toMatchObject({ phase: 'ready', isOffline: false });
  });

  test('again reads no record when nothing changed', async () => {
    const sync = await createIdleMapFixture(1_000);
    const owner = await sync.launchClient('owner');
    sync.backend.recordReadCount = 0;
    await sync.restartClient(owner);
    expect(sync.backend.recordReadCount).toBe(0);
  });

  test('offline shows an edit that was sent while the map was closed', async () => {
    const sync = await createSyncFixture();
    const owner = await sync.restartClient(await sync.launchClient('owner'), null);
    await sync.runUntilIdle(
      owner.engine.submitPatches(MAP_ID, [updateRecordPatch('topics', 'A', { text: 'Agenda' })]),
    );
    owner.setOnline(false);
    await sync.restartClient(owner);
    expect(owner.document.getTopic('A').text).toBe('Agenda');
  });
});

describe('listeners', () => {
  test('deliver a change to more records than they hold', async () => {
    const sync = await createIdleMapFixture(700);
    const owner = await sync.launchClient('owner');
    const editor = await sync.launchClient('editor');
    owner.execute(styleTopic(owner.document, 'root', { icon: 'star' }, 'branch'));
    await sync.runUntilIdle();
    expect([...editor.document.getRecords('topics')].filter(({ icon }) => icon === 'star')).toHaveLength(700);
  });

  test('deliver a slow commit that was stamped before an overflow', async () => {
    const sync = await createIdleMapFixture(300);
    const owner = await sync.launchClient('owner');
    const editor = await sync.launchClient('editor');
    owner.execute(styleTopic(owner.document, 'root', { icon: 'star' }, 'branch'));
    // Past the last scan for missed commits, so that only the renewal can deliver it.
    await sync.backend.clock.advance(45_000);
    sync.backend.getStampAgeMs = () => 60_000;
    typeText(owner, 'T1', 'Slow');
    await sync.backend.clock.advance(150_000);
    expect(editor.document.getTopic('T1').text).toBe('Slow');
  });

  test('deliver a slow commit within seconds when it lands just after an overflow', async () => {
    const sync = await createIdleMapFixture(300);
    const owner = await sync.launchClient('owner');
    const editor = await sync.launchClient('editor');
    owner.execute(styleTopic(owner.document, 'root', { icon: 'star' }, 'branch'));
    await sync.backend.clock.advance(1_000);
    sync.backend.getStampAgeMs = () => 2_500;
    typeText(owner, 'T1', 'Slow');
    await sync.backend.clock.advance(3_000);
    expect(editor.document.getTopic('T1').text).toBe('Slow');
  });

  test('that overflowed look for slow commits without reading the change again', async () => {
    const sync = await createIdleMapFixture(2_000);
    const owner = await sync.launchClient('owner');
    owner.execute(styleTopic(owner.document, 'root', { icon: 'star' }, 'branch'));
    await sync.backend.clock.advance(1_000);
    sync.backend.recordReadCount = 0;
    await sync.backend.clock.advance(60_000);
    expect(sync.backend.recordReadCount).toBeLessThan(400);
  });

  test('that fail show the map as offline, and resubscribe by themselves', async () => {
    const sync = await createSyncFixture();
    const owner = await sync.launchClient('owner');
    const editor = await sync.launchClient('editor');
    editor.faults.listenerErrorRate = 1;
    addChild(owner, 'C');
    await sync.runUntilIdle();
    expect(editor.status.isOffline).toBe(true);
    editor.faults.listenerErrorRate = 0;
    await sync.runUntilIdle();
    expect(editor.status.isOffline).toBe(false);
    expect(editor.document.getTopic('C')).toBeDefined();
  });

  test('that miss a write while being attached are followed by a read that delivers it', async () => {
    const sync = await createSyncFixture();
    const owner = await sync.launchClient('owner');
    const editor = await sync.launchClient('editor', { mapId: null });
    editor.openMap(MAP_ID);
    await sync.backend.clock.advance(200);
    sync.backend.notifiesListeners = false;
    addChild(owner, 'C');
    await sync.runUntilIdle();
    expect(editor.document.getTopic('C')).toBeDefined();
  });

  test('end when the last session is released', async () => {
    const sync = await createSyncFixture();
    (await sync.launchClient('owner')).closeMap();
    expect(sync.backend.listenerCount).toBe(0);
  });
});

describe('the stored copy', () => {
  test('costs an edit as many written bytes at 10,000 topics as at 200', async () => {
    const measureEdit = async (topicCount) => {
      const sync = await createIdleMapFixture(topicCount);
      const owner = await sync.launchClient('owner');
      owner.device.writtenLength = 0;
      typeText(owner, 'T1', 'Renamed');
      await sync.runUntilIdle();
      return owner.device.writtenLength;
    };
    expect(await measureEdit(10_000)).toBeLessThan(1.2 * (await measureEdit(200)));
  });

  test("keeps every row within Android's limit when notes grow", async () => {
    const sync = await createIdleMapFixture(20);
    const owner = await sync.launchClient('owner');
    const note = 'n'.repeat(LIMITS.noteLength);
    for (let index = 0; index < 10; index += 1) typeText(owner, `T${index}`, note, 'note');
    await sync.setOnline(owner, false);
    await sync.restartClient(owner);
    expect(Math.max(...[...owner.device.rows.values()].map((json) => json.length))).toBeLessThan(
      MAX_ROW_LENGTH,
    );
    expect(owner.document.getTopic('T9').note).toBe(note);
  });

  test('is wiped when the member is removed', async () => {
    const sync = await createSyncFixture();
    const editor = await sync.launchClient('editor');
    await sync.runUntilIdle(sync.backend.setRole(MAP_ID, 'editor', null));
    expect(editor.status.phase).toBe('denied');
    expect(editor.device.findKeys('/copies/')).toEqual([]);
  });

  test('is loaded anew after the purge window, and revives nothing', async () => {
    const sync = await createSyncFixture();
    const owner = await sync.launchOfflineClient('owner');
    typeText(owner, 'A', 'Edited while away');
    await sync.runUntilIdle();
    owner.crash();
    sync.backend.purgeTopic(MAP_ID, 'A');
    await sync.backend.clock.advance(31 * millisecondsInDay);
    owner.setOnline(true);
    await sync.restartClient(owner);
    expect([getOutlineLines(owner.document), await sync.readServerLines()]).toEqual([
      ['Plan', '  B'],
      ['Plan', '  B'],
    ]);
    expect(owner.engine.getRecoveredEdits()).toHaveLength(1);
  });

  test('drops a purged topic even when no op is refused', async () => {
    const sync = await createSyncFixture();
    const owner = await sync.launchClient('owner');
    owner.crash();
    sync.backend.purgeTopic(MAP_ID, 'A');
    await sync.backend.clock.advance(31 * millisecondsInDay);
    await sync.restartClient(owner);
    expect(getOutlineLines(owner.document)).toEqual(['Plan', '  B']);
  });

  test.each(['/copies/', '/queues/'])('quarantines an unreadable row under %s', async (keyPart) => {
    const sync = await createSyncFixture();
    const owner = await sync.launchOfflineClient('owner');
    addChild(owner, 'C');
    await sync.runUntilIdle();
    owner.crash();
    owner.device.rows.set(owner.device.findKeys(keyPart)[0], '{"formatVersion":1,');
    owner.setOnline(true);
    await sync.restartClient(owner);
    expect(owner.status.phase).toBe('ready');
    expect(owner.device.findKeys('/unreadable/').map((key) => owner.device.rows.get(key))).toEqual([
      '{"formatVersion":1,',
    ]);
    expect(owner.errors).toHaveLength(1);
  });
});

describe('reconcileMaps', () => {
  test('makes a recent map that was never opened ready for offline use', async () => {
    const sync = await createSyncFixture();
    const owner = await sync.launchClient('owner', { mapId: null });
    owner.engine.reconcileMaps([await sync.backend.readMap(MAP_ID)]);
    await sync.setOnline(owner, false);
    await sync.restartClient(owner);
    expect(getOutlineLines(owner.document)).toEqual(INITIAL_LINES);
  });

  test.each([
    { role: null, hasCopy: false },
    { role: 'editor', hasCopy: true },
  ])('leaves hasCopy=$hasCopy for an unlisted map on which the role is $role', async ({ role, hasCopy }) => {
    const sync = await createSyncFixture();
    const editor = await sync.restartClient(await sync.launchClient('editor'), null);
    await sync.backend.setRole(MAP_ID, 'editor', role);
    await sync.runUntilIdle(editor.engine.reconcileMaps([]));
    expect(editor.device.findKeys('/copies/').length > 0).toBe(hasCopy);
  });
});

describe('a full disk', () => {
  let sync;
  let owner;
  beforeEach(async () => {
    sync = await createSyncFixture();
    owner = await sync.launchClient('owner');
  });

  async function fillDiskAndEditOffline() {
    await sync.setOnline(owner, false);
    owner.device.capacity = owner.device.usedLength;
    addChild(owner, 'C');
    await sync.backend.clock.advance(100);
  }

  test('is reported at once', async () => {
    await fillDiskAndEditOffline();
    expect(owner.notices).toEqual(['storage-full']);
    expect(owner.engine.getSummary().isStorageFull).toBe(true);
  });

  test('does not keep an edit from reaching the server', async () => {
    await fillDiskAndEditOffline();
    await sync.setOnline(owner, true);
    expect(await sync.readServerLines()).toEqual([...INITIAL_LINES, '  C']);
  });

  test('stores the earlier edits too once there is space again', async () => {
    await fillDiskAndEditOffline();
    owner.device.capacity = Infinity;
    addChild(owner, 'D');
    await sync.runUntilIdle();
    await sync.restartClient(owner);
    expect(getOutlineLines(owner.document)).toEqual([...INITIAL_LINES, '  C', '  D']);
  });

  test("evicts a closed map's copy to store the queue", async () => {
    owner.openMap(await sync.backend.seedMap('owner', createBranchData(['Other']), sync.random.nextId));
    await fillDiskAndEditOffline();
    expect(owner.device.findKeys(`/copies/${MAP_ID}/`)).toEqual([]);
    expect(owner.device.findKeys('/queues/')).toHaveLength(1);
    expect(owner.notices).toEqual([]);
  });
});
