import { FieldPath, FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../shared/context';
import { buildWriteStamp, getMapRef, getMemberRef } from '../shared/maps';

const TASKS_PER_TRANSACTION = 400;

/** Includes tasks that are marked deleted, so that undo cannot bring the assignment back. */
export async function unassignOpenTasks(
  db: Firestore,
  mapId: string,
  assigneeId: string,
  ownerId: string,
): Promise<void> {
  const openTasks = getMapRef(db, mapId)
    .collection('tasks')
    .where('assigneeId', '==', assigneeId)
    .where('done', '==', false)
    .limit(TASKS_PER_TRANSACTION);
  let updatedCount: number;
  do {
    updatedCount = await db.runTransaction(async (transaction) => {
      const tasks = await transaction.get(openTasks);
      tasks.forEach(({ ref }) => transaction.update(ref, { assigneeId: null, ...buildWriteStamp(ownerId) }));
      return tasks.size;
    });
  } while (updatedCount === TASKS_PER_TRANSACTION);
}

/** Revokes a member's access, also on a map in the Trash. Idempotent, and does nothing to the owner. */
export async function endMembership({ db }: ServerContext, mapId: string, userId: string): Promise<void> {
  const mapRef = getMapRef(db, mapId);
  const memberRef = getMemberRef(db, mapId, userId);
  const ownerId = await db.runTransaction(async (transaction) => {
    const map = (await transaction.get(mapRef)).data();
    const member = await transaction.get(memberRef);
    if (!map || !member.exists || map.ownerId === userId) return undefined;
    transaction.update(
      mapRef,
      'memberIds',
      FieldValue.arrayRemove(userId),
      new FieldPath('roles', userId),
      FieldValue.delete(),
    );
    // The document stays readable by every member, including those who join later.
    transaction.update(memberRef, { status: 'removed', displayName: '', inviteEmail: '' });
    transaction.delete(mapRef.collection('presence').doc(userId));
    return map.ownerId;
  });
  if (ownerId) await unassignOpenTasks(db, mapId, userId, ownerId);
}
