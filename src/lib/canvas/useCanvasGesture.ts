import { useLayoutEffect, useMemo } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/src/lib/device/haptics';
import type { Point, Size } from '@/src/lib/model/layout/geometry';

import { createCanvasGesture } from './canvasGesture';
import type { MapCanvasProps } from './canvasTypes';
import type { SceneStore } from './sceneStore';
import { TouchController } from './touchController';
import type { SharedCamera } from './useCamera';

interface CanvasGesture {
  gesture: ComposedGesture;
  touchController: TouchController;
  /** The screen position of the finger that drags a topic. */
  dragPointer: SharedValue<Point>;
}

export function useCanvasGesture(
  { isInteractive = true, onTap, onLongPress, onDrop }: MapCanvasProps,
  store: SceneStore,
  camera: SharedCamera,
  viewportSize: Size,
): CanvasGesture {
  const contentBounds = useSharedValue({ left: 0, top: 0, right: 0, bottom: 0 });
  const dragPointer = useSharedValue({ x: 0, y: 0 });
  const isDragging = useSharedValue(false);
  const lastPanTime = useSharedValue(0);
  const lastPinchTime = useSharedValue(0);

  useLayoutEffect(() => {
    const updateBounds = (): void => contentBounds.set(store.getContentBounds());
    updateBounds();
    return store.commits.subscribe(updateBounds);
  }, [store, contentBounds]);

  const touchController = useMemo(
    () => new TouchController(store, { playHaptic, setDragging: (value) => isDragging.set(value) }),
    [store, isDragging],
  );
  useLayoutEffect(
    () => touchController.setHandlers({ onTap, onLongPress, onDrop }),
    [touchController, onTap, onLongPress, onDrop],
  );

  const gesture = useMemo(() => {
    const sharedValues = { contentBounds, dragPointer, isDragging, lastPanTime, lastPinchTime };
    return createCanvasGesture(
      { store, touchController, camera, viewportSize, ...sharedValues },
      isInteractive,
    );
  }, [
    store,
    touchController,
    camera,
    viewportSize,
    contentBounds,
    dragPointer,
    isDragging,
    lastPanTime,
    lastPinchTime,
    isInteractive,
  ]);
  return { gesture, touchController, dragPointer };
}
