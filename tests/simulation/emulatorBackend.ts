import { FieldValue } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { computeSha256 } from '@/dev/sha256';
import { connectUser } from '@/dev/userClient';
import { buildStoredMember, getMapRef, getMemberRef } from '@/functions/src/shared/maps';
import { createSyncServer } from '@/src/lib/firebase/createSyncServer';
import { parseRecord } from '@/src/lib/model/recordSchemas';
import { WATERMARK_MARGIN_MS } from '@/src/lib/sync/replica/collectionFeed';

import { realClock } from './clocks';
import { FAULTS, runSimulation } from './runSimulation';

// The SDK logs every refused or contended commit, and these runs cause them on purpose.
setLogLevel('silent');

/** Real time passes here, so delays are short and no request stalls. */
const EMULATOR_SETTINGS = {
  faults: { ...FAULTS, maxLatencyMs: 10, stallRate: 0 },
  minCommitsPerStep: 0.25,
  stepDelaysMs: [0, 3, 20, 60, 150, 500],
  pollIntervalMs: 500,
  // Includes the renewal that delivers a slow commit after a listener overflowed.
  convergenceTimeoutMs: WATERMARK_MARGIN_MS + 90_000,
};

/** The app's Firestore adapter against the emulators, with the real rules and functions. */
export class EmulatorBackend {
  readonly clock = realClock;
  private readonly accounts = new Map();
  private readonly clients = [];

  constructor(private readonly admin) {}

  async createUser(displayName: string) {
    const account = await seedAccount(this.admin, { displayName });
    this.accounts.set(account.userId, account);
    return account.userId;
  }

  async seedMap(ownerId: string, content) {
    return (await seedMap(this.admin.db, { owner: this.accounts.get(ownerId), content })).mapId;
  }

  async setRole(mapId: string, userId: string, role) {
    const { db } = this.admin;
    const member = buildStoredMember(mapId, this.accounts.get(userId), role ?? 'viewer', Date.now());
    await db
      .batch()
      .set(getMemberRef(db, mapId, userId), { ...member, status: role ? 'active' : 'removed' })
      .update(getMapRef(db, mapId), {
        memberIds: role ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId),
        [`roles.${userId}`]: role ?? FieldValue.delete(),
      })
      .commit();
  }

  async readMap(mapId: string) {
    return (await getMapRef(this.admin.db, mapId).get()).data();
  }

  async readRecords(mapId: string, entity) {
    const snapshot = await getMapRef(this.admin.db, mapId).collection(entity).get();
    return snapshot.docs.map((record) => parseRecord(entity, record.id, record.data()));
  }

  async connectUser(userId: string) {
    const client = await connectUser(this.admin, userId);
    this.clients.push(client);
    return createSyncServer(client, userId, computeSha256);
  }

  async close() {
    await Promise.all(this.clients.map((client) => client.close()));
  }
}

/** `seed` fixes the random choices, but not the emulators' timing. */
export async function runEmulatorSimulation(admin, seed: number, stepCount: number) {
  const backend = new EmulatorBackend(admin);
  try {
    return await runSimulation(backend, EMULATOR_SETTINGS, seed, stepCount);
  } finally {
    await backend.close();
  }
}
