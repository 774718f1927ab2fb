import { parseArgs } from 'node:util';

import { checkBackendPrerequisites, startBackend } from './lib/backend';
import { runPlaywright } from './lib/playwright';
import { findChromium, requireFreePort } from './lib/prerequisites';
import { runCommand, runScript, ScriptError } from './lib/processes';
import { checkProductionBundles } from './lib/productionBundles';
import { serveWebBuild } from './lib/webBuild';

const BROWSER_SHARD_COUNT = 5;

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

async function runEmulatorTests(filters: string[]): Promise<void> {
  await startBackend('test');
  await runJest(['emulator'], filters);
}

async function runBrowserTests(filters: string[]): Promise<void> {
  await serveWebBuild();
  // Tests tagged @clock move the backend's only clock, so they run after the others.
  await runPlaywright('tests/e2e', filters.length > 0 ? 1 : BROWSER_SHARD_COUNT, [
    '--grep-invert',
    '@clock',
    ...filters,
  ]);
  await runPlaywright('tests/e2e', 1, ['--grep', '@clock', ...filters]);
}

const STAGES: Stage[] = [
  { name: 'lint', run: () => runCommand(['npm', 'run', '--silent', 'lint']) },
  { name: 'types', run: () => runCommand(['npm', 'run', '--silent', 'typecheck']) },
  { name: 'unit', run: (filters) => runJest(['unit'], filters) },
  { name: 'native', run: (filters) => runJest(['ios', 'android'], filters) },
  { name: 'bundles', run: checkProductionBundles },
  { name: 'emulator', requires: 'backend', run: runEmulatorTests },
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

  // Checked up front, so that a missing prerequisite does not surface minutes into the run.
  if (stages.some(({ requires }) => requires !== undefined)) await checkBackendPrerequisites();
  if (stages.some(({ requires }) => requires === 'app')) {
    findChromium();
    await requireFreePort('app');
  }
  for (const stage of stages) {
    console.log(`\n=== ${stage.name} ===`);
    await stage.run(positionals);
  }
  console.log(`\nStages: ${stages.length} passed, 0 failed`);
});
