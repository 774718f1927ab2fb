import { useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';

import type { Viewport } from './camera';
import { CameraController } from './cameraController';
import type { MapCanvasProps } from './canvasTypes';
import type { SceneStore } from './sceneStore';
import { animateCamera, type SharedCamera } from './useCamera';

/** Exposes the canvas handle, and follows the focus, the selection and the topic being typed. */
export function useCameraController(
  { ref, focusTopicId = null, selectedTopicId, draft }: MapCanvasProps,
  store: SceneStore,
  camera: SharedCamera,
  viewport: Viewport,
): void {
  const controller = useMemo(
    () => new CameraController(store, (target) => animateCamera(camera, target)),
    [store, camera],
  );
  useImperativeHandle(ref, () => controller, [controller]);

  const previousFocusId = useRef(focusTopicId);
  useLayoutEffect(() => {
    if (previousFocusId.current === focusTopicId) return;
    if (focusTopicId !== null) controller.fitToContent();
    else if (previousFocusId.current !== null) controller.centerTopic(previousFocusId.current);
    previousFocusId.current = focusTopicId;
  }, [controller, focusTopicId]);

  // The width changes on rotation, which can leave the selection outside the viewport.
  useLayoutEffect(() => {
    if (selectedTopicId) controller.revealTopic(selectedTopicId);
  }, [controller, selectedTopicId, viewport.width]);

  useLayoutEffect(() => {
    if (draft) controller.revealTopic(draft.topicId);
  }, [controller, draft, viewport]);
}
