import type { BranchConnection, BranchData, BranchTopic } from '../branchData';
import type { MapDocument } from '../mapDocument';
import type { Topic } from '../records';

function extractTopic(document: MapDocument, mapId: string, topic: Topic, depth: number): BranchTopic {
  const { id, parentId, order, attachmentIds, deleted, ...fields } = topic;
  const task = document.getTask(id);
  return {
    ...fields,
    depth,
    task: task && {
      done: task.done,
      dueDate: task.dueDate,
      assigneeId: task.assigneeId,
      priority: task.priority,
    },
    attachments: document.getAttachments(id).map((attachment) => ({
      fileName: attachment.fileName,
      mime: attachment.mime,
      sizeBytes: attachment.sizeBytes,
      sourceMapId: mapId,
      sourceAttachmentId: attachment.id,
    })),
  };
}

/** Copies a topic, its descendants, everything attached to them and the connections among them. */
export function extractBranch(document: MapDocument, mapId: string, topicId: string): BranchData {
  const topics: BranchTopic[] = [];
  const indexByTopicId = new Map<string, number>();
  document.walkBranch(topicId, (topic, depth) => {
    indexByTopicId.set(topic.id, topics.length);
    topics.push(extractTopic(document, mapId, topic, depth));
  });
  const connections: BranchConnection[] = [];
  for (const { fromTopicId, toTopicId, label } of document.getConnections()) {
    const fromIndex = indexByTopicId.get(fromTopicId);
    const toIndex = indexByTopicId.get(toTopicId);
    if (fromIndex !== undefined && toIndex !== undefined) connections.push({ fromIndex, toIndex, label });
  }
  return { topics, connections };
}
