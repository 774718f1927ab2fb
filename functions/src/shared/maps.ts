import {
  FieldValue,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { FIRESTORE_FORMAT_VERSION } from '@/src/lib/model/formatVersion';
import { DEFAULT_THEME_ID, type MapInfo, type Member, type Role } from '@/src/lib/model/mapInfo';
import { ROOT_TOPIC_ID, type MapRecord } from '@/src/lib/model/records';

/** The document maps/{mapId}. */
export interface StoredMap extends Omit<MapInfo, 'id' | 'createdAt' | 'updatedAt'> {
  formatVersion: number;
  rootTopicId: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

/** The document maps/{mapId}/members/{userId}. */
export interface StoredMember extends Member {
  mapId: string;
  invitedAt: Timestamp;
}

export interface Identity {
  userId: string;
  email: string;
  displayName: string;
}

export function getMapRef(db: Firestore, mapId: string): DocumentReference<StoredMap> {
  return db.collection('maps').doc(mapId) as DocumentReference<StoredMap>;
}

export function getMemberRef(db: Firestore, mapId: string, userId: string): DocumentReference<StoredMember> {
  return getMapRef(db, mapId).collection('members').doc(userId) as DocumentReference<StoredMember>;
}

export function buildStoredMap(owner: Identity, title: string, now: number): StoredMap {
  return {
    formatVersion: FIRESTORE_FORMAT_VERSION,
    ownerId: owner.userId,
    ownerName: owner.displayName,
    title,
    themeId: DEFAULT_THEME_ID,
    rootTopicId: ROOT_TOPIC_ID,
    isPublished: false,
    publicSlug: null,
    memberIds: [owner.userId],
    roles: { [owner.userId]: 'owner' },
    thumbnail: '',
    createdAt: Timestamp.fromMillis(now),
    updatedAt: Timestamp.fromMillis(now),
    deleted: false,
    deletedAt: null,
    version: 1,
  };
}

export function buildStoredMember(mapId: string, identity: Identity, role: Role, now: number): StoredMember {
  const { userId, email, displayName } = identity;
  return {
    mapId,
    userId,
    inviteEmail: email,
    displayName,
    role,
    status: 'active',
    invitedAt: Timestamp.fromMillis(now),
  };
}

/** Every server write to a content record needs these fields, or the clients' listeners miss it. */
export function buildWriteStamp(userId: string): DocumentData {
  return { updatedBy: userId, updatedAt: FieldValue.serverTimestamp() };
}

export function buildStoredRecord(mapId: string, record: MapRecord, userId: string): DocumentData {
  const { id, ...fields } = record;
  return { ...fields, mapId, ...buildWriteStamp(userId) };
}

/** Reads an undeleted map on which `userId` has one of `roles`. Gives one error for every other case. */
export async function requireMapRole(
  transaction: Transaction,
  mapRef: DocumentReference<StoredMap>,
  userId: string,
  roles: readonly Role[],
): Promise<StoredMap> {
  const map = (await transaction.get(mapRef)).data();
  const role = map?.roles[userId];
  if (!map || map.deleted || !role || !roles.includes(role)) {
    throw new HttpsError('permission-denied', `mapId=${mapRef.id} requires role ${roles.join(' or ')}`);
  }
  return map;
}
