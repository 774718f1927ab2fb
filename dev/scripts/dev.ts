import { APP_URL, BACKEND_HOST, INBOX_URL, LOOPBACK_HOST, PORTS } from '../addresses';
import { startBackend } from './lib/backend';
import { requireFreePort } from './lib/prerequisites';
import { runCommand, runScript, startService } from './lib/processes';
import { waitForUrl } from './lib/waitForUrl';

async function startDevelopment(): Promise<void> {
  const includesApp = !process.argv.includes('--backend-only');
  if (includesApp) await requireFreePort('app');
  await startBackend('development');
  if (includesApp) {
    const hostFlag = BACKEND_HOST === LOOPBACK_HOST ? '--localhost' : '--lan';
    startService('app', ['expo', 'start', 'dev', '--port', String(PORTS.app), hostFlag]);
  }
  await runCommand(['tsx', 'dev/seed/seedSamples.ts']);
  if (includesApp) {
    await waitForUrl(APP_URL);
    console.log(`\nApp    ${APP_URL}  (the first load builds the bundle, which can take a few minutes)`);
  }
  console.log(`Inbox  ${INBOX_URL}  (sign in with any address and read its code here)`);
  console.log('Logs are in .build/logs. Ctrl-C stops everything and keeps the data.');
  await new Promise(() => undefined);
}

runScript(startDevelopment, { interruptExitCode: 0 });
