import { tapButtons } from '../e2e/support/editor';
import { seedProMap, selectFormat, tapExport, waitForExport } from '../e2e/support/export';
import { expect, test } from '../e2e/support/fixtures';
import { createBranchData } from '../support/branchData';
import { captureScreen } from './support/captureScreen';

async function openExportSheet(admin, openApp, content) {
  const { owner, mapId } = await seedProMap(admin, content);
  const page = await openApp(owner, `/map/${mapId}`);
  await tapExport(page);
  await waitForExport(page);
  return page;
}

test('export formats', async ({ admin, openApp }) => {
  const content = createBranchData(
    [
      'Spring launch',
      '  Research',
      '    User interviews',
      '    Pricing survey',
      '  Product',
      '    Onboarding flow',
      '    Beta build',
      '  Marketing',
      '    Landing page',
      '    Press kit',
    ],
    {
      'User interviews': { note: '<p>Five of eight people plan on the way to work.</p>' },
      'Beta build': { task: { done: true } },
    },
  );
  const page = await openExportSheet(admin, openApp, content);
  for (const format of ['PNG', 'PDF', 'Text', 'Markdown', 'OPML', 'ZIP']) {
    await selectFormat(page, format);
    await captureScreen(page, `export-${format.toLowerCase()}`);
  }
});

test('export of a large map', async ({ admin, openApp }) => {
  const lines = Array.from({ length: 520 }, (_, index) =>
    index % 20 === 0 ? `  Chapter ${index / 20 + 1}` : `    Key term ${index}`,
  );
  const page = await openExportSheet(admin, openApp, createBranchData(['Biology revision', ...lines]));
  await captureScreen(page, 'export-illegible');

  await tapButtons(page, 'Use PDF');
  await expect(page.getByRole('progressbar', { name: 'Export progress' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await captureScreen(page, 'export-progress');

  await page.getByRole('button', { name: /^Pages/ }).tap();
  await page.getByRole('radio', { name: /^By slide/ }).tap();
  await expect(page.getByText('A PDF holds up to 500 pages')).toBeVisible();
  await captureScreen(page, 'export-too-large');
});
