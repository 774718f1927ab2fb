import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { Timestamp, type DocumentData, type Firestore, type Query } from 'firebase-admin/firestore';

import { ENTITIES, type Entity } from '@/src/lib/model/records';

import { purgeMap } from '../maps/purgeMap';
import { getSubscriptionRef } from '../plans/subscriptions';
import type { ServerContext } from '../shared/context';
import { forEachDocument } from '../shared/forEachDocument';
import { buildWriteStamp, getMapRef, getMemberRef } from '../shared/maps';
import { getRateLimitCollection } from '../shared/rateLimit';
import { getUserCollection, getUserRef } from '../shared/users';
import { endMembership } from '../sharing/endMembership';
import { CODE_COLLECTION, getCodeStateRef } from './emailCodes';
import { CHALLENGE_COLLECTION } from './passkeyChallenges';
import { queryPasskeys } from './passkeys';
import { queryMemberships } from './propagateProfile';

/** Replaces the user's id on what they contributed to other people's maps. */
const DELETED_USER_ID = 'deleted-user';

export function queryOwnedMaps(db: Firestore, userId: string): Query {
  return db.collection('maps').where('ownerId', '==', userId);
}

function deleteDocuments(query: Query): Promise<void> {
  return forEachDocument(query, async ({ ref }) => void (await ref.delete()));
}

async function purgeMembership(context: ServerContext, mapId: string, userId: string): Promise<void> {
  const updateRecords = (entity: Entity, userIdField: string, fields: DocumentData): Promise<void> =>
    forEachDocument(
      getMapRef(context.db, mapId).collection(entity).where(userIdField, '==', userId).select(),
      async ({ ref }) => void (await ref.update(fields)),
    );
  const writeStamp = buildWriteStamp(DELETED_USER_ID);

  await endMembership(context, mapId, userId);
  await updateRecords('tasks', 'assigneeId', { assigneeId: null, ...writeStamp });
  await updateRecords('attachments', 'uploaderId', { uploaderId: DELETED_USER_ID, ...writeStamp });
  for (const entity of ENTITIES) await updateRecords(entity, 'updatedBy', { updatedBy: DELETED_USER_ID });
  await getMemberRef(context.db, mapId, userId).delete();
}

async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

/** Every step is idempotent and the user document is deleted last, so the next run finishes a failed one. */
async function purgeAccount(context: ServerContext, userId: string, email: string): Promise<void> {
  const { db, auth } = context;
  const userRef = getUserRef(db, userId);
  await deleteAuthUser(auth, userId);
  await forEachDocument(queryOwnedMaps(db, userId).select(), ({ id }) => purgeMap(context, id));
  await forEachDocument(queryMemberships(db, userId), (member) =>
    purgeMembership(context, member.get('mapId'), userId),
  );
  await deleteDocuments(db.collectionGroup('invites').where('inviteEmail', '==', email));
  await deleteDocuments(queryPasskeys(db, userId));
  await deleteDocuments(db.collection(CHALLENGE_COLLECTION).where('userId', '==', userId));
  await deleteDocuments(getRateLimitCollection(db).where('subject', '==', userId));
  await getCodeStateRef(context, email).delete();
  await getSubscriptionRef(db, userId).delete();
  for (const collection of await userRef.listCollections()) await deleteDocuments(collection);
  await userRef.delete();
}

export function purgeDeletedAccounts(context: ServerContext): Promise<void> {
  const dueUsers = getUserCollection(context.db).where(
    'deleteAt',
    '<=',
    Timestamp.fromMillis(context.clock.now()),
  );
  return forEachDocument(dueUsers, (user) => purgeAccount(context, user.id, user.get('email')));
}

export async function purgeExpiredSignInData({ db, clock }: ServerContext): Promise<void> {
  const collections = [
    db.collection(CODE_COLLECTION),
    db.collection(CHALLENGE_COLLECTION),
    getRateLimitCollection(db),
  ];
  for (const collection of collections) {
    await deleteDocuments(collection.where('expiresAt', '<=', Timestamp.fromMillis(clock.now())));
  }
}
