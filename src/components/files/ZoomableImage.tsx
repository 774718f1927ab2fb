import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

type Transform = { x: number; y: number; scale: number };
const IDENTITY: Transform = { x: 0, y: 0, scale: 1 };

interface ZoomableImageProps {
  uri: string;
  label: string;
  onDismiss: () => void;
  onError: () => void;
}

/** Fills the window. Pinch or double-tap zooms; a vertical swipe at normal size dismisses. */
export function ZoomableImage({ uri, label, onDismiss, onError }: ZoomableImageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue(IDENTITY);

  const zoomAboutPoint = (pointX: number, pointY: number, scale: number): Transform => {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    return {
      x: current.x * ratio + (pointX - width / 2) * (1 - ratio),
      y: current.y * ratio + (pointY - height / 2) * (1 - ratio),
      scale,
    };
  };
  const settleInsideWindow = (): void => {
    'worklet';
    const { x, y, scale } = transform.get();
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set(withTiming({ x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale }));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      transform.set(zoomAboutPoint(focalX, focalY, clamp(transform.get().scale * scaleChange, 1, MAX_SCALE)));
    })
    .onEnd(settleInsideWindow);
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set({ x: x + changeX, y: y + changeY, scale });
    })
    .onEnd(() => {
      const { y, scale } = transform.get();
      if (scale === 1 && Math.abs(y) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else settleInsideWindow();
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      transform.set(
        withTiming(transform.get().scale > 1 ? IDENTITY : zoomAboutPoint(x, y, DOUBLE_TAP_SCALE)),
      );
    });

  const imageStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.image, imageStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, pointerEvents: 'none' } });
