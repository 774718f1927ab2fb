import type { CommandResult } from '@/src/lib/model/commandResult';
import { resetBranchLayout } from '@/src/lib/model/commands/moveTopic';
import { indentTopic, outdentTopic, shiftTopic, switchBranchSide } from '@/src/lib/model/commands/stepTopic';
import { isTopicFolded } from '@/src/lib/model/folding';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { getTopicLabel } from '@/src/lib/model/text';
import { showMenu, type MenuItem } from '@/src/lib/overlays/dialogs';
import { showToast } from '@/src/lib/overlays/toasts';

import type { BranchClipboard } from './clipboard/branchClipboard';
import { runClipboardAction } from './clipboard/runClipboardAction';
import { showTopicConnections } from './connectionActions';
import type { Editor } from './editor';

export function resetLayout(editor: Editor, topicId: string): void {
  const result = resetBranchLayout(editor.document, topicId);
  if (result.ok && result.patches.length === 0) showToast('Already tidy');
  else if (editor.execute(result)) editor.showUndoToast('Back to automatic layout');
}

function showMoveMenu(editor: Editor, topicId: string): void {
  const { document } = editor;
  // The command runs again on press, because the map can change while the menu is open.
  const createItem = (
    label: string,
    icon: MenuItem['icon'],
    runCommand: () => CommandResult,
  ): MenuItem | false =>
    runCommand().ok && {
      label,
      icon,
      onPress: () => {
        if (editor.execute(runCommand())) editor.revealTopic(topicId);
      },
    };
  showMenu({
    title: 'Move',
    items: [
      {
        label: 'Move to…',
        icon: 'git-branch-outline',
        onPress: () => editor.openSheet({ kind: 'moveTo', topicId }),
      },
      createItem('Move up', 'arrow-up-outline', () => shiftTopic(document, topicId, 'up')),
      createItem('Move down', 'arrow-down-outline', () => shiftTopic(document, topicId, 'down')),
      createItem('Indent', 'return-down-forward-outline', () => indentTopic(document, topicId)),
      createItem('Outdent', 'return-up-back-outline', () => outdentTopic(document, topicId)),
      createItem('Switch side', 'swap-horizontal-outline', () => switchBranchSide(document, topicId)),
      { label: 'Tidy branch', icon: 'sparkles-outline', onPress: () => resetLayout(editor, topicId) },
    ],
  });
}

export function showTopicMenu(editor: Editor, clipboard: BranchClipboard, topicId: string): void {
  editor.textEntry.finishEntry();
  const { document, canEdit } = editor;
  const topic = document.getTopic(topicId);
  if (!topic) return;
  editor.selectTopic(topicId);

  const isRoot = topicId === ROOT_TOPIC_ID;
  const isMovable = canEdit && !isRoot;
  const isFolded = isTopicFolded(topic, editor.state.foldOverrides);
  const hasChildren = document.getChildIds(topicId).length > 0;
  const hasConnections = document.getTopicConnections(topicId).length > 0;
  showMenu({
    title: getTopicLabel(topic.text),
    items: [
      !canEdit && {
        label: 'Details',
        icon: 'document-text-outline',
        onPress: () => editor.openSheet({ kind: 'details', topicId, tab: 'note' }),
      },
      hasChildren &&
        (!isRoot || isFolded) && {
          label: isFolded ? 'Unfold' : 'Fold',
          icon: isFolded ? 'chevron-expand-outline' : 'chevron-collapse-outline',
          onPress: () => editor.toggleFold(topicId),
        },
      hasChildren &&
        !isRoot && {
          label: 'Focus on branch',
          icon: 'eye-outline',
          onPress: () => editor.focusBranch(topicId),
        },
      isMovable && { label: 'Move', icon: 'move-outline', onPress: () => showMoveMenu(editor, topicId) },
      hasConnections && {
        label: 'Connections',
        icon: 'git-compare-outline',
        onPress: () => showTopicConnections(editor, topicId),
      },
      {
        label: 'Copy',
        icon: 'copy-outline',
        onPress: () => runClipboardAction(clipboard.copyBranch(topicId, 'copy')),
      },
      isMovable && {
        label: 'Cut',
        icon: 'cut-outline',
        onPress: () => runClipboardAction(clipboard.copyBranch(topicId, 'cut')),
      },
      canEdit && {
        label: 'Paste',
        icon: 'clipboard-outline',
        onPress: () => runClipboardAction(clipboard.pasteInto(topicId)),
      },
      isMovable && {
        label: 'Duplicate',
        icon: 'duplicate-outline',
        onPress: () => clipboard.duplicateBranch(topicId),
      },
      {
        label: 'Copy as text',
        icon: 'text-outline',
        onPress: () => runClipboardAction(clipboard.copyAsText(topicId)),
      },
    ],
  });
}
