import { useImperativeHandle, useLayoutEffect, useState } from 'react';

import { CameraController } from './cameraController';
import type { MapCanvasProps } from './canvasTypes';
import type { SceneStore } from './sceneStore';
import { animateCamera, type SharedCamera } from './useCamera';

/** Exposes the canvas handle, and starts the camera moves that follow the map and its view. */
export function useCameraController(
  { ref, initialCamera }: MapCanvasProps,
  store: SceneStore,
  camera: SharedCamera,
): void {
  const [controller] = useState(() => new CameraController(store, (target) => animateCamera(camera, target)));
  const isCameraRestored = initialCamera !== undefined;
  useImperativeHandle(ref, () => controller, [controller]);
  useLayoutEffect(() => controller.frameFirstTopics(), [controller]);
  useLayoutEffect(() => controller.followSettings(isCameraRestored), [controller, isCameraRestored]);
}
