import { millisecondsInHour } from 'date-fns/constants';

import { AUTH_URL } from '@/dev/addresses';
import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { getTopic } from './support/canvas';
import { getButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { fetchMessages } from './support/inbox';
import { getMapRow, seedTitledMaps } from './support/mapList';
import { setAirplaneMode } from './support/network';
import {
  createNewUserEmail,
  enterMailedCode,
  expectMyMaps,
  getCodeInput,
  holdReply,
  readDeviceStorage,
  readMailedCode,
  signInWithCode,
  stubReply,
  submitEmail,
} from './support/signIn';

test('a new user signs in with a code, passes first run once and stays signed in', async ({ openApp }) => {
  const page = await openApp(null);
  await signInWithCode(page, createNewUserEmail());
  await expect(page.getByLabel('Your name')).toHaveValue('Sam Reyes');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Not now').click();
  await expect(page.getByText('No maps yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No maps yet')).toBeVisible();
});

test('a link opened while signed out continues after sign-in, across a restart on the code screen', async ({
  admin,
  openApp,
}) => {
  const owner = await seedAccount(admin);
  const { mapId } = await seedMap(admin.db, { owner, content: createBranchData(['Launch']) });
  const page = await openApp(null, `/map/${mapId}?topic=root`);
  await submitEmail(page, owner.email);
  await expect(getCodeInput(page)).toBeVisible();

  await page.goto('/');
  await enterMailedCode(page, owner.email);
  await expect(getTopic(page, 'Launch')).toBeVisible();
  await expect(page).toHaveURL(`/map/${mapId}?topic=root`);
});

test('the legal pages open without an account', async ({ openApp }) => {
  const page = await openApp(null, '/legal/privacy');
  await expect(page.getByRole('heading', { name: 'What we store' })).toBeVisible();
});

test('a new code can be sent after 30 s, and signs in', async ({ admin, openApp }) => {
  const { email } = await seedAccount(admin);
  const page = await openApp(null);
  await page.clock.install();
  // The first request never reaches the server, so the server's own 30 s delay does not apply to the second.
  await stubReply(page, 'requestSignInCode', { result: null });
  await submitEmail(page, email);
  await expect(page.getByText('Send a new code in')).toBeVisible();
  await page.clock.fastForward(31_000);
  await getButton(page, 'Send a new code').click();
  await enterMailedCode(page, email);
  await expectMyMaps(page);
});

test('Retry sends the code after an offline failure', async ({ openApp }) => {
  const email = createNewUserEmail();
  const page = await openApp(null);
  await setAirplaneMode(page, true);
  await submitEmail(page, email);
  await expect(page.getByRole('alert')).toContainText(/Couldn't sign in.*You're offline/);

  await setAirplaneMode(page, false);
  await getButton(page, 'Retry').click();
  await expect(getCodeInput(page)).toBeVisible();
  expect(await fetchMessages(email)).toHaveLength(1);
});

test('a reply that comes after the 15 s timeout signs no one in', async ({ admin, openApp }) => {
  const { email } = await seedAccount(admin);
  const page = await openApp(null);
  await page.clock.install();
  await submitEmail(page, email);
  const reply = await holdReply(page, 'verifySignInCode');
  await getCodeInput(page).fill(await readMailedCode(page, email));
  await reply.waitUntilHeld();

  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText(/Couldn't sign in.*took too long/);
  await reply.deliver();
  // The retry shows that the first call did succeed on the server, and that the user is still signed out.
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('alert')).toContainText('already used');
  expect(await readDeviceStorage(page)).not.toContain('firebase:authUser');
});

test.describe('a signed-in user with an expired token', () => {
  let page;
  let visitedPaths;
  test.beforeEach(async ({ admin, openApp }) => {
    const owner = await seedAccount(admin);
    await seedTitledMaps(admin.db, owner, ['Launch']);
    page = await openApp(owner);
    await expect.poll(() => readDeviceStorage(page, '/queries')).toContain('Launch');
    await page.clock.install({ time: Date.now() + 2 * millisecondsInHour });
    visitedPaths = new Set();
    page.on('framenavigated', (frame) => visitedPaths.add(new URL(frame.url()).pathname));
  });

  test('starts offline on their maps, without passing the welcome screen', async () => {
    await setAirplaneMode(page, true);
    await page.reload();
    await expect(getMapRow(page, 'Launch')).toBeVisible();
    expect([...visitedPaths]).toEqual(['/']);
  });

  test('starts on their maps while the Auth server does not answer', async () => {
    await page.route(`${AUTH_URL}/**`, () => undefined);
    await page.reload();
    await expect(getMapRow(page, 'Launch')).toBeVisible();
  });
});
