import type { CanvasTarget } from '@/src/lib/canvas/canvasTypes';
import { playHaptic } from '@/src/lib/device/haptics';
import { setTaskDone } from '@/src/lib/model/commands/tasks';

import { pickConnectionEnd, showConnectionMenu } from './connectionActions';
import type { Editor } from './editor';

function toggleTask(editor: Editor, topicId: string): void {
  if (!editor.canEdit) {
    editor.openSheet({ kind: 'details', topicId, tab: 'task' });
    return;
  }
  const isDone = !editor.document.getTask(topicId)?.done;
  if (editor.execute(setTaskDone(editor.document, topicId, isDone))) playHaptic(isDone ? 'success' : 'tap');
}

/** What a tap does, on the canvas and in the outline. */
export function handleTap(editor: Editor, target: CanvasTarget, isRepeat = false): void {
  const { connect, draft } = editor.state;
  if (connect && target.kind !== 'foldToggle') {
    if ('topicId' in target) void pickConnectionEnd(editor, target.topicId);
    return;
  }
  if (target.kind === 'topic' && target.topicId === draft?.topicId) return;
  editor.textEntry.finishEntry();

  switch (target.kind) {
    case 'background':
      // The tap that ends typing keeps the selection.
      if (!draft) editor.selectTopic(null);
      return;
    case 'topic':
      if (isRepeat && editor.canEdit) editor.textEntry.editTopic(target.topicId);
      else editor.selectTopic(target.topicId);
      return;
    case 'badge': {
      const { topicId, badge } = target;
      editor.selectTopic(topicId);
      editor.openSheet(
        badge === 'recovered' ? { kind: 'recovered', topicId } : { kind: 'details', topicId, tab: badge },
      );
      return;
    }
    case 'taskCheckbox':
      toggleTask(editor, target.topicId);
      return;
    case 'foldToggle':
      editor.toggleFold(target.topicId);
      return;
    case 'connection':
      showConnectionMenu(editor, target.connectionId);
  }
}
