import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { getTopic, tapTopic } from './support/canvas';
import { expectServerOutline, openEditor, openSeededMap, tapButtons } from './support/editor';
import { expect, test } from './support/fixtures';
import { setAirplaneMode, setBackendReachable, setNavigatorOnline } from './support/network';
import {
  addChildTopic,
  closeFullStoragePage,
  createOverLimitMap,
  fillLocalStorage,
  getSyncChip,
  goOffline,
  openRecoveredSheet,
  removeMember,
  waitForLocalCopy,
} from './support/sync';
import { closeSheet, getNoteInput, openDetailsTab } from './support/topicDetails';

const LINES = ['Trip', '  Go', '  Do'];
const LINES_WITH_NEW_TOPICS = ['Trip', '  Go', '    Bus', '  Do', '    Zoo'];

async function addTwoTopics(page) {
  await addChildTopic(page, 'Go', 'Bus');
  await addChildTopic(page, 'Do', 'Zoo');
}

async function writeRootNote(page, note: string) {
  await openDetailsTab(page, 'Note');
  await getNoteInput(page).tap();
  await page.keyboard.type(note);
  await closeSheet(page);
}

test('Acceptance 6: topics added in airplane mode reach the server on reconnect', async ({
  admin,
  openApp,
}) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, LINES);
  await goOffline(page, mapId);
  await addTwoTopics(page);
  await expect(getSyncChip(page)).toHaveText('Waiting to sync · 2');
  await expectServerOutline(admin, mapId, LINES);

  await setAirplaneMode(page, false);
  await expect(getSyncChip(page)).toBeHidden();
  await expectServerOutline(admin, mapId, LINES_WITH_NEW_TOPICS);
});

test('Acceptance 6: offline topics also survive a restart before reconnecting', async ({
  admin,
  openApp,
}) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, LINES);
  await goOffline(page, mapId);
  await addTwoTopics(page);
  await page.reload();
  await expect(getSyncChip(page)).toHaveText('Waiting to sync · 2');
  await expect(getTopic(page, 'Zoo')).toBeVisible();

  await setAirplaneMode(page, false);
  await expect(getSyncChip(page)).toBeHidden();
  await expectServerOutline(admin, mapId, LINES_WITH_NEW_TOPICS);
});

test('an interrupted replay keeps both versions of a note and adds each topic once', async ({
  admin,
  openApp,
}) => {
  const { page, mapId, teammate } = await openSeededMap({ admin, openApp }, LINES);
  const readNote = async () => (await admin.db.doc(`maps/${mapId}/topics/root`).get()).get('note');
  await goOffline(page, mapId);
  await writeRootNote(page, 'By train');
  await addTwoTopics(page);
  await page.reload();
  await expect(getSyncChip(page)).toHaveText('Waiting to sync · 3');

  const teammatePage = await openEditor(openApp, teammate, mapId);
  await writeRootNote(teammatePage, 'By ferry');
  await expect.poll(readNote).toBe('<p>By ferry</p>');

  let droppedReplyCount = 0;
  await page.route(/documents:commit/, async (route) => {
    if (droppedReplyCount > 0 || !route.request().postData()?.includes('/topics/')) return route.continue();
    droppedReplyCount += 1;
    await route.fetch();
    await route.abort('connectionreset');
  });
  await setAirplaneMode(page, false);
  await expect(getSyncChip(page)).toBeHidden();
  await expectServerOutline(admin, mapId, LINES_WITH_NEW_TOPICS);
  expect(droppedReplyCount).toBe(1);

  for (const memberPage of [page, teammatePage]) {
    const sheet = await openRecoveredSheet(memberPage);
    await expect(sheet).toContainText("2 versions of this topic's note");
    await expect(sheet.getByText(/^By /)).toHaveText(['By train', 'By ferry']);
  }
  await tapButtons(teammatePage, 'Restore');
  await expect.poll(readNote).toBe('<p>By ferry</p>');
  await expect(page.getByRole('dialog').getByText(/^By /)).toHaveText(['By ferry', 'By train']);
});

test('starting with the backend down shows the banner and the whole local map', async ({
  admin,
  openApp,
}) => {
  const owner = await seedAccount(admin);
  const { mapId } = await seedMap(admin.db, { owner, content: createBranchData(LINES) });
  const page = await openApp(owner);
  await waitForLocalCopy(page, mapId);
  // The list's cache is written with a delay.
  await page.waitForFunction(
    (id) => Object.entries(localStorage).some(([key, json]) => !key.includes('/sync/') && json.includes(id)),
    mapId,
  );

  await setBackendReachable(page, false);
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.getByText('Trip', { exact: true }).tap();
  for (const text of ['Trip', 'Go', 'Do']) await expect(getTopic(page, text)).toBeVisible();
});

test('edits of a removed member are reported and can be copied from Recovered', async ({
  admin,
  openApp,
}) => {
  const [owner, editor] = [await seedAccount(admin), await seedAccount(admin)];
  const { mapId } = await seedMap(admin.db, { owner, editors: [editor], content: createBranchData(LINES) });
  const page = await openEditor(openApp, editor, mapId);
  await goOffline(page, mapId);
  await addTwoTopics(page);
  await removeMember(admin, mapId, editor.userId);

  await setAirplaneMode(page, false);
  await expect(page.getByText('Some changes could not be saved')).toBeVisible();
  await page.goto('/recovered');
  await tapButtons(page, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Bus\nZoo');
  await expectServerOutline(admin, mapId, LINES);
});

test("two tabs keep their own queues, and one sends the other's after it closes", async ({
  admin,
  openApp,
}) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, LINES);
  await goOffline(page, mapId);
  await addChildTopic(page, 'Go', 'Bus');

  const secondTab = await page.context().newPage();
  await setNavigatorOnline(secondTab, true);
  await secondTab.goto(`/map/${mapId}`);
  await expect(getTopic(secondTab, 'Do')).toBeVisible();
  await goOffline(secondTab, mapId);
  await addChildTopic(secondTab, 'Do', 'Zoo');
  await expect(getSyncChip(secondTab)).toHaveText('Waiting to sync · 1');
  await secondTab.close();
  const countQueueLocks = async () =>
    (await navigator.locks.query()).held.filter(({ name }) => name.includes('/queues/')).length;
  await expect.poll(() => page.evaluate(countQueueLocks)).toBe(1);

  await setAirplaneMode(page, false);
  await expectServerOutline(admin, mapId, LINES_WITH_NEW_TOPICS);
});

test('a full disk is reported at once, and the edit still syncs', async ({
  admin,
  openApp,
  consoleErrors,
}) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, LINES);
  await goOffline(page, mapId);
  await fillLocalStorage(page);
  await tapTopic(page, 'Go');
  await tapButtons(page, 'Delete');
  await expect(getSyncChip(page)).toHaveText('Waiting to sync · 1 · Storage full');

  await setAirplaneMode(page, false);
  await expectServerOutline(admin, mapId, ['Trip', '  Do']);
  await closeFullStoragePage(page, consoleErrors);
});

test('a map made offline and refused for the limit waits under Recovered until it is within the limit', async ({
  admin,
  openApp,
}) => {
  const owner = await seedAccount(admin);
  const page = await openApp(owner);
  const otherMapIds = await createOverLimitMap(admin, page, owner);
  await page.goto('/recovered');
  await expect(page.getByText('Waiting for room in your plan')).toBeVisible();

  await admin.db.doc(`maps/${otherMapIds[0]}`).update({ deleted: true, deletedAt: new Date() });
  await expect(page.getByText('Nothing to recover')).toBeVisible();
  const ownedMaps = await admin.db.collection('maps').where('ownerId', '==', owner.userId).get();
  expect(ownedMaps.docs.map((map) => map.get('title'))).toContain('Untitled map');
});
