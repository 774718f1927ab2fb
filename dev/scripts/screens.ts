import { startBackend } from './lib/backend';
import { findChromium } from './lib/prerequisites';
import { runCommand, runScript } from './lib/processes';
import { serveWebBuild } from './lib/webBuild';

runScript(async () => {
  findChromium();
  await startBackend('test');
  await serveWebBuild();
  await runCommand(['playwright', 'test', '--config', 'tests/screens', ...process.argv.slice(2)]);
});
