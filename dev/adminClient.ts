import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';

export interface AdminClient {
  app: App;
  db: Firestore;
  auth: Auth;
}

/** The Admin SDK, connected to the emulators. */
export function connectAdmin(projectId = PROJECT_ID): AdminClient {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, projectId);
  return { app, db: getFirestore(app), auth: getAuth(app) };
}
