import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { getFirebase } from './client';

export function subscribeToAuthUser(listener: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getFirebase().auth, (user) => listener(user?.uid ?? null));
}

/** Resolves once Firebase Auth has restored the stored session, or found none. */
export function waitForAuthState(): Promise<void> {
  return getFirebase().auth.authStateReady();
}

export async function signInWithToken(token: string): Promise<void> {
  await signInWithCustomToken(getFirebase().auth, token);
}

export function signOutOfFirebase(): Promise<void> {
  return signOut(getFirebase().auth);
}
