import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DropAction, MapCanvasHandle } from '@/src/lib/canvas/canvasTypes';
import { useBranchClipboard } from '@/src/lib/editor/clipboard/useBranchClipboard';
import { useCanEdit, useEditor, useEditorState, useThemeId } from '@/src/lib/editor/editorContext';
import { handleTap } from '@/src/lib/editor/handleTap';
import { showTopicMenu } from '@/src/lib/editor/topicMenu';
import { useEditorKeys } from '@/src/lib/editor/useEditorKeys';
import { useRevealRequest } from '@/src/lib/editor/useRevealRequest';
import { moveTopic, positionTopic } from '@/src/lib/model/commands/moveTopic';

import { MapCanvas } from '../canvas/MapCanvas';
import { PREVIEW_SHEET_HEIGHT_FRACTION } from '../Sheet';
import type { EditorInsets } from './editorMetrics';

interface EditorCanvasProps {
  canvasRef: RefObject<MapCanvasHandle | null>;
  insets: EditorInsets;
}

/** Handles reveal requests and keys. It is a component of its own so that they do not re-render the canvas. */
function CanvasNavigation({ canvasRef }: Pick<EditorCanvasProps, 'canvasRef'>): null {
  useRevealRequest(({ topicId, alignment }) => {
    if (alignment === 'nearest') canvasRef.current?.revealTopic(topicId);
    else canvasRef.current?.centerTopic(topicId, { fitChildren: alignment === 'fitChildren' });
  });
  useEditorKeys((topicId, direction) => canvasRef.current?.getNeighborId(topicId, direction));
  return null;
}

/** Connects the canvas to the editor's state and commands. */
export function EditorCanvas({ canvasRef, insets }: EditorCanvasProps): ReactElement {
  const editor = useEditor();
  const isTyping = useEditorState((state) => state.draft !== null);
  const isConnecting = useEditorState((state) => state.connect !== null);
  const isStyling = useEditorState((state) => state.sheet?.kind === 'style');
  const themeId = useThemeId();
  const canEdit = useCanEdit();
  const clipboard = useBranchClipboard();
  const [initialCamera] = useState(editor.camera);

  const previewSheetHeight = useWindowDimensions().height * PREVIEW_SHEET_HEIGHT_FRACTION;
  const bottom = isStyling ? previewSheetHeight : insets.bottom;
  const canvasInsets = useMemo(() => ({ top: insets.top, bottom }), [insets.top, bottom]);

  function handleDrop(topicId: string, action: DropAction): boolean {
    editor.selectTopic(topicId);
    const { document } = editor;
    return editor.execute(
      action.kind === 'move'
        ? moveTopic(document, topicId, action.placement)
        : positionTopic(document, topicId, action.offset),
    );
  }

  return (
    <>
      <MapCanvas
        ref={canvasRef}
        document={editor.document}
        viewStore={editor.store}
        themeId={themeId}
        insets={canvasInsets}
        initialCamera={initialCamera}
        onCameraSettle={editor.saveView}
        onTap={(target, isRepeat) => handleTap(editor, target, isRepeat)}
        onLongPress={isConnecting ? undefined : (topicId) => showTopicMenu(editor, clipboard, topicId)}
        onDrop={canEdit && !isTyping && !isConnecting ? handleDrop : undefined}
      />
      <CanvasNavigation canvasRef={canvasRef} />
    </>
  );
}
