import { acceptCommand, type CommandResult } from '../commandResult';
import type { IdGenerator } from '../ids';
import type { MapDocument } from '../mapDocument';
import { deleteRecordPatch } from '../patch';
import { ROOT_TOPIC_ID, type RecoveredText, type TextField, type Topic } from '../records';
import { insertBranch } from './insertBranch';

/** A topic that was deleted by someone who had not seen its latest text or note. */
export interface DeletedText {
  topic: Topic;
  versions: RecoveredText[];
}

export function findDeletedTexts(document: MapDocument): DeletedText[] {
  const textsByTopicId = new Map<string, DeletedText>();
  for (const version of document.getRecords('recovered')) {
    const topic = document.getRecord('topics', version.topicId);
    // A version that differs from the topic's last value was displaced earlier, and is deleted with the topic.
    if (version.deleted || !topic?.deleted || topic[version.field] !== version.value) continue;
    textsByTopicId.set(topic.id, {
      topic,
      versions: [...(textsByTopicId.get(topic.id)?.versions ?? []), version],
    });
  }
  return [...textsByTopicId.values()];
}

/** The deletion is kept, so the text is restored as a new topic: under the same parent, or else under the root. */
export function addReplacementTopic(
  document: MapDocument,
  deletedTopicId: string,
  { text, note }: Record<TextField, string>,
  generateId: IdGenerator,
): CommandResult {
  const formerParentId = document.getRecord('topics', deletedTopicId)?.parentId;
  const parentId = formerParentId && document.getTopic(formerParentId) ? formerParentId : ROOT_TOPIC_ID;
  return insertBranch(
    document,
    { topics: [{ text, note, depth: 0 }], connections: [] },
    { parentId },
    generateId,
  );
}

export function restoreDeletedText(
  document: MapDocument,
  { topic, versions }: DeletedText,
  generateId: IdGenerator,
): CommandResult {
  const result = addReplacementTopic(document, topic.id, topic, generateId);
  if (!result.ok) return result;
  return acceptCommand([...result.patches, ...versions.map(({ id }) => deleteRecordPatch('recovered', id))]);
}
