import { HttpsError } from 'firebase-functions/https';

import { canEditContent, ROLES } from '@/src/lib/model/mapInfo';
import type { MemberRole } from '@/src/lib/model/sharing/invitations';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { getMapRef, getMemberRef, requireMapRole, type StoredMap } from '../shared/maps';
import { endMembership, unassignOpenTasks } from './endMembership';
import { createRefusal } from './refusals';

interface MemberRequest {
  mapId: string;
  userId: string;
}

function requireNonOwner(map: StoredMap, userId: string): void {
  if (userId === map.ownerId) throw new HttpsError('failed-precondition', `userId=${userId} owns the map`);
}

export async function changeRole(
  { db }: ServerContext,
  caller: Caller,
  { mapId, userId, role }: MemberRequest & { role: MemberRole },
): Promise<void> {
  const mapRef = getMapRef(db, mapId);
  await db.runTransaction(async (transaction) => {
    const map = await requireMapRole(transaction, mapRef, caller.userId, ['owner']);
    requireNonOwner(map, userId);
    if (!map.memberIds.includes(userId))
      throw createRefusal('member-missing', `userId=${userId} is not a member`);
    transaction.update(mapRef, { roles: { ...map.roles, [userId]: role } });
    transaction.update(getMemberRef(db, mapId, userId), { role });
  });
  if (!canEditContent(role)) await unassignOpenTasks(db, mapId, userId, caller.userId);
}

export async function removeMember(
  context: ServerContext,
  caller: Caller,
  { mapId, userId }: MemberRequest,
): Promise<void> {
  const { db } = context;
  const isLeaving = userId === caller.userId;
  const map = await db.runTransaction(
    (transaction) =>
      requireMapRole(transaction, getMapRef(db, mapId), caller.userId, isLeaving ? ROLES : ['owner']),
    { readOnly: true },
  );
  requireNonOwner(map, userId);
  await endMembership(context, mapId, userId);
}
