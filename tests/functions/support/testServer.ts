import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';

import { AdjustableClock } from '@/dev/adjustableClock';
import { connectAdmin } from '@/dev/adminClient';
import { createDevSettings } from '@/dev/serverSettings';
import { createFunctions } from '@/functions/src/createFunctions';
import type { ServerContext } from '@/functions/src/shared/context';

/**
 * Runs the real functions in this process against the Auth and Firestore emulators, in a project of its own.
 * Call it once, at the top level of a test file.
 */
export function createTestServer(overrides: Partial<ServerContext> = {}) {
  const { app, db, auth } = connectAdmin(`demo-test-${randomUUID().slice(0, 8)}`);
  const clock = new AdjustableClock();
  const sentMail = [];
  const removedFilePaths = [];
  const context: ServerContext = {
    db,
    auth,
    clock,
    settings: createDevSettings(),
    mailer: { send: async (message) => void sentMail.push(message) },
    fileRemover: { remove: async (path) => void removedFilePaths.push(path) },
    ...overrides,
  };
  const functions = createFunctions(context);

  beforeEach(() => {
    clock.offsetMs = 0;
    sentMail.length = 0;
    removedFilePaths.length = 0;
  });
  afterAll(() => deleteApp(app));

  /** `caller` is an Identity from seedAccount, or null for a signed-out request. */
  function callFunction(name, caller, data = {}, { token = {}, ip = '127.0.0.1' } = {}) {
    const defaultToken = {
      auth_time: Math.floor(clock.now() / 1000),
      firebase: { sign_in_provider: 'custom' },
    };
    const requestAuth = caller ? { uid: caller.userId, token: { ...defaultToken, ...token } } : undefined;
    return functions[name].run({ data, auth: requestAuth, rawRequest: { ip, headers: {} } });
  }

  function runScheduledJob(name) {
    return functions[name].run({});
  }

  return { db, auth, clock, context, functions, sentMail, removedFilePaths, callFunction, runScheduledJob };
}
