import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { getTopic, tapTopic } from './support/canvas';
import {
  expectServerOutline,
  getButton,
  openSeededMap,
  readServerRecords,
  tapButtons,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';

const OUTLINE = ['Plan', '  A', '    C', '  B'];

async function switchMap(page, title: string) {
  await tapButtons(page, 'Back');
  await page.getByRole('heading', { name: 'My Maps' }).waitFor();
  await page.getByText(title, { exact: true }).tap();
  await expect(getTopic(page, title)).toBeVisible();
}

test('a duplicate carries notes, links and tasks', async ({ admin, openApp }) => {
  const details = { note: '<p>Why</p>', links: ['https://example.com'] };
  const { page, mapId } = await openSeededMap({ admin, openApp }, OUTLINE, {
    fieldsByText: { C: { ...details, task: { priority: 1 } } },
  });
  await tapTopic(page, 'A');
  await tapButtons(page, 'Topic menu', 'Duplicate');

  await expectServerOutline(admin, mapId, ['Plan', '  A', '    C', '  A', '    C', '  B']);
  await expect
    .poll(() => readServerRecords(admin, mapId, 'tasks'))
    .toMatchObject([{ priority: 1 }, { priority: 1 }]);
  const topics = await readServerRecords(admin, mapId, 'topics');
  expect(topics.filter(({ text }) => text === 'C')).toMatchObject([details, details]);
});

test('cut and paste moves a branch within a map', async ({ admin, openApp }) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, OUTLINE);
  await tapTopic(page, 'A');
  await tapButtons(page, 'Topic menu', 'Cut');
  await tapTopic(page, 'B');
  await tapButtons(page, 'Topic menu', 'Paste');
  await expectServerOutline(admin, mapId, ['Plan', '  B', '    A', '      C']);
});

test('a cut between maps removes the source only once the paste is saved', async ({ admin, openApp }) => {
  const { page, mapId, owner } = await openSeededMap({ admin, openApp }, OUTLINE);
  const target = await seedMap(admin.db, { owner, content: createBranchData(['Other']) });
  await tapTopic(page, 'A');
  await tapButtons(page, 'Topic menu', 'Cut');
  await switchMap(page, 'Other');
  await setAirplaneMode(page, true);
  await tapButtons(page, 'Topic menu', 'Paste');
  await expect(getTopic(page, 'A')).toBeVisible();

  await switchMap(page, 'Plan');
  await expect(getTopic(page, 'A')).toBeVisible();

  await setAirplaneMode(page, false);
  await expectServerOutline(admin, target.mapId, ['Other', '  A', '    C']);
  await expectServerOutline(admin, mapId, ['Plan', '  B']);
});

test('undoing a paste from another map restores the cut source', async ({ admin, openApp }) => {
  const { page, mapId, owner } = await openSeededMap({ admin, openApp }, OUTLINE);
  const target = await seedMap(admin.db, { owner, content: createBranchData(['Other']) });
  await tapTopic(page, 'A');
  await tapButtons(page, 'Topic menu', 'Cut');
  await switchMap(page, 'Other');
  await tapButtons(page, 'Topic menu', 'Paste');
  await expectServerOutline(admin, mapId, ['Plan', '  B']);

  await getButton(page, 'Undo').first().tap();
  await expectServerOutline(admin, target.mapId, ['Other']);
  await expectServerOutline(admin, mapId, OUTLINE);
});

test('Copy as text puts the indented branch on the clipboard', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, OUTLINE);
  await expect(getTopic(page, 'A')).toBeVisible();
  await tapButtons(page, 'Topic menu', 'Copy as text');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Plan\n\tA\n\t\tC\n\tB\n');
});
