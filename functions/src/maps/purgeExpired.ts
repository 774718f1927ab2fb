import { Timestamp, type DocumentReference, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { ENTITIES, getAttachmentPath, type Entity } from '@/src/lib/model/records';
import { TRASH_RETENTION_MS } from '@/src/lib/model/trash';

import type { ServerContext } from '../shared/context';
import { forEachDocument } from '../shared/forEachDocument';
import { purgeMap } from './purgeMap';

/** The fields through which other records refer to a topic. */
const TOPIC_REFERENCES: [Entity, string][] = [
  ['tasks', 'topicId'],
  ['attachments', 'topicId'],
  ['recovered', 'topicId'],
  ['connections', 'fromTopicId'],
  ['connections', 'toTopicId'],
];

function getRetentionCutoff({ clock }: ServerContext): Timestamp {
  return Timestamp.fromMillis(clock.now() - TRASH_RETENTION_MS);
}

async function findTopicRecords(
  mapRef: DocumentReference,
  topicId: string,
): Promise<QueryDocumentSnapshot[]> {
  const results = await Promise.all(
    TOPIC_REFERENCES.map(([entity, field]) =>
      mapRef.collection(entity).where(field, '==', topicId).select().get(),
    ),
  );
  return results.flatMap(({ docs }) => docs);
}

/** Deletes the record after its file and its dependent records, so that a failed run can be repeated. */
async function purgeRecord(context: ServerContext, record: QueryDocumentSnapshot): Promise<void> {
  const { id: entity, parent: mapRef } = record.ref.parent;
  // A collection group also matches same-named collections outside maps/.
  if (mapRef?.parent.path !== 'maps') return;
  if (entity === 'attachments') await context.fileRemover?.remove(getAttachmentPath(mapRef.id, record.id));
  if (entity === 'topics') {
    const dependentRecords = await findTopicRecords(mapRef, record.id);
    await Promise.all(dependentRecords.map((dependent) => purgeRecord(context, dependent)));
  }
  await context.db.runTransaction(async (transaction) => {
    // Skips a record that was restored or purged after it was queried.
    const { updateTime } = await transaction.get(record.ref);
    if (updateTime?.isEqual(record.updateTime)) transaction.delete(record.ref);
  });
}

export async function purgeExpiredMaps(context: ServerContext): Promise<void> {
  const expiredMaps = context.db.collection('maps').where('deletedAt', '<=', getRetentionCutoff(context));
  await forEachDocument(expiredMaps.select('deletedAt'), ({ id }) => purgeMap(context, id));
}

export async function purgeExpiredRecords(context: ServerContext): Promise<void> {
  const cutoff = getRetentionCutoff(context);
  for (const entity of ENTITIES) {
    const expiredRecords = context.db
      .collectionGroup(entity)
      .where('deleted', '==', true)
      .where('updatedAt', '<=', cutoff);
    await forEachDocument(expiredRecords.select('updatedAt'), (record) => purgeRecord(context, record));
  }
}
