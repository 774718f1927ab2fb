import { seedAccount } from '@/dev/seed/seedAccount';
import { FREEMIND_SAMPLE, TEXT_SAMPLE } from '@/tests/support/importSamples';

import { expect, test } from '../e2e/support/fixtures';
import { pickImportFile } from '../e2e/support/importFile';
import { captureScreen } from './support/captureScreen';

test('import', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin), '/import');
  await expect(page.getByText('Works with')).toBeVisible();
  await captureScreen(page, 'import-start');

  // Holding back the importer's bundle keeps the progress state on screen.
  let releaseImporter;
  const importerReleased = new Promise((resolve) => (releaseImporter = resolve));
  await page.route(/importMapFile/, (route) => importerReleased.then(() => route.continue()));
  await pickImportFile(page, 'Garden plan.mm', FREEMIND_SAMPLE);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'import-reading');
  releaseImporter();

  await expect(page.getByText('Left out', { exact: true })).toBeVisible();
  await captureScreen(page, 'import-preview');

  await pickImportFile(page, 'Garden plan.txt', TEXT_SAMPLE);
  await expect(page.getByText('Everything fits')).toBeVisible();
  await captureScreen(page, 'import-preview-unchanged');

  await pickImportFile(page, 'Garden plan.mm', FREEMIND_SAMPLE.slice(0, 400));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-failed');
});
