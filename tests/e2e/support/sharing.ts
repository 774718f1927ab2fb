import { expect, type Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { callBackend } from './backend';
import { tapButtons } from './editor';
import { waitForMessage } from './inbox';

/** "Spring launch", owned by Sam Reyes, with Ana Lee as editor and Jo Okafor as viewer. */
export async function seedTeamMap(admin) {
  const [owner, editor, viewer] = await Promise.all(
    ['Sam Reyes', 'Ana Lee', 'Jo Okafor'].map((displayName) => seedAccount(admin, { displayName })),
  );
  const content = createBranchData(
    ['Launch', '  Research', '    Survey', '    Interviews', '  Product', '    Beta', '  Press'],
    {
      Research: { side: 'right', note: '<p>Budget is confidential</p>' },
      Product: { side: 'right', task: { assigneeId: editor.userId } },
      Press: { side: 'right' },
    },
  );
  const { mapId, topicIdsByText } = await seedMap(admin.db, {
    owner,
    editors: [editor],
    viewers: [viewer],
    title: 'Spring launch',
    content,
  });
  const mapRef = admin.db.doc(`maps/${mapId}`);
  return {
    owner,
    editor,
    viewer,
    mapId,
    mapRef,
    topicIdsByText,
    path: `/map/${mapId}`,
    callAsOwner: (name, data = {}) => callBackend(admin, owner, name, { mapId, ...data }),
    seedPresence: ({ userId }, topicText, lastSeen) =>
      mapRef
        .collection('presence')
        .doc(userId)
        .set({
          mapId,
          userId,
          selectedTopicId: topicIdsByText[topicText] ?? null,
          lastSeen: Timestamp.fromMillis(lastSeen),
        }),
  };
}

export async function openShareSheet(page: Page) {
  await tapButtons(page, 'Map menu', 'Share');
  const sheet = page.getByRole('dialog', { name: 'Share' });
  await expect(sheet.getByText('(you)')).toBeInViewport();
  return sheet;
}

export async function submitInvitations(page: Page, addresses: string) {
  await page.getByRole('textbox', { name: 'E-mail addresses' }).fill(addresses);
  await tapButtons(page, 'Invite');
}

export async function openPersonMenu(page: Page, name: string) {
  await page.getByRole('button', { name: `manage ${name}` }).tap();
  return page.getByRole('dialog', { name });
}

export async function waitForInvitationPath(address: string) {
  const { text } = await waitForMessage(address, /invited you/);
  return text.match(/\/invite\/\S+/)[0];
}
