import { INBOX_URL } from '@/dev/addresses';
import { seedAccount } from '@/dev/seed/seedAccount';
import { getUserRef } from '@/functions/src/shared/users';

import { getButton } from '../e2e/support/editor';
import { expect, test } from '../e2e/support/fixtures';
import { seedTitledMaps, tapDialogButton } from '../e2e/support/mapList';
import { setAirplaneMode } from '../e2e/support/network';
import {
  addVirtualAuthenticator,
  createNewUserEmail,
  createOldSessionState,
  enterMailedCode,
  getCodeInput,
  holdReply,
  openWithUnsentChange,
  stubReply,
  stubRevokedSession,
  submitEmail,
} from '../e2e/support/signIn';
import { captureScreen } from './support/captureScreen';

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

function stubRefusal(page, functionName, reason) {
  return stubReply(page, functionName, { error: { status: 'PERMISSION_DENIED', details: { reason } } });
}

test('sign-in and first run', async ({ openApp }) => {
  const email = createNewUserEmail();
  const page = await openApp(null);
  await captureWithText(page, 'Use a passkey', 'welcome');
  await submitEmail(page, 'sam@example');
  await captureWithText(page, 'Enter an address like', 'sign-in-email-invalid');
  await page.getByLabel('E-mail address').fill(email);
  await captureScreen(page, 'sign-in-email');
  await getButton(page, 'Send code').click();
  await getCodeInput(page).fill('4097');
  await captureScreen(page, 'sign-in-code');
  await enterMailedCode(page, email);
  await captureWithText(page, 'we call you', 'first-run-name');
  await getButton(page, 'Continue').click();
  await captureWithText(page, 'Skip the code', 'first-run-passkey');
});

test('sign-in failures', async ({ openApp }) => {
  const page = await openApp(null);
  await page.clock.install();
  await expect(getButton(page, 'Use a passkey')).toBeVisible();
  await setAirplaneMode(page, true);
  await getButton(page, 'Use a passkey').click();
  await captureWithText(page, "You're offline", 'welcome-passkey-failed');
  await submitEmail(page, createNewUserEmail());
  await captureWithText(page, "You're offline", 'sign-in-offline');
  await setAirplaneMode(page, false);
  await stubRefusal(page, 'requestSignInCode', 'mail-failed');
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'could not be sent', 'sign-in-mail-failed');
  await getButton(page, 'Retry').click();

  for (const reason of ['wrong-code', 'code-expired', 'too-many-tries', 'codes-paused']) {
    await stubRefusal(page, 'verifySignInCode', reason);
    await getCodeInput(page).fill('409712');
    await expect(getCodeInput(page)).toBeEmpty();
    await captureScreen(page, `sign-in-${reason}`);
  }

  const reply = await holdReply(page, 'verifySignInCode');
  await getCodeInput(page).fill('409712');
  await reply.waitUntilHeld();
  await captureScreen(page, 'sign-in-waiting');
  await page.clock.fastForward(30_000);
  await captureWithText(page, 'took too long', 'sign-in-timeout');
});

test('welcome without passkeys, and the legal pages', async ({ openApp }) => {
  const page = await openApp(null);
  await page.addInitScript(() => delete window.PublicKeyCredential);
  await page.reload();
  await captureWithText(page, 'Continue with e-mail', 'welcome-no-passkeys');
  await page.getByRole('link', { name: 'Terms' }).click();
  await captureWithText(page, 'Fair use', 'legal-terms');
  await page.getByRole('tab', { name: 'Privacy' }).click();
  await captureWithText(page, 'What we store', 'legal-privacy');
});

test('account and deletion', async ({ admin, openApp }) => {
  const account = await seedAccount(admin, { email: createNewUserEmail() });
  await seedTitledMaps(admin.db, account, ['Spring launch', 'Biology revision']);
  const page = await openApp(account, '/account');
  await captureWithText(page, '2 of 3', 'account');
  await getButton(page, 'On your phone').click();
  await captureWithText(page, 'What this app does', 'account-on-your-phone');
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out everywhere').click();
  await captureWithText(page, 'up to an hour', 'account-sign-out-everywhere');
  await tapDialogButton(page, 'Cancel');
  await getButton(page, 'Delete account').click();
  await captureWithText(page, 'What goes', 'account-delete');
  await getButton(page, 'Delete my account').click();
  await captureWithText(page, 'Delete your account?', 'account-delete-confirm');
  await tapDialogButton(page, 'Delete');
  await expect(page).not.toHaveURL('/settings/delete');
  await captureWithText(page, 'Keep my account', 'account-deletion-pending');
});

test('sign-out with an unsent change', async ({ admin, openApp }) => {
  const { page } = await openWithUnsentChange({ admin, openApp });
  await captureScreen(page, 'account-offline');
  await getButton(page, 'Sign out').click();
  await captureWithText(page, 'unsent change', 'account-sign-out-unsent');
  await tapDialogButton(page, 'Cancel');
  await getButton(page, 'Passkeys').click();
  await captureWithText(page, "Couldn't load your passkeys", 'account-passkeys-offline');
});

test('sessions that the server ended', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  const page = await openApp(account, '/account');
  await expect(page.getByText(account.email)).toBeVisible();
  await getUserRef(admin.db, account.userId).delete();
  await captureWithText(page, 'This account was deleted', 'account-deleted');
  await stubRevokedSession(page);
  await page.reload();
  await captureWithText(page, 'Continue with e-mail', 'welcome-signed-out');
});

test('passkeys', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin), '/settings/passkeys');
  await addVirtualAuthenticator(page);
  await captureWithText(page, '0 of 10', 'account-passkeys-empty');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await captureWithText(page, '1 of 10', 'account-passkeys');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await captureWithText(page, 'already has a passkey', 'account-passkeys-duplicate');
});

test('profile and address change', async ({ admin, openApp }) => {
  const account = await seedAccount(admin, { displayName: 'Samantha Alexandra Reyes-Okafor de la Fuente' });
  const page = await openApp(null, '/settings/profile', {
    storageState: await createOldSessionState(admin, account.userId),
  });
  await captureWithText(page, 'On Offshoot since', 'account-profile');
  await page.getByRole('button', { name: 'Change your name' }).click();
  await captureWithText(page, 'Save', 'account-change-name');
  await tapDialogButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Change your address' }).click();
  await page.getByLabel('New e-mail address').fill(createNewUserEmail());
  await captureScreen(page, 'account-change-address');
  await getButton(page, 'Send code').click();
  await captureWithText(page, 'E-mail me a code', 'account-confirm-identity');
  await getButton(page, 'E-mail me a code').click();
  await enterMailedCode(page, account.email);
  await captureWithText(page, 'Change address', 'account-change-address-code');

  await page.goto(`${INBOX_URL}/?to=${account.email}`);
  await captureScreen(page, 'sign-in-mail');
});
