import { useMutation } from '@tanstack/react-query';

import { isImageMime } from '@/src/lib/model/mimeTypes';
import type { Attachment } from '@/src/lib/model/records';

import { runFileAction, showFileError, type FileAction } from './fileActions';
import { getFileRef } from './fileRef';
import { useAccountFiles } from './filesContext';
import { openImageViewer } from './imageViewer';

interface AttachmentActions {
  isLoading: boolean;
  /** Downloads the file first unless it is on this device. Does nothing more once the caller has unmounted. */
  runAction: (action: FileAction) => void;
}

export function useAttachmentActions(mapId: string, attachment: Attachment): AttachmentActions {
  const files = useAccountFiles();
  const { fileName: name, mime } = attachment;
  const { mutate: loadFile, isPending } = useMutation({
    // The result holds the file's bytes, which must not stay in memory.
    gcTime: 0,
    mutationFn: async () => {
      const fileRef = getFileRef(mapId, attachment);
      const bytes = await files.getBytes(fileRef);
      return {
        file: { name, mime, bytes },
        imageUri: isImageMime(mime) ? await files.findUri(fileRef) : null,
      };
    },
  });

  function runAction(action: FileAction): void {
    loadFile(undefined, {
      onError: (error) => showFileError(error, action),
      onSuccess: ({ file, imageUri }) => {
        if (action === 'open' && imageUri) {
          const onSave = (): void => runFileAction('save', file);
          const onShare = (): void => runFileAction('share', file);
          openImageViewer({ uri: imageUri, title: name, onSave, onShare });
        } else {
          runFileAction(action, file);
        }
      },
    });
  }

  return { isLoading: isPending, runAction };
}
