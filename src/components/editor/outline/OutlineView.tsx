import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';
import type { Direction } from '@/src/lib/canvas/canvasTypes';
import { useBranchClipboard } from '@/src/lib/editor/clipboard/useBranchClipboard';
import { useEditor, useEditorState } from '@/src/lib/editor/editorContext';
import { showTopicMenu } from '@/src/lib/editor/topicMenu';
import { useDocumentScan } from '@/src/lib/editor/useDocumentScan';
import { useEditorKeys } from '@/src/lib/editor/useEditorKeys';
import { useRevealRequest } from '@/src/lib/editor/useRevealRequest';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { getOutlineRows } from '@/src/lib/model/outlineRows';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';

import type { EditorInsets } from '../editorMetrics';
import { OutlineItem } from './OutlineItem';

export function OutlineView({ insets }: { insets: EditorInsets }): ReactElement {
  const editor = useEditor();
  const clipboard = useBranchClipboard();
  const topTopicId = useEditorState((state) => state.focusTopicId ?? ROOT_TOPIC_ID);
  const foldOverrides = useEditorState((state) => state.foldOverrides);
  const selectedTopicId = useEditorState((state) => state.selectedTopicId);
  const peers = useEditorState((state) => state.peers);
  const getRows = useCallback(
    (document: MapDocument) => getOutlineRows(document, topTopicId, foldOverrides),
    [topTopicId, foldOverrides],
  );
  const rows = useDocumentScan(editor.document, getRows);
  const listRef = useRef<FlashListRef<(typeof rows)[number]>>(null);
  const [listHeight, setListHeight] = useState(0);

  const findRowIndex = (topicId: string | null): number =>
    rows.findIndex(({ topic }) => topic.id === topicId);

  function scrollIntoView(topicId: string | null): void {
    const list = listRef.current;
    const index = findRowIndex(topicId);
    const rowLayout = index >= 0 && listHeight > 0 ? list?.getLayout(index) : undefined;
    if (!list || !rowLayout) return;
    const rowTop = rowLayout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    if (rowTop < 0 || rowTop + rowLayout.height > listHeight)
      void list.scrollToIndex({ index, viewPosition: 0.5 });
  }
  const scrollToSelection = useEffectEvent(() => scrollIntoView(selectedTopicId));
  useEffect(() => scrollToSelection(), [selectedTopicId, listHeight]);
  useRevealRequest(({ topicId }) => scrollIntoView(topicId));

  useEditorKeys((topicId: string, direction: Direction) => {
    if (direction === 'left') return topicId === topTopicId ? null : editor.document.getParentId(topicId);
    return rows[findRowIndex(topicId) + (direction === 'up' ? -1 : 1)]?.topic.id;
  });

  return (
    <View
      testID="outline-view"
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ topic }) => topic.id}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <OutlineItem
            row={item}
            peer={peers.find(({ topicId }) => topicId === item.topic.id)}
            onLongPress={() => showTopicMenu(editor, clipboard, item.topic.id)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth * 1.3, alignSelf: 'center' },
  content: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
});
