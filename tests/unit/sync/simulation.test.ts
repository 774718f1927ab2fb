import { MUTATIONS } from '@/tests/simulation/mutations';
import { runMemorySimulation } from '@/tests/simulation/runSimulation';

const STEP_COUNT = 200;

/** Add each seed that `npm run soak` reports as failing. */
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

async function runAllSeeds() {
  for (const seed of SEEDS) await runMemorySimulation(seed, STEP_COUNT);
}

test.each(SEEDS)('seed %i converges with nothing lost', async (seed) => {
  const { appliedOpCount } = await runMemorySimulation(seed, STEP_COUNT);
  expect(appliedOpCount).toBeGreaterThan(0);
});

test('a seed always gives the same run', async () => {
  expect(await runMemorySimulation(1, STEP_COUNT)).toEqual(await runMemorySimulation(1, STEP_COUNT));
});

test.each([
  ['cursor', /applied twice/],
  ['tree-repair', /does not reach the root/],
])('the simulation fails without the %s', async (name, expectedMessage) => {
  const revertMutation = MUTATIONS[name]();
  await expect(runAllSeeds().finally(revertMutation)).rejects.toThrow(expectedMessage);
});
