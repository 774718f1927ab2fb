import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { getFirebase } from './client';

export function subscribeToAuthUser(listener: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getFirebase().auth, (user) => listener(user?.uid ?? null));
}

export async function signInWithToken(token: string): Promise<void> {
  await signInWithCustomToken(getFirebase().auth, token);
}

export function signOutOfFirebase(): Promise<void> {
  return signOut(getFirebase().auth);
}
