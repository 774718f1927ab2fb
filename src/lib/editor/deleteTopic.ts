import { DELETE_CONFIRMATION_THRESHOLD } from '@/constants/limits';
import { deleteBranch } from '@/src/lib/model/commands/editTopic';
import { REFUSALS } from '@/src/lib/model/commands/refusals';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { formatCount } from '@/src/lib/model/text';
import { confirmAction } from '@/src/lib/overlays/dialogs';

import type { Editor } from './editor';

export async function deleteTopic(editor: Editor, topicId: string): Promise<void> {
  if (topicId === ROOT_TOPIC_ID) {
    editor.execute(REFUSALS.rootUndeletable);
    return;
  }
  if (!editor.checkTopicsLoaded()) return;
  const { topicCount } = editor.document.getBranchStats(topicId);
  const countLabel = formatCount(topicCount, 'topic');
  if (topicCount > DELETE_CONFIRMATION_THRESHOLD) {
    const isConfirmed = await confirmAction({
      title: `Delete ${countLabel}?`,
      message: 'The whole branch goes, with its notes, tasks, files and connections. You can undo this.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
  }
  editor.selectNeighbor(topicId);
  if (editor.execute(deleteBranch(editor.document, topicId))) editor.showUndoToast(`Deleted ${countLabel}`);
}
