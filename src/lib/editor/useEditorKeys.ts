import { useIsFocused } from 'expo-router';

import type { Direction } from '@/src/lib/canvas/canvasTypes';
import { useHardwareKeys } from '@/src/lib/device/hardwareKeys';
import type { KeyPress } from '@/src/lib/device/keyPress';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { useIsDialogOpen } from '@/src/lib/overlays/dialogs';

import type { BranchClipboard } from './clipboard/branchClipboard';
import { runClipboardAction } from './clipboard/runClipboardAction';
import { useBranchClipboard } from './clipboard/useBranchClipboard';
import { deleteTopic } from './deleteTopic';
import type { Editor } from './editor';
import { useEditor, useEditorState } from './editorContext';

type Shortcuts = Record<string, () => void>;

const ARROW_DIRECTIONS: Record<string, Direction> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};

function getShortcutName({ key, isCommandDown, isShiftDown }: KeyPress): string {
  return [isCommandDown && 'Command', isShiftDown && 'Shift', key].filter(Boolean).join('+');
}

function getShortcuts(editor: Editor, clipboard: BranchClipboard): Shortcuts {
  const topicId = editor.state.selectedTopicId;
  const mapShortcuts: Shortcuts = {
    'Command+f': () => editor.store.setState({ isSearching: true }),
    ...(editor.canEdit && {
      'Command+z': editor.undo,
      'Command+Shift+z': editor.redo,
      'Command+y': editor.redo,
    }),
  };
  if (topicId === null) return mapShortcuts;

  const readShortcuts: Shortcuts = {
    ...mapShortcuts,
    // With nothing selected, Tab moves the focus again.
    Escape: () => editor.selectTopic(null),
    ' ': () => topicId !== ROOT_TOPIC_ID && editor.toggleFold(topicId),
    'Command+c': () => runClipboardAction(clipboard.copyBranch(topicId, 'copy')),
  };
  if (!editor.canEdit) return readShortcuts;

  return {
    ...readShortcuts,
    Tab: () => editor.textEntry.addRelative(topicId, 'child'),
    Enter: () => editor.textEntry.addRelative(topicId, 'sibling'),
    F2: () => editor.textEntry.editTopic(topicId),
    'Command+Enter': () => editor.textEntry.editTopic(topicId),
    Delete: () => void deleteTopic(editor, topicId),
    Backspace: () => void deleteTopic(editor, topicId),
    'Command+x': () =>
      runClipboardAction(clipboard.copyBranch(topicId, topicId === ROOT_TOPIC_ID ? 'copy' : 'cut')),
    'Command+v': () => runClipboardAction(clipboard.pasteInto(topicId)),
    'Command+d': () => clipboard.duplicateBranch(topicId),
  };
}

/** Hardware keyboard shortcuts. The current view supplies `getNeighborId`, which drives the arrow keys. */
export function useEditorKeys(
  getNeighborId: (topicId: string, direction: Direction) => string | null | undefined,
): void {
  const editor = useEditor();
  const clipboard = useBranchClipboard();
  const isModeActive = useEditorState((state) =>
    Boolean(state.draft || state.sheet || state.connect || state.isSearching),
  );
  const isDialogOpen = useIsDialogOpen();
  const isFocused = useIsFocused();

  function handleKey(keyPress: KeyPress): boolean {
    const direction = ARROW_DIRECTIONS[keyPress.key];
    if (direction) {
      const { selectedTopicId, focusTopicId } = editor.state;
      const nextId =
        selectedTopicId === null
          ? (focusTopicId ?? ROOT_TOPIC_ID)
          : getNeighborId(selectedTopicId, direction);
      if (nextId) editor.selectTopic(nextId);
      return true;
    }
    const runShortcut = getShortcuts(editor, clipboard)[getShortcutName(keyPress)];
    runShortcut?.();
    return runShortcut !== undefined;
  }

  useHardwareKeys(handleKey, isFocused && !isModeActive && !isDialogOpen);
}
