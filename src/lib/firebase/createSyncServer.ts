import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  onSnapshot,
  runTransaction,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';

import { createMapEndpoint, touchMapEndpoint } from '@/src/lib/model/api/maps';
import type { Role } from '@/src/lib/model/mapInfo';
import { storedRoleSchema } from '@/src/lib/model/mapInfoSchema';
import { parseRecord } from '@/src/lib/model/recordSchemas';
import { ServerError, type SyncServer } from '@/src/lib/sync/syncServer';

import { callEndpoint } from './callEndpoint';
import type { FirebaseClient } from './client';
import { SINGLE_ATTEMPT, WITH_METADATA } from './firestoreOptions';
import { parseMapInfo } from './parseMapInfo';
import { getCursorRef, runCommit, writeCursor, type CommitContext } from './syncCommit';
import { throwServerError } from './syncErrors';
import { fetchRecords, watchDocument, watchRecords } from './syncQueries';

/** Cursor ids that no queue uses. The first is written to read the server's time; the second is only watched. */
const CLOCK_CURSOR_ID = 'clock';
const CONNECTION_CURSOR_ID = 'connection';

function parseRole(member: DocumentSnapshot): Role | null {
  return member.get('status') === 'active' ? storedRoleSchema.parse(member.get('role')) : null;
}

async function fetchServerTime(db: Firestore, userId: string): Promise<number> {
  const clockRef = getCursorRef(db, userId, CLOCK_CURSOR_ID);
  // Offline, a transaction fails, whereas setDoc would stay queued in the SDK.
  await runTransaction(db, async (transaction) => writeCursor(transaction, clockRef, 0), SINGLE_ATTEMPT);
  return (await getDocFromServer(clockRef)).get('updatedAt').toMillis();
}

/** The sync engine's backend on Firestore and Cloud Functions. */
export function createSyncServer(
  { auth, db, functions }: FirebaseClient,
  userId: string,
  computeSha256: CommitContext['computeSha256'],
): SyncServer {
  const getMemberRef = (mapId: string): DocumentReference => doc(db, 'maps', mapId, 'members', userId);
  return {
    async createMap(id, title) {
      // A callable acts for whoever is signed in, and one account's map must never be created for another.
      if (auth.currentUser?.uid !== userId)
        throw new ServerError('transient', `userId=${userId} is signed out`);
      await callEndpoint(functions, createMapEndpoint, { id, title }).catch(throwServerError);
    },
    async touchMap(mapId, thumbnail) {
      await callEndpoint(functions, touchMapEndpoint, { mapId, thumbnail }).catch(throwServerError);
    },
    commit: (request) => runCommit({ db, userId, computeSha256 }, request).catch(throwServerError),
    fetchTime: () => fetchServerTime(db, userId).catch(throwServerError),
    fetchRole: (mapId) => getDocFromServer(getMemberRef(mapId)).then(parseRole, throwServerError),
    async fetchTopic(mapId, topicId) {
      const topic = await getDocFromServer(doc(db, 'maps', mapId, 'topics', topicId)).catch(throwServerError);
      return topic.exists() ? parseRecord('topics', topicId, topic.data()) : undefined;
    },
    fetchRecords: (query) => fetchRecords(db, query).catch(throwServerError),
    watchRole: (mapId, observer) => watchDocument(getMemberRef(mapId), parseRole, observer),
    watchMap: (mapId, observer) =>
      watchDocument(doc(db, 'maps', mapId), (map) => parseMapInfo(mapId, map.data() ?? {}), observer),
    watchRecords: (query, observer) => watchRecords(db, query, observer),
    watchConnection: (listener) =>
      onSnapshot(getCursorRef(db, userId, CONNECTION_CURSOR_ID), WITH_METADATA, {
        next: ({ metadata }) => listener(!metadata.fromCache),
        error: () => listener(false),
      }),
    async resetConnection() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
