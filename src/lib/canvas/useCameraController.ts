import { useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';

import type { Viewport } from './camera';
import { CameraController } from './cameraController';
import type { MapCanvasProps } from './canvasTypes';
import type { SceneStore } from './sceneStore';
import { animateCamera, type SharedCamera } from './useCamera';

/** Exposes the canvas handle, and follows the focus, the selection and the topic being typed. */
export function useCameraController(
  { ref, focusTopicId = null, selectedTopicId, draft, initialCamera }: MapCanvasProps,
  store: SceneStore,
  camera: SharedCamera,
  viewport: Viewport,
): void {
  const controller = useMemo(
    () => new CameraController(store, (target) => animateCamera(camera, target)),
    [store, camera],
  );
  useImperativeHandle(ref, () => controller, [controller]);
  useLayoutEffect(() => controller.frameFirstTopics(), [controller]);

  const previousFocusId = useRef(focusTopicId);
  useLayoutEffect(() => {
    if (previousFocusId.current === focusTopicId) return;
    if (focusTopicId !== null) controller.fitToContent();
    else if (previousFocusId.current !== null) controller.centerTopic(previousFocusId.current);
    previousFocusId.current = focusTopicId;
  }, [controller, focusTopicId]);

  // A restored camera takes precedence over the selection that was restored with it.
  const revealedTopicId = useRef(initialCamera ? selectedTopicId : undefined);
  useLayoutEffect(() => {
    if (selectedTopicId && selectedTopicId !== revealedTopicId.current)
      controller.revealTopic(selectedTopicId);
    revealedTopicId.current = selectedTopicId;
  }, [controller, selectedTopicId]);

  const previousViewport = useRef(viewport);
  useLayoutEffect(() => {
    if (selectedTopicId && viewport !== previousViewport.current) {
      controller.keepTopicVisible(selectedTopicId, previousViewport.current);
    }
    previousViewport.current = viewport;
  }, [controller, selectedTopicId, viewport]);

  useLayoutEffect(() => {
    if (draft) controller.revealTopic(draft.topicId);
  }, [controller, draft, viewport]);
}
