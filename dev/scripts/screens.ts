import { checkBackendPrerequisites } from './lib/backend';
import { runPlaywright } from './lib/playwright';
import { findChromium } from './lib/prerequisites';
import { runScript } from './lib/processes';
import { getScreenDevices } from './lib/screenDevices';
import { serveWebBuild } from './lib/webBuild';

const SHARDS_PER_DEVICE = 2;

runScript(async () => {
  findChromium();
  await checkBackendPrerequisites();
  await serveWebBuild();
  await runPlaywright('tests/screens', getScreenDevices().length * SHARDS_PER_DEVICE, process.argv.slice(2));
});
