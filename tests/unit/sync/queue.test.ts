import { acceptCommand } from '@/src/lib/model/commandResult';
import { addConnection, setConnectionLabel } from '@/src/lib/model/commands/connections';
import { setTextField, styleTopic } from '@/src/lib/model/commands/editTopic';
import { addTask, updateTask } from '@/src/lib/model/commands/tasks';
import { changeListPatch, updateRecordPatch } from '@/src/lib/model/patch';
import { getOutlineLines } from '@/tests/support/branchData';

import { addChild, createSyncFixture, INITIAL_LINES, MAP_ID, typeText } from './syncFixture';

let sync;
beforeEach(async () => {
  sync = await createSyncFixture();
});

describe('offline edits', () => {
  test('count as one waiting change per record', async () => {
    const owner = await sync.launchOfflineClient('owner');
    addChild(owner, 'C');
    typeText(owner, 'C', 'Catering');
    addChild(owner, 'D');
    expect(owner.status).toMatchObject({ pendingCount: 2, isOffline: true });
  });

  test('are on screen after a restart', async () => {
    const owner = await sync.launchOfflineClient('owner');
    addChild(owner, 'C');
    await sync.runUntilIdle();
    await sync.restartClient(owner);
    expect(getOutlineLines(owner.document)).toEqual([...INITIAL_LINES, '  C']);
  });

  test('replay in order across restarts, even when the device clock goes back', async () => {
    const owner = await sync.launchOfflineClient('owner');
    for (const launchCount of [1, 2, 3, 4]) {
      owner.clock.skewMs = -launchCount * 1e9;
      typeText(owner, 'A', `Launch ${launchCount}`);
      await sync.runUntilIdle();
      await sync.restartClient(owner);
    }
    await sync.setOnline(owner, true);
    expect(await sync.readServerLines()).toEqual(['Plan', '  Launch 4', '  B']);
    expect(owner.document.getRecoveredTexts('A')).toEqual([]);
  });

  test('of a map that is not open drain on reconnect', async () => {
    const owner = await sync.launchOfflineClient('owner');
    addChild(owner, 'C');
    await sync.runUntilIdle();
    await sync.restartClient(owner, null);
    await sync.setOnline(owner, true);
    expect(await sync.readServerLines()).toEqual([...INITIAL_LINES, '  C']);
    expect(owner.device.findKeys('/queues/')).toEqual([]);
  });

  test('store consecutive typing as one op', async () => {
    const owner = await sync.launchOfflineClient('owner');
    addChild(owner, 'C');
    ['H', 'Ha', 'Hall'].forEach((note) => typeText(owner, 'A', note, 'note'));
    expect(owner.engine.getPendingPatches().get(MAP_ID).slice(1)).toMatchObject([
      { id: 'A', fields: { note: 'Hall' }, replacedText: { note: '' } },
    ]);
  });

  test('are each reported once as queued, also when typing merges them', async () => {
    const owner = await sync.launchOfflineClient('owner');
    const reportedTexts = [];
    owner.engine.subscribeToQueuedPatches((patches) =>
      reportedTexts.push(...patches.map(({ patch }) => patch.fields.text)),
    );
    ['H', 'Hall'].forEach((text) => typeText(owner, 'A', text));
    await sync.runUntilIdle();
    expect(reportedTexts).toEqual(['H', 'Hall']);
  });

  test("put a map's new title and theme in the summary", async () => {
    const { engine } = await sync.launchOfflineClient('owner');
    await sync.runUntilIdle(engine.updateMap(MAP_ID, { title: 'Renamed' }));
    await sync.runUntilIdle(engine.updateMap(MAP_ID, { themeId: 'paper' }));
    expect(engine.getSummary().pendingMapFields).toEqual({
      [MAP_ID]: { title: 'Renamed', themeId: 'paper' },
    });
  });

  test('stay stored when the engine stops', async () => {
    const owner = await sync.launchOfflineClient('owner');
    addChild(owner, 'C');
    await sync.runUntilIdle(owner.engine.stop());
    await sync.launchClient('owner', { device: owner.device });
    expect(await sync.readServerLines()).toEqual([...INITIAL_LINES, '  C']);
  });

  test('are never sent by another account on the same device', async () => {
    const owner = await sync.launchOfflineClient('owner');
    addChild(owner, 'C');
    await sync.runUntilIdle(owner.engine.stop());
    const editor = await sync.launchClient('editor', { device: owner.device });
    expect(getOutlineLines(editor.document)).toEqual(INITIAL_LINES);
  });
});

describe('a commit', () => {
  test('whose reply was lost does not overwrite newer text when it is retried', async () => {
    const owner = await sync.launchClient('owner');
    const editor = await sync.launchClient('editor');
    owner.faults.lostReplyRate = 1;
    typeText(owner, 'A', 'Older');
    await sync.runUntilIdle();
    typeText(editor, 'A', 'Newer');
    await sync.setOnline(owner, false);
    owner.faults.lostReplyRate = 0;
    await sync.setOnline(owner, true);
    expect(owner.status.pendingCount).toBe(0);
    expect(owner.document.getTopic('A').text).toBe('Newer');
  });

  test('that hangs is retried, and applied once when it arrives late', async () => {
    const owner = await sync.launchClient('owner');
    owner.faults.stallRate = 1;
    addChild(owner, 'C');
    await sync.runUntilIdle();
    owner.faults.stallRate = 0;
    await sync.runUntilIdle();
    expect(owner.status.pendingCount).toBe(0);
    expect(sync.backend.commitCount).toBe(1);
  });

  test('is halved until it fits a server that accepts only 20 writes', async () => {
    sync.backend.maxCommitWrites = 20;
    const owner = await sync.launchOfflineClient('owner');
    for (let index = 0; index < 300; index += 1) addChild(owner, `T${index}`);
    await sync.setOnline(owner, true);
    expect(await sync.readServerLines()).toHaveLength(303);
    expect(owner.notices).toEqual([]);
  });
});

describe('a lone surrogate', () => {
  test('is sent as the replacement character', async () => {
    const owner = await sync.launchClient('owner');
    typeText(owner, 'A', '😀\uD83D');
    await sync.runUntilIdle();
    expect(await sync.readServerLines()).toEqual(['Plan', '  😀\uFFFD', '  B']);
  });

  test('in the replaced text is not a conflict', async () => {
    const owner = await sync.launchClient('owner');
    typeText(owner, 'A', '\uD83D');
    await sync.runUntilIdle();
    owner.execute(setTextField(owner.document, 'A', 'text', 'Agenda', '\uD83D'));
    await sync.runUntilIdle();
    expect(owner.document.getRecoveredTexts('A')).toEqual([]);
  });

  test("is replaced in a new map's title", async () => {
    const owner = await sync.launchClient('owner');
    const mapId = await sync.runUntilIdle(owner.engine.createMap({ title: '\uDE00Trip' }));
    expect(await sync.backend.readMap(mapId)).toMatchObject({ title: '\uFFFDTrip' });
  });
});

describe('concurrent edits', () => {
  let owner;
  let editor;
  beforeEach(async () => {
    owner = await sync.launchOfflineClient('owner');
    editor = await sync.launchClient('editor');
  });

  test('to different fields of a topic both survive', async () => {
    owner.execute(styleTopic(owner.document, 'A', { fillColor: '#112233' }, 'topic'));
    typeText(editor, 'A', 'Agenda');
    await sync.setOnline(owner, true);
    expect(editor.document.getTopic('A')).toMatchObject({ text: 'Agenda', fillColor: '#112233' });
  });

  test('that add a link each keep both links', async () => {
    const addLink = (client, value) =>
      client.execute(acceptCommand([changeListPatch('A', { field: 'links', action: 'add', value })]));
    addLink(owner, 'https://example.com/owner');
    addLink(editor, 'https://example.com/editor');
    await sync.setOnline(owner, true);
    expect(owner.document.getTopic('A').links).toEqual([
      'https://example.com/editor',
      'https://example.com/owner',
    ]);
  });

  test('that connect the same pair keep the first direction and its label', async () => {
    owner.execute(addConnection(owner.document, 'A', 'B'));
    editor.execute(addConnection(editor.document, 'B', 'A'));
    editor.execute(setConnectionLabel(editor.document, 'A_B', 'feeds'));
    await sync.setOnline(owner, true);
    expect(owner.document.getConnections()).toMatchObject([{ fromTopicId: 'B', label: 'feeds' }]);
  });

  test('that add a task to the same topic merge its fields', async () => {
    owner.execute(addTask(owner.document, 'A', 'owner'));
    editor.execute(addTask(editor.document, 'A', 'editor'));
    editor.execute(updateTask(editor.document, 'A', { dueDate: '2026-03-01' }));
    await sync.setOnline(owner, true);
    expect(owner.document.getTask('A')).toMatchObject({ assigneeId: 'owner', dueDate: '2026-03-01' });
  });
});

describe('a map created offline', () => {
  test('opens at once, owned by its creator', async () => {
    const owner = await sync.launchOfflineClient('owner');
    owner.openMap(await sync.runUntilIdle(owner.engine.createMap({ title: 'Trip', themeId: 'paper' })));
    await sync.runUntilIdle();
    expect(owner.status).toMatchObject({
      phase: 'ready',
      isComplete: true,
      role: 'owner',
      map: { title: 'Trip', themeId: 'paper' },
    });
    expect(owner.engine.getSummary().pendingMaps).toEqual([owner.status.map]);
  });

  test('reaches the server with its edits and its new title', async () => {
    const owner = await sync.launchOfflineClient('owner');
    const mapId = await sync.runUntilIdle(owner.engine.createMap({ title: 'Trip' }));
    await sync.restartClient(owner, mapId);
    addChild(owner, 'Tickets');
    owner.session.updateMap({ title: 'Lisbon' });
    await sync.setOnline(owner, true);
    expect(await sync.readServerLines(mapId)).toEqual(['Trip', '  Tickets']);
    expect(await sync.backend.readMap(mapId)).toMatchObject({ title: 'Lisbon' });
    expect(owner.engine.getSummary().pendingMaps).toEqual([]);
  });
});

describe('two browser tabs', () => {
  let firstTab;
  let secondTab;
  beforeEach(async () => {
    firstTab = await sync.launchOfflineClient('owner');
    secondTab = await sync.launchOfflineClient('owner', { device: firstTab.device });
    addChild(firstTab, 'First', 'A');
    addChild(secondTab, 'Second', 'B');
    await sync.runUntilIdle();
  });

  test("leave each other's queue alone", async () => {
    await sync.setOnline(secondTab, true);
    expect(await sync.readServerLines()).toEqual([...INITIAL_LINES, '    Second']);
    expect(firstTab.device.findKeys('/queues/')).toHaveLength(1);
  });

  test("adopt a closed tab's queue", async () => {
    firstTab.crash();
    await sync.setOnline(secondTab, true);
    expect(await sync.readServerLines()).toEqual(['Plan', '  A', '    First', '  B', '    Second']);
  });
});

describe('the map document', () => {
  const readVersion = async () => (await sync.backend.readMap(MAP_ID)).version;

  test('is touched once for a minute of edits', async () => {
    const owner = await sync.launchClient('owner');
    for (let second = 0; second < 70; second += 1) {
      typeText(owner, 'A', `Edit ${second}`);
      await sync.backend.clock.advance(1_000);
    }
    expect(await readVersion()).toBe(2);
  });

  test('gets a thumbnail on leaving an edited map', async () => {
    const owner = await sync.launchClient('owner');
    addChild(owner, 'C');
    owner.closeMap();
    await sync.runUntilIdle();
    expect((await sync.backend.readMap(MAP_ID)).thumbnail).not.toBe('');
  });

  test('is touched after an edit to a map that is not open', async () => {
    const owner = await sync.launchClient('owner', { mapId: null });
    await sync.runUntilIdle(
      owner.engine.submitPatches(MAP_ID, [updateRecordPatch('topics', 'A', { collapsed: true })]),
    );
    expect(await readVersion()).toBe(2);
  });

  test('is not touched by reading', async () => {
    (await sync.launchClient('owner')).closeMap();
    await sync.runUntilIdle();
    expect(await readVersion()).toBe(1);
  });
});
