import assert from 'node:assert/strict';

import { MapDocument } from '@/src/lib/model/mapDocument';
import { canEditContent } from '@/src/lib/model/mapInfo';
import { ENTITIES, ROOT_TOPIC_ID, TEXT_FIELDS } from '@/src/lib/model/records';
import { getOpId } from '@/src/lib/sync/queue/pendingOp';

/** JSON with sorted keys, so that equal values have equal strings. */
function serializeValue(value) {
  return JSON.stringify(value, (_key, part) =>
    part && typeof part === 'object' && !Array.isArray(part)
      ? Object.fromEntries(
          Object.keys(part)
            .sort()
            .map((key) => [key, part[key]]),
        )
      : part,
  );
}

function listTreeEntries(document) {
  const entries = [];
  document.walkBranch(ROOT_TOPIC_ID, ({ id }, depth) => void entries.push({ id, depth }));
  return entries;
}

export async function readServerDocument(backend, mapId: string) {
  const document = new MapDocument();
  for (const entity of ENTITIES) {
    const records = await backend.readRecords(mapId, entity);
    document.setRecords(records.map((record) => ({ entity, id: record.id, record })));
  }
  return document;
}

export function assertTopicsReachRootOnce(document) {
  const reachedIds = listTreeEntries(document).map(({ id }) => id);
  const liveIds = [...document.getRecords('topics')].filter(({ deleted }) => !deleted).map(({ id }) => id);
  assert.deepEqual(reachedIds.sort(), liveIds.sort(), 'A live topic does not reach the root exactly once');
}

export function assertClientEqualsServer(client, role, serverMap, serverDocument) {
  const { phase, map } = client.status;
  if (!role) {
    assert.equal(phase, 'denied', 'A removed member still has the map open');
    assert.deepEqual(
      client.device.findKeys(`/copies/${client.session.mapId}/`),
      [],
      'A removed member kept a copy',
    );
    return;
  }
  assert.deepEqual([phase, client.status.role, map?.title], ['ready', role, serverMap.title]);
  for (const entity of ENTITIES.filter((name) => name !== 'recovered' || canEditContent(role))) {
    const listRecords = (document) => [...document.getRecords(entity)].map(serializeValue).sort();
    assert.deepEqual(
      listRecords(client.document),
      listRecords(serverDocument),
      `A client diverged on ${entity}`,
    );
  }
  assert.deepEqual(
    listTreeEntries(client.document),
    listTreeEntries(serverDocument),
    'A client diverged on the tree',
  );
}

export function assertOpsAppliedOnceInOrder(appliedOps) {
  const lastSequenceByQueue = new Map();
  for (const op of appliedOps) {
    const queueKey = `${op.writerId}/${op.mapId}`;
    assert(
      op.sequence > (lastSequenceByQueue.get(queueKey) ?? 0),
      `Op ${getOpId(op)} was applied twice or out of order`,
    );
    lastSequenceByQueue.set(queueKey, op.sequence);
  }
}

/** Typing is left to assertTextsKept, because the queue merges consecutive keystrokes into one op. */
export function assertPatchesAppliedOrRecovered(submissions, keptChanges) {
  const keptCounts = new Map();
  for (const key of keptChanges.map(serializeValue)) keptCounts.set(key, (keptCounts.get(key) ?? 0) + 1);
  for (const { patch, mayBeLost } of submissions) {
    if (mayBeLost || patch.replacedText) continue;
    const key = serializeValue(patch);
    assert(keptCounts.get(key) > 0, `Patch ${key} was neither applied nor recovered`);
    keptCounts.set(key, keptCounts.get(key) - 1);
  }
}

function listTextKeys(topicId: string, values) {
  return TEXT_FIELDS.filter((field) => values?.[field]).map(
    (field) => `${topicId}/${field}/${values[field]}`,
  );
}

/** Each typed text is on the server, under Recovered, or was replaced by someone who had seen it. */
export function assertTextsKept(submissions, serverDocument, recoveredChanges) {
  const keptKeys = new Set([
    ...[...serverDocument.getRecords('topics')].flatMap((topic) => listTextKeys(topic.id, topic)),
    ...[...serverDocument.getRecords('recovered')].flatMap(({ topicId, field, value }) =>
      listTextKeys(topicId, { [field]: value }),
    ),
    ...recoveredChanges.flatMap(({ id, fields }) => listTextKeys(id, fields)),
    ...submissions.flatMap(({ patch }) => listTextKeys(patch.id, patch.replacedText)),
  ]);
  for (const { patch, mayBeLost } of submissions) {
    if (mayBeLost || !patch.replacedText) continue;
    listTextKeys(patch.id, patch.fields).forEach((key) => assert(keptKeys.has(key), `Text ${key} was lost`));
  }
}

/** Only undo and redo write `deleted: false` to a topic. */
export function assertDeletedTopicsStayDeleted(appliedOps, serverDocument) {
  const listTopicIds = (deleted) =>
    appliedOps
      .filter(({ change }) => change.entity === 'topics' && change.fields.deleted === deleted)
      .map(({ change }) => change.id);
  const undeletedIds = new Set(listTopicIds(false));
  for (const topicId of listTopicIds(true)) {
    assert(
      undeletedIds.has(topicId) || !serverDocument.getTopic(topicId),
      `Deleted topic ${topicId} returned`,
    );
  }
}
