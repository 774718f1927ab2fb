import { playHaptic } from '@/src/lib/device/haptics';
import {
  addConnection,
  connectionLabelSchema,
  deleteConnection,
  setConnectionLabel,
} from '@/src/lib/model/commands/connections';
import { createId } from '@/src/lib/model/ids';
import { getConnectionId, ROOT_TOPIC_ID, type Connection } from '@/src/lib/model/records';
import { getTopicLabel } from '@/src/lib/model/text';
import { promptText, showMenu } from '@/src/lib/overlays/dialogs';

import type { Editor } from './editor';

/** The selected topic becomes the source, except the root, which is selected by default. */
export function startConnecting(editor: Editor): void {
  const { selectedTopicId } = editor.state;
  const sourceTopicId = selectedTopicId === ROOT_TOPIC_ID ? null : selectedTopicId;
  editor.selectTopic(sourceTopicId);
  editor.store.setState({ connect: { sourceTopicId }, isSearching: false });
}

export function stopConnecting(editor: Editor): void {
  editor.store.setState({ connect: null });
}

/** Handles a tapped topic in connect mode: first the source, then the target. */
export async function pickConnectionEnd(editor: Editor, topicId: string): Promise<void> {
  const sourceTopicId = editor.state.connect?.sourceTopicId;
  if (!sourceTopicId) {
    editor.selectTopic(topicId);
    editor.store.setState({ connect: { sourceTopicId: topicId } });
    return;
  }
  const undoGroupKey = createId();
  if (!editor.execute(addConnection(editor.document, sourceTopicId, topicId), undoGroupKey)) return;
  playHaptic('success');
  stopConnecting(editor);
  const label = await promptText({
    title: 'Connected',
    label: 'Label (optional)',
    initialValue: '',
    confirmLabel: 'Save',
    cancelLabel: 'Skip',
    schema: connectionLabelSchema,
  });
  const connectionId = getConnectionId(sourceTopicId, topicId);
  if (label) editor.execute(setConnectionLabel(editor.document, connectionId, label), undoGroupKey);
}

async function relabelConnection(editor: Editor, connection: Connection): Promise<void> {
  const label = await promptText({
    title: 'Label this connection',
    label: 'Label (optional)',
    initialValue: connection.label,
    confirmLabel: 'Save',
    schema: connectionLabelSchema,
  });
  if (label !== null) editor.execute(setConnectionLabel(editor.document, connection.id, label));
}

function describeConnection({ document }: Editor, { fromTopicId, toTopicId }: Connection): string {
  return [fromTopicId, toTopicId]
    .map((topicId) => getTopicLabel(document.getTopic(topicId)?.text ?? ''))
    .join(' to ');
}

export function showConnectionMenu(editor: Editor, connectionId: string): void {
  const connection = editor.document.getConnection(connectionId);
  if (!connection) return;
  editor.store.setState({ selectedTopicId: null, selectedConnectionId: connectionId });
  const removeConnection = (): void => {
    if (editor.execute(deleteConnection(editor.document, connectionId)))
      editor.showUndoToast('Connection deleted');
  };
  showMenu({
    title: describeConnection(editor, connection),
    items: [
      editor.canEdit && {
        label: 'Edit label',
        icon: 'create-outline',
        onPress: () => void relabelConnection(editor, connection),
      },
      {
        label: 'Go to its start',
        icon: 'arrow-back-outline',
        onPress: () => editor.goToTopic(connection.fromTopicId),
      },
      {
        label: 'Go to its end',
        icon: 'arrow-forward-outline',
        onPress: () => editor.goToTopic(connection.toTopicId),
      },
      editor.canEdit && {
        label: 'Delete connection',
        icon: 'trash-outline',
        destructive: true,
        onPress: removeConnection,
      },
    ],
  });
}

/** Reaches a topic's connections without tapping their curves. */
export function showTopicConnections(editor: Editor, topicId: string): void {
  showMenu({
    title: 'Connections',
    items: editor.document.getTopicConnections(topicId).map((connection) => ({
      label: describeConnection(editor, connection),
      caption: connection.label,
      icon: 'git-compare-outline',
      onPress: () => showConnectionMenu(editor, connection.id),
    })),
  });
}
