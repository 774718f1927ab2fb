import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/src/lib/model/api/endpoint';

import { authPersistence } from './authPersistence';
import { createFirestore } from './createFirestore';

export interface FirebaseClient {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

let client: FirebaseClient | undefined;

export function initializeFirebase(options: FirebaseOptions): void {
  const app = initializeApp(options);
  client = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: createFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function getFirebase(): FirebaseClient {
  if (!client) throw new Error('getFirebase was called before initializeFirebase');
  return client;
}
