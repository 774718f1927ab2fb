import { parseArgs } from 'node:util';

import { checkBackendPrerequisites, startBackend } from './lib/backend';
import { findChromium, requireFreePort } from './lib/prerequisites';
import { runCommand, runScript, ScriptError } from './lib/processes';
import { checkProductionBundles } from './lib/productionBundles';
import { serveWebBuild } from './lib/webBuild';

interface Stage {
  name: string;
  /** "app" is the backend plus the web build. */
  requires?: 'backend' | 'app';
  /** `filters` are passed on to the test runner. */
  run: (filters: string[]) => Promise<void>;
}

function runJest(projects: string[], filters: string[]): Promise<void> {
  return runCommand(['jest', ...filters, '--selectProjects', ...projects]);
}

async function runBrowserTests(filters: string[]): Promise<void> {
  // Tests tagged @clock move the backend's only clock, so they run after the others.
  for (const grepFlag of ['--grep-invert', '--grep']) {
    await runCommand([
      'playwright',
      'test',
      '--config',
      'tests/e2e',
      '--pass-with-no-tests',
      grepFlag,
      '@clock',
      ...filters,
    ]);
  }
}

const STAGES: Stage[] = [
  { name: 'lint', run: () => runCommand(['npm', 'run', '--silent', 'lint']) },
  { name: 'types', run: () => runCommand(['npm', 'run', '--silent', 'typecheck']) },
  { name: 'unit', run: (filters) => runJest(['unit'], filters) },
  { name: 'native', run: (filters) => runJest(['ios', 'android'], filters) },
  { name: 'bundles', run: checkProductionBundles },
  { name: 'emulator', requires: 'backend', run: (filters) => runJest(['emulator'], filters) },
  { name: 'browser', requires: 'app', run: runBrowserTests },
];

function selectStages(names: string[] | undefined): Stage[] {
  const knownNames = STAGES.map(({ name }) => name);
  const unknownName = names?.find((name) => !knownNames.includes(name));
  if (unknownName)
    throw new ScriptError(`Unknown stage "${unknownName}"; expected one of ${knownNames.join(', ')}.`);
  return STAGES.filter(({ name }) => names?.includes(name) ?? true);
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { only: { type: 'string' } },
    allowPositionals: true,
  });
  const stages = selectStages(values.only?.split(','));
  const firstBackendStage = stages.find(({ requires }) => requires !== undefined);
  const firstAppStage = stages.find(({ requires }) => requires === 'app');

  // Checked up front, so that a missing prerequisite does not surface minutes into the run.
  if (firstBackendStage) await checkBackendPrerequisites();
  if (firstAppStage) {
    findChromium();
    await requireFreePort('app');
  }
  for (const stage of stages) {
    console.log(`\n=== ${stage.name} ===`);
    if (stage === firstBackendStage) await startBackend('test');
    if (stage === firstAppStage) await serveWebBuild();
    await stage.run(positionals);
  }
  console.log(`\nStages: ${stages.length} passed, 0 failed`);
});
