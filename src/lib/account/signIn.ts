import { playHaptic } from '@/src/lib/device/haptics';
import { getPasskeyAssertion } from '@/src/lib/device/passkeys';
import { signInWithToken } from '@/src/lib/firebase/auth';
import { callFunction } from '@/src/lib/firebase/callFunction';
import {
  finishPasskeySignInEndpoint,
  requestSignInCodeEndpoint,
  startPasskeySignInEndpoint,
  verifySignInCodeEndpoint,
} from '@/src/lib/model/api/account';

import { getFailureReason } from './failures';
import { updateSignInProgress, type CodeRequest } from './signInProgress';

export const SIGN_IN_FAILURE_TITLE = "Couldn't sign in";

export async function requestCode(
  endpoint: typeof requestSignInCodeEndpoint,
  email: string,
): Promise<CodeRequest> {
  try {
    await callFunction(endpoint, { email });
  } catch (error) {
    // "resend-too-soon" means that a code was just sent, so the user can enter that one.
    if (getFailureReason(error) !== 'resend-too-soon') throw error;
  }
  return { email, sentAt: Date.now() };
}

/** For a signed-out user, whose code screen must survive a restart. */
export async function startCodeSignIn(email: string): Promise<CodeRequest> {
  const codeRequest = await requestCode(requestSignInCodeEndpoint, email);
  updateSignInProgress({ codeRequest });
  return codeRequest;
}

async function completeSignIn({ token }: { token: string }): Promise<void> {
  await signInWithToken(token);
  playHaptic('success');
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await completeSignIn(await callFunction(verifySignInCodeEndpoint, { email, code }));
}

/** Resolves with false when the user cancels the prompt. A null `email` accepts any account's passkey. */
export async function signInWithPasskey(email: string | null): Promise<boolean> {
  const options = await callFunction(startPasskeySignInEndpoint, {});
  const assertion = await getPasskeyAssertion(options);
  if (!assertion) return false;
  const { challenge } = options;
  await completeSignIn(await callFunction(finishPasskeySignInEndpoint, { challenge, assertion, email }));
  return true;
}
