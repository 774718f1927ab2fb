import { APP_URL, AUTH_URL, FIREBASE_OPTIONS } from '@/dev/addresses';
import type { AdminClient } from '@/dev/adminClient';

/** Signs `userId` in on the Auth emulator with a custom token, as the app does after a code check. */
export async function createSessionTokens(admin: AdminClient, userId: string) {
  const url = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${FIREBASE_OPTIONS.apiKey}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token: await admin.auth.createCustomToken(userId), returnSecureToken: true }),
  });
  const { idToken, refreshToken, expiresIn } = await response.json();
  return { accessToken: idToken, refreshToken, expirationTime: Date.now() + expiresIn * 1000 };
}

/** Browser storage of a signed-in user, so that tests of other features skip the sign-in screens. */
export async function createSignedInStorageState(admin: AdminClient, userId: string, origin = APP_URL) {
  const { apiKey } = FIREBASE_OPTIONS;
  const stsTokenManager = await createSessionTokens(admin, userId);
  const user = {
    uid: userId,
    emailVerified: false,
    isAnonymous: false,
    providerData: [],
    stsTokenManager,
    apiKey,
  };
  const localStorage = [{ name: `firebase:authUser:${apiKey}:[DEFAULT]`, value: JSON.stringify(user) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
