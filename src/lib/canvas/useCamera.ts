import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/constants/tokens';

import type { CameraState } from './canvasTypes';
import type { SceneStore } from './sceneStore';

/** The camera as the UI thread holds it. */
export type SharedCamera = Record<keyof CameraState, SharedValue<number>>;

const CAMERA_TIMING = { duration: motion.durationMs, easing: Easing.out(Easing.cubic) };

export function readCamera(camera: SharedCamera): CameraState {
  'worklet';
  return { x: camera.x.get(), y: camera.y.get(), scale: camera.scale.get() };
}

export function writeCamera(camera: SharedCamera, state: CameraState): void {
  'worklet';
  camera.x.set(state.x);
  camera.y.set(state.y);
  camera.scale.set(state.scale);
}

export function stopCamera(camera: SharedCamera): void {
  'worklet';
  cancelAnimation(camera.x);
  cancelAnimation(camera.y);
  cancelAnimation(camera.scale);
}

export function animateCamera(camera: SharedCamera, target: CameraState): void {
  camera.x.set(withTiming(target.x, CAMERA_TIMING));
  camera.y.set(withTiming(target.y, CAMERA_TIMING));
  camera.scale.set(withTiming(target.scale, CAMERA_TIMING));
}

/** Creates the shared camera and reports its every change to `store`. */
export function useCamera(store: SceneStore): SharedCamera {
  const x = useSharedValue(store.camera.x);
  const y = useSharedValue(store.camera.y);
  const scale = useSharedValue(store.camera.scale);
  const { setCamera } = store;
  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (state) => scheduleOnRN(setCamera, state),
    [x, y, scale, setCamera],
  );
  return useMemo(() => ({ x, y, scale }), [x, y, scale]);
}
