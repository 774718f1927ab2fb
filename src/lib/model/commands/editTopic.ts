import { LIMITS } from '@/constants/limits';

import { acceptCommand, type CommandResult } from '../commandResult';
import type { MapDocument } from '../mapDocument';
import { deleteRecordPatch, updateRecordPatch, type Patch } from '../patch';
import { ROOT_TOPIC_ID, type TextField, type Topic } from '../records';
import { REFUSALS } from './refusals';

/**
 * Sets a topic's text or note. `baseValue` is the value that the author was editing. It differs from the
 * stored value when a teammate's edit arrived meanwhile, and sync then keeps that edit under Recovered.
 */
export function setTextField(
  document: MapDocument,
  topicId: string,
  field: TextField,
  value: string,
  baseValue?: string,
): CommandResult {
  if (field === 'text' && value.length > LIMITS.topicTextLength) return REFUSALS.textTooLong;
  if (field === 'note' && value.length > LIMITS.noteLength) return REFUSALS.noteTooLong;
  // A deleted topic accepts text too, so that typing survives a teammate's concurrent deletion.
  const topic = document.getRecord('topics', topicId);
  if (!topic) return REFUSALS.topicMissing;
  if (topic[field] === value) return acceptCommand([]);
  const replacedText = { [field]: baseValue ?? topic[field] };
  return acceptCommand([
    { op: 'update', entity: 'topics', id: topicId, fields: { [field]: value }, replacedText },
  ]);
}

export function setTopicCollapsed(document: MapDocument, topicId: string, collapsed: boolean): CommandResult {
  const topic = document.getTopic(topicId);
  if (!topic) return REFUSALS.topicMissing;
  return acceptCommand(
    topic.collapsed === collapsed ? [] : [updateRecordPatch('topics', topicId, { collapsed })],
  );
}

export type TopicStyle = Pick<Topic, 'icon' | 'fillColor' | 'textColor' | 'shape'>;

export function styleTopic(
  document: MapDocument,
  topicId: string,
  style: Partial<TopicStyle>,
  scope: 'topic' | 'branch',
): CommandResult {
  if (!document.getTopic(topicId)) return REFUSALS.topicMissing;
  const patches: Patch[] = [];
  document.walkBranch(topicId, (topic) => {
    const changes = Object.entries(style).filter(
      ([field, value]) => topic[field as keyof TopicStyle] !== value,
    );
    if (changes.length > 0) patches.push(updateRecordPatch('topics', topic.id, Object.fromEntries(changes)));
    return scope === 'branch';
  });
  return acceptCommand(patches);
}

/** Marks every record of the branch as deleted. A child that this client has not seen survives. */
export function deleteBranch(document: MapDocument, topicId: string): CommandResult {
  if (topicId === ROOT_TOPIC_ID) return REFUSALS.rootUndeletable;
  if (!document.getTopic(topicId)) return REFUSALS.topicMissing;
  const patches: Patch[] = [];
  const connectionIds = new Set<string>();
  document.walkBranch(topicId, ({ id }) => {
    patches.push(deleteRecordPatch('topics', id));
    if (document.getTask(id)) patches.push(deleteRecordPatch('tasks', id));
    document
      .getAttachments(id)
      .forEach((attachment) => patches.push(deleteRecordPatch('attachments', attachment.id)));
    document.getTopicConnections(id).forEach((connection) => connectionIds.add(connection.id));
  });
  connectionIds.forEach((id) => patches.push(deleteRecordPatch('connections', id)));
  // Leaves first: when the patches span several commits, teammates never see orphans in between.
  return acceptCommand(patches.reverse());
}
