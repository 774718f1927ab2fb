import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';
import { ROOT_DIRECTORY } from '@/dev/scripts/lib/paths';
import { ENTITIES } from '@/src/lib/model/records';

import { ACTORS, buildStamp, SEED_DOCUMENTS } from './documents';

/** Point RULES_PATH at a loosened copy to check that the suite notices. */
const RULES_PATH = process.env.RULES_PATH ?? path.join(ROOT_DIRECTORY, 'firestore.rules');

const isContentRecord = (documentPath) => ENTITIES.includes(documentPath.split('/').at(-2));

/** Loads the rules into a project of its own, and restores SEED_DOCUMENTS after every test that writes. */
export function createRulesDatabase() {
  const clientsByActor = {};
  let environment;
  let modifiedPaths = [];

  const restoreDocuments = (documentPaths) =>
    environment.withSecurityRulesDisabled((context) => {
      const db = context.firestore();
      const batch = writeBatch(db);
      for (const documentPath of documentPaths) {
        if (SEED_DOCUMENTS[documentPath]) batch.set(doc(db, documentPath), SEED_DOCUMENTS[documentPath]);
        else batch.delete(doc(db, documentPath));
      }
      return batch.commit();
    });

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules: readFileSync(RULES_PATH, 'utf8') },
    });
    for (const actor of ACTORS) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor, { email: `${actor}@example.com`, email_verified: true });
      clientsByActor[actor] = context.firestore();
    }
    await restoreDocuments(Object.keys(SEED_DOCUMENTS));
  });

  afterEach(async () => {
    if (modifiedPaths.length > 0) await restoreDocuments(modifiedPaths);
    modifiedPaths = [];
  });

  afterAll(() => environment.cleanup());

  /** Merges `fieldsByPath` in one commit. Content records get the actor's stamp unless the fields override it. */
  async function writeDocuments(actor, fieldsByPath, { isStamped = true } = {}) {
    const db = clientsByActor[actor];
    const batch = writeBatch(db);
    for (const [documentPath, fields] of Object.entries<object>(fieldsByPath)) {
      const stamp = isStamped && isContentRecord(documentPath) ? buildStamp(actor) : {};
      batch.set(doc(db, documentPath), { ...stamp, ...fields }, { merge: true });
    }
    await batch.commit();
    modifiedPaths.push(...Object.keys(fieldsByPath));
  }

  return { getClient: (actor) => clientsByActor[actor], writeDocuments };
}
