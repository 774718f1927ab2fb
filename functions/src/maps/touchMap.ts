import { Timestamp } from 'firebase-admin/firestore';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { getMapRef, requireMapRole } from '../shared/maps';

/** Records an edit on the map document, which editors cannot write themselves. */
export async function touchMap(
  { db, clock }: ServerContext,
  { userId }: Caller,
  { mapId, thumbnail }: { mapId: string; thumbnail?: string | null },
): Promise<void> {
  const mapRef = getMapRef(db, mapId);
  await db.runTransaction(async (transaction) => {
    const map = await requireMapRole(transaction, mapRef, userId, ['owner', 'editor']);
    transaction.update(mapRef, {
      updatedAt: Timestamp.fromMillis(clock.now()),
      version: map.version + 1,
      thumbnail: thumbnail ?? map.thumbnail,
    });
  });
}
