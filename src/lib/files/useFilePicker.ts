import { useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { pickDocuments } from '@/src/lib/device/documentPicker';
import type { PickedFile } from '@/src/lib/device/fileTypes';
import { pickPhotos, takePhoto } from '@/src/lib/device/photoPicker';
import { useEditor } from '@/src/lib/editor/editorContext';
import { ATTACHMENT_REFUSALS } from '@/src/lib/model/commands/attachments';
import { showMenu } from '@/src/lib/overlays/dialogs';
import { showToast } from '@/src/lib/overlays/toasts';

import { attachFiles, type AttachRefusals } from './attachFiles';
import { showFileError } from './fileActions';
import { useAccountFiles } from './filesContext';

const NO_REFUSALS: AttachRefusals = new Map();

interface FilePicker {
  /** From the last pick. */
  refusals: AttachRefusals;
  dismissRefusals: () => void;
  showSourceMenu: () => void;
}

export function useFilePicker(topicId: string): FilePicker {
  const editor = useEditor();
  const files = useAccountFiles();
  const [refusals, setRefusals] = useState(NO_REFUSALS);

  async function pickAndAttach(pickFiles: () => Promise<PickedFile[]>): Promise<void> {
    setRefusals(NO_REFUSALS);
    try {
      setRefusals(await attachFiles(editor, files, topicId, await pickFiles()));
    } catch (error) {
      showFileError(error, 'add');
    }
  }

  function showSourceMenu(): void {
    const remainingCount = LIMITS.filesPerTopic - editor.document.getAttachments(topicId).length;
    if (remainingCount <= 0) {
      showToast(`${ATTACHMENT_REFUSALS.tooMany.message}. Remove one to add another.`, { tone: 'error' });
      return;
    }
    showMenu({
      items: [
        {
          label: 'Photo library',
          icon: 'images-outline',
          onPress: () => pickAndAttach(() => pickPhotos(remainingCount)),
        },
        { label: 'Camera', icon: 'camera-outline', onPress: () => pickAndAttach(takePhoto) },
        {
          label: 'Document',
          icon: 'document-outline',
          onPress: () => pickAndAttach(() => pickDocuments({ multiple: true })),
        },
      ],
    });
  }

  return { refusals, dismissRefusals: () => setRefusals(NO_REFUSALS), showSourceMenu };
}
