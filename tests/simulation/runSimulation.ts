import assert from 'node:assert/strict';

import { createBranchData } from '@/tests/support/branchData';

import { runRandomAction } from './actions';
import {
  assertClientEqualsServer,
  assertDeletedTopicsStayDeleted,
  assertOpsAppliedOnceInOrder,
  assertPatchesAppliedOrRecovered,
  assertTextsKept,
  assertTopicsReachRootOnce,
  readServerDocument,
} from './invariants';
import { MemoryBackend } from './memoryBackend';
import { Random } from './random';
import { SimulatedClient } from './simulatedClient';
import { NO_FAULTS } from './simulatedNetwork';

const INITIAL_CONTENT = createBranchData(['Plan', '  A', '    A1', '    A2', '  B', '    B1', '  C']);
export const FAULTS = { maxLatencyMs: 300, lostReplyRate: 0.12, stallRate: 0.01, listenerErrorRate: 0.005 };

/** A run fails when this multiple of its step count does not reach `minCommitsPerStep`. */
const MAX_STEP_MULTIPLIER = 20;

const MEMORY_SETTINGS = {
  faults: FAULTS,
  minCommitsPerStep: 0,
  stepDelaysMs: [0, 1, 3, 20, 100, 300, 1_000, 1_000, 3_000, 15_000],
  pollIntervalMs: 60_000,
  convergenceTimeoutMs: 600_000,
};

/** Appends the ops of each commit that wrote something to `commits`, whether or not its reply arrives. */
function recordCommits(server, commits) {
  const commit = async (request) => {
    const plan = await server.commit(request);
    if (plan.writes.length > 0) commits.push(plan.appliedOps.map((op) => ({ ...op, mapId: request.mapId })));
    return plan;
  };
  return { ...server, commit };
}

async function createSimulation(backend, random, faults) {
  const ownerId = await backend.createUser('owner');
  const mapId = await backend.seedMap(ownerId, INITIAL_CONTENT, random.nextId);
  const simulation = {
    backend,
    random,
    mapId,
    roles: new Map([[ownerId, 'owner']]),
    clients: [],
    commits: [],
  };
  const addClient = async ({ userId, device = undefined }) => {
    const server = recordCommits(await backend.connectUser(userId), simulation.commits);
    simulation.clients.push(
      new SimulatedClient({ userId, device, server, baseClock: backend.clock, random, faults }),
    );
  };
  await addClient({ userId: ownerId });
  const clientCount = random.nextInteger(2, 5);
  while (simulation.clients.length < clientCount) {
    // Another browser tab shares an existing client's account and storage.
    if (random.nextBoolean(0.25)) {
      await addClient(random.pickItem(simulation.clients));
      continue;
    }
    const userId = await backend.createUser(`editor${simulation.clients.length}`);
    simulation.roles.set(userId, 'editor');
    await backend.setRole(mapId, userId, 'editor');
    await addClient({ userId });
  }
  return simulation;
}

function endFaults({ clients, mapId }) {
  for (const client of clients) {
    Object.assign(client.faults, NO_FAULTS);
    client.setOnline(true);
    if (client.engine) client.engine.reconnect(true);
    else client.launch();
    if (!client.session) client.openMap(mapId);
  }
}

async function assertConverged({ backend, clients, mapId, roles }) {
  clients.forEach(({ engine }) => assert.equal(engine.getSummary().pendingCount, 0, 'A queue did not drain'));
  const [serverMap, serverDocument] = await Promise.all([
    backend.readMap(mapId),
    readServerDocument(backend, mapId),
  ]);
  for (const client of clients) {
    assert(!client.engine.getPendingPatches().has(mapId), 'A client still holds acknowledged ops');
    assertClientEqualsServer(client, roles.get(client.userId), serverMap, serverDocument);
  }
  return serverDocument;
}

async function waitUntilConverged(simulation, { pollIntervalMs, convergenceTimeoutMs }) {
  const { clock } = simulation.backend;
  const deadline = clock.now() + convergenceTimeoutMs;
  for (;;) {
    await clock.advance(pollIntervalMs);
    try {
      return await assertConverged(simulation);
    } catch (error) {
      if (clock.now() >= deadline) throw error;
    }
  }
}

/** What Recovered lists: the stored edits, and the maps that are over the plan's limit. */
function listRecoveredChanges(clients) {
  const devices = [...new Set(clients.map(({ device }) => device))];
  const rows = devices.flatMap((device) =>
    device.findKeys('/recovered/').map((key) => JSON.parse(device.rows.get(key))),
  );
  const overLimitPatches = clients.flatMap(({ engine }) =>
    engine.getSummary().overLimitMaps.flatMap(({ id }) => engine.getPendingPatches().get(id)),
  );
  return [...rows.flatMap(({ ops }) => ops.map(({ change }) => change)), ...overLimitPatches];
}

function assertNothingLost({ clients, commits }, serverDocument) {
  const appliedOps = commits.flat();
  const submissions = clients.flatMap((client) => client.submissions);
  const recoveredChanges = listRecoveredChanges(clients);
  assert.deepEqual(
    clients.flatMap(({ errors }) => errors),
    [],
  );
  assertTopicsReachRootOnce(serverDocument);
  assertOpsAppliedOnceInOrder(appliedOps);
  assertPatchesAppliedOrRecovered(submissions, [
    ...appliedOps.map(({ change }) => change),
    ...recoveredChanges,
  ]);
  assertTextsKept(submissions, serverDocument, recoveredChanges);
  assertDeletedTopicsStayDeleted(appliedOps, serverDocument);
  return {
    appliedOpCount: appliedOps.length,
    commitCount: commits.length,
    recoveredOpCount: recoveredChanges.length,
    displacedTextCount: [...serverDocument.getRecords('recovered')].length,
  };
}

/** Continues past `stepCount` until enough was committed, because a client that is still loading cannot edit. */
async function runSteps(simulation, { stepDelaysMs, minCommitsPerStep }, stepCount: number) {
  const { backend, random, commits } = simulation;
  for (let step = 0; step < stepCount || commits.length < stepCount * minCommitsPerStep; step += 1) {
    assert(step < stepCount * MAX_STEP_MULTIPLIER, `Only ${commits.length} commits after ${step} steps`);
    await runRandomAction(simulation);
    await backend.clock.advance(random.pickItem(stepDelaysMs));
  }
}

/** Rejects on any loss or divergence, and otherwise resolves with counts of what happened. */
export async function runSimulation(backend, settings, seed: number, stepCount: number) {
  const random = new Random(seed);
  const simulation = await createSimulation(backend, random, settings.faults);
  try {
    await runSteps(simulation, settings, stepCount);
    endFaults(simulation);
    return assertNothingLost(simulation, await waitUntilConverged(simulation, settings));
  } finally {
    simulation.clients.forEach((client) => client.crash());
  }
}

/** The same `seed` always gives the same run. */
export function runMemorySimulation(seed: number, stepCount: number) {
  const backend = new MemoryBackend();
  const random = new Random(~seed);
  backend.getStampAgeMs = () => (random.nextBoolean(0.05) ? random.nextInteger(0, 60_000) : 0);
  return runSimulation(backend, MEMORY_SETTINGS, seed, stepCount);
}
