import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getAttachmentPath } from '@/src/lib/model/records';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { forEachDocument } from '../shared/forEachDocument';
import { getMapRef } from '../shared/maps';
import { requireOwnedMap, suspendMapAccess } from './deleteMap';

/** Removes a live or deleted map with its files. Its document is deleted last, so a failed run can be retried. */
export async function purgeMap({ db, fileRemover }: ServerContext, mapId: string): Promise<void> {
  const mapRef = getMapRef(db, mapId);
  await db.runTransaction(async (transaction) => {
    const map = (await transaction.get(mapRef)).data();
    if (!map) return;
    suspendMapAccess(transaction, mapRef, map);
    // With deletedAt at the epoch, restoreMap refuses the map and the scheduled job finishes a failed purge.
    transaction.update(mapRef, {
      deleted: true,
      deletedAt: Timestamp.fromMillis(0),
      memberIds: [],
      roles: {},
    });
  });
  // The path is derived from the ids, because a client wrote the record's storagePath.
  await forEachDocument(mapRef.collection('attachments').select(), async ({ id }) => {
    await fileRemover?.remove(getAttachmentPath(mapId, id));
  });
  for (const collection of await mapRef.listCollections()) await db.recursiveDelete(collection);
  await mapRef.delete();
}

export async function deleteMapPermanently(
  context: ServerContext,
  { userId }: Caller,
  { mapId }: { mapId: string },
): Promise<void> {
  const map = requireOwnedMap((await getMapRef(context.db, mapId).get()).data(), userId);
  if (!map.deleted) throw new HttpsError('failed-precondition', `mapId=${mapId} is not in the Trash`);
  await purgeMap(context, mapId);
}
