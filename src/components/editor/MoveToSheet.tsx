import type { ReactElement } from 'react';

import { useEditor } from '@/src/lib/editor/editorContext';
import { findMoveRefusal, moveTopic } from '@/src/lib/model/commands/moveTopic';
import type { Topic } from '@/src/lib/model/records';

import { Badge } from '../Badge';
import { Sheet } from '../Sheet';
import { TopicPicker } from './TopicPicker';

export function MoveToSheet({ topicId, onClose }: { topicId: string; onClose: () => void }): ReactElement {
  const editor = useEditor();
  const { document } = editor;

  function moveUnder(parent: Topic): void {
    if (!editor.execute(moveTopic(document, topicId, { parentId: parent.id }))) return;
    onClose();
    editor.goToTopic(topicId);
    editor.showUndoToast('Topic moved');
  }

  return (
    <Sheet title="Move to…" size="full" onClose={onClose}>
      <TopicPicker
        onPick={moveUnder}
        isDisabled={({ id }) => findMoveRefusal(document, topicId, id) !== undefined}
        renderTrailing={({ id }) => id === document.getParentId(topicId) && <Badge label="Here now" />}
      />
    </Sheet>
  );
}
