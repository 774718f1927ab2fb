import { millisecondsInMinute } from 'date-fns/constants';

import { APP_URL, LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/addresses';
import { seedAccount } from '@/dev/seed/seedAccount';

import { createSessionTokens } from './support/authState';
import { getTopic, tapTopic } from './support/canvas';
import { getEntryField, tapButtons } from './support/editor';
import { expect, test } from './support/fixtures';
import { fetchMessages } from './support/inbox';
import { getMapRow, tapDialogButton } from './support/mapList';
import { setAirplaneMode } from './support/network';
import {
  openPersonMenu,
  openShareSheet,
  seedTeamMap,
  submitInvitations,
  waitForInvitationPath,
} from './support/sharing';
import { createNewUserEmail, signInWithCode } from './support/signIn';
import { closeSheet, openTopic } from './support/topicDetails';
import { tapCenter } from './support/touch';

/** Sends a well-formed rename straight to Firestore with the account's own token. Resolves with the HTTP status. */
async function forceRootRename(admin, { userId }, mapId) {
  const { accessToken } = await createSessionTokens(admin, userId);
  const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const fields = { text: { stringValue: 'Forced' }, updatedBy: { stringValue: userId } };
  const write = {
    update: { name: `${documents}/maps/${mapId}/topics/root`, fields },
    updateMask: { fieldPaths: Object.keys(fields) },
    updateTransforms: [{ fieldPath: 'updatedAt', setToServerValue: 'REQUEST_TIME' }],
  };
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/${documents}:commit`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify({ writes: [write] }),
  });
  return response.status;
}

const isStoredOnDevice = (page, text) =>
  page.evaluate(
    (storedText) => Object.values(localStorage).some((value) => value.includes(storedText)),
    text,
  );

async function foldTopic(page, map, text) {
  await tapTopic(page, text);
  await tapCenter(page.getByTestId(`fold-toggle-${map.topicIdsByText[text]}`));
}

test("Acceptance 4: the owner sees an editor's rename and selection ring", async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const ownerPage = await openApp(map.owner, map.path);
  const editorPage = await openApp(map.editor, map.path);
  await expect(getTopic(ownerPage, 'Press')).toBeVisible();

  await tapTopic(editorPage, 'Press');
  await tapButtons(editorPage, 'Edit');
  await getEntryField(editorPage).fill('Media');
  await tapButtons(editorPage, 'Done');

  const ring = ownerPage.getByTestId(`peer-ring-${map.editor.userId}`);
  await expect(getTopic(ownerPage, 'Media')).toBeVisible();
  await expect(ring).toHaveText('Ana');
  await expect(async () => {
    const [ringBox, topicBox] = [await ring.boundingBox(), await getTopic(ownerPage, 'Media').boundingBox()];
    expect(ringBox.x + ringBox.width / 2).toBeCloseTo(topicBox.x + topicBox.width / 2, -1);
    expect(ringBox.y + ringBox.height / 2).toBeCloseTo(topicBox.y + topicBox.height / 2, -1);
  }).toPass();
});

test('Acceptance 5: a viewer has no toolbar, and the server refuses a forced write', async ({
  admin,
  openApp,
}) => {
  const map = await seedTeamMap(admin);
  const page = await openApp(map.viewer, map.path);
  await tapTopic(page, 'Press');
  await expect(getTopic(page, 'Press')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('toolbar')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(0);

  expect(await forceRootRename(admin, map.viewer, map.mapId)).toBe(403);
  expect(await forceRootRename(admin, map.editor, map.mapId)).toBe(200);
});

test('Acceptance 10: a published link opens signed out, until the map is unpublished', async ({
  admin,
  openApp,
}) => {
  const map = await seedTeamMap(admin);
  const ownerPage = await openApp(map.owner, map.path);
  await openShareSheet(ownerPage);
  const toggle = ownerPage.getByRole('switch', { name: 'Published' });
  await toggle.tap();
  await tapButtons(ownerPage, 'Copy link');
  const link = `${APP_URL}/p/${(await map.mapRef.get()).get('publicSlug')}`;
  await expect.poll(() => ownerPage.evaluate(() => navigator.clipboard.readText())).toBe(link);

  const visitorPage = await openApp(null, link);
  await expect(getTopic(visitorPage, 'Research')).toHaveAttribute('aria-label', 'Research');
  await expect(visitorPage.getByText('View only')).toBeVisible();
  await expect(visitorPage.getByRole('toolbar')).toHaveCount(0);

  await toggle.tap();
  await expect(toggle).not.toBeChecked();
  await visitorPage.goto(link);
  await expect(visitorPage.getByRole('heading', { name: 'Map not available' })).toBeVisible();
});

test('a visitor folds and presents a published map on a desktop', async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const { slug } = await map.callAsOwner('publishMap');
  const page = await openApp(null, `/p/${slug}`, { viewport: { width: 1280, height: 800 }, isMobile: false });
  await expect(getTopic(page, 'Survey')).toBeVisible();
  await foldTopic(page, map, 'Research');
  await expect(getTopic(page, 'Survey')).toHaveCount(0);

  await page.getByRole('button', { name: 'Present' }).click();
  await page.getByRole('button', { name: 'Next slide' }).click();
  await expect(getTopic(page, 'Survey')).toBeVisible();
  await page.getByRole('button', { name: 'Exit presentation' }).click();
  await expect(getTopic(page, 'Research')).toHaveAttribute('aria-expanded', 'false');
});

test('a viewer reads details, folds, searches and presents without writing', async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const page = await openTopic(openApp, map.viewer, `${map.path}?topic=${map.topicIdsByText.Research}`);
  await tapCenter(page.getByTestId('badge-note'));
  await expect(page.getByText('Budget is confidential')).toBeVisible();
  await closeSheet(page);

  await tapCenter(page.getByTestId(`fold-toggle-${map.topicIdsByText.Research}`));
  await expect(getTopic(page, 'Research')).toHaveAttribute('aria-expanded', 'false');
  await tapButtons(page, 'Search this map');
  await page.getByLabel('Find in this map').fill('survey');
  await expect(getTopic(page, 'Survey')).toHaveAttribute('aria-selected', 'true');
  await tapButtons(page, 'Done');

  await tapButtons(page, 'Map menu', 'Present');
  await expect(page.getByRole('dialog', { name: 'Presentation' })).toBeVisible();
  const research = await map.mapRef.collection('topics').doc(map.topicIdsByText.Research).get();
  expect(research.get('collapsed')).toBe(false);
});

for (const skewMinutes of [-20, 20]) {
  test(`presence follows server time on a phone whose clock is off by ${skewMinutes} minutes`, async ({
    admin,
    openApp,
  }) => {
    const map = await seedTeamMap(admin);
    await map.seedPresence(map.viewer, 'Press', Date.now() - millisecondsInMinute);
    await openApp(map.editor, `${map.path}?topic=${map.topicIdsByText.Beta}`);
    const page = await openApp(map.owner);
    await page.clock.setSystemTime(Date.now() + skewMinutes * millisecondsInMinute);
    await page.goto(map.path);

    await tapButtons(page, 'Go to Ana Lee');
    await expect(getTopic(page, 'Beta')).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByRole('button', { name: 'Go to Jo Okafor' })).toHaveCount(0);
  });
}

test('a demoted editor loses the toolbar at once', async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const editorPage = await openApp(map.editor, map.path);
  const ownerPage = await openApp(map.owner, map.path);
  await expect(editorPage.getByRole('toolbar')).toBeVisible();

  await openShareSheet(ownerPage);
  const menu = await openPersonMenu(ownerPage, 'Ana Lee');
  await menu.getByRole('radio', { name: 'Viewer' }).tap();
  await expect(editorPage.getByRole('toolbar')).toHaveCount(0);
  await expect(getTopic(editorPage, 'Launch')).toBeVisible();
});

const ACCESS_LOSSES = {
  'the owner removes them': async (map, openApp) => {
    const ownerPage = await openApp(map.owner, map.path);
    await openShareSheet(ownerPage);
    const menu = await openPersonMenu(ownerPage, 'Ana Lee');
    await menu.getByRole('button', { name: 'Remove from map' }).tap();
    await tapButtons(ownerPage, 'Remove');
  },
  'the map is deleted': (map) => map.callAsOwner('deleteMap'),
};

for (const [cause, revokeAccess] of Object.entries(ACCESS_LOSSES)) {
  test(`a member is told, returned to My Maps and left no copy when ${cause}`, async ({ admin, openApp }) => {
    const map = await seedTeamMap(admin);
    const page = await openApp(map.editor, map.path);
    await expect.poll(() => isStoredOnDevice(page, 'Budget is confidential')).toBe(true);
    await expect.poll(() => isStoredOnDevice(page, map.viewer.email)).toBe(true);

    await revokeAccess(map, openApp);
    await expect(page.getByText('You no longer have access to this map.')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'No maps yet' })).toBeVisible();
    await expect.poll(() => isStoredOnDevice(page, 'Budget is confidential')).toBe(false);
    await expect.poll(() => isStoredOnDevice(page, map.viewer.email)).toBe(false);
  });
}

test('a member leaves from the Share sheet', async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const page = await openApp(map.editor, map.path);
  const sheet = await openShareSheet(page);
  await expect(sheet.getByText('Jo Okafor')).toBeVisible();
  await expect(sheet.getByRole('button', { name: /Invite|manage/ })).toHaveCount(0);

  await tapDialogButton(page, 'Leave map');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Leave' }).tap();
  await expect(page.getByRole('heading', { name: 'No maps yet' })).toBeVisible();
  const taskRef = map.mapRef.collection('tasks').doc(map.topicIdsByText.Product);
  await expect.poll(async () => (await taskRef.get()).get('assigneeId')).toBeNull();
});

test('one invitation reaches an account at once, and a new address through its mailed link', async ({
  admin,
  openApp,
}) => {
  const map = await seedTeamMap(admin);
  const account = await seedAccount(admin);
  const newAddress = createNewUserEmail();
  const accountPage = await openApp(account);
  await expect(accountPage.getByRole('heading', { name: 'No maps yet' })).toBeVisible();
  const ownerPage = await openApp(map.owner, map.path);
  const sheet = await openShareSheet(ownerPage);
  await sheet.getByRole('radio', { name: 'Viewer' }).tap();
  await submitInvitations(ownerPage, `${account.email}, ${newAddress.toUpperCase()}`);
  await expect(getMapRow(accountPage, 'Spring launch')).toContainText('Viewer');

  const guestPage = await openApp(null, await waitForInvitationPath(newAddress));
  await signInWithCode(guestPage, newAddress);
  await tapButtons(guestPage, 'Continue', 'Skip', 'Not now');
  await expect(getTopic(guestPage, 'Launch')).toBeVisible();
  await expect(sheet.getByText('Here now')).toBeVisible();
  await expect(sheet.getByText('Resend')).toHaveCount(0);
});

test('a link opened under another account says so, and opens the map after switching', async ({
  admin,
  openApp,
}) => {
  const map = await seedTeamMap(admin);
  const [invited, other] = await Promise.all([seedAccount(admin), seedAccount(admin)]);
  await map.callAsOwner('inviteMember', { email: invited.email, role: 'editor' });
  const page = await openApp(other, await waitForInvitationPath(invited.email));
  await expect(page.getByRole('heading', { name: 'This invitation is for another account' })).toBeVisible();

  await tapButtons(page, 'Switch account');
  await tapDialogButton(page, 'Sign out');
  await signInWithCode(page, invited.email);
  await expect(getTopic(page, 'Launch')).toBeVisible();
});

test('the owner resends and cancels an invitation', async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const email = createNewUserEmail();
  await map.callAsOwner('inviteMember', { email, role: 'editor' });
  const page = await openApp(map.owner, map.path);
  const sheet = await openShareSheet(page);
  await sheet.getByText('Resend').tap();
  await expect.poll(() => fetchMessages(email)).toHaveLength(2);

  const menu = await openPersonMenu(page, email);
  await menu.getByRole('button', { name: 'Cancel invitation' }).tap();
  await expect.poll(async () => (await map.mapRef.collection('invites').get()).size).toBe(0);
  await expect(sheet.getByText(email)).toHaveCount(0);
});

test('addresses that could not be invited offline are kept, also after closing the sheet', async ({
  admin,
  openApp,
}) => {
  const map = await seedTeamMap(admin);
  const page = await openApp(map.owner, map.path);
  await openShareSheet(page);
  await setAirplaneMode(page, true);
  await submitInvitations(page, 'mika@example.com, lee@example.com');
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await closeSheet(page);
  const sheet = await openShareSheet(page);
  await expect(sheet.getByRole('textbox')).toHaveValue('mika@example.com, lee@example.com');
});
