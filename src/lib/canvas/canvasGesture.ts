import { Platform } from 'react-native';
import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import { withDecay, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Rect, Size } from '@/src/lib/model/layout/geometry';

import { zoomCamera } from './camera';
import type { SceneStore } from './sceneStore';
import type { TouchController } from './touchController';
import { readCamera, stopCamera, writeCamera, type SharedCamera } from './useCamera';

const LONG_PRESS_MS = 350;
const PAN_THRESHOLD = 10;
/** A finger that rested this long before lifting, or that was pinching this recently, gives no momentum. */
const MOMENTUM_TIMEOUT_MS = 120;

/** The callbacks below are worklets: they reach `store` and `touchController` only through scheduleOnRN. */
export interface GestureContext {
  store: SceneStore;
  touchController: TouchController;
  camera: SharedCamera;
  viewportSize: Size;
  contentBounds: SharedValue<Rect>;
  dragPointer: SharedValue<Point>;
  isDragging: SharedValue<boolean>;
  lastPanTime: SharedValue<number>;
  lastPinchTime: SharedValue<number>;
}

/** Momentum ends at the edge of the content, so that a flick cannot lose the map. */
function startMomentum(position: SharedValue<number>, velocity: number, min: number, max: number): void {
  'worklet';
  const start = position.get();
  position.set(withDecay({ velocity, clamp: [Math.min(min, start), Math.max(max, start)] }));
}

function createPanGesture({
  camera,
  contentBounds,
  isDragging,
  lastPanTime,
  lastPinchTime,
}: GestureContext): PanGesture {
  return Gesture.Pan()
    .withTestId('canvas-pan')
    .minDistance(PAN_THRESHOLD)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(Platform.OS === 'ios')
    .onBegin(() => stopCamera(camera))
    .onChange(({ changeX, changeY }) => {
      if (isDragging.get()) return;
      const { x, y, scale } = readCamera(camera);
      writeCamera(camera, { x: x - changeX / scale, y: y - changeY / scale, scale });
      lastPanTime.set(Date.now());
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      const wasMoving = Date.now() - lastPanTime.get() < MOMENTUM_TIMEOUT_MS;
      const wasPinching = Date.now() - lastPinchTime.get() < MOMENTUM_TIMEOUT_MS;
      if (!isCompleted || !wasMoving || wasPinching) return;
      const { left, top, right, bottom } = contentBounds.get();
      startMomentum(camera.x, -velocityX / camera.scale.get(), left, right);
      startMomentum(camera.y, -velocityY / camera.scale.get(), top, bottom);
    });
}

function createPinchGesture({ store, camera, viewportSize, lastPinchTime }: GestureContext): PinchGesture {
  const { setPinching } = store;
  return Gesture.Pinch()
    .withTestId('canvas-pinch')
    .onStart(() => scheduleOnRN(setPinching, true))
    .onChange(({ scaleChange, focalX, focalY }) => {
      writeCamera(
        camera,
        zoomCamera(readCamera(camera), scaleChange, { x: focalX, y: focalY }, viewportSize),
      );
      lastPinchTime.set(Date.now());
    })
    .onEnd(() => scheduleOnRN(setPinching, false));
}

function createPressGesture({ touchController, camera, dragPointer }: GestureContext): PanGesture {
  const { startPress, endPress } = touchController;
  return Gesture.Pan()
    .withTestId('canvas-press')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => {
      dragPointer.set({ x, y });
      scheduleOnRN(startPress, { x, y }, readCamera(camera));
    })
    .onUpdate(({ x, y }) => dragPointer.set({ x, y }))
    .onEnd(({ x, y }, isCompleted) => scheduleOnRN(endPress, { x, y }, readCamera(camera), !isCompleted));
}

function createTapGesture({ touchController, camera }: GestureContext): TapGesture {
  const { handleTap } = touchController;
  return Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDistance(PAN_THRESHOLD)
    .onStart(({ x, y }) => scheduleOnRN(handleTap, { x, y }, readCamera(camera)));
}

export function createCanvasGesture(context: GestureContext, isEnabled: boolean): ComposedGesture {
  return Gesture.Race(
    createTapGesture(context).enabled(isEnabled),
    Gesture.Simultaneous(
      createPanGesture(context).enabled(isEnabled),
      createPinchGesture(context).enabled(isEnabled),
      createPressGesture(context).enabled(isEnabled),
    ),
  );
}
