import { expect, type Page } from '@playwright/test';

import { tapButtons } from './editor';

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
