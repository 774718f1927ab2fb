import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { canEditContent } from '@/src/lib/model/mapInfo';
import type { AttachmentStatus } from '@/src/lib/model/records';
import { TRASH_RETENTION_MS } from '@/src/lib/model/trash';
import type { MapSession } from '@/src/lib/sync/mapSessionTypes';

import { fileRefSchema } from './fileRef';

/** An attachment whose bytes this device has to upload. Its status lives in the attachment record. */
export const uploadJobSchema = z.object({
  file: fileRefSchema,
  /** Where the bytes come from: `file` itself when it was picked, the original when it is a copy. */
  source: fileRefSchema,
  createdAt: z.number(),
  /** When the attachment was first seen "deleted" or "inaccessible". */
  inactiveSince: z.number().nullable(),
});
export type UploadJob = z.infer<typeof uploadJobSchema>;

/** "unknown": the map has not loaded. "saved": the server has the status "ready". */
export type JobState = AttachmentStatus | 'unknown' | 'saved' | 'deleted' | 'inaccessible';

/** Undo can bring back a deleted attachment, and the Trash or Recovered an inaccessible map. */
export const INACTIVE_RETENTION_MS = {
  deleted: millisecondsInDay,
  inaccessible: TRASH_RETENTION_MS,
};

export function getJobState(job: UploadJob, session: MapSession): JobState {
  const { phase, isComplete, role, pendingCount } = session.getStatus();
  if (phase === 'denied') return 'inaccessible';
  if (phase !== 'ready' || role === null) return 'unknown';
  const attachment = session.document.getRecord('attachments', job.file.attachmentId);
  if (!attachment) return isComplete ? 'inaccessible' : 'unknown';
  if (attachment.deleted || session.document.getRecord('topics', attachment.topicId)?.deleted)
    return 'deleted';
  if (attachment.status === 'ready') return pendingCount === 0 ? 'saved' : 'ready';
  return canEditContent(role) ? attachment.status : 'inaccessible';
}
