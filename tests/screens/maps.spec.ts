import { subHours } from 'date-fns/subHours';
import { Timestamp } from 'firebase-admin/firestore';

import { buildRevisionMap } from '@/dev/seed/samples/revisionMap';
import { buildHiringMap, buildLaunchMap, buildOffsiteMap } from '@/dev/seed/samples/teamMaps';
import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';

import { callBackend } from '../e2e/support/backend';
import { expect, test } from '../e2e/support/fixtures';
import { getMapRow, seedTitledMaps, swipeMapRow, tapDialogButton } from '../e2e/support/mapList';
import { setAirplaneMode } from '../e2e/support/network';
import { captureScreen } from './support/captureScreen';

const LONG_TITLE = 'Everything we still have to decide before the office moves across the river in September';

async function seedMapList(admin) {
  const sam = await seedAccount(admin);
  const ana = await seedAccount(admin, { displayName: 'Ana Lee' });
  const alexandra = await seedAccount(admin, { displayName: 'Alexandra Featherstonehaugh-Okafor' });
  const getMapFields = (themeId, hoursAgo) => ({
    themeId,
    updatedAt: Timestamp.fromDate(subHours(Date.now(), hoursAgo)),
  });
  const launch = await seedMap(admin.db, {
    owner: sam,
    editors: [ana],
    content: buildLaunchMap(sam.userId, ana.userId),
  });
  const revision = await seedMap(admin.db, {
    owner: sam,
    content: buildRevisionMap(sam.userId),
    mapFields: getMapFields('paper', 24),
  });
  await seedMap(admin.db, {
    owner: ana,
    editors: [sam],
    content: buildOffsiteMap(ana.userId, sam.userId),
    mapFields: getMapFields('ocean', 1),
  });
  await seedMap(admin.db, {
    owner: ana,
    viewers: [sam],
    content: buildHiringMap(ana.userId),
    mapFields: getMapFields('ember', 96),
  });
  await seedTitledMaps(admin.db, alexandra, [LONG_TITLE], {
    editors: [sam],
    mapFields: getMapFields('aurora', 900),
  });
  return { sam, ownedMapIds: [launch.mapId, revision.mapId] };
}

test('My Maps', async ({ admin, openApp }) => {
  const page = await openApp((await seedMapList(admin)).sam);
  await expect(page.getByText('2 of 3 maps on Basic')).toBeVisible();
  await captureScreen(page, 'maps');

  await swipeMapRow(page, 'Spring launch');
  await expect(page.getByText('Delete this map?')).toBeVisible();
  await captureScreen(page, 'maps-delete');
  await tapDialogButton(page, 'Cancel');

  await page.getByRole('button', { name: 'Actions for Spring launch' }).tap();
  await captureScreen(page, 'maps-menu');
  await tapDialogButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('');
  await tapDialogButton(page, 'Rename');
  await expect(page.getByText('Give your map a title')).toBeVisible();
  await captureScreen(page, 'maps-rename');
  await tapDialogButton(page, 'Cancel');

  await setAirplaneMode(page, true);
  await expect(page.getByText(/offline/i)).toBeVisible();
  await captureScreen(page, 'maps-offline');

  await page.getByRole('textbox', { name: 'Search maps' }).fill('zebra');
  await expect(page.getByText('No maps match')).toBeVisible();
  await captureScreen(page, 'maps-no-results');
});

test('My Maps from empty to a map refused for the limit', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  const page = await openApp(account);
  await expect(page.getByText('No maps yet')).toBeVisible();
  await captureScreen(page, 'maps-empty');

  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Create' }).tap();
  await expect(page.getByTestId('map-canvas')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(getMapRow(page, 'Untitled map')).toBeVisible();
  await captureScreen(page, 'maps-waiting-to-sync');

  await seedTitledMaps(admin.db, account, ['Garden', 'Reading list', 'Budget']);
  await setAirplaneMode(page, false);
  await expect(page.getByText('1 item in Recovered')).toBeVisible();
  await expect(page.getByRole('button', { name: 'View', exact: true })).toBeHidden();
  await captureScreen(page, 'maps-recovered-notice');
});

test('My Maps with no connection and no stored list', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin));
  await expect(page.getByText('No maps yet')).toBeVisible();
  await setAirplaneMode(page, true);
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.endsWith('/queries'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
  await expect(page.getByText("Can't load your maps")).toBeVisible();
  await captureScreen(page, 'maps-unreachable');
});

test('Trash', async ({ admin, openApp }) => {
  const { sam, ownedMapIds } = await seedMapList(admin);
  const page = await openApp(sam, '/trash');
  await expect(page.getByText('The Trash is empty')).toBeVisible();
  await captureScreen(page, 'trash-empty');

  for (const mapId of ownedMapIds) await callBackend(admin, sam, 'deleteMap', { mapId });
  await expect(getMapRow(page, 'Biology revision')).toBeVisible();
  await captureScreen(page, 'trash');
  await getMapRow(page, 'Biology revision').tap();
  await captureScreen(page, 'trash-menu');
  await tapDialogButton(page, 'Delete for good');
  await captureScreen(page, 'trash-delete-for-good');
});
