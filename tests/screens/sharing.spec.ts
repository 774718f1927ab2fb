import { millisecondsInHour } from 'date-fns/constants';

import { seedAccount } from '@/dev/seed/seedAccount';
import { getTopic } from '@/tests/e2e/support/canvas';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { tapDialogButton } from '@/tests/e2e/support/mapList';
import { setAirplaneMode } from '@/tests/e2e/support/network';
import {
  openPersonMenu,
  openShareSheet,
  seedTeamMap,
  submitInvitations,
  waitForInvitationPath,
} from '@/tests/e2e/support/sharing';

import { captureScreen } from './support/captureScreen';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

/** A lastSeen that does not expire during the test. */
const getFutureTime = () => Date.now() + millisecondsInHour;

async function captureHeading(page, heading, name) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, name);
}

test("the owner's Share sheet", async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  await map.callAsOwner('inviteMember', { email: 'mika.invited@example.com', role: 'viewer' });
  await map.seedPresence(map.editor, 'Press', getFutureTime());
  const page = await openApp(map.owner, map.path);
  const sheet = await openShareSheet(page);
  await expect(sheet.getByText('Here now')).toBeVisible();
  await captureScreen(page, 'share-owner');

  await sheet.getByRole('switch').tap();
  await sheet.getByText('Copy link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-published');

  const menu = await openPersonMenu(page, 'Ana Lee');
  await captureScreen(page, 'share-member-menu');
  await menu.getByRole('button', { name: 'Remove from map' }).tap();
  await captureHeading(page, 'Remove Ana Lee?', 'share-remove');
  await tapDialogButton(page, 'Cancel');

  await submitInvitations(page, 'lee@example.com, kim@example');
  await captureScreen(page, 'share-invalid-address');

  await setAirplaneMode(page, true);
  await sheet.getByRole('textbox').clear();
  await sheet.getByText("You're offline").scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-offline');
});

test("presence and a member's Share sheet", async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const guest = await seedAccount(admin, { displayName: LONG_NAME });
  await map.callAsOwner('inviteMember', { email: guest.email, role: 'editor' });
  await map.callAsOwner('publishMap');
  await map.seedPresence(map.owner, 'Research', getFutureTime());
  await map.seedPresence(map.editor, 'Press', getFutureTime());
  const page = await openApp(map.viewer, map.path);
  await expect(page.getByRole('button', { name: 'Go to Ana Lee' })).toBeVisible();
  await captureScreen(page, 'share-presence');

  await map.seedPresence(guest, null, getFutureTime());
  await page.getByRole('button', { name: '3 people here now' }).tap();
  await captureScreen(page, 'share-presence-menu');
  await tapDialogButton(page, 'Cancel');

  await openShareSheet(page);
  await captureScreen(page, 'share-member');
});

test('many teammates on one topic', async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const guests = await Promise.all(
    ['Kim Ito', 'Lou Marsh', 'Noor Aziz'].map((displayName) => seedAccount(admin, { displayName })),
  );
  for (const { email } of guests) await map.callAsOwner('inviteMember', { email, role: 'editor' });
  for (const peer of [map.editor, map.viewer, ...guests])
    await map.seedPresence(peer, 'Research', getFutureTime());
  const page = await openApp(map.owner, map.path);
  await expect(page.getByTestId('map-canvas').getByText('+2')).toBeVisible();
  await captureScreen(page, 'share-presence-one-topic');
});

test('invitation links', async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const [guest, other] = await Promise.all([seedAccount(admin), seedAccount(admin)]);
  await map.callAsOwner('inviteMember', { email: guest.email, role: 'editor' });
  await map.callAsOwner('inviteMember', { email: other.email, role: 'editor' });
  await map.callAsOwner('removeMember', { userId: guest.userId });

  const page = await openApp(guest, await waitForInvitationPath(other.email));
  await captureHeading(page, 'another account', 'invitation-other-account');
  await page.goto(await waitForInvitationPath(guest.email));
  await captureHeading(page, 'no longer open', 'invitation-unavailable');
  await setAirplaneMode(page, true);
  await page.reload();
  await captureHeading(page, "Couldn't open your invitation", 'invitation-offline');
});

test('the public viewer', async ({ admin, openApp }) => {
  const map = await seedTeamMap(admin);
  const { slug } = await map.callAsOwner('publishMap');
  const page = await openApp(null, `/p/${slug}`);
  await expect(getTopic(page, 'Launch')).toBeVisible();
  await captureScreen(page, 'public-viewer');

  await setAirplaneMode(page, true);
  await page.reload();
  await captureHeading(page, "Couldn't open this map", 'public-offline');

  await map.callAsOwner('unpublishMap');
  await setAirplaneMode(page, false);
  await page.reload();
  await captureHeading(page, 'Map not available', 'public-unavailable');

  await page.route('**/getPublicMap', () => undefined);
  await page.reload();
  await expect(page.getByText('Opening the map')).toBeVisible();
  await captureScreen(page, 'public-loading');
});
