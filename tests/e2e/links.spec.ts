import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import { openAttachedItems, openDetailsTab, openTopic } from './support/topicDetails';

async function seedVenueTopic(admin, topicFields = {}) {
  const [owner, editor] = await Promise.all([seedAccount(admin), seedAccount(admin)]);
  const content = createBranchData(['Offsite', '  Venue'], { Venue: topicFields });
  const { mapId, topicIdsByText } = await seedMap(admin.db, { owner, editors: [editor], content });
  return { owner, editor, topicPath: `/map/${mapId}?topic=${topicIdsByText.Venue}` };
}

async function addLink(page, address) {
  await page.getByRole('button', { name: 'Add link' }).tap();
  await page.getByLabel('Address').fill(address);
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
}

test('a query and fragment reach the opener unchanged', async ({ admin, openApp }) => {
  const { owner, topicPath } = await seedVenueTopic(admin);
  const page = await openTopic(openApp, owner, topicPath);
  const openedUrls = [];
  await page.exposeFunction('recordOpenedUrl', (url) => openedUrls.push(url));
  await page.evaluate(() => void (window.open = window.recordOpenedUrl));
  await openDetailsTab(page, 'Links');
  await addLink(page, ' example.com/Rooms?a=1&b=2#c ');
  await page.getByRole('link', { name: 'example.com' }).tap();
  await expect.poll(() => openedUrls).toEqual(['https://example.com/Rooms?a=1&b=2#c']);
});

test('two people adding a link at once keep both', async ({ admin, openApp }) => {
  const { owner, editor, topicPath } = await seedVenueTopic(admin);
  const pages = await Promise.all([
    openTopic(openApp, owner, topicPath),
    openTopic(openApp, editor, topicPath),
  ]);
  for (const page of pages) {
    await openDetailsTab(page, 'Links');
    await setAirplaneMode(page, true);
  }
  await addLink(pages[0], 'example.com');
  await addLink(pages[1], 'example.org');
  for (const page of pages) await setAirplaneMode(page, false);
  for (const page of pages) await expect(page.getByRole('link', { name: 'example' })).toHaveCount(2);
});

test('a filtered item of Everything attached leads to its topic', async ({ admin, openApp }) => {
  const { owner, topicPath } = await seedVenueTopic(admin, {
    note: '<p>Ask for parking</p>',
    links: ['https://example.com'],
  });
  const page = await openTopic(openApp, owner, topicPath);
  await openAttachedItems(page);
  await expect(page.getByText('Ask for parking')).toBeVisible();
  await page.getByRole('radio', { name: 'Links' }).tap();
  await expect(page.getByText('Ask for parking')).toBeHidden();
  await page.getByRole('button', { name: 'example.com' }).tap();
  await expect(
    page.getByRole('dialog', { name: 'Venue' }).getByRole('link', { name: 'example.com' }),
  ).toBeVisible();
});
