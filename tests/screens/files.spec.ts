import { FILES_URL } from '@/dev/addresses';

import { tapButtons } from '../e2e/support/editor';
import {
  attachFiles,
  createUploadFile,
  drawPhoto,
  expectReadyFileCount,
  seedFilesTopic,
  showFilesTab,
  UPLOAD_URL_PATTERN,
} from '../e2e/support/files';
import { expect, test } from '../e2e/support/fixtures';
import { getCdpSession, setAirplaneMode } from '../e2e/support/network';
import { captureScreen } from './support/captureScreen';

const MEGABYTE = 1024 * 1024;

async function throttleUploads(page) {
  const session = await getCdpSession(page);
  await session.send('Network.emulateNetworkConditionsByRule', {
    offline: false,
    matchedNetworkConditions: [
      { urlPattern: `${FILES_URL}/*`, latency: 0, downloadThroughput: -1, uploadThroughput: 60_000 },
    ],
  });
}

test('files of an editor', async ({ admin, openApp }) => {
  const { owner, mapPath } = await seedFilesTopic(admin);
  const page = await openApp(owner, mapPath);
  await showFilesTab(page);
  await captureScreen(page, 'files-empty');

  await page.getByRole('button', { name: 'Add photo or document' }).tap();
  await captureScreen(page, 'files-source-menu');
  await tapButtons(page, 'Cancel');

  await attachFiles(page, [await drawPhoto(page, 'whiteboard.jpg')], 'Photo library');
  await expectReadyFileCount(page, 1);
  await tapButtons(page, 'Actions for whiteboard.jpg');
  await captureScreen(page, 'files-actions');
  await tapButtons(page, 'Open');
  await captureScreen(page, 'files-image-viewer');
  await tapButtons(page, 'Close picture');

  await attachFiles(page, [createUploadFile('Recording.mp4', Buffer.alloc(12 * MEGABYTE))]);
  await expect(page.getByText('File larger than 10 MB')).toBeVisible();
  await captureScreen(page, 'files-too-large');

  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await attachFiles(page, [createUploadFile('Answers.xlsx')]);
  await expect(page.getByText('Upload failed')).toBeVisible();
  await throttleUploads(page);
  await attachFiles(page, [
    createUploadFile('Interview notes.pdf', Buffer.alloc(2 * MEGABYTE), 'application/pdf'),
  ]);
  await expect(page.getByText(/Uploading · (0\.[3-9]|1)/)).toBeVisible();
  await captureScreen(page, 'files-uploading');

  await setAirplaneMode(page, true);
  await expect(page.getByText("Uploads when you're online")).toBeVisible();
  await captureScreen(page, 'files-offline');

  const names = Array.from(
    { length: 19 },
    (_, index) => `Interview ${index + 1} transcript, second round, with follow-up questions.txt`,
  );
  await attachFiles(
    page,
    names.map((name) => createUploadFile(name)),
  );
  await expect(page.getByText('A topic holds up to 20 files')).toBeVisible();
  await page.getByText('20 of 20').scrollIntoViewIfNeeded();
  await captureScreen(page, 'files-full');
});

test('files of a viewer', async ({ admin, openApp }) => {
  const { owner, viewer, mapPath } = await seedFilesTopic(admin);
  const [ownerPage, page] = await Promise.all([openApp(owner, mapPath), openApp(viewer, mapPath)]);
  await showFilesTab(page);
  await captureScreen(page, 'files-read-only-empty');

  await showFilesTab(ownerPage);
  await attachFiles(ownerPage, [
    await drawPhoto(ownerPage, 'whiteboard.jpg'),
    createUploadFile('Interview notes.pdf', Buffer.alloc(240_000), 'application/pdf'),
    createUploadFile('Answers.csv', Buffer.alloc(18_000), 'text/csv'),
  ]);
  await expectReadyFileCount(page, 3);
  await captureScreen(page, 'files-read-only');

  await setAirplaneMode(page, true);
  await page.getByText('Answers.csv').tap();
  await expect(page.getByText("This file isn't on this device yet")).toBeVisible();
  await captureScreen(page, 'files-not-downloaded');
});
