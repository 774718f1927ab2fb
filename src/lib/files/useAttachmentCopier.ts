import { useCallback } from 'react';

import { useUserId } from '@/src/lib/account/session';
import { reportError } from '@/src/lib/errorReporting';
import type { BranchData } from '@/src/lib/model/branchData';
import { createAttachmentPatches } from '@/src/lib/model/commands/attachments';
import { createId } from '@/src/lib/model/ids';
import type { Patch } from '@/src/lib/model/patch';
import { showToast } from '@/src/lib/overlays/toasts';
import { useServices } from '@/src/lib/services/services';

import type { FileRef } from './fileRef';
import { useAccountFiles } from './filesContext';

export interface AttachmentCopy {
  /** Submit these right after the patches that create the topics. */
  patches: Patch[];
  /** Call after submitting `patches`. Resolves false when a file could not be copied. */
  waitUntilUploaded(): Promise<boolean>;
}

/** `topicIds` is parallel to `data.topics`. */
export type AttachmentCopier = (
  mapId: string,
  data: BranchData,
  topicIds: readonly string[],
) => AttachmentCopy;

/** Each copied file becomes a new attachment of the current user, uploaded under its own path. */
export function useAttachmentCopier(): AttachmentCopier {
  const { uploads } = useAccountFiles();
  const { fileStore } = useServices();
  const uploaderId = useUserId();
  return useCallback(
    (mapId, data, topicIds) => {
      const attachments = topicIds.flatMap((topicId, index) =>
        (data.topics[index]?.attachments ?? []).map((attachment) => ({ ...attachment, topicId })),
      );
      if (!fileStore && attachments.length > 0) {
        showToast("Files weren't copied: this version of Offshoot has no file storage.", { tone: 'error' });
        return { patches: [], waitUntilUploaded: () => Promise.resolve(false) };
      }
      const patches: Patch[] = [];
      const files: FileRef[] = [];
      for (const { sourceMapId, sourceAttachmentId, ...fields } of attachments) {
        const file = { mapId, attachmentId: createId(), sizeBytes: fields.sizeBytes };
        files.push(file);
        patches.push(...createAttachmentPatches(mapId, { ...fields, id: file.attachmentId, uploaderId }));
        uploads
          .enqueue(file, { ...file, mapId: sourceMapId, attachmentId: sourceAttachmentId })
          .catch(reportError);
      }
      return { patches, waitUntilUploaded: () => uploads.waitUntilUploaded(files) };
    },
    [uploads, fileStore, uploaderId],
  );
}
