import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deleteApp as deleteAdminApp } from 'firebase-admin/app';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { JSDOM } from 'jsdom';

import { LIMITS } from '@/constants/limits';
import { APP_URL, AUTH_URL, FIREBASE_OPTIONS, LOOPBACK_HOST } from '@/dev/addresses';
import { AdjustableClock } from '@/dev/adjustableClock';
import { connectAdmin } from '@/dev/adminClient';
import { createFileServer } from '@/dev/files/fileServer';
import { createHttpFileStore } from '@/dev/files/httpFileStore';

import { describeFileStoreContract } from '../support/fileStoreContract';

const admin = connectAdmin();
const clientApp = initializeApp(FIREBASE_OPTIONS);
const clock = new AdjustableClock();
const directory = mkdtempSync(path.join(tmpdir(), 'offshoot-files-'));
let server;
let serverUrl;

async function getIdToken(userId) {
  const { user } = await signInWithCustomToken(
    getAuth(clientApp),
    await admin.auth.createCustomToken(userId),
  );
  return user.getIdToken();
}

beforeAll(async () => {
  globalThis.XMLHttpRequest = new JSDOM('', { url: APP_URL }).window.XMLHttpRequest;
  connectAuthEmulator(getAuth(clientApp), AUTH_URL, { disableWarnings: true });
  server = createFileServer(admin, clock, directory).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  serverUrl = `http://${LOOPBACK_HOST}:${server.address().port}`;
});

afterAll(async () => {
  server.close();
  server.closeAllConnections();
  rmSync(directory, { recursive: true });
  await Promise.all([deleteApp(clientApp), deleteAdminApp(admin.app)]);
});

describeFileStoreContract({
  admin,
  async createStore(userId) {
    const idToken = userId ? await getIdToken(userId) : 'invalid';
    return createHttpFileStore(serverUrl, async () => idToken);
  },
  advanceClock(durationMs) {
    clock.offsetMs += durationMs;
  },
});

test('the server enforces the size limit without relying on the client', async () => {
  const body = Buffer.alloc(LIMITS.fileSizeBytes + 1);
  const response = await fetch(`${serverUrl}/maps/map/attachments/file`, { method: 'PUT', body });
  expect(response.status).toBe(413);
});

test('the server refuses an id that contains a path separator', async () => {
  const { uid } = await admin.auth.createUser({});
  const store = createHttpFileStore(serverUrl, () => getIdToken(uid));
  await expect(store.getUrl('maps/first%2Fsecond/attachments/file')).rejects.toThrow('status 400');
});
