import { HttpsError } from 'firebase-functions/https';

import { RECORD_DEFAULTS, ROOT_TOPIC_ID } from '@/src/lib/model/records';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import {
  buildStoredMap,
  buildStoredMember,
  buildStoredRecord,
  getMapRef,
  getMemberRef,
} from '../shared/maps';
import { getUserRef } from '../shared/users';
import { claimMapCapacity } from './mapLimit';

/** Simultaneous creates of one owner commit one per attempt, and the default of 5 leaves little margin. */
const MAX_TRANSACTION_ATTEMPTS = 10;

export async function createMap(
  context: ServerContext,
  caller: Caller,
  { id, title }: { id: string; title: string },
): Promise<void> {
  const { db, clock } = context;
  const { userId, user } = caller;
  const mapRef = getMapRef(db, id);
  await db.runTransaction(
    async (transaction) => {
      const ownerSnapshot = await transaction.get(getUserRef(db, userId));
      const existingMap = (await transaction.get(mapRef)).data();
      // The owner's retry after a lost reply succeeds without a write.
      if (existingMap?.ownerId === userId) return;
      if (existingMap) throw new HttpsError('already-exists', `A map with id=${id} exists`);
      await claimMapCapacity(context, transaction, ownerSnapshot);

      const now = clock.now();
      const owner = { userId, email: user.email, displayName: user.displayName };
      const rootTopic = { ...RECORD_DEFAULTS.topics, id: ROOT_TOPIC_ID, text: title };
      transaction.set(mapRef, buildStoredMap(owner, title, now));
      transaction.set(getMemberRef(db, id, userId), buildStoredMember(id, owner, 'owner', now));
      transaction.set(
        mapRef.collection('topics').doc(ROOT_TOPIC_ID),
        buildStoredRecord(id, rootTopic, userId),
      );
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}
