import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { callBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  chooseMapAction,
  getListedTitles,
  getMapRow,
  listOwnedTitles,
  seedTitledMaps,
  swipeMapRow,
  tapDialogButton,
} from './support/mapList';
import { setAirplaneMode } from './support/network';
import { getSettledCenter } from './support/touch';

test('search narrows My Maps to the matching titles', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  await seedTitledMaps(admin.db, owner, ['Café menu', 'Budget']);
  const page = await openApp(owner);

  await page.getByRole('textbox', { name: 'Search maps' }).fill(' CAFE');
  await expect.poll(() => getListedTitles(page)).toEqual(['Café menu']);
});

test('My Maps sorts by recent edits, or by title when chosen', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  await seedTitledMaps(admin.db, owner, ['Budget', 'agenda', 'Clients']);
  const page = await openApp(owner);
  await expect.poll(() => getListedTitles(page)).toEqual(['Clients', 'agenda', 'Budget']);

  await page.getByRole('button', { name: 'Sort by' }).tap();
  await page.getByRole('radio', { name: 'Title' }).tap();
  await expect.poll(() => getListedTitles(page)).toEqual(['agenda', 'Budget', 'Clients']);
});

test('the owner deletes a map by swiping, and Undo restores it', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  await seedTitledMaps(admin.db, owner, ['Budget']);
  const page = await openApp(owner);

  await swipeMapRow(page, 'Budget');
  await tapDialogButton(page, 'Delete');
  await expect(page.getByText('No maps yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(getMapRow(page, 'Budget')).toContainText('Owner');
});

test('a cancelled swipe with a mouse neither deletes nor opens the map', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  await seedTitledMaps(admin.db, owner, ['Budget']);
  const page = await openApp(owner, '/', { isMobile: false });

  const { x, y } = await getSettledCenter(getMapRow(page, 'Budget'));
  await page.mouse.move(x + 80, y);
  await page.mouse.down();
  await page.mouse.move(x - 80, y, { steps: 12 });
  await page.mouse.up();
  await tapDialogButton(page, 'Cancel');

  await expect(page).toHaveURL('/');
  expect(await listOwnedTitles(admin.db, owner)).toEqual(['Budget']);
});

test('a collaborator leaves a map by swiping', async ({ admin, openApp }) => {
  const [owner, editor] = [await seedAccount(admin), await seedAccount(admin)];
  const [mapId] = await seedTitledMaps(admin.db, owner, ['Budget'], { editors: [editor] });
  const page = await openApp(editor);

  await swipeMapRow(page, 'Budget');
  await tapDialogButton(page, 'Leave');
  await expect(page.getByText('No maps yet')).toBeVisible();
  expect((await admin.db.doc(`maps/${mapId}`).get()).data()).toMatchObject({
    deleted: false,
    memberIds: [owner.userId],
  });
});

test('a map created and renamed offline is listed, and syncs on reconnect', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  const page = await openApp(owner);
  await expect(page.getByText('No maps yet')).toBeVisible();
  await setAirplaneMode(page, true);

  await page.getByRole('button', { name: 'Create' }).tap();
  await expect(page.getByTestId('map-canvas')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await chooseMapAction(page, 'Untitled map', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Train ideas');
  await tapDialogButton(page, 'Rename');
  await expect(getMapRow(page, 'Train ideas')).toContainText('Waiting to sync');

  await setAirplaneMode(page, false);
  await expect(getMapRow(page, 'Train ideas')).toContainText('Edited');
  await expect.poll(() => listOwnedTitles(admin.db, owner)).toEqual(['Train ideas']);
});

test('a map deleted before it has synced never reaches the server', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  await seedTitledMaps(admin.db, owner, ['Budget']);
  const page = await openApp(owner);
  await expect(getMapRow(page, 'Budget')).toBeVisible();
  await setAirplaneMode(page, true);

  await page.getByRole('button', { name: 'New map' }).tap();
  await expect(page.getByTestId('map-canvas')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await chooseMapAction(page, 'Untitled map', 'Delete');
  await tapDialogButton(page, 'Delete');
  // This later edit shows when the queues have drained.
  await chooseMapAction(page, 'Budget', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Costs');
  await tapDialogButton(page, 'Rename');
  await setAirplaneMode(page, false);

  await expect.poll(() => listOwnedTitles(admin.db, owner)).toEqual(['Costs']);
  expect(await getListedTitles(page)).toEqual(['Costs']);
});

test("a duplicate keeps the content and theme, and clears other people's assignments", async ({
  admin,
  openApp,
}) => {
  const [owner, editor] = [await seedAccount(admin), await seedAccount(admin)];
  const content = createBranchData(['Budget', '  Rent', '  Food'], {
    Rent: { note: '<p>Monthly</p>', slideOrder: 1, task: { assigneeId: owner.userId } },
  });
  content.connections.push({ fromIndex: 1, toIndex: 2, label: 'limits' });
  await seedMap(admin.db, { owner, editors: [editor], content, mapFields: { themeId: 'paper' } });
  const page = await openApp(editor);

  await chooseMapAction(page, 'Budget', 'Duplicate');
  await expect(page).toHaveURL(/\/map\//);
  const copyRef = admin.db.doc(`maps/${new URL(page.url()).pathname.split('/').pop()}`);
  const readRecords = async (entity) =>
    (await copyRef.collection(entity).get()).docs.map((record) => record.data());

  await expect.poll(() => readRecords('connections')).toMatchObject([{ label: 'limits' }]);
  expect((await copyRef.get()).data()).toMatchObject({
    title: 'Budget (copy)',
    themeId: 'paper',
    memberIds: [editor.userId],
  });
  expect(await readRecords('topics')).toContainEqual(
    expect.objectContaining({ text: 'Rent', note: '<p>Monthly</p>', slideOrder: 1 }),
  );
  expect(await readRecords('tasks')).toMatchObject([{ assigneeId: null }]);
});

test('restoring at the limit opens Plans, and finishes after the upgrade', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  const [mapId] = await seedTitledMaps(admin.db, owner, ['Old', 'A', 'B', 'C']);
  await callBackend(admin, owner, 'deleteMap', { mapId });
  const page = await openApp(owner, '/trash');
  await expect(getMapRow(page, 'Old')).toContainText('30 days left');

  await chooseMapAction(page, 'Old', 'Restore');
  await expect(page.getByText('Basic holds 3 maps')).toBeVisible();
  await page.getByRole('button', { name: 'Try Personal free' }).tap();
  await expect(page.getByText('The Trash is empty')).toBeVisible();
  expect(await listOwnedTitles(admin.db, owner)).toEqual(['A', 'B', 'C', 'Old']);
});

test('a map in the Trash can be deleted permanently', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  const [mapId] = await seedTitledMaps(admin.db, owner, ['Old']);
  await callBackend(admin, owner, 'deleteMap', { mapId });
  const page = await openApp(owner, '/trash');

  await chooseMapAction(page, 'Old', 'Delete for good');
  await tapDialogButton(page, 'Delete');
  await expect(page.getByText('The Trash is empty')).toBeVisible();
  await expect.poll(async () => (await admin.db.doc(`maps/${mapId}`).get()).exists).toBe(false);
});
