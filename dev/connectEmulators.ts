import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@/src/lib/firebase/client';

import { AUTH_URL, BACKEND_HOST, PORTS } from './addresses';

export function connectEmulators({ auth, db, functions }: FirebaseClient): void {
  connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
  connectFirestoreEmulator(db, BACKEND_HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, BACKEND_HOST, PORTS.functions);
}
