import { INBOX_URL } from '@/dev/addresses';
import { seedAccount } from '@/dev/seed/seedAccount';
import { getUserRef } from '@/functions/src/shared/users';

import { getButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { waitForMessage } from './support/inbox';
import { getMapRow, listOwnedTitles, seedTitledMaps, tapDialogButton } from './support/mapList';
import { setAirplaneMode } from './support/network';
import {
  addVirtualAuthenticator,
  createNewUserEmail,
  createOldSessionState,
  enterMailedCode,
  expectMyMaps,
  openWithUnsentChange,
  readDeviceStorage,
  signInWithCode,
  stubRevokedSession,
} from './support/signIn';

const expectWelcome = (page) => expect(getButton(page, 'Continue with e-mail')).toBeVisible();

async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await tapDialogButton(page, 'Sign out');
  await expectWelcome(page);
}

test.describe('passkeys', () => {
  test('a virtual authenticator enrols, and signs in with and without an address', async ({
    admin,
    openApp,
  }) => {
    const account = await seedAccount(admin, { displayName: '' });
    const page = await openApp(account);
    await addVirtualAuthenticator(page);
    for (const label of ['Continue', 'Add a passkey', 'Not now']) await getButton(page, label).click();

    await page.getByRole('tab', { name: 'Account' }).click();
    await signOut(page);
    await getButton(page, 'Use a passkey').click();
    await expectMyMaps(page);

    await page.getByRole('tab', { name: 'Account' }).click();
    await signOut(page);
    await getButton(page, 'Continue with e-mail').click();
    await page.getByLabel('E-mail address').fill(account.email);
    await getButton(page, 'Use a passkey').click();
    await expectMyMaps(page);
  });

  test('Account adds and removes a passkey', async ({ admin, openApp }) => {
    const page = await openApp(await seedAccount(admin), '/settings/passkeys');
    await addVirtualAuthenticator(page);
    await page.getByRole('button', { name: 'Add a passkey' }).click();
    await expect(page.getByText('1 of 10')).toBeVisible();
    await page.getByRole('button', { name: 'Remove passkey' }).click();
    await tapDialogButton(page, 'Remove');
    await expect(page.getByText('0 of 10')).toBeVisible();
  });
});

test.describe('profile', () => {
  test('a teammate sees a changed name', async ({ admin, openApp }) => {
    const [owner, editor] = [await seedAccount(admin), await seedAccount(admin)];
    await seedTitledMaps(admin.db, owner, ['Launch'], { editors: [editor] });
    const editorPage = await openApp(editor);
    await expect(getMapRow(editorPage, 'Launch')).toContainText('Sam Reyes');

    const ownerPage = await openApp(owner, '/settings/profile');
    await ownerPage.getByRole('button', { name: 'Change your name' }).click();
    await ownerPage.getByRole('textbox', { name: 'Your name' }).fill('Samira Okafor');
    await tapDialogButton(ownerPage, 'Save');
    await expect(getMapRow(editorPage, 'Launch')).toContainText('Samira Okafor');
  });

  test('changing the address takes a fresh sign-in and a code sent to the new one', async ({
    admin,
    openApp,
  }) => {
    const account = await seedAccount(admin);
    const newEmail = createNewUserEmail();
    const page = await openApp(null, '/settings/address', {
      storageState: await createOldSessionState(admin, account.userId),
    });
    await page.getByLabel('New e-mail address').fill(newEmail);
    await getButton(page, 'Send code').click();
    await getButton(page, 'E-mail me a code').click();
    await enterMailedCode(page, account.email);
    await expect(getButton(page, 'Change address')).toBeVisible();
    await enterMailedCode(page, newEmail);

    await expect(getButton(page, `Change your address, ${newEmail}`)).toBeVisible();
    await waitForMessage(account.email, /address was changed/);
  });
});

test.describe('sign-out', () => {
  test('warns about unsent changes, then leaves nothing of the account on the device', async ({
    admin,
    openApp,
  }) => {
    const { owner, page } = await openWithUnsentChange({ admin, openApp });
    await getButton(page, 'Sign out').click();
    await expect(page.getByRole('alertdialog')).toContainText('1 unsent change');
    await tapDialogButton(page, 'Sign out');
    await expectWelcome(page);
    await expect.poll(() => readDeviceStorage(page)).not.toMatch(new RegExp(`${owner.userId}|launch`, 'i'));
  });

  test('by the server keeps the queue for the same account, and from every other', async ({
    admin,
    openApp,
  }) => {
    const { owner, page } = await openWithUnsentChange({ admin, openApp });
    // Leaves the app first, so that it cannot send the queue when the network returns.
    await page.goto(INBOX_URL);
    await setAirplaneMode(page, false);
    await stubRevokedSession(page);
    await page.goto('/');

    await signInWithCode(page, (await seedAccount(admin)).email);
    await expect(page.getByText('No maps yet')).toBeVisible();
    await page.getByRole('tab', { name: 'Account' }).click();
    await signOut(page);
    expect(await listOwnedTitles(admin.db, owner)).toEqual(['Launch']);

    await signInWithCode(page, owner.email);
    await expect.poll(() => listOwnedTitles(admin.db, owner)).toEqual(['Relaunch']);
  });

  test('everywhere revokes the sessions and says how long that takes', async ({ admin, openApp }) => {
    const account = await seedAccount(admin);
    const page = await openApp(account, '/account');
    await getButton(page, 'Sign out everywhere').click();
    await expect(page.getByRole('alertdialog')).toContainText('up to an hour');
    await tapDialogButton(page, 'Sign out');
    await expectWelcome(page);
    expect((await getUserRef(admin.db, account.userId).get()).get('sessionsRevokedAt')).toBeDefined();
  });
});

test('signing in after requesting deletion offers to cancel it', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  const page = await openApp(account, '/account');
  await expect(page.getByText(account.email)).toBeVisible();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await tapDialogButton(page, 'Delete');
  await expect(page).not.toHaveURL('/settings/delete');
  await expect(getButton(page, 'Keep my account')).toBeVisible();
  await signOut(page);

  await signInWithCode(page, account.email);
  await getButton(page, 'Keep my account').click();
  await expectMyMaps(page);
});
