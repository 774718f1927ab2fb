import type { MapDocument } from '../mapDocument';
import { getRecordKey, getReferencedTopicIds, type Entity } from '../records';
import { getFieldValue, type RecordDelta, type UndoStep } from './undoStep';

/** Changes to these fields are side effects (upload progress, renumbering, folding), not a teammate's content. */
const INCIDENTAL_FIELDS = new Set(['status', 'order', 'collapsed', 'attachmentIds']);

function wasCreated(delta: RecordDelta | undefined): boolean {
  return delta?.before.deleted === true && delta.after.deleted === false;
}

function wasEditedSince(document: MapDocument, delta: RecordDelta): boolean {
  const current = document.getRecord(delta.entity, delta.id);
  if (!current || current.deleted) return false;
  return Object.entries(delta.result).some(([field, value]) => {
    const currentValue = getFieldValue(current, field);
    if (currentValue === value || INCIDENTAL_FIELDS.has(field)) return false;
    return JSON.stringify(currentValue) !== JSON.stringify(value);
  });
}

function hasForeignDependents(document: MapDocument, step: UndoStep, topicId: string): boolean {
  const isForeign = (entity: Entity, id: string): boolean => !wasCreated(step.get(getRecordKey(entity, id)));
  return (
    document.getChildIds(topicId).some((childId) => isForeign('topics', childId)) ||
    (document.getTask(topicId) !== undefined && isForeign('tasks', topicId)) ||
    document.getAttachments(topicId).some(({ id }) => isForeign('attachments', id)) ||
    document.getTopicConnections(topicId).some(({ id }) => isForeign('connections', id))
  );
}

/**
 * Keys of the records that `step` created and that undo must not delete:
 * those a teammate has since edited or added to, and the topics that those depend on.
 */
export function findRetainedRecords(document: MapDocument, step: UndoStep): Set<string> {
  const retainedKeys = new Set<string>();
  const retainTopic = (topicId: string): void => {
    [topicId, ...document.getAncestorIds(topicId)].forEach((id) =>
      retainedKeys.add(getRecordKey('topics', id)),
    );
  };
  for (const [key, delta] of step) {
    if (!wasCreated(delta)) continue;
    const hasDependents = delta.entity === 'topics' && hasForeignDependents(document, step, delta.id);
    if (!hasDependents && !wasEditedSince(document, delta)) continue;
    retainedKeys.add(key);
    getReferencedTopicIds(delta.result).forEach(retainTopic);
  }
  return new Set([...retainedKeys].filter((key) => wasCreated(step.get(key))));
}
