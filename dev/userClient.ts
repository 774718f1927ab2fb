import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithCustomToken } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClient } from '@/src/lib/firebase/client';
import { createFirestore } from '@/src/lib/firebase/createFirestore';

import { FIREBASE_OPTIONS } from './addresses';
import type { AdminClient } from './adminClient';
import { connectEmulators } from './connectEmulators';

export interface UserClient extends FirebaseClient {
  close(): Promise<void>;
}

/** The client SDK in Node, connected to the emulators and signed in as `userId`. */
export async function connectUser(admin: AdminClient, userId: string): Promise<UserClient> {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const client = { auth: getAuth(app), db: createFirestore(app), functions: getFunctions(app) };
  connectEmulators(client);
  await signInWithCustomToken(client.auth, await admin.auth.createCustomToken(userId));
  return { ...client, close: () => deleteApp(app) };
}
