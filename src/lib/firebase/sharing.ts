import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  query,
  serverTimestamp,
  setDoc,
  where,
  type CollectionReference,
  type QuerySnapshot,
} from 'firebase/firestore';
import { z } from 'zod';

import type { Member } from '@/src/lib/model/mapInfo';
import { invitationSchema, type Invitation } from '@/src/lib/model/sharing/invitations';
import { compareMembers, memberSchema } from '@/src/lib/model/sharing/members';
import type { PresenceRecord } from '@/src/lib/model/sharing/presence';

import { getFirebase } from './client';
import { createQuerySource, type LiveSource } from './listen';
import { timestampSchema } from './timestampSchema';

const presenceSchema = z.object({
  userId: z.string(),
  selectedTopicId: z.string().nullable(),
  lastSeen: timestampSchema,
});

function getMapCollection(mapId: string, name: string): CollectionReference {
  return collection(getFirebase().db, 'maps', mapId, name);
}

/** Skips documents that do not match `schema`. */
function parseDocuments<Value>(snapshot: QuerySnapshot, schema: z.ZodType<Value>): Value[] {
  return snapshot.docs.flatMap((document) => schema.safeParse(document.data()).data ?? []);
}

export function createMembersSource(mapId: string): LiveSource<Member[]> {
  const activeMembers = query(getMapCollection(mapId, 'members'), where('status', '==', 'active'));
  return createQuerySource(activeMembers, (snapshot) =>
    parseDocuments(snapshot, memberSchema).sort(compareMembers),
  );
}

export function createInvitationsSource(mapId: string): LiveSource<Invitation[]> {
  return createQuerySource(getMapCollection(mapId, 'invites'), (snapshot) =>
    parseDocuments(snapshot, invitationSchema).sort((first, second) =>
      first.inviteEmail.localeCompare(second.inviteEmail),
    ),
  );
}

/** Omits this user's record while a write to it is pending, because its lastSeen is null until then. */
export function createPresenceSource(mapId: string): LiveSource<PresenceRecord[]> {
  return createQuerySource(getMapCollection(mapId, 'presence'), (snapshot) =>
    parseDocuments(snapshot, presenceSchema),
  );
}

export async function writePresence(
  mapId: string,
  userId: string,
  selectedTopicId: string | null,
): Promise<void> {
  const fields = { mapId, userId, selectedTopicId, lastSeen: serverTimestamp() };
  try {
    await setDoc(doc(getMapCollection(mapId, 'presence'), userId), fields, { merge: true });
  } catch (error) {
    // Expected before a new map reaches the server, and after a removal, which the map session reports.
    if (!(error instanceof FirebaseError && error.code === 'permission-denied')) throw error;
  }
}
