import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import type { MapTheme } from '@/constants/mapThemes';
import { getEdgeScrollVelocity, type Viewport } from '@/src/lib/canvas/camera';
import { getRenderScale } from '@/src/lib/canvas/scene';
import type { DragState, TouchController } from '@/src/lib/canvas/touchController';
import { readCamera, writeCamera, type SharedCamera } from '@/src/lib/canvas/useCamera';
import type { Point } from '@/src/lib/model/layout/geometry';

import { canvasStyles, GLIDE_DURATION_MS } from './canvasStyles';
import { DropCaption } from './DropCaption';
import { TopicBody } from './TopicBody';

const DRAGGED_OPACITY = 0.88;
/** Limits the scroll step after a dropped frame. */
const MAX_FRAME_MS = 50;

interface DragOverlayProps {
  touchController: TouchController;
  camera: SharedCamera;
  pointer: SharedValue<Point>;
  viewport: Viewport;
  theme: MapTheme;
}

function DraggedTopic({
  drag,
  touchController,
  camera,
  pointer,
  viewport,
  theme,
}: DragOverlayProps & { drag: DragState }): ReactElement {
  const { placed, pickUpPoint, grabOffset, scale, hasMoved, landingPoint } = drag;
  const { movePress, finishLanding } = touchController;
  const landingProgress = useSharedValue(0);
  const renderScale = getRenderScale(scale);

  useAnimatedReaction(
    () => ({ point: pointer.get(), cameraState: readCamera(camera) }),
    ({ point, cameraState }) => scheduleOnRN(movePress, point, cameraState),
  );

  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!hasMoved || landingPoint) return;
    const velocity = getEdgeScrollVelocity(pointer.get(), pickUpPoint, viewport);
    const state = readCamera(camera);
    const step = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS) / 1000 / state.scale;
    writeCamera(camera, {
      x: state.x + velocity.x * step,
      y: state.y + velocity.y * step,
      scale: state.scale,
    });
  });

  useEffect(() => {
    landingProgress.set(
      landingPoint ? withTiming(1, { duration: GLIDE_DURATION_MS }, () => scheduleOnRN(finishLanding)) : 0,
    );
  }, [landingPoint, landingProgress, finishLanding]);

  const positionStyle = useAnimatedStyle(() => {
    const held = { x: pointer.get().x + grabOffset.x, y: pointer.get().y + grabOffset.y };
    const destination = landingPoint ?? held;
    return {
      transform: [
        { translateX: held.x + (destination.x - held.x) * landingProgress.get() },
        { translateY: held.y + (destination.y - held.y) * landingProgress.get() },
        { scale: scale / renderScale },
      ],
    };
  });

  const body = useMemo(
    () => (
      <TopicBody
        testID="dragged-topic"
        placed={{ ...placed, x: 0, y: 0 }}
        theme={theme}
        renderScale={renderScale}
        opacity={DRAGGED_OPACITY}
      />
    ),
    [placed, theme, renderScale],
  );
  return (
    <Animated.View aria-hidden style={[canvasStyles.origin, positionStyle]}>
      {body}
    </Animated.View>
  );
}

/** In screen space: the copy of a topic that follows the finger, and a caption that says what the drop will do. */
export function DragOverlay(props: DragOverlayProps): ReactElement | null {
  const drag = useStore(props.touchController.dragStore, (state) => state.drag);
  if (!drag) return null;
  return (
    <View style={styles.overlay}>
      <DraggedTopic {...props} drag={drag} />
      <DropCaption touchController={props.touchController} insetTop={props.viewport.insetTop} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
