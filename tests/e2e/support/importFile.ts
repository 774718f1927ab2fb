import type { Page } from '@playwright/test';

/** Answers the file picker that the Import screen's current button opens. */
export async function pickImportFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose a file|Choose another file|Change file)$/ }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
