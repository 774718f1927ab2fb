import {
  doc,
  runTransaction,
  serverTimestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import { createId } from '@/src/lib/model/ids';
import { RECORD_DEFAULTS, type MapRecord } from '@/src/lib/model/records';
import { parseRecord } from '@/src/lib/model/recordSchemas';
import { getTargetKey, type Change, type RecordRef } from '@/src/lib/sync/queue/pendingOp';
import {
  isServerError,
  type AssumedSnapshot,
  type CommitPlan,
  type CommitRequest,
} from '@/src/lib/sync/syncServer';

import { SINGLE_ATTEMPT } from './firestoreOptions';
import { convertToServerError } from './syncErrors';

export interface CommitContext {
  db: Firestore;
  userId: string;
  computeSha256: (text: string) => Promise<string>;
}

/** Checked by firestore.rules. It stays in the topic's document, so it holds a hash instead of the text. */
interface TopicPrecondition {
  salt: string;
  textHash: string;
}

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
  precondition?: TopicPrecondition,
): void {
  if (change.entity === 'map') {
    transaction.update(mapRef, change.fields);
    return;
  }
  const recordRef = doc(mapRef, change.entity, change.id);
  const fields = {
    ...change.fields,
    ...(precondition && { precondition }),
    updatedBy: userId,
    updatedAt: serverTimestamp(),
  };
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

function commitWithReads<Plan extends CommitPlan>(
  { db, userId }: CommitContext,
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

/** By getTargetKey. */
async function createTopicPreconditions(
  { computeSha256 }: CommitContext,
  { records }: AssumedSnapshot,
): Promise<Map<string, TopicPrecondition>> {
  const salt = createId();
  const entries = [...records].map(
    async ([key, { text }]) => [key, { salt, textHash: await computeSha256(salt + text) }] as const,
  );
  return new Map(await Promise.all(entries));
}

/** One request, which firestore.rules refuses as a whole unless `assumedSnapshot` holds. */
async function commitWithPreconditions<Plan extends CommitPlan>(
  context: CommitContext,
  { mapId, queueId, createPlan }: CommitRequest<Plan>,
  assumedSnapshot: AssumedSnapshot,
): Promise<Plan> {
  const { db, userId } = context;
  const mapRef = doc(db, 'maps', mapId);
  const plan = createPlan(assumedSnapshot);
  const preconditions = await createTopicPreconditions(context, assumedSnapshot);
  const applyPlan = async (transaction: Transaction): Promise<Plan> => {
    for (const change of plan.writes) {
      writeChange(transaction, mapRef, userId, change, preconditions.get(getTargetKey(change)));
    }
    transaction.set(getCursorRef(db, userId, queueId), {
      sequence: plan.cursor,
      expectedMaxSequence: assumedSnapshot.cursor,
      updatedAt: serverTimestamp(),
    });
    return plan;
  };
  // Offline, a transaction fails, whereas a write batch would stay queued in the SDK.
  return runTransaction(db, applyPlan, SINGLE_ATTEMPT);
}

export async function runCommit<Plan extends CommitPlan>(
  context: CommitContext,
  request: CommitRequest<Plan>,
): Promise<Plan> {
  if (!request.assumedSnapshot) return commitWithReads(context, request);
  try {
    return await commitWithPreconditions(context, request, request.assumedSnapshot);
  } catch (error) {
    if (!isServerError(convertToServerError(error), 'refused')) throw error;
    // Only reading distinguishes a failed precondition from an op that the rules forbid.
    return commitWithReads(context, request);
  }
}
