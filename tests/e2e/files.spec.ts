import { randomBytes } from 'node:crypto';

import { FILES_URL } from '@/dev/addresses';

import { tapButtons } from './support/editor';
import {
  attachFiles,
  createUploadFile,
  downloadFile,
  drawPhoto,
  expectReadyFileCount,
  seedFilesTopic,
  showFilesTab,
  UPLOAD_TIMEOUT_MS,
  UPLOAD_URL_PATTERN,
} from './support/files';
import { test as baseTest, expect } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import { closeSheet } from './support/topicDetails';
import { pinchFingers } from './support/touch';

const test = baseTest.extend({
  seeded: async ({ admin }, provideFixture) => provideFixture(await seedFilesTopic(admin)),
  openFilesTab: async ({ openApp, seeded }, provideFixture) => {
    await provideFixture(async (role = 'owner') => {
      const page = await openApp(seeded[role], seeded.mapPath);
      await showFilesTab(page);
      return page;
    });
  },
});

async function readAttachments(admin, mapId) {
  const snapshot = await admin.db.collection(`maps/${mapId}/attachments`).get();
  return snapshot.docs.map((attachment) => attachment.data());
}

async function expectStoredAttachments(admin, mapId, expected) {
  await expect
    .poll(() => readAttachments(admin, mapId), { timeout: UPLOAD_TIMEOUT_MS })
    .toMatchObject(expected);
}

async function saveAttachment(page, index = 0) {
  await page
    .getByRole('button', { name: /^Actions for/ })
    .nth(index)
    .tap();
  return downloadFile(page);
}

async function restartApp(page, { mapPath }) {
  await page.goto(mapPath);
  await showFilesTab(page);
}

test('Acceptance 8: a 12 MB file shows "File larger than 10 MB" and nothing is uploaded', async ({
  admin,
  seeded,
  openFilesTab,
}) => {
  const page = await openFilesTab();
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await attachFiles(page, [createUploadFile('Recording.mp4', Buffer.alloc(12 * 1024 * 1024))]);
  await expect(page.getByText('File larger than 10 MB', { exact: true })).toBeVisible();
  await expect(page.getByText('0 of 20')).toBeVisible();
  expect(requestUrls.filter((url) => url.startsWith(FILES_URL))).toEqual([]);
  expect(await readAttachments(admin, seeded.mapId)).toEqual([]);
});

test('a second member downloads the same 10,485,760 bytes', async ({ openFilesTab }) => {
  const file = createUploadFile('Limit.bin', randomBytes(10_485_760));
  await attachFiles(await openFilesTab(), [file]);
  const viewerPage = await openFilesTab('viewer');
  await expectReadyFileCount(viewerPage, 1);
  expect((await saveAttachment(viewerPage)).buffer.equals(file.buffer)).toBe(true);
});

test('files of one name, and names with spaces, #, % and Hangul, stay distinct and intact', async ({
  openFilesTab,
}) => {
  const page = await openFilesTab();
  const names = ['notes.txt', 'notes.txt', 'Q1 plan #2 100%.txt', '회의록.txt'];
  const files = names.map((name) => createUploadFile(name, randomBytes(32)));
  await attachFiles(page, files);
  const viewerPage = await openFilesTab('viewer');
  await expectReadyFileCount(viewerPage, files.length);
  for (const [index, { name, buffer }] of files.entries()) {
    expect(await saveAttachment(viewerPage, index)).toEqual({ name, buffer });
  }
});

test('a file picked offline survives a restart, opens, and uploads on reconnect', async ({
  admin,
  seeded,
  openFilesTab,
}) => {
  const page = await openFilesTab();
  const file = createUploadFile('Field notes.txt');
  await setAirplaneMode(page, true);
  await attachFiles(page, [file]);
  await expect(page.getByText("Uploads when you're online")).toBeVisible();
  await restartApp(page, seeded);
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText(file.name).tap()]);
  expect(download.suggestedFilename()).toBe(file.name);
  await page.goto('/');
  await expect(page.getByText('Spring launch')).toBeVisible();
  await setAirplaneMode(page, false);
  await expectStoredAttachments(admin, seeded.mapId, [{ status: 'ready' }]);
});

test('an upload interrupted by closing the app finishes after a restart', async ({
  admin,
  seeded,
  openFilesTab,
}) => {
  const page = await openFilesTab();
  await page.route(UPLOAD_URL_PATTERN, () => undefined);
  await attachFiles(page, [createUploadFile('Brief.txt')]);
  await expectStoredAttachments(admin, seeded.mapId, [{ status: 'uploading' }]);
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');
  await expectStoredAttachments(admin, seeded.mapId, [{ status: 'ready' }]);
});

test('a failed upload stays failed across a restart until it is retried', async ({
  admin,
  seeded,
  openFilesTab,
}) => {
  const page = await openFilesTab();
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await attachFiles(page, [createUploadFile('Brief.txt')]);
  await expectStoredAttachments(admin, seeded.mapId, [{ status: 'failed' }]);
  await restartApp(page, seeded);
  await tapButtons(page, 'Retry Brief.txt');
  await expectStoredAttachments(admin, seeded.mapId, [{ status: 'ready' }]);
});

test('undo resumes a cancelled upload', async ({ admin, seeded, openFilesTab }) => {
  const page = await openFilesTab();
  let isStalled = true;
  await page.route(UPLOAD_URL_PATTERN, (route) =>
    isStalled && route.request().method() === 'PUT' ? undefined : route.continue(),
  );
  await Promise.all([
    page.waitForRequest(UPLOAD_URL_PATTERN, { timeout: UPLOAD_TIMEOUT_MS }),
    attachFiles(page, [createUploadFile('Brief.txt')]),
  ]);
  await tapButtons(page, 'Cancel upload of Brief.txt');
  await expectStoredAttachments(admin, seeded.mapId, [{ deleted: true }]);
  isStalled = false;
  await closeSheet(page);
  await page.getByRole('button', { name: 'Undo' }).first().tap();
  await expectStoredAttachments(admin, seeded.mapId, [{ deleted: false, status: 'ready' }]);
});

test("a teammate's photo stays available offline in the viewer, which zooms", async ({
  seeded,
  openFilesTab,
}) => {
  const ownerPage = await openFilesTab();
  await attachFiles(ownerPage, [await drawPhoto(ownerPage, 'whiteboard.jpg')], 'Photo library');
  const page = await openFilesTab('viewer');
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  await setAirplaneMode(page, true);
  await restartApp(page, seeded);
  await page.getByText('whiteboard.jpg').tap();
  const image = page.getByRole('img', { name: 'whiteboard.jpg' });
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
  await pinchFingers(page, { x: 195, y: 420 }, 60, 240);
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(450);
});

test('a duplicated map uploads its files under their own paths', async ({ admin, seeded, openFilesTab }) => {
  const page = await openFilesTab();
  await attachFiles(page, [createUploadFile('Brief.txt')]);
  await expectReadyFileCount(page, 1);
  await closeSheet(page);
  await tapButtons(page, 'Map menu');
  const [upload] = await Promise.all([
    page.waitForRequest(UPLOAD_URL_PATTERN, { timeout: UPLOAD_TIMEOUT_MS }),
    page.getByRole('button', { name: /^Duplicate/ }).tap(),
  ]);
  const storagePath = new URL(upload.url()).pathname.slice(1);
  const copyMapId = storagePath.split('/')[1];
  expect(copyMapId).not.toBe(seeded.mapId);
  await expectStoredAttachments(admin, copyMapId, [{ fileName: 'Brief.txt', status: 'ready', storagePath }]);
});
