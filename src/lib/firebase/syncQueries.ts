import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';

import { parseRecord } from '@/src/lib/model/recordSchemas';
import type { Observer, RecordPage, RecordQuery, Unsubscribe } from '@/src/lib/sync/syncServer';

import { WITH_METADATA } from './firestoreOptions';
import { convertToServerError } from './syncErrors';

/** Rounds to Firestore's precision. Timestamp.fromMillis truncates, which would repeat a page's last records. */
function convertToTimestamp(milliseconds: number): Timestamp {
  const seconds = Math.floor(milliseconds / 1000);
  const microseconds = Math.round((milliseconds - seconds * 1000) * 1000);
  return new Timestamp(seconds, microseconds * 1000);
}

function buildQuery(db: Firestore, { mapId, entity, after, limit: maxCount }: RecordQuery): Query {
  const updatedAt = convertToTimestamp(after.updatedAt);
  return query(
    collection(db, 'maps', mapId, entity),
    where('updatedAt', '>=', updatedAt),
    orderBy('updatedAt'),
    orderBy(documentId()),
    after.id === undefined ? startAfter(updatedAt) : startAfter(updatedAt, after.id),
    limit(maxCount),
  );
}

function getCommitTime(document: QueryDocumentSnapshot): number {
  return document.get('updatedAt').toMillis();
}

function buildPage(
  recordQuery: RecordQuery,
  snapshot: QuerySnapshot,
  documents: QueryDocumentSnapshot[],
): RecordPage {
  const lastDocument = snapshot.docs.at(-1);
  return {
    records: documents.map((document) => parseRecord(recordQuery.entity, document.id, document.data())),
    commitTimes: new Set(documents.map(getCommitTime)),
    end: lastDocument ? { updatedAt: getCommitTime(lastDocument), id: lastDocument.id } : recordQuery.after,
    isFull: snapshot.size >= recordQuery.limit,
  };
}

export async function fetchRecords(db: Firestore, recordQuery: RecordQuery): Promise<RecordPage> {
  const snapshot = await getDocsFromServer(buildQuery(db, recordQuery));
  return buildPage(recordQuery, snapshot, snapshot.docs);
}

export function watchRecords(
  db: Firestore,
  recordQuery: RecordQuery,
  observer: Observer<RecordPage>,
): Unsubscribe {
  let wasPreviousDelivered = false;
  return onSnapshot(buildQuery(db, recordQuery), WITH_METADATA, {
    next: (snapshot) => {
      const documents = wasPreviousDelivered
        ? snapshot.docChanges().flatMap((change) => (change.type === 'removed' ? [] : change.doc))
        : snapshot.docs;
      wasPreviousDelivered = !snapshot.metadata.fromCache;
      if (!snapshot.metadata.fromCache) observer.next(buildPage(recordQuery, snapshot, documents));
    },
    error: (error) => observer.error(convertToServerError(error)),
  });
}

export function watchDocument<Value>(
  reference: DocumentReference,
  parseSnapshot: (snapshot: DocumentSnapshot) => Value,
  observer: Observer<Value>,
): Unsubscribe {
  return onSnapshot(reference, WITH_METADATA, {
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache) observer.next(parseSnapshot(snapshot));
    },
    error: (error) => observer.error(convertToServerError(error)),
  });
}
