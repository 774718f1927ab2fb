import { seedAccount } from '@/dev/seed/seedAccount';
import {
  createArchive,
  FREEMIND_SAMPLE,
  MARKDOWN_SAMPLE,
  XMIND_JSON_SAMPLE,
} from '@/tests/support/importSamples';

import { getTopic } from './support/canvas';
import { expect, test } from './support/fixtures';
import { pickImportFile } from './support/importFile';
import { getMapRow, listOwnedTitles, seedTitledMaps } from './support/mapList';

test('an Xmind file is previewed, opened and reaches a second device', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  const page = await openApp(account);
  await page
    .getByRole('button', { name: /^Import/ })
    .first()
    .click();
  await pickImportFile(page, 'garden.xmind', await createArchive({ 'content.json': XMIND_JSON_SAMPLE }));
  await expect(page.getByText('4 topics · 1 note · 1 link · 1 task · 1 connection')).toBeVisible();

  await page.getByRole('button', { name: 'Import map' }).click();
  await expect(page).toHaveURL(/\/map\//);
  await expect(getTopic(page, 'Tools')).toBeVisible();

  await expect.poll(() => listOwnedTitles(admin.db, account)).toEqual(['Garden plan']);
  const secondPage = await openApp(account, new URL(page.url()).pathname);
  await expect(getTopic(secondPage, 'Vegetables')).toHaveAccessibleName(/has a note.*1 hidden topic/);
});

test('the preview names what is changed or left out', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin), '/import');
  await pickImportFile(page, 'garden.mm', FREEMIND_SAMPLE);
  for (const title of ['1 picture', '1 boundary', '1 floating topic', '1 label or attribute']) {
    await expect(page.getByText(title)).toBeVisible();
  }
});

test('a damaged file names the cause and creates no map', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  const page = await openApp(account, '/import');
  await pickImportFile(page, 'garden.mm', FREEMIND_SAMPLE.slice(0, 400));
  await expect(page.getByRole('alert')).toContainText('This file is damaged or incomplete.');
  expect(await listOwnedTitles(admin.db, account)).toHaveLength(0);
});

test('importing at the Basic limit opens Plans and creates no map', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  await seedTitledMaps(admin.db, owner, ['One', 'Two', 'Three']);
  const page = await openApp(owner);
  await expect(getMapRow(page, 'Three')).toBeVisible();
  await page
    .getByRole('button', { name: /^Import/ })
    .first()
    .click();
  await pickImportFile(page, 'garden.md', MARKDOWN_SAMPLE);
  await page.getByRole('button', { name: 'Import map' }).click();
  await expect(page).toHaveURL(/\/plans/);
  expect(await listOwnedTitles(admin.db, owner)).toHaveLength(3);
});
