import { setTextField } from '@/src/lib/model/commands/editTopic';
import { addTopic } from '@/src/lib/model/commands/insertBranch';
import { readServerDocument } from '@/tests/simulation/invariants';
import { MemoryBackend } from '@/tests/simulation/memoryBackend';
import { Random } from '@/tests/simulation/random';
import { SimulatedClient } from '@/tests/simulation/simulatedClient';
import { createBranchData, getOutlineLines } from '@/tests/support/branchData';

export const MAP_ID = 'map1';
export const INITIAL_LINES = ['Plan', '  A', '  B'];

/** Long enough for queued work, echoes and saves to finish. */
const SETTLE_MS = 15_000;

export function createWideLines(topicCount: number) {
  return ['Plan', ...Array.from({ length: topicCount - 1 }, (_, index) => `  T${index}`)];
}

export function addChild(client, text: string, parentId = 'root') {
  client.execute(addTopic(client.document, text, { parentId }, text));
}

export function typeText(client, topicId: string, value: string, field = 'text') {
  client.execute(setTextField(client.document, topicId, field, value));
}

/** An in-memory backend with one map that "owner" shares with "editor". Each topic's id is its text. */
export async function createSyncFixture(lines = INITIAL_LINES) {
  const backend = new MemoryBackend();
  const random = new Random(1);
  const content = createBranchData(lines);
  let topicIndex = 0;
  await backend.seedMap('owner', content, () => content.topics[(topicIndex += 1)].text);
  await backend.setRole(MAP_ID, 'editor', 'editor');

  /** Advances the virtual clock, and then resolves with `promise`. */
  async function runUntilIdle(promise = undefined) {
    await backend.clock.advance(SETTLE_MS);
    return promise;
  }

  async function restartClient(client, mapId = MAP_ID) {
    client.crash();
    client.launch();
    if (mapId) client.openMap(mapId);
    return runUntilIdle(client);
  }

  async function launchClient(userId: string, { mapId = MAP_ID, device = undefined, isOnline = true } = {}) {
    const server = await backend.connectUser(userId);
    const client = new SimulatedClient({ userId, server, baseClock: backend.clock, random, device });
    client.setOnline(isOnline);
    return restartClient(client, mapId);
  }

  async function setOnline(client, isOnline: boolean) {
    await runUntilIdle();
    client.setOnline(isOnline);
    await runUntilIdle();
  }

  /** A client that has loaded the map and then lost its connection. */
  async function launchOfflineClient(userId: string, options = {}) {
    const client = await launchClient(userId, options);
    await setOnline(client, false);
    return client;
  }

  async function readServerLines(mapId = MAP_ID) {
    return getOutlineLines(await readServerDocument(backend, mapId));
  }

  return {
    backend,
    random,
    runUntilIdle,
    launchClient,
    launchOfflineClient,
    restartClient,
    setOnline,
    readServerLines,
  };
}
