import type { Page } from '@playwright/test';

import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { getSettledCenter, swipeFinger } from './touch';

export function getMapRow(page: Page, title: string) {
  return page.getByTestId('map-row').filter({ has: page.getByText(title, { exact: true }), visible: true });
}

/** In screen order, which differs from DOM order in a list that recycles its rows. */
export function getListedTitles(page: Page) {
  return page
    .getByRole('button', { name: /^Actions for / })
    .evaluateAll((buttons) =>
      buttons
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((button) => button.ariaLabel.replace('Actions for ', '')),
    );
}

export async function swipeMapRow(page: Page, title: string) {
  const { x, y } = await getSettledCenter(getMapRow(page, title));
  await swipeFinger(page, { x: x + 80, y }, { x: x - 100, y }, { holdMs: 300 });
}

export async function tapDialogButton(page: Page, name: string) {
  await page.locator('[aria-modal="true"]').getByRole('button', { name }).tap();
}

export async function chooseMapAction(page: Page, title: string, action: string) {
  await page.getByRole('button', { name: `Actions for ${title}`, exact: true }).tap();
  await tapDialogButton(page, action);
}

/** The last title becomes the most recently edited map. Resolves with the map ids. */
export async function seedTitledMaps(db, owner, titles: string[], options = {}) {
  const mapIds = [];
  for (const title of titles) {
    const content = createBranchData([title, '  First', '    Detail', '  Second', '  Third']);
    mapIds.push((await seedMap(db, { owner, content, ...options })).mapId);
  }
  return mapIds;
}

export async function listOwnedTitles(db, owner) {
  const maps = await db
    .collection('maps')
    .where('ownerId', '==', owner.userId)
    .where('deleted', '==', false)
    .get();
  return maps.docs.map((map) => map.get('title')).sort();
}
