import { randomInt } from 'node:crypto';

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { SLUG_LENGTH } from '@/src/lib/model/sharing/publicMap';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { getMapRef, requireMapRole, type StoredMap } from '../shared/maps';

/** Omits characters that are confused when a link is retyped: 0, O, 1, I and l. */
const SLUG_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz23456789';

export function getSlugRef(db: Firestore, slug: string): DocumentReference<{ mapId: string }> {
  return db.collection('publicSlugs').doc(slug) as DocumentReference<{ mapId: string }>;
}

function generateSlug(): string {
  return Array.from({ length: SLUG_LENGTH }, () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)]).join('');
}

/** Only writes, so it must follow the transaction's reads. */
export function revokePublicLink(
  transaction: Transaction,
  mapRef: DocumentReference<StoredMap>,
  map: StoredMap,
): void {
  if (map.publicSlug) transaction.delete(getSlugRef(mapRef.firestore, map.publicSlug));
  transaction.update(mapRef, { isPublished: false, publicSlug: null });
}

/** A map that is already published keeps its slug, so a retry does not break the link. */
export function publishMap(
  { db }: ServerContext,
  caller: Caller,
  { mapId }: { mapId: string },
): Promise<{ slug: string }> {
  const mapRef = getMapRef(db, mapId);
  return db.runTransaction(async (transaction) => {
    const map = await requireMapRole(transaction, mapRef, caller.userId, ['owner']);
    if (map.publicSlug) return { slug: map.publicSlug };
    const slug = generateSlug();
    transaction.create(getSlugRef(db, slug), { mapId });
    transaction.update(mapRef, { isPublished: true, publicSlug: slug });
    return { slug };
  });
}

export function unpublishMap(
  { db }: ServerContext,
  caller: Caller,
  { mapId }: { mapId: string },
): Promise<void> {
  const mapRef = getMapRef(db, mapId);
  return db.runTransaction(async (transaction) => {
    const map = await requireMapRole(transaction, mapRef, caller.userId, ['owner']);
    revokePublicLink(transaction, mapRef, map);
  });
}
