import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { AUTH_URL } from '@/dev/addresses';
import { seedAccount } from '@/dev/seed/seedAccount';

import { createSignedInStorageState } from './authState';
import { getButton } from './editor';
import { waitForMessage } from './inbox';
import { chooseMapAction, getMapRow, seedTitledMaps } from './mapList';
import { getCdpSession, setAirplaneMode } from './network';

/** The name that the app suggests for it is "Sam Reyes". */
export function createNewUserEmail() {
  return `sam.reyes+${randomUUID().slice(0, 6)}@example.com`;
}

export function getCodeInput(page: Page) {
  return page.getByLabel('Six-digit code');
}

/** Starts on the welcome screen. */
export async function submitEmail(page: Page, email: string) {
  await getButton(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
}

/** Waits for the code screen first, so that the newest mail is the one it asks about. */
export async function readMailedCode(page: Page, email: string) {
  await expect(getCodeInput(page)).toBeVisible();
  return (await waitForMessage(email, /^\d{6} /)).subject.slice(0, 6);
}

export async function enterMailedCode(page: Page, email: string) {
  await getCodeInput(page).fill(await readMailedCode(page, email));
}

export async function signInWithCode(page: Page, email: string) {
  await submitEmail(page, email);
  await enterMailedCode(page, email);
}

export async function addVirtualAuthenticator(page: Page) {
  const session = await getCdpSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** A session that signed in an hour ago. The emulator's ID tokens are unsigned, so the test can backdate one. */
export async function createOldSessionState(admin, userId: string) {
  const storageState = await createSignedInStorageState(admin, userId);
  const [storedUser] = storageState.origins[0].localStorage;
  const payload = JSON.parse(storedUser.value).stsTokenManager.accessToken.split('.')[1];
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const oldPayload = Buffer.from(JSON.stringify({ ...claims, auth_time: claims.auth_time - 3600 })).toString(
    'base64url',
  );
  storedUser.value = storedUser.value.replace(payload, oldPayload);
  return storageState;
}

/** Unlike `times: 1`, this leaves interception on, because switching it off can stall requests in flight. */
function routeOnce(page: Page, url: string, handleRoute) {
  let requestCount = 0;
  return page.route(url, (route) => {
    requestCount += 1;
    return requestCount === 1 ? handleRoute(route) : route.fallback();
  });
}

/** Lets the next call reach the server, and keeps its reply from the app until `deliver` is called. */
export async function holdReply(page: Page, functionName: string) {
  let held;
  await routeOnce(page, `**/${functionName}`, async (route) => {
    held = { route, response: await route.fetch() };
  });
  return {
    waitUntilHeld: () => expect.poll(() => held).toBeDefined(),
    deliver: () => held.route.fulfill({ response: held.response }),
  };
}

/** Answers the next call with `json`, in the callable protocol's format, without involving the server. */
export async function stubReply(page: Page, functionName: string, json: object) {
  await routeOnce(page, `**/${functionName}`, (route) => route.fulfill({ json }));
}

/** Answers the next request to Firebase Auth as it would for a revoked session. */
export async function stubRevokedSession(page: Page) {
  await routeOnce(page, `${AUTH_URL}/**`, (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'TOKEN_EXPIRED' } } }),
  );
}

/** The stored entries whose key ends with `keySuffix`, as one string. */
export function readDeviceStorage(page: Page, keySuffix = '') {
  return page.evaluate(
    (suffix) => JSON.stringify(Object.entries(localStorage).filter(([key]) => key.endsWith(suffix))),
    keySuffix,
  );
}

export function expectMyMaps(page: Page) {
  return expect(page.getByRole('heading', { name: 'My Maps' })).toBeVisible();
}

/** Leaves the page offline on the Account tab, with a rename from "Launch" to "Relaunch" in the queue. */
export async function openWithUnsentChange({ admin, openApp }) {
  const owner = await seedAccount(admin);
  await seedTitledMaps(admin.db, owner, ['Launch']);
  const page = await openApp(owner);
  await expect(getMapRow(page, 'Launch')).toBeVisible();
  await setAirplaneMode(page, true);
  await chooseMapAction(page, 'Launch', 'Rename');
  await page.getByRole('alertdialog').getByRole('textbox').fill('Relaunch');
  await page.keyboard.press('Enter');
  await expect.poll(() => readDeviceStorage(page)).toContain('Relaunch');
  await page.getByRole('tab', { name: 'Account' }).click();
  return { owner, page };
}
