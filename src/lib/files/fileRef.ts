import { z } from 'zod';

import type { Attachment } from '@/src/lib/model/records';

/** Identifies an attachment's bytes. A record's own `storagePath` is untrusted and never used. */
export const fileRefSchema = z.object({ mapId: z.string(), attachmentId: z.string(), sizeBytes: z.number() });
export type FileRef = z.infer<typeof fileRefSchema>;

export function getFileRef(mapId: string, attachment: Pick<Attachment, 'id' | 'sizeBytes'>): FileRef {
  return { mapId, attachmentId: attachment.id, sizeBytes: attachment.sizeBytes };
}

/** Usable as a file name, whatever characters the ids hold. */
export function getFileKey({ mapId, attachmentId }: FileRef): string {
  return `${encodeURIComponent(mapId)},${encodeURIComponent(attachmentId)}`;
}
