import { memo, useMemo, useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/tokens';
import type { MapCanvasHandle } from '@/src/lib/canvas/canvasTypes';
import { useKeyboardHeight } from '@/src/lib/device/useKeyboardHeight';
import { useEditorState } from '@/src/lib/editor/editorContext';

import { DeferredMount } from '../DeferredMount';
import { SyncChip } from '../sync/SyncChip';
import { ConnectBar } from './ConnectBar';
import { EditorCanvas } from './EditorCanvas';
import { EditorControls } from './EditorControls';
import { EditorHeader } from './EditorHeader';
import { EDITOR_HEADER_HEIGHT } from './editorMetrics';
import { EditorSheets } from './EditorSheets';
import { EntryBar } from './EntryBar';
import { FocusBreadcrumb, BREADCRUMB_HEIGHT } from './FocusBreadcrumb';
import { OutlineView } from './outline/OutlineView';
import { SearchBar } from './SearchBar';

/** Used until the bottom panel has been measured. */
const ESTIMATED_PANEL_HEIGHT = 130;

const BottomPanel = memo(function BottomPanel({
  canvasRef,
}: {
  canvasRef: RefObject<MapCanvasHandle | null>;
}): ReactElement {
  const isTyping = useEditorState((state) => state.draft !== null);
  const isSearching = useEditorState((state) => state.isSearching);
  const isConnecting = useEditorState((state) => state.connect !== null);
  if (isTyping) return <EntryBar />;
  if (isSearching) return <SearchBar />;
  return isConnecting ? <ConnectBar /> : <EditorControls onFit={() => canvasRef.current?.fitToContent()} />;
});

export function EditorWorkspace(): ReactElement {
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const view = useEditorState((state) => state.view);
  const isFocused = useEditorState((state) => state.focusTopicId !== null);
  const isSheetOpen = useEditorState((state) => state.sheet !== null);
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT + safeArea.bottom);

  const top = safeArea.top + EDITOR_HEADER_HEIGHT + (isFocused ? BREADCRUMB_HEIGHT : 0);
  const bottom = panelHeight + (isSheetOpen ? 0 : Math.max(0, keyboardHeight - safeArea.bottom));
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
  return (
    <View style={styles.workspace}>
      <View aria-hidden={isSheetOpen} style={styles.workspace}>
        <View style={styles.top}>
          <EditorHeader />
          {isFocused && <FocusBreadcrumb />}
          <View style={styles.syncStatus}>
            <SyncChip />
          </View>
        </View>
        {view === 'canvas' ? (
          <EditorCanvas canvasRef={canvasRef} insets={insets} />
        ) : (
          <OutlineView insets={insets} />
        )}
        <DeferredMount>
          <KeyboardStickyView offset={{ opened: safeArea.bottom }} style={styles.bottom}>
            <View
              style={styles.panel}
              onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
            >
              <BottomPanel canvasRef={canvasRef} />
            </View>
          </KeyboardStickyView>
        </DeferredMount>
      </View>
      <EditorSheets />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  syncStatus: { alignItems: 'center', paddingTop: spacing.sm, pointerEvents: 'box-none' },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  panel: { pointerEvents: 'box-none' },
});
