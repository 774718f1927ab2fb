import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { context as createBuildContext } from 'esbuild';

import { FUNCTIONS_URL, LISTEN_HOST, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../addresses';
import { BUILD_DIRECTORY, DEV_DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { requireExecutable, requireFreePort } from './prerequisites';
import { startService, stopProcesses } from './processes';
import { waitForUrl } from './waitForUrl';

const BACKEND_PORT_NAMES = ['auth', 'firestore', 'functions', 'inbox', 'smtp', 'files'] as const;
const EMULATOR_CONFIG_FILE = 'firebase.dev.json';

/** Generated, because the listen address is a setting. The CLI requires it in the project's root directory. */
function writeEmulatorConfig(): void {
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host: LISTEN_HOST, port: PORTS.auth },
      firestore: { host: LISTEN_HOST, port: PORTS.firestore },
      functions: { host: LISTEN_HOST, port: PORTS.functions },
      ui: { enabled: false },
      // Test files isolate their data by project id.
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(ROOT_DIRECTORY, EMULATOR_CONFIG_FILE), JSON.stringify(config, null, 2));
}

async function bundleFunctions(watch: boolean): Promise<void> {
  const buildContext = await createBuildContext({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
    logLevel: 'error',
  });
  await buildContext.rebuild();
  await (watch ? buildContext.watch() : buildContext.dispose());
}

function getPersistenceFlags(): string[] {
  const exportDirectory = path.join(DEV_DATA_DIRECTORY, 'firebase');
  const importFlags = existsSync(exportDirectory) ? ['--import', exportDirectory] : [];
  return [...importFlags, '--export-on-exit', exportDirectory];
}

export async function checkBackendPrerequisites(): Promise<void> {
  requireExecutable('java', 'install Java 17 or later');
  requireExecutable('firebase', 'install the Firebase CLI with "npm install --global firebase-tools@14"');
  for (const name of BACKEND_PORT_NAMES) await requireFreePort(name);
}

/** "development" keeps its data and rebuilds the functions on change. "test" starts empty, also when called again. */
export async function startBackend(mode: 'development' | 'test'): Promise<void> {
  await stopProcesses();
  await checkBackendPrerequisites();
  const isDevelopment = mode === 'development';
  const dataDirectory = isDevelopment ? DEV_DATA_DIRECTORY : path.join(BUILD_DIRECTORY, 'test-data');
  if (!isDevelopment) rmSync(dataDirectory, { recursive: true, force: true });
  mkdirSync(dataDirectory, { recursive: true });
  writeEmulatorConfig();
  await bundleFunctions(isDevelopment);

  const environment = {
    FILES_DIRECTORY: path.join(dataDirectory, 'files'),
    SIGN_IN_CODE_SECRET: randomBytes(32).toString('hex'),
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
  // --inspect-functions runs all functions in one process. Without it, each has its own 3–6 s cold start.
  const emulatorFlags = ['--project', PROJECT_ID, '--config', EMULATOR_CONFIG_FILE, '--inspect-functions'];
  if (isDevelopment) emulatorFlags.push(...getPersistenceFlags());
  startService('emulators', ['firebase', 'emulators:start', ...emulatorFlags], environment);
  startService('inbox', ['node', '--import', 'tsx', 'dev/inbox/serve.ts']);
  startService('files', ['tsx', 'watch', 'dev/files/serve.ts'], environment);

  await waitForUrl(`http://${LOOPBACK_HOST}:${PORTS.inbox}`);
  await waitForUrl(`http://${LOOPBACK_HOST}:${PORTS.auth}`);
  await waitForUrl(`${FUNCTIONS_URL}/setClockOffset`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { offsetMs: 0 } }),
  });
}
