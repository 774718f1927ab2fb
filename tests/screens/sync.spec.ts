import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { buildWriteStamp } from '@/functions/src/shared/maps';
import { tapTopic } from '@/tests/e2e/support/canvas';
import { getEntryField, openEditor, tapButtons } from '@/tests/e2e/support/editor';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { setAirplaneMode } from '@/tests/e2e/support/network';
import {
  addChildTopic,
  closeFullStoragePage,
  createOverLimitMap,
  fillLocalStorage,
  getSyncChip,
  goOffline,
  openRecoveredSheet,
  removeMember,
} from '@/tests/e2e/support/sync';
import { closeSheet } from '@/tests/e2e/support/topicDetails';
import { createBranchData } from '@/tests/support/branchData';

import { captureScreen } from './support/captureScreen';

async function openSharedMapOffline({ admin, openApp }) {
  const [owner, editor] = [await seedAccount(admin), await seedAccount(admin)];
  const content = createBranchData(['Launch', '  Ads', '  PR']);
  const { mapId, topicIdsByText } = await seedMap(admin.db, {
    owner,
    editors: [editor],
    content,
    title: 'Spring launch',
  });
  const page = await openEditor(openApp, editor, mapId);
  await goOffline(page, mapId);
  const updateTopic = (text, fields) =>
    admin.db
      .doc(`maps/${mapId}/topics/${topicIdsByText[text]}`)
      .update({ ...fields, ...buildWriteStamp(owner.userId) });
  return { page, mapId, editor, updateTopic };
}

async function renameTopic(page, text: string, newText: string) {
  await tapButtons(page, 'Fit');
  await tapTopic(page, text);
  await tapButtons(page, 'Edit');
  await getEntryField(page).fill(newText);
  await tapButtons(page, 'Done');
}

test('offline editing, and the Recovered sheet', async ({ admin, openApp }) => {
  const { page, updateTopic } = await openSharedMapOffline({ admin, openApp });
  await captureScreen(page, 'sync-offline');
  await openRecoveredSheet(page);
  await captureScreen(page, 'recovered-sheet-empty');
  await closeSheet(page);
  await renameTopic(page, 'Ads', 'Radio ads');
  await renameTopic(page, 'PR', 'Press kit');
  await captureScreen(page, 'sync-waiting');

  await updateTopic('Ads', { text: 'Podcast ads' });
  await updateTopic('PR', { deleted: true });
  await setAirplaneMode(page, false);
  await expect(getSyncChip(page)).toBeHidden();
  await expect(page.getByText('2 versions')).toBeVisible();
  await tapButtons(page, 'Fit');
  await captureScreen(page, 'sync-two-versions');
  await expect(await openRecoveredSheet(page)).toContainText('Podcast ads');
  await captureScreen(page, 'recovered-sheet');
});

test('text that a deletion had not seen', async ({ admin, openApp }) => {
  const { page, updateTopic } = await openSharedMapOffline({ admin, openApp });
  await tapTopic(page, 'PR');
  await tapButtons(page, 'Delete');
  await updateTopic('PR', { text: 'Press kit', note: '<p>Send it by Friday.</p>' });
  await setAirplaneMode(page, false);
  await expect(await openRecoveredSheet(page)).toContainText('Send it by Friday.');
  await captureScreen(page, 'recovered-sheet-deleted');
});

test('changes refused after losing access', async ({ admin, openApp }) => {
  const { page, mapId, editor } = await openSharedMapOffline({ admin, openApp });
  await addChildTopic(page, 'Ads', 'Radio spots');
  await addChildTopic(page, 'PR', 'Press kit');
  await removeMember(admin, mapId, editor.userId);
  await setAirplaneMode(page, false);
  await expect(page.getByText('Some changes could not be saved')).toBeVisible();
  await captureScreen(page, 'sync-refused');
  await page.goto('/recovered');
  await expect(page.getByText('Radio spots')).toBeVisible();
  await captureScreen(page, 'recovered');
  await tapButtons(page, 'Discard');
  await captureScreen(page, 'recovered-discard');
  await page.getByRole('button', { name: 'Discard', exact: true }).last().tap();
  await expect(page.getByText('Nothing to recover')).toBeVisible();
  await captureScreen(page, 'recovered-empty');
});

test('a map refused for the limit', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  const page = await openApp(owner);
  await createOverLimitMap(admin, page, owner);
  await captureScreen(page, 'sync-over-limit');
  await page.goto('/recovered');
  await expect(page.getByText('Untitled map')).toBeVisible();
  await captureScreen(page, 'recovered-over-limit');
});

test('a full disk', async ({ admin, openApp, consoleErrors }) => {
  const { page } = await openSharedMapOffline({ admin, openApp });
  await fillLocalStorage(page);
  await renameTopic(page, 'Ads', 'Radio ads');
  await expect(getSyncChip(page)).toContainText('Storage full');
  await captureScreen(page, 'sync-storage-full');
  await closeFullStoragePage(page, consoleErrors);
});
