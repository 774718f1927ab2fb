import { buildWriteStamp } from '@/functions/src/shared/maps';

import { getTopic, tapTopic } from './support/canvas';
import {
  expectServerOutline,
  getButton,
  getEntryField,
  openEditor,
  openSeededMap,
  readServerRecords,
  tapButtons,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { tapCenter } from './support/touch';

const OUTLINE = ['Plan', '  A', '  B'];

async function typeTopic(page, toolbarButton: string, text: string) {
  await tapButtons(page, toolbarButton);
  await getEntryField(page).fill(text);
  await tapButtons(page, 'Done');
}

function pollTopic(admin, mapId: string, topicId: string) {
  return expect.poll(async () => (await admin.db.doc(`maps/${mapId}/topics/${topicId}`).get()).data());
}

test('deleting 6 topics asks first, and undo restores them', async ({ admin, openApp }) => {
  const lines = ['Plan', '  A', '    1', '    2', '    3', '    4', '    5'];
  const { page, mapId } = await openSeededMap({ admin, openApp }, lines);
  await tapTopic(page, 'A');
  await tapButtons(page, 'Delete');
  await page
    .getByRole('alertdialog', { name: 'Delete 6 topics?' })
    .getByRole('button', { name: 'Delete' })
    .tap();
  await expectServerOutline(admin, mapId, ['Plan']);
  await getButton(page, 'Undo').first().tap();
  await expectServerOutline(admin, mapId, lines);
});

test('deleting 5 topics does not ask', async ({ admin, openApp }) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, [
    'Plan',
    '  A',
    '    1',
    '    2',
    '    3',
    '    4',
  ]);
  await tapTopic(page, 'A');
  await tapButtons(page, 'Delete');
  await expectServerOutline(admin, mapId, ['Plan']);
});

test("undoing my colour keeps a teammate's rename", async ({ admin, openApp }) => {
  const { page, mapId, teammate, topicIdsByText } = await openSeededMap({ admin, openApp }, OUTLINE);
  const teammatePage = await openEditor(openApp, teammate, mapId);
  await tapTopic(page, 'A');
  await tapButtons(page, 'Style');
  await page.getByRole('radio', { name: 'Fill: Sky' }).tap();
  await tapButtons(page, 'Close');
  await pollTopic(admin, mapId, topicIdsByText.A).toMatchObject({ fillColor: '#5AC8FA' });

  await tapTopic(teammatePage, 'A');
  await typeTopic(teammatePage, 'Edit', 'Theirs');
  await expect(getTopic(page, 'Theirs')).toBeVisible();
  await tapButtons(page, 'Undo');

  await pollTopic(admin, mapId, topicIdsByText.A).toMatchObject({ text: 'Theirs', fillColor: null });
});

test('undoing my new topic keeps the child that a teammate added to it', async ({ admin, openApp }) => {
  const { page, mapId, teammate } = await openSeededMap({ admin, openApp }, ['Plan']);
  const teammatePage = await openEditor(openApp, teammate, mapId);
  await typeTopic(page, 'Child', 'Mine');
  await tapTopic(teammatePage, 'Mine');
  await typeTopic(teammatePage, 'Child', 'Theirs');
  await expect(getTopic(page, 'Theirs')).toBeAttached();

  await tapButtons(page, 'Undo');

  await expect(page.getByText('their work was kept')).toBeVisible();
  await expectServerOutline(admin, mapId, ['Plan', '  Mine', '    Theirs']);
});

test('an unknown field, shape, icon and theme survive an edit', async ({ admin, openApp }) => {
  const { page, mapId, owner, topicIdsByText } = await openSeededMap({ admin, openApp }, OUTLINE, {
    mapFields: { themeId: 'web-only' },
  });
  const foreignFields = { shape: 'cloud', icon: 'web:42', boundary: { style: 'wavy' } };
  await admin.db
    .doc(`maps/${mapId}/topics/${topicIdsByText.A}`)
    .update({ ...foreignFields, text: 'Web', ...buildWriteStamp(owner.userId) });
  await tapTopic(page, 'Web');
  await typeTopic(page, 'Edit', 'Phone');
  await pollTopic(admin, mapId, topicIdsByText.A).toMatchObject({ ...foreignFields, text: 'Phone' });
  expect((await admin.db.doc(`maps/${mapId}`).get()).get('themeId')).toBe('web-only');
});

test('an icon is found by search and applied to the branch', async ({ admin, openApp }) => {
  const { page, mapId, topicIdsByText } = await openSeededMap({ admin, openApp }, OUTLINE);
  await tapButtons(page, 'Style');
  await page.getByRole('tab', { name: 'Icon' }).tap();
  await page.getByRole('textbox', { name: 'Search icons' }).fill('launch');
  await page.getByRole('radio', { name: 'rocket' }).tap();
  await tapButtons(page, 'Apply to branch');
  await pollTopic(admin, mapId, topicIdsByText.B).toMatchObject({ icon: 'rocket-outline' });
});

test("the owner's theme reaches an editor, who is told why they cannot change it", async ({
  admin,
  openApp,
}) => {
  const { page, mapId, teammate } = await openSeededMap({ admin, openApp }, OUTLINE);
  const teammatePage = await openEditor(openApp, teammate, mapId);
  await tapButtons(page, 'Map menu', 'Theme');
  await page.getByRole('radio', { name: 'Paper' }).tap();

  await tapButtons(teammatePage, 'Map menu', 'Theme');
  await expect(teammatePage.getByRole('radio', { name: 'Paper' })).toBeChecked();
  await expect(teammatePage.getByRole('radio', { name: 'Ocean' })).toBeDisabled();
  await expect(teammatePage.getByText('Only the owner, Sam Reyes, can change the theme')).toBeVisible();
});

test.describe('connect mode', () => {
  const connections = [{ fromIndex: 1, toIndex: 2, label: 'feeds' }];

  test('draws a labelled connection from the source to the target', async ({ admin, openApp }) => {
    const { page, mapId, topicIdsByText } = await openSeededMap({ admin, openApp }, OUTLINE);
    await tapButtons(page, 'Connect');
    await tapTopic(page, 'B');
    await tapTopic(page, 'A');
    await page.getByRole('textbox', { name: 'Label (optional)' }).fill(' feeds ');
    await tapButtons(page, 'Save');
    await expect
      .poll(() => readServerRecords(admin, mapId, 'connections'))
      .toMatchObject([{ fromTopicId: topicIdsByText.B, toTopicId: topicIdsByText.A, label: 'feeds' }]);
  });

  test('blocks a duplicate in the other direction', async ({ admin, openApp }) => {
    const { page } = await openSeededMap({ admin, openApp }, OUTLINE, { connections });
    await tapTopic(page, 'B');
    await tapButtons(page, 'Connect');
    await tapTopic(page, 'A');
    await expect(page.getByText('These topics are already connected.')).toBeVisible();
  });

  test('a tapped connection can be deleted', async ({ admin, openApp }) => {
    const { page, mapId } = await openSeededMap({ admin, openApp }, OUTLINE, { connections });
    await tapCenter(page.getByText('feeds'));
    await tapButtons(page, 'Delete connection');
    await expect.poll(() => readServerRecords(admin, mapId, 'connections')).toEqual([]);
  });
});
