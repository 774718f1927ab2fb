import { parseArgs } from 'node:util';

import { z } from 'zod';

import { MUTATIONS } from './mutations';
import { runMemorySimulation } from './runSimulation';

const USAGE =
  'Usage: npm run soak -- [--seed N] [--runs M] [--steps S] [--emulators] [--without cursor|tree-repair]';

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  runs: z.coerce.number().int().positive().default(1_000),
  steps: z.coerce.number().int().positive().default(200),
  emulators: z.boolean().default(false),
  without: z.enum(Object.keys(MUTATIONS)).optional(),
});

function parseOptions() {
  const stringOption = { type: 'string' } as const;
  try {
    const { values } = parseArgs({
      options: {
        seed: stringOption,
        runs: stringOption,
        steps: stringOption,
        without: stringOption,
        emulators: { type: 'boolean' },
      },
    });
    return optionsSchema.parse(values);
  } catch (error) {
    console.error(`${error instanceof z.ZodError ? z.prettifyError(error) : error.message}\n${USAGE}`);
    process.exit(2);
  }
}

/** Imported on demand, because the in-memory simulation needs no Firebase SDK. */
async function connectEmulatorSimulation() {
  const { AUTH_URL } = await import('@/dev/addresses');
  const { connectAdmin } = await import('@/dev/adminClient');
  const { runEmulatorSimulation } = await import('./emulatorBackend');
  await fetch(AUTH_URL).catch(() => {
    console.error('--emulators requires a running backend. Start it with: npm run dev:backend');
    process.exit(2);
  });
  const admin = connectAdmin();
  return (seed, stepCount) => runEmulatorSimulation(admin, seed, stepCount);
}

function formatCounts({ appliedOpCount, commitCount, recoveredOpCount, displacedTextCount }) {
  return (
    `${appliedOpCount} ops applied once in ${commitCount} commits, ` +
    `${recoveredOpCount} under Recovered, ${displacedTextCount} displaced texts kept.`
  );
}

async function runSoak() {
  const { seed: firstSeed, runs, steps, emulators, without } = parseOptions();
  if (without) MUTATIONS[without]();
  const runSeed = emulators ? await connectEmulatorSimulation() : runMemorySimulation;
  const totals = { appliedOpCount: 0, commitCount: 0, recoveredOpCount: 0, displacedTextCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + runs; seed += 1) {
    try {
      const counts = await runSeed(seed, steps);
      if (emulators) console.log(`Seed ${seed} passed: ${formatCounts(counts)}`);
      Object.entries(counts).forEach(([name, count]) => (totals[name] += count));
    } catch (error) {
      console.error(`Seed ${seed} failed: ${error.stack}`);
      process.exit(1);
    }
  }
  console.log(`${runs} runs of ${steps} steps from seed ${firstSeed} passed: ${formatCounts(totals)}`);
  process.exit(0);
}

void runSoak();
