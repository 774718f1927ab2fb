import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { FILES_URL } from '@/dev/addresses';
import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { tapButtons } from './editor';
import { selectDetailsTab } from './topicDetails';
import { tapCenter } from './touch';

/** An upload takes several commits in a row. */
export const UPLOAD_TIMEOUT_MS = 90_000;
/** Matches uploads, but not requests for a download token. */
export const UPLOAD_URL_PATTERN = `${FILES_URL}/maps/*/attachments/*`;

export async function seedFilesTopic(admin) {
  const [owner, viewer] = await Promise.all([
    seedAccount(admin),
    seedAccount(admin, { displayName: 'Ana Lee' }),
  ]);
  const content = createBranchData(['User interviews'], {
    'User interviews': { links: ['https://example.com/'] },
  });
  const { mapId } = await seedMap(admin.db, { owner, viewers: [viewer], content, title: 'Spring launch' });
  return { owner, viewer, mapId, mapPath: `/map/${mapId}` };
}

export function createUploadFile(name: string, buffer = Buffer.from(name), mimeType = 'text/plain') {
  return { name, mimeType, buffer };
}

export async function drawPhoto(page: Page, name: string) {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'whitesmoke';
    context.fillRect(0, 0, 1200, 900);
    ['gold', 'hotpink', 'skyblue', 'palegreen', 'orange', 'plum'].forEach((color, index) => {
      context.fillStyle = color;
      context.fillRect(150 + (index % 3) * 320, 150 + Math.floor(index / 3) * 330, 260, 260);
    });
    return canvas.toDataURL('image/jpeg');
  });
  return createUploadFile(name, Buffer.from(dataUri.split(',')[1], 'base64'), 'image/jpeg');
}

/** Goes through the topic's link badge, since a viewer has no toolbar. */
export async function showFilesTab(page: Page) {
  await tapCenter(page.getByTestId('badge-links'));
  await selectDetailsTab(page, 'Files');
}

export async function attachFiles(page: Page, files, source = 'Document') {
  await page.getByRole('button', { name: 'Add photo or document' }).tap();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButtons(page, source)]);
  await chooser.setFiles(files);
}

/** A file that seedFilesTopic's owner has uploaded shows its size and their name. */
export async function expectReadyFileCount(page: Page, count: number) {
  await expect(page.getByText(/^[\d.]+ \w+ · Sam Reyes$/)).toHaveCount(count, { timeout: UPLOAD_TIMEOUT_MS });
}

/** Taps "Save" and resolves with what the browser downloads. */
export async function downloadFile(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButtons(page, 'Save')]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
