import { useMemo } from 'react';

import { useAttachmentCopier } from '@/src/lib/files/useAttachmentCopier';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';

import { useEditor } from '../editorContext';
import { BranchClipboard } from './branchClipboard';

export function useBranchClipboard(): BranchClipboard {
  const editor = useEditor();
  const engine = useSyncEngine();
  const copyAttachments = useAttachmentCopier();
  return useMemo(
    () => new BranchClipboard(editor, engine, copyAttachments),
    [editor, engine, copyAttachments],
  );
}
