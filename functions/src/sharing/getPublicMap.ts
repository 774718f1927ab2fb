import { FieldPath, type DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { RECORD_DEFAULTS } from '@/src/lib/model/records';
import { parseRecord } from '@/src/lib/model/recordSchemas';
import { PUBLIC_FIELDS, type PublicMapCursor, type PublicMapPage } from '@/src/lib/model/sharing/publicMap';

import type { ServerContext } from '../shared/context';
import { getMapRef } from '../shared/maps';
import { getSlugRef } from './publicLinks';

/** With every field at its limit, a page of topics and connections stays under the 32 MB response limit. */
export const PUBLIC_PAGE_SIZE = 5_000;

type PublicEntity = keyof typeof PUBLIC_FIELDS;

async function readPublicRecords(
  mapRef: DocumentReference,
  entity: PublicEntity,
  afterId: string | null | undefined,
): Promise<{ id: string }[]> {
  const fields = PUBLIC_FIELDS[entity];
  const defaults: Record<string, unknown> = RECORD_DEFAULTS[entity];
  const query = mapRef
    .collection(entity)
    .where('deleted', '==', false)
    .orderBy(FieldPath.documentId())
    .select(...fields)
    .limit(PUBLIC_PAGE_SIZE);
  const snapshot = await (afterId ? query.startAfter(afterId) : query).get();
  return snapshot.docs.map((document) => {
    const entries = Object.entries(parseRecord(entity, document.id, document.data())).filter(
      ([field, value]) => fields.includes(field) && value !== defaults[field],
    );
    return { id: document.id, ...Object.fromEntries(entries) };
  });
}

export async function getPublicMap(
  { db }: ServerContext,
  { slug, afterTopicId, afterConnectionId }: PublicMapCursor & { slug: string },
): Promise<PublicMapPage> {
  const link = (await getSlugRef(db, slug).get()).data();
  const mapRef = link && getMapRef(db, link.mapId);
  const map = (await mapRef?.get())?.data();
  if (!mapRef || !map || map.deleted || map.publicSlug !== slug) {
    throw new HttpsError('not-found', `slug=${slug} is not published`);
  }
  const [topics, connections] = await Promise.all([
    readPublicRecords(mapRef, 'topics', afterTopicId),
    readPublicRecords(mapRef, 'connections', afterConnectionId),
  ]);
  const hasMore = Math.max(topics.length, connections.length) === PUBLIC_PAGE_SIZE;
  return { title: map.title, themeId: map.themeId, topics, connections, hasMore };
}
