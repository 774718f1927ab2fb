import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCanvasHandle } from '@/src/lib/canvas/canvasTypes';
import { useCanvasViewStore } from '@/src/lib/canvas/useCanvasViewStore';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { DEFAULT_THEME_ID } from '@/src/lib/model/mapInfo';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';

import { MapCanvas } from '../canvas/MapCanvas';

const NO_INSETS = { top: 0, bottom: 0 };

/** Draws the main branches folded, each with its topic count, so that a map of any depth fits the card. */
export function PreviewCanvas({ document, title }: { document: MapDocument; title: string }): ReactElement {
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [width, setWidth] = useState(0);
  const foldOverrides = useMemo(
    () => new Map(document.getChildIds(ROOT_TOPIC_ID).map((topicId) => [topicId, true])),
    [document],
  );
  const viewStore = useCanvasViewStore({ foldOverrides });
  useEffect(() => canvasRef.current?.fitToContent(), [width]);
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of ${title}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.preview}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapCanvas
          ref={canvasRef}
          document={document}
          themeId={DEFAULT_THEME_ID}
          insets={NO_INSETS}
          viewStore={viewStore}
          isInteractive={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 240, pointerEvents: 'none' },
});
