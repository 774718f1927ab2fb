import { PDFDocument } from '@cantoo/pdf-lib';
import JSZip from 'jszip';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { tapTopic } from './support/canvas';
import { tapButtons } from './support/editor';
import { seedProMap, selectFormat, tapExport, waitForExport } from './support/export';
import { attachFiles, createUploadFile, downloadFile, expectReadyFileCount } from './support/files';
import { expect, test } from './support/fixtures';
import { closeSheet, openDetailsTab } from './support/topicDetails';
import { swipeFinger } from './support/touch';

const CONTENT = createBranchData(['Launch', '  Research', '    Survey', '  Product', '    Beta']);

async function openProMap(admin, openApp) {
  const { owner, mapId } = await seedProMap(admin, CONTENT);
  return openApp(owner, `/map/${mapId}`);
}

async function exportFile(page, format) {
  await tapExport(page);
  await selectFormat(page, format);
  const file = await downloadFile(page);
  await closeSheet(page);
  return file;
}

/** Runs in the page. Stands in for the system share sheet, and describes the image that it is given. */
function installShareSheet() {
  navigator.share = async ({ files: [file] }) => {
    const bitmap = await createImageBitmap(file);
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const pixels = new Uint32Array(context.getImageData(0, 0, bitmap.width, bitmap.height).data.buffer);
    window.sharedImage = {
      name: file.name,
      type: file.type,
      width: bitmap.width,
      colorCount: new Set(pixels).size,
    };
  };
}

test("Acceptance 9: a Pro user's PNG export opens the share sheet with an image", async ({
  admin,
  openApp,
}) => {
  const page = await openProMap(admin, openApp);
  await page.evaluate(installShareSheet);
  await tapExport(page);
  await waitForExport(page);
  await tapButtons(page, 'Share');
  const image = await (await page.waitForFunction(() => window.sharedImage)).jsonValue();
  expect(image).toMatchObject({ name: 'Launch.png', type: 'image/png' });
  expect(image.width).toBeGreaterThan(1_200);
  expect(image.colorCount).toBeGreaterThan(100);
});

test('Acceptance 9: a Basic user who taps Export sees Plans instead', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  const { mapId } = await seedMap(admin.db, { owner, content: CONTENT });
  const page = await openApp(owner, `/map/${mapId}`);
  await tapExport(page);
  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Export', includeHidden: true })).toHaveCount(0);
});

test('a browser without a share sheet downloads the file', async ({ admin, openApp }) => {
  const page = await openProMap(admin, openApp);
  await page.evaluate(() => void (navigator.share = undefined));
  await tapExport(page);
  await selectFormat(page, 'OPML');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButtons(page, 'Share')]);
  expect(download.suggestedFilename()).toBe('Launch.opml');
});

test('the PNG is the same whatever the camera and the selection', async ({ admin, openApp }) => {
  const page = await openProMap(admin, openApp);
  const before = await exportFile(page, 'PNG');
  await tapTopic(page, 'Launch');
  await swipeFinger(page, { x: 330, y: 220 }, { x: 40, y: 560 }, { holdMs: 300 });
  const after = await exportFile(page, 'PNG');
  expect(after.buffer.equals(before.buffer)).toBe(true);
});

test('the PDF has an overview and a page of branches', async ({ admin, openApp }) => {
  const { buffer } = await exportFile(await openProMap(admin, openApp), 'PDF');
  expect((await PDFDocument.load(buffer)).getPageCount()).toBe(2);
});

test('the ZIP holds the outline, the picture and the attached file', async ({ admin, openApp }) => {
  const page = await openProMap(admin, openApp);
  const file = createUploadFile('Brief.txt');
  await tapTopic(page, 'Launch');
  await openDetailsTab(page, 'Files');
  await attachFiles(page, [file]);
  await expectReadyFileCount(page, 1);
  await closeSheet(page);
  const zip = await JSZip.loadAsync((await exportFile(page, 'ZIP')).buffer);
  expect(Object.keys(zip.files)).toEqual(['Launch.md', 'Launch.png', 'Files/Launch/Brief.txt']);
  expect(await zip.file('Files/Launch/Brief.txt').async('nodebuffer')).toEqual(file.buffer);
});
