import { LIMITS } from '@/constants/limits';

import { acceptCommand, refuseCommand, type CommandResult } from '../commandResult';
import type { MapDocument } from '../mapDocument';
import { changeListPatch, createRecordPatch, deleteRecordPatch, type Patch } from '../patch';
import { getAttachmentPath, type Attachment } from '../records';
import { formatCount } from '../text';
import { REFUSALS } from './refusals';

/** firestore.rules repeats this limit. */
const MAX_FILE_NAME_LENGTH = 255;

export const ATTACHMENT_REFUSALS = {
  tooLarge: refuseCommand('File larger than 10 MB'),
  tooMany: refuseCommand(`A topic holds up to ${formatCount(LIMITS.filesPerTopic, 'file')}`),
  nameTooLong: refuseCommand(`File name longer than ${formatCount(MAX_FILE_NAME_LENGTH, 'character')}`),
};

export type NewAttachment = Omit<Attachment, 'storagePath' | 'status' | 'deleted'>;

/** The list change comes first, because the rules accept only an attachment that its topic lists. */
export function createAttachmentPatches(mapId: string, { id, ...fields }: NewAttachment): Patch[] {
  return [
    changeListPatch(fields.topicId, { field: 'attachmentIds', action: 'add', value: id }),
    createRecordPatch('attachments', id, { ...fields, storagePath: getAttachmentPath(mapId, id) }),
  ];
}

function createUnlistPatch(topicId: string, attachmentId: string): Patch {
  return changeListPatch(topicId, { field: 'attachmentIds', action: 'remove', value: attachmentId });
}

export function addAttachment(
  document: MapDocument,
  mapId: string,
  attachment: NewAttachment,
): CommandResult {
  const topic = document.getTopic(attachment.topicId);
  if (!topic) return REFUSALS.topicMissing;
  if (attachment.sizeBytes > LIMITS.fileSizeBytes) return ATTACHMENT_REFUSALS.tooLarge;
  if (attachment.fileName.length > MAX_FILE_NAME_LENGTH) return ATTACHMENT_REFUSALS.nameTooLong;
  const liveIds = document.getAttachments(topic.id).map(({ id }) => id);
  if (liveIds.length >= LIMITS.filesPerTopic) return ATTACHMENT_REFUSALS.tooMany;
  // An id whose record never reached the server would otherwise count toward the limit permanently.
  const isListFull = topic.attachmentIds.length >= LIMITS.filesPerTopic;
  const staleIds = isListFull ? topic.attachmentIds.filter((id) => !liveIds.includes(id)) : [];
  return acceptCommand([
    ...staleIds.map((id) => createUnlistPatch(topic.id, id)),
    ...createAttachmentPatches(mapId, attachment),
  ]);
}

export function removeAttachment({ id, topicId }: Attachment): CommandResult {
  return acceptCommand([deleteRecordPatch('attachments', id), createUnlistPatch(topicId, id)]);
}
