import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/tokens';
import { useBranchClipboard } from '@/src/lib/editor/clipboard/useBranchClipboard';
import { useCanEdit, useEditor, useEditorState } from '@/src/lib/editor/editorContext';
import { showTopicMenu } from '@/src/lib/editor/topicMenu';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';

import { IconButton } from '../IconButton';
import { EDITOR_MARGIN } from './editorMetrics';
import { EditorToolbar } from './EditorToolbar';

/** From this width the toolbar fits between the two button groups, which saves height in landscape. */
const SINGLE_ROW_MIN_WIDTH = 660;
/** From this width both button groups are equally wide, which centres the toolbar. */
const CENTERED_MIN_WIDTH = 1000;

function HistoryButtons(): ReactElement {
  const editor = useEditor();
  const canUndo = useEditorState((state) => state.canUndo);
  const canRedo = useEditorState((state) => state.canRedo);
  return (
    <>
      <IconButton
        variant="filled"
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!canUndo}
        onPress={editor.undo}
      />
      <IconButton
        variant="filled"
        icon="arrow-redo-outline"
        label="Redo"
        disabled={!canRedo}
        onPress={editor.redo}
      />
    </>
  );
}

function ViewButtons({ onFit }: { onFit: () => void }): ReactElement {
  const editor = useEditor();
  const clipboard = useBranchClipboard();
  const selectedTopicId = useEditorState((state) => state.selectedTopicId);
  const isCanvas = useEditorState((state) => state.view === 'canvas');
  const centerSelection = (): void =>
    editor.goToTopic(selectedTopicId ?? editor.state.focusTopicId ?? ROOT_TOPIC_ID);
  return (
    <>
      {selectedTopicId !== null && (
        <IconButton
          variant="filled"
          icon="ellipsis-vertical"
          label="Topic menu"
          onPress={() => showTopicMenu(editor, clipboard, selectedTopicId)}
        />
      )}
      {isCanvas && (
        <IconButton variant="filled" icon="locate-outline" label="Centre" onPress={centerSelection} />
      )}
      {isCanvas && <IconButton variant="filled" icon="scan-outline" label="Fit" onPress={onFit} />}
      <IconButton
        variant="filled"
        icon={isCanvas ? 'list-outline' : 'git-network-outline'}
        label={isCanvas ? 'Outline view' : 'Map view'}
        onPress={() => editor.store.setState({ view: isCanvas ? 'outline' : 'canvas' })}
      />
    </>
  );
}

export function EditorControls({ onFit }: { onFit: () => void }): ReactElement {
  const canEdit = useCanEdit();
  const safeArea = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - safeArea.left - safeArea.right;
  const isSingleRow = safeWidth >= SINGLE_ROW_MIN_WIDTH;
  const groupStyle = [styles.group, safeWidth >= CENTERED_MIN_WIDTH && styles.equalGroup];
  const padding = {
    paddingLeft: safeArea.left + EDITOR_MARGIN,
    paddingRight: safeArea.right + EDITOR_MARGIN,
    paddingBottom: Math.max(safeArea.bottom, EDITOR_MARGIN),
  };
  return (
    <View style={[styles.controls, padding]}>
      <View style={styles.row}>
        <View style={groupStyle}>{canEdit && <HistoryButtons />}</View>
        {canEdit && isSingleRow && <EditorToolbar />}
        <View style={[groupStyle, styles.endGroup]}>
          <ViewButtons onFit={onFit} />
        </View>
      </View>
      {canEdit && !isSingleRow && <EditorToolbar />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row', gap: 6 },
  equalGroup: { flex: 1, pointerEvents: 'box-none' },
  endGroup: { justifyContent: 'flex-end' },
});
