import { expect, type Page } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';

import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { tapTopic } from './canvas';
import { getEntryField, tapButtons } from './editor';
import { setAirplaneMode } from './network';

export function getSyncChip(page: Page) {
  return page.getByText('Waiting to sync ·');
}

export async function waitForLocalCopy(page: Page, mapId: string) {
  await page.waitForFunction(
    (keySuffix) =>
      Object.entries(localStorage).some(
        ([key, json]) => key.endsWith(keySuffix) && JSON.parse(json).state.isComplete,
      ),
    `/copies/${mapId}/header`,
  );
}

/** Switches airplane mode on once the map is stored on the device. */
export async function goOffline(page: Page, mapId: string) {
  await waitForLocalCopy(page, mapId);
  await setAirplaneMode(page, true);
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
}

export async function addChildTopic(page: Page, parentText: string, text: string) {
  await tapButtons(page, 'Fit');
  await tapTopic(page, parentText);
  await tapButtons(page, 'Child');
  await getEntryField(page).fill(text);
  await tapButtons(page, 'Done');
  await expect(getEntryField(page)).toBeHidden();
}

export async function openRecoveredSheet(page: Page) {
  await tapButtons(page, 'Map menu', 'Recovered');
  return page.getByRole('dialog', { name: 'Recovered' });
}

export async function removeMember({ db }, mapId: string, userId: string) {
  await db
    .batch()
    .update(db.doc(`maps/${mapId}/members/${userId}`), { status: 'removed' })
    .update(db.doc(`maps/${mapId}`), {
      memberIds: FieldValue.arrayRemove(userId),
      [`roles.${userId}`]: FieldValue.delete(),
    })
    .commit();
}

export async function fillLocalStorage(page: Page) {
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem(`filler-${length}`, 'x'.repeat(length));
      } catch {
        // The next, shorter value may still fit.
      }
    }
  });
}

/** Expects the errors with which other caches report their own failed writes. */
export async function closeFullStoragePage(page: Page, consoleErrors: string[]) {
  await page.close();
  consoleErrors.splice(0, Infinity, ...consoleErrors.filter((error) => !/quota/i.test(error)));
}

/** From an empty My Maps, creates a map offline while another device fills the plan. Returns that device's map ids. */
export async function createOverLimitMap({ db }, page: Page, owner) {
  await expect(page.getByText('No maps yet')).toBeVisible();
  await setAirplaneMode(page, true);
  await tapButtons(page, 'Create');
  await expect(getSyncChip(page)).toBeVisible();
  const otherMaps = await Promise.all(
    ['One', 'Two', 'Three'].map((title) => seedMap(db, { owner, content: createBranchData([title]) })),
  );
  await setAirplaneMode(page, false);
  await expect(page.getByText('Waiting for room in your plan')).toBeVisible();
  return otherMaps.map(({ mapId }) => mapId);
}
