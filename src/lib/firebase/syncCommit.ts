import {
  doc,
  runTransaction,
  serverTimestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import { RECORD_DEFAULTS, type MapRecord } from '@/src/lib/model/records';
import { parseRecord } from '@/src/lib/model/recordSchemas';
import { getTargetKey, type Change, type RecordRef } from '@/src/lib/sync/queue/pendingOp';
import type { CommitPlan, CommitRequest } from '@/src/lib/sync/syncServer';

import { SINGLE_ATTEMPT } from './firestoreOptions';

export function getCursorRef(db: Firestore, userId: string, queueId: string): DocumentReference {
  return doc(db, 'users', userId, 'cursors', queueId);
}

export function writeCursor(transaction: Transaction, cursorRef: DocumentReference, sequence: number): void {
  transaction.set(cursorRef, { sequence, updatedAt: serverTimestamp() });
}

function writeChange(
  transaction: Transaction,
  mapRef: DocumentReference,
  userId: string,
  change: Change,
): void {
  if (change.entity === 'map') {
    transaction.update(mapRef, change.fields);
    return;
  }
  const recordRef = doc(mapRef, change.entity, change.id);
  const fields = { ...change.fields, updatedBy: userId, updatedAt: serverTimestamp() };
  if (change.op === 'update') {
    transaction.update(recordRef, fields);
    return;
  }
  // Merging keeps another client's fields when this revives a deleted task or connection.
  transaction.set(
    recordRef,
    { ...RECORD_DEFAULTS[change.entity], ...fields, mapId: mapRef.id },
    { merge: true },
  );
}

export function runCommit<Plan extends CommitPlan>(
  db: Firestore,
  userId: string,
  { mapId, queueId, recordsToRead, createPlan }: CommitRequest<Plan>,
): Promise<Plan> {
  const mapRef = doc(db, 'maps', mapId);
  const cursorRef = getCursorRef(db, userId, queueId);
  const applyPlan = async (transaction: Transaction): Promise<Plan> => {
    const records = new Map<string, MapRecord>();
    const readRecord = async ({ entity, id }: RecordRef): Promise<void> => {
      const data = (await transaction.get(doc(mapRef, entity, id))).data();
      if (data) records.set(getTargetKey({ entity, id }), parseRecord(entity, id, data));
    };
    const [cursor] = await Promise.all([transaction.get(cursorRef), ...recordsToRead.map(readRecord)]);
    const plan = createPlan({ cursor: cursor.get('sequence') ?? 0, records });
    plan.writes.forEach((change) => writeChange(transaction, mapRef, userId, change));
    if (plan.writes.length > 0) writeCursor(transaction, cursorRef, plan.cursor);
    return plan;
  };
  return runTransaction(db, applyPlan, SINGLE_ATTEMPT);
}
