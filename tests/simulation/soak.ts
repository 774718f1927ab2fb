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

async function runSoak() {
  const { seed: firstSeed, runs, steps, emulators, without } = parseOptions();
  if (without) MUTATIONS[without]();
  const runSeed = emulators ? await connectEmulatorSimulation() : runMemorySimulation;
  const totals = { appliedOpCount: 0, recoveredOpCount: 0, displacedTextCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + runs; seed += 1) {
    try {
      Object.entries(await runSeed(seed, steps)).forEach(([name, count]) => (totals[name] += count));
    } catch (error) {
      console.error(`Seed ${seed} failed: ${error.stack}`);
      process.exit(1);
    }
  }
  console.log(
    `${runs} runs of ${steps} steps from seed ${firstSeed} passed: ${totals.appliedOpCount} ops applied once, ` +
      `${totals.recoveredOpCount} under Recovered, ${totals.displacedTextCount} displaced texts kept.`,
  );
  process.exit(0);
}

void runSoak();
