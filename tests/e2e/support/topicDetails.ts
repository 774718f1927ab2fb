import { expect, type Page } from '@playwright/test';

import { tapButtons } from './editor';

/** Opens "/map/ID?topic=ID" and waits for that topic's selection, which follows the map's first load. */
export async function openTopic(openApp, account, topicPath: string, contextOptions = {}): Promise<Page> {
  const page = await openApp(account, topicPath, contextOptions);
  const [, topicId] = topicPath.split('?topic=');
  await page.locator(`[data-testid="topic-${topicId}"][aria-selected="true"]`).waitFor();
  return page;
}

export async function selectDetailsTab(page: Page, tabName: string) {
  await page.getByRole('tab', { name: new RegExp(`^${tabName}`) }).tap();
}

/** Opens Topic Details for the selected topic through the toolbar. */
export async function openDetailsTab(page: Page, tabName: string) {
  await tapButtons(page, 'Attach');
  await selectDetailsTab(page, tabName);
}

export async function closeSheet(page: Page) {
  await tapButtons(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function openAttachedItems(page: Page) {
  await tapButtons(page, 'Map menu', 'Everything attached');
}

export function getNoteInput(page: Page) {
  return page.getByRole('textbox', { name: 'Note text' });
}
