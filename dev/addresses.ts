import { FUNCTIONS_REGION } from '@/src/lib/model/api/endpoint';

export const PROJECT_ID = 'demo-offshoot';
export const LOOPBACK_HOST = '127.0.0.1';

/** Loopback, unless it is set to this computer's LAN address so that a phone can connect. */
export const BACKEND_HOST = process.env.EXPO_PUBLIC_DEV_HOST || LOOPBACK_HOST;
export const LISTEN_HOST = BACKEND_HOST === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';

export const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  inbox: 8025,
  smtp: 1025,
  files: 8026,
} as const;

export const APP_URL = `http://localhost:${PORTS.app}`;
export const INBOX_URL = `http://localhost:${PORTS.inbox}`;
export const AUTH_URL = `http://${BACKEND_HOST}:${PORTS.auth}`;
export const FILES_URL = `http://${BACKEND_HOST}:${PORTS.files}`;
export const FUNCTIONS_URL = `http://${BACKEND_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key', appId: 'demo-app-id' };
