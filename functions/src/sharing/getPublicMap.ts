import { FieldPath, type DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { RECORD_DEFAULTS, type Connection } from '@/src/lib/model/records';
import { parseRecord } from '@/src/lib/model/recordSchemas';
import { PUBLIC_FIELDS, type PublicMapCursor, type PublicMapPage } from '@/src/lib/model/sharing/publicMap';

import type { ServerContext } from '../shared/context';
import { getMapRef } from '../shared/maps';
import { getSlugRef } from './publicLinks';

/** With every field at its limit, a page of topics and connections stays under the 32 MB response limit. */
export const PUBLIC_PAGE_SIZE = 5_000;

type PublicEntity = keyof typeof PUBLIC_FIELDS;
type PublicConnection = { id: string } & Partial<Connection>;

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

function getEndpointIds({ fromTopicId, toTopicId }: PublicConnection): string[] {
  return [fromTopicId, toTopicId].filter((topicId) => topicId !== undefined);
}

/**
 * A connection made while its topic was being deleted stays unmarked, and no member can see or remove it.
 * Such a connection keeps only its id, which the page cursor needs.
 */
async function redactDanglingConnections(
  mapRef: DocumentReference,
  connections: PublicConnection[],
  pageTopics: { id: string }[],
): Promise<PublicConnection[]> {
  const liveTopicIds = new Set(pageTopics.map(({ id }) => id));
  const otherTopicRefs = [...new Set(connections.flatMap(getEndpointIds))]
    .filter((topicId) => !liveTopicIds.has(topicId))
    .map((topicId) => mapRef.collection('topics').doc(topicId));
  const otherTopics =
    otherTopicRefs.length > 0
      ? await mapRef.firestore.getAll(...otherTopicRefs, { fieldMask: ['deleted'] })
      : [];
  otherTopics.filter((topic) => topic.get('deleted') === false).forEach(({ id }) => liveTopicIds.add(id));
  return connections.map((connection) =>
    getEndpointIds(connection).every((topicId) => liveTopicIds.has(topicId))
      ? connection
      : { id: connection.id },
  );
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
  const [topics, storedConnections] = await Promise.all([
    readPublicRecords(mapRef, 'topics', afterTopicId),
    readPublicRecords(mapRef, 'connections', afterConnectionId),
  ]);
  const connections = await redactDanglingConnections(mapRef, storedConnections, topics);
  const hasMore = Math.max(topics.length, connections.length) === PUBLIC_PAGE_SIZE;
  return { title: map.title, themeId: map.themeId, topics, connections, hasMore };
}
