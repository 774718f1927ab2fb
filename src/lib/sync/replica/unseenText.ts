import type { IdGenerator } from '@/src/lib/model/ids';
import { createRecordPatch, type Patch } from '@/src/lib/model/patch';
import { TEXT_FIELDS, type Topic } from '@/src/lib/model/records';

import { applyOpsToRecord, isPatch, type PendingOp } from '../queue/pendingOp';

/**
 * Keeps text that a teammate saved to a topic while this user's deletion of it was pending. The text's
 * own commit came first and saw a live topic, so only the deleting client can tell that it was never seen.
 */
export function createUnseenTextPatches(
  shownTopic: Topic,
  serverTopic: Topic,
  pendingOps: readonly PendingOp[],
  generateId: IdGenerator,
): Patch[] {
  const isDeletionPending = pendingOps.some(({ change }) => isPatch(change) && change.fields.deleted);
  if (!isDeletionPending) return [];
  const topic = applyOpsToRecord(serverTopic, pendingOps) as Topic;
  return TEXT_FIELDS.filter((field) => topic[field] !== shownTopic[field] && topic[field] !== '').map(
    (field) =>
      createRecordPatch('recovered', generateId(), { topicId: topic.id, field, value: topic[field] }),
  );
}
