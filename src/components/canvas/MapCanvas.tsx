import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Dimensions, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getMapTheme } from '@/constants/mapThemes';
import { zoomCamera } from '@/src/lib/canvas/camera';
import type { MapCanvasProps } from '@/src/lib/canvas/canvasTypes';
import { useBrowserInput } from '@/src/lib/canvas/useBrowserInput';
import { readCamera, useCamera, writeCamera } from '@/src/lib/canvas/useCamera';
import { useCameraController } from '@/src/lib/canvas/useCameraController';
import { useCanvasGesture } from '@/src/lib/canvas/useCanvasGesture';
import { useSceneStore } from '@/src/lib/canvas/useSceneStore';
import type { Size } from '@/src/lib/model/layout/geometry';

import { canvasStyles } from './canvasStyles';
import { DragOverlay } from './DragOverlay';
import { LeftToRightView } from './LeftToRightView';
import { LiveScene } from './LiveScene';

/** Fills its parent and draws one document. To show another document, remount it with a new `key`. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { insets, isInteractive = true } = props;
  const theme = getMapTheme(props.themeId);
  const viewRef = useRef<View>(null);
  // Starting from the window's size lets the first commit draw the map without waiting for a layout event.
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  const viewport = useMemo(
    () => ({ width: size.width, height: size.height, insetTop: insets.top, insetBottom: insets.bottom }),
    [size, insets.top, insets.bottom],
  );

  const store = useSceneStore(props, viewport);
  const camera = useCamera(store);
  useCameraController(props, store, camera);
  const { gesture, touchController, dragPointer } = useCanvasGesture(props, store, camera, size);

  useBrowserInput(viewRef, ({ pointer, panDelta, zoomFactor }) => {
    if (!isInteractive) return;
    const { x, y, scale } = zoomCamera(readCamera(camera), zoomFactor, pointer, size);
    writeCamera(camera, { x: x + panDelta.x / scale, y: y + panDelta.y / scale, scale });
  });

  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: camera.scale.get() },
      { translateX: -camera.x.get() },
      { translateY: -camera.y.get() },
    ],
  }));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers reports a size of 0.
    if (width > 0 && height > 0 && (width !== size.width || height !== size.height))
      setSize({ width, height });
  }

  return (
    <LeftToRightView
      ref={viewRef}
      testID="map-canvas"
      onLayout={handleLayout}
      style={[styles.fill, { backgroundColor: theme.background }]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <View style={styles.viewportCenter}>
            <Animated.View style={[canvasStyles.origin, cameraStyle]}>
              <LiveScene store={store} touchController={touchController} />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
      <DragOverlay
        touchController={touchController}
        camera={camera}
        pointer={dragPointer}
        viewport={viewport}
        theme={theme}
      />
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  viewportCenter: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
