import { expect, type Page } from '@playwright/test';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { MapDocument } from '@/src/lib/model/mapDocument';
import { createBranchData, getOutlineLines } from '@/tests/support/branchData';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getEntryField(page: Page) {
  return page.getByRole('textbox', { name: 'Topic text' });
}

/** Taps buttons one after another, such as a menu's button and then its item. */
export async function tapButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).tap();
}

export async function openEditor(openApp, account, mapId: string, contextOptions = {}): Promise<Page> {
  const page = await openApp(account, `/map/${mapId}`, contextOptions);
  await page.getByTestId('topic-root').waitFor();
  return page;
}

/** Seeds a map with an owner and an editor, and opens it as the owner. */
export async function openSeededMap(
  { admin, openApp },
  lines: string[],
  { fieldsByText = {}, connections = [], mapFields = {}, contextOptions = {} } = {},
) {
  const owner = await seedAccount(admin);
  const teammate = await seedAccount(admin, { displayName: 'Ana Lee' });
  const content = { ...createBranchData(lines, fieldsByText), connections };
  const seededMap = await seedMap(admin.db, { owner, editors: [teammate], content, mapFields });
  const page = await openEditor(openApp, owner, seededMap.mapId, contextOptions);
  return { ...seededMap, page, owner, teammate };
}

export async function readServerRecords(admin, mapId: string, entity: string) {
  const snapshot = await admin.db.collection(`maps/${mapId}/${entity}`).where('deleted', '==', false).get();
  return snapshot.docs.map((record) => ({ id: record.id, ...record.data() }));
}

export async function expectServerOutline(admin, mapId: string, expectedLines: string[]) {
  const readOutline = async () => {
    const document = new MapDocument();
    const topics = await readServerRecords(admin, mapId, 'topics');
    document.setRecords(topics.map((record) => ({ entity: 'topics', id: record.id, record })));
    return getOutlineLines(document);
  };
  await expect.poll(readOutline).toEqual(expectedLines);
}
